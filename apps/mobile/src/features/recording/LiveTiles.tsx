import { getHrZoneIndex, getHrZoneLowerBounds, getPowerZoneIndex } from '@cycling/core/rider/zones';
import type { ReactNode } from 'react';
import { useSession } from '../../context/runtimeContext';
import { useObservable } from '../../context/useObservable';
import { useRecorderState } from '../../context/useRecorderState';
import { useCurrentThresholds, useUnits } from '../../context/useRider';
import type { SensorKind } from '../../storage/sensors/schema';
import { formatDuration, formatNumber } from '../../ui/format/numbers';
import type { AreaSize } from './FlexArea';
import { type Tile, TileGrid } from './TileGrid';

export function RideTiles({
  size,
  hasMap,
}: {
  readonly size: AreaSize;
  readonly hasMap: boolean;
}): ReactNode {
  const { speed, distance, elevation } = useUnits();
  const thresholds = useCurrentThresholds();
  const savedSensors = useObservable(useSession().sensors.savedSensors);
  const progress = useRecorderState((state) => state.progress);
  const { hr, powerW, cadenceRpm, distanceM } = progress;
  const hasSensor = (...kinds: SensorKind[]): boolean =>
    savedSensors.some(
      ({ kind, status }) =>
        kind && kinds.includes(kind) && (status === 'connected' || status === 'lost'),
    );
  const hasPower = hasSensor('power', 'trainer') || (powerW ?? progress.lapAvgPowerW) !== null;
  const hasDistance = hasMap || hasSensor('trainer') || distanceM !== null;

  const tiles: (Tile & { readonly hasSource: boolean })[] = [
    {
      label: '3 s power',
      value: formatNumber(powerW),
      unit: 'W',
      zoneKind: 'power',
      zoneIndex:
        powerW === null || thresholds.ftpW === null
          ? null
          : getPowerZoneIndex(Math.round(powerW), thresholds.ftpW),
      hasSource: hasPower,
    },
    {
      label: 'Heart rate',
      value: formatNumber(hr),
      unit: 'bpm',
      zoneKind: 'hr',
      zoneIndex: hr === null ? null : getHrZoneIndex(hr, getHrZoneLowerBounds(thresholds)),
      hasSource: hasSensor('hr') || (hr ?? progress.lapAvgHr) !== null,
    },
    { label: 'Speed', ...speed.getQuantity(progress.speedMs), hasSource: hasDistance },
    { label: 'Duration', value: formatDuration(progress.movingSec), hasSource: true },
    { label: 'Distance', ...distance.getQuantity(distanceM), hasSource: hasDistance },
    ...(hasMap
      ? [{ label: 'Ascent', ...elevation.getQuantity(progress.ascentM), hasSource: true }]
      : []),
    {
      label: 'Cadence',
      value: formatNumber(cadenceRpm),
      unit: 'rpm',
      hasSource: hasPower || hasSensor('cadence'),
    },
  ];
  // Metrics without a source take the small tiles. A dropout does not reorder them.
  tiles.sort((first, second) => Number(second.hasSource) - Number(first.hasSource));
  return <TileGrid tiles={tiles} size={size} />;
}

export function LapTiles({ size }: { readonly size: AreaSize }): ReactNode {
  const { distance } = useUnits();
  const { lapSec, lapDistanceM, lapAvgPowerW, lapAvgHr } = useRecorderState(
    (state) => state.progress,
  );
  const tiles = [
    { label: 'Lap time', value: formatDuration(lapSec) },
    { label: 'Lap distance', ...distance.getQuantity(lapDistanceM) },
    { label: 'Lap power', value: formatNumber(lapAvgPowerW), unit: 'W' },
    { label: 'Lap heart rate', value: formatNumber(lapAvgHr), unit: 'bpm' },
  ];
  return <TileGrid tiles={tiles} size={size} />;
}
