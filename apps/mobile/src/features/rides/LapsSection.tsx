import { sliceRideStreams } from '@cycling/core/rides/slice';
import type { RideStreams } from '@cycling/core/rides/streams';
import { calculateLapMetrics, type LapMetrics } from '@cycling/core/rides/totals';
import { type ReactNode, useMemo, useState } from 'react';
import { useUnits } from '../../context/useRider';
import { useRiderQuery } from '../../context/useRiderQuery';
import { Button } from '../../ui/Button';
import { formatCount, formatDuration, formatNumber } from '../../ui/format/numbers';
import { Section } from '../../ui/Section';
import { Table, type TableColumn } from '../../ui/Table';
import { loadRideStreams } from '../../use-cases/rides/rideDetail';

const INITIAL_LAP_COUNT = 10;
const LAP_COUNT_STEP = 100;

function LapTable({ streams }: { readonly streams: RideStreams }): ReactNode {
  const { distance, speed } = useUnits();
  const [maxLapCount, setMaxLapCount] = useState(INITIAL_LAP_COUNT);
  const laps = useMemo(() => {
    const endIndex = streams.lapStartIndexes[maxLapCount] ?? streams.offsetsSec.length;
    return calculateLapMetrics(sliceRideStreams(streams, { startIndex: 0, endIndex }));
  }, [streams, maxLapCount]);
  const nextLapCount = Math.min(LAP_COUNT_STEP, streams.lapStartIndexes.length - laps.length);
  const { distanceM, powerW, hr } = streams.channels;
  const columns: (TableColumn<LapMetrics> | undefined)[] = [
    { title: 'Lap', flex: 0.6, renderCell: (_, lapIndex) => String(lapIndex + 1) },
    { title: 'Time', flex: 1.2, renderCell: (lap) => formatDuration(lap.movingSec) },
    distanceM && {
      title: distance.unit,
      renderCell: (lap) => distance.getQuantity(lap.distanceM).value,
    },
    distanceM && {
      title: speed.unit,
      renderCell: (lap) => speed.getQuantity(lap.avgSpeedMs).value,
    },
    powerW && { title: 'W', renderCell: (lap) => formatNumber(lap.avgPowerW) },
    hr && { title: 'bpm', renderCell: (lap) => formatNumber(lap.avgHr) },
  ];
  return (
    <Section title="Laps" gap="xs">
      <Table
        label="Lap averages"
        rows={laps}
        columns={columns.filter((column) => column !== undefined)}
      />
      {nextLapCount > 0 && (
        <Button
          variant="quiet"
          label={`Show ${formatCount(nextLapCount, 'more lap')}`}
          onPress={() => setMaxLapCount(maxLapCount + nextLapCount)}
        />
      )}
    </Section>
  );
}

/** `RideTimeline` shows the loading and error states of the same query. */
export function LapsSection({ rideId }: { readonly rideId: string }): ReactNode {
  const { data: streams } = useRiderQuery(loadRideStreams, [rideId]);
  return streams && streams.lapStartIndexes.length > 1 && <LapTable streams={streams} />;
}
