import type { RideChannel, RideStreams } from '@cycling/core/rides/streams';
import { downsampleChannel } from '@cycling/core/rides/timeline';
import { useMemo } from 'react';
import { useUnits } from '../../context/useRider';
import type { ChartSeries, ChartSpec, YAxis } from '../../ui/chart/chartSpec';
import type { UnitFormatters } from '../../ui/format/units';
import { type Colors, useColors } from '../../ui/theme';

interface ChannelStyle extends Pick<ChartSeries, 'name' | 'type' | 'color'>, YAxis {
  readonly channel: RideChannel;
  readonly fromSi?: (siValue: number) => number;
}

interface RideChart {
  readonly label: string;
  readonly spec: ChartSpec;
}

/** The channels of each chart; a second one takes the right axis. */
function getChartChannels({ speed, elevation }: UnitFormatters, colors: Colors): ChannelStyle[][] {
  return [
    [
      { channel: 'powerW', name: 'Power', type: 'area', color: colors.violet, unit: 'W' },
      { channel: 'hr', name: 'Heart rate', type: 'line', color: colors.red, unit: 'bpm' },
    ],
    [
      {
        ...speed,
        channel: 'speedMs',
        name: 'Speed',
        type: 'area',
        color: colors.blue,
        fractionDigits: 1,
      },
      { ...elevation, channel: 'altitudeM', name: 'Altitude', type: 'line', color: colors.outline },
    ],
    [{ channel: 'cadenceRpm', name: 'Cadence', type: 'area', color: colors.orange, unit: 'rpm' }],
  ];
}

function createRideChart(streams: RideStreams, styles: readonly ChannelStyle[]): RideChart {
  const series = styles.map(
    ({ channel, name, type, color, fromSi = Number }, axisIndex): ChartSeries => ({
      name,
      type,
      color,
      usesRightAxis: axisIndex === 1,
      points: downsampleChannel(streams, channel).map(([x, mean]) => [
        x,
        mean === null ? null : fromSi(mean),
      ]),
    }),
  );
  return {
    label: styles.map(({ name }) => name).join(', '),
    spec: {
      series,
      xAxis: { kind: 'duration', min: 0, max: streams.offsetsSec.length },
      yAxis: styles[0]!,
      rightAxis: styles[1],
    },
  };
}

/** The charts for which the ride has a channel. x is the moving time, which is also the sample index. */
export function useRideCharts(streams: RideStreams): RideChart[] {
  const units = useUnits();
  const colors = useColors();
  return useMemo(
    () =>
      getChartChannels(units, colors)
        .map((styles) => styles.filter(({ channel }) => streams.channels[channel]))
        .filter((styles) => styles.length > 0)
        .map((styles) => createRideChart(streams, styles)),
    [streams, units, colors],
  );
}
