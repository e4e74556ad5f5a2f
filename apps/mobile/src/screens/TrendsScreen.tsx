import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { useRiderQuery } from '../context/useRiderQuery';
import { Trends } from '../features/load/Trends';
import { RideEntryPoints } from '../features/rides/RideEntryPoints';
import { EmptyState } from '../ui/EmptyState';
import { QueryView } from '../ui/QueryView';
import { TabScreen } from '../ui/Screen';
import { loadFirstRideDate } from '../use-cases/load/trends';

export function TrendsScreen(): ReactNode {
  return (
    <TabScreen title="Trends">
      <QueryView query={useRiderQuery(loadFirstRideDate, [])} skeletonHeight={480}>
        {(firstRideDate) =>
          firstRideDate ? (
            <Trends firstRideDate={firstRideDate} />
          ) : (
            <EmptyState
              icon={ChartLine}
              title="No trends yet"
              message="Fitness, fatigue and form appear after your first ride. Import earlier rides to see where you stand today."
            >
              <RideEntryPoints layout="buttons" />
            </EmptyState>
          )
        }
      </QueryView>
    </TabScreen>
  );
}
