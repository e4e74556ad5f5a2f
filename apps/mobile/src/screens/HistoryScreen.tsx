import Route from 'lucide-react-native/icons/route';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { HistoryList } from '../features/rides/HistoryList';
import { RideEntryPoints } from '../features/rides/RideEntryPoints';
import { RideRow } from '../features/rides/RideRow';
import { StartStrengthButton } from '../features/strength/StartStrengthButton';
import { StrengthWorkoutRow } from '../features/strength/StrengthWorkoutRow';
import { Choice, type ChoiceOption } from '../ui/Choice';
import { EmptyState } from '../ui/EmptyState';
import { TabScreen } from '../ui/Screen';
import { CONTENT_STYLE } from '../ui/ScreenFrame';
import { SPACE } from '../ui/theme';
import type { HistoryEntry, HistoryFilter } from '../use-cases/rides/history';

const FILTERS: (ChoiceOption<HistoryFilter> & { emptyTitle: string })[] = [
  { value: 'all', label: 'All', emptyTitle: 'No training yet' },
  { value: 'outdoor', label: 'Outdoor', emptyTitle: 'No outdoor rides yet' },
  { value: 'indoor', label: 'Trainer', emptyTitle: 'No trainer rides yet' },
  { value: 'spin', label: 'Spin', emptyTitle: 'No spin classes yet' },
  { value: 'strength', label: 'Gym', emptyTitle: 'No gym workouts yet' },
];

function renderEntry(entry: HistoryEntry): ReactNode {
  return entry.type === 'strength' ? (
    <StrengthWorkoutRow workout={entry} />
  ) : (
    <RideRow ride={entry} />
  );
}

export function HistoryScreen(): ReactNode {
  const [filter, setFilter] = useState<HistoryFilter>('all');
  const emptyState = (
    <EmptyState
      icon={Route}
      title={FILTERS.find(({ value }) => value === filter)!.emptyTitle}
      message="Start from Today, and each session you finish is listed here, week by week."
    >
      {filter === 'strength' ? <StartStrengthButton /> : <RideEntryPoints layout="buttons" />}
    </EmptyState>
  );
  return (
    <TabScreen title="History" isScrollable={false} actions={<RideEntryPoints layout="icons" />}>
      <View style={[CONTENT_STYLE, { paddingTop: SPACE.md, paddingBottom: SPACE.xs }]}>
        <Choice label="Show" options={FILTERS} value={filter} onChange={setFilter} />
      </View>
      <HistoryList filter={filter} renderEntry={renderEntry} emptyState={emptyState} />
    </TabScreen>
  );
}
