import type { WorkoutEntry } from '@cycling/core/strength/workout';
import { useNavigation } from '@react-navigation/native';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useUnits } from '../../context/useRider';
import { IconButton } from '../../ui/Button';
import { formatDate, formatTime } from '../../ui/format/dates';
import { formatTrimmed } from '../../ui/format/numbers';
import { Stack } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { Table } from '../../ui/Table';
import { Text } from '../../ui/Text';
import type { WorkoutDetail } from '../../use-cases/strength/workouts';
import { formatSet, getSetNumber } from './labels';
import { RecordBanner } from './RecordBanner';
import { WorkoutStats } from './WorkoutStats';

function SetTable({ entry: { exercise, sets } }: { readonly entry: WorkoutEntry }): ReactNode {
  const { weight } = useUnits();
  return (
    <Table
      label={`Sets of ${exercise.name}`}
      rows={sets}
      columns={[
        {
          title: 'Set',
          renderCell: ({ isWarmUp }, setIndex) =>
            isWarmUp ? (
              <Text variant="label" color="warning">
                Warm-up
              </Text>
            ) : (
              String(getSetNumber(sets, setIndex))
            ),
        },
        {
          title: 'Done',
          flex: 2.4,
          align: 'left',
          renderCell: (set) => formatSet(exercise.kind, set, weight),
        },
        { title: 'RPE', renderCell: ({ rpe }) => formatTrimmed(rpe, 1) },
      ]}
    />
  );
}

export function WorkoutOverview({ workout }: { readonly workout: WorkoutDetail }): ReactNode {
  const { navigate } = useNavigation();
  return (
    <>
      <Stack>
        <Text color="muted">{`${formatDate(workout.localDate, 'full')} · ${formatTime(workout)}`}</Text>
        <WorkoutStats
          durationSec={workout.durationSec || null}
          entries={workout.entries}
          bodyWeightKg={workout.bodyWeightKg}
        />
        {!!workout.note && <Text>{workout.note}</Text>}
      </Stack>
      {workout.entries.map((entry, entryIndex) => {
        const { key, name } = entry.exercise;
        const record = workout.records[entryIndex];
        return (
          <Section
            key={key}
            title={name}
            gap="sm"
            action={
              <IconButton
                icon={TrendingUp}
                label={`Records of ${name}`}
                onPress={() => navigate('Exercise', { exerciseKey: key })}
              />
            }
          >
            {!!entry.note && <Text variant="caption">{entry.note}</Text>}
            <SetTable entry={entry} />
            {record && <RecordBanner exercise={entry.exercise} record={record} />}
          </Section>
        );
      })}
    </>
  );
}
