import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useRiderQuery } from '../../context/useRiderQuery';
import type { RideSummary } from '../../storage/rides/schema';
import { Chart } from '../../ui/chart/Chart';
import { getPlotInsets } from '../../ui/chart/chartOption';
import { Stack } from '../../ui/layout';
import { QueryView } from '../../ui/QueryView';
import { loadRideStreams } from '../../use-cases/rides/rideDetail';
import type { StoredRide } from '../../use-cases/rides/storedRide';
import { RideMap } from './RideMap';
import { useRideCharts } from './useRideCharts';

function LinkedCharts({ ride, streams }: StoredRide): ReactNode {
  const [cursorIndex, setCursorIndex] = useState<number | null>(null);
  const charts = useRideCharts(streams);
  if (charts.length === 0) return null;
  // Plots of equal width put the shared cursor in one line.
  const maxRightInset = Math.max(...charts.map(({ spec }) => getPlotInsets(spec).right));
  return (
    <Stack gap="lg">
      {streams.channels.latitudeDeg && (
        <RideMap streams={streams} localDate={ride.localDate} markerIndex={cursorIndex} />
      )}
      {charts.map((chart) => (
        <View
          key={chart.label}
          style={{ paddingRight: maxRightInset - getPlotInsets(chart.spec).right }}
        >
          <Chart {...chart} height={160} cursorX={cursorIndex} onCursorChange={setCursorIndex} />
        </View>
      ))}
    </Stack>
  );
}

/** The map and the time charts, which share one cursor. */
export function RideTimeline({ ride }: { readonly ride: RideSummary }): ReactNode {
  return (
    <QueryView
      query={useRiderQuery(loadRideStreams, [ride.id])}
      skeletonHeight={ride.source === 'manual' ? 0 : 560}
    >
      {(streams) => streams && <LinkedCharts ride={ride} streams={streams} />}
    </QueryView>
  );
}
