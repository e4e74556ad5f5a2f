import { getHrZoneIndex, getHrZoneLowerBounds, getPowerZoneIndex } from '@cycling/core/rider/zones';
import type { ReactNode } from 'react';
import { useSession } from '../../context/runtimeContext';
import { useObservable } from '../../context/useObservable';
import { useRecorderState } from '../../context/useRecorderState';
import { useCurrentThresholds, useUnits } from '../../context/useRider';
import type { SensorKind } from '../../storage/sensors/schema';
import { formatDuration, formatNumber, type Quantity } from '../../ui/format/numbers';
import type { UnitFormatter } from '../../ui/format/units';
import type { AreaSize } from './FlexArea';
import type { Tile } from './MetricTile';
import { TileGrid } from './TileGrid';

/** A second decimal while it fits, so that the figure visibly moves from the first metres. */
function getDistanceQuantity(distance: UnitFormatter, distanceM: number | null): Quantity {
  return distance.getQuantity(distanceM, distance.fromSi(distanceM ?? 0) < 9.995 ? 2 : 1);
}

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
  const isInterrupted = useRecorderState(({ status }) => status === 'interrupted');
  const { hr, powerW, cadenceRpm, distanceM } = progress;
  // A lost sensor still counts, so that a dropout does not reorder the tiles.
  const hasSensor = (...kinds: SensorKind[]): boolean =>
    savedSensors.some(
      ({ kind, status }) =>
        kind && kinds.includes(kind) && (status === 'connected' || status === 'lost'),
    );
  const hasPower = hasSensor('power', 'trainer') || (powerW ?? progress.lapAvgPowerW) !== null;
  const hasDistance = hasMap || hasSensor('trainer') || distanceM !== null;

  const totalTiles: Tile[] = [
    { label: 'Duration', value: formatDuration(progress.movingSec) },
    { label: 'Distance', ...getDistanceQuantity(distance, distanceM), hasSource: hasDistance },
    ...(hasMap ? [{ label: 'Ascent', ...elevation.getQuantity(progress.ascentM) }] : []),
  ];
  if (isInterrupted) return <TileGrid tiles={totalTiles} size={size} />;

  const tiles: Tile[] = [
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
    ...totalTiles,
    {
      label: 'Cadence',
      value: formatNumber(cadenceRpm),
      unit: 'rpm',
      hasSource: hasPower || hasSensor('cadence') || cadenceRpm !== null,
    },
  ];
  return <TileGrid tiles={tiles} size={size} />;
}

export function LapTiles({ size }: { readonly size: AreaSize }): ReactNode {
  const { distance } = useUnits();
  const { lapSec, lapDistanceM, lapAvgPowerW, lapAvgHr } = useRecorderState(
    (state) => state.progress,
  );
  const tiles = [
    { label: 'Lap time', value: formatDuration(lapSec) },
    { label: 'Lap distance', ...getDistanceQuantity(distance, lapDistanceM) },
    { label: 'Lap power', value: formatNumber(lapAvgPowerW), unit: 'W' },
    { label: 'Lap heart rate', value: formatNumber(lapAvgHr), unit: 'bpm' },
  ];
  return <TileGrid tiles={tiles} size={size} />;
}
