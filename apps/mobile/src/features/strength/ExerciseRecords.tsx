import { selectWorkingSets } from '@cycling/core/strength/workout';
import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactNode, useState } from 'react';
import { useUnits } from '../../context/useRider';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { formatDate } from '../../ui/format/dates';
import { formatNumber } from '../../ui/format/numbers';
import { TERMS } from '../../ui/glossary';
import { Grid } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { DateMarker } from '../../ui/RoadMarker';
import { Section } from '../../ui/Section';
import { Stat } from '../../ui/Stat';
import { Table } from '../../ui/Table';
import { Text } from '../../ui/Text';
import type { ExerciseProgress } from '../../use-cases/strength/progress';
import { ExerciseCharts } from './ExerciseCharts';
import { formatSet, getScoreName, getScoreQuantity, WEIGHT_DIGITS, WEIGHT_SIGNS } from './labels';

const PAGE_SIZE = 10;

function EntryHistory({ exercise: { kind }, entries }: ExerciseProgress): ReactNode {
  const { navigate } = useNavigation();
  const { weight } = useUnits();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <Section title="History" gap="none">
      {entries
        .slice(-rowCount)
        .reverse()
        .map(({ workoutId, localDate, sets }) => (
          <ListRow
            key={workoutId}
            leading={<DateMarker localDate={localDate} />}
            title={formatDate(localDate, 'full')}
            subtitle={
              selectWorkingSets(sets)
                .map((set) => formatSet(kind, set, weight).replace(/ /g, '\u00A0'))
                .join(', ') || 'Warm-up only'
            }
            onPress={() => navigate('StrengthWorkout', { workoutId })}
          />
        ))}
      {entries.length > rowCount && (
        <Button
          variant="quiet"
          label="Show earlier workouts"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}

export function ExerciseRecords(progress: ExerciseProgress): ReactNode {
  const { weight } = useUnits();
  const {
    exercise: { kind },
    entries,
    repRecords,
  } = progress;
  if (!entries[0])
    return (
      <EmptyState
        icon={Trophy}
        title="No sets yet"
        message="Add this exercise to a workout, and its records and progress appear here."
      />
    );
  const bestEntry = entries.reduce((best, entry) =>
    entry.bestScore > best.bestScore ? entry : best,
  );
  return (
    <>
      <Grid columnCount={2}>
        <Stat
          size="large"
          label={getScoreName(kind)}
          term={kind === 'timed' ? undefined : TERMS.oneRepMax}
          caption={`Best, on ${formatDate(bestEntry.localDate)}`}
          {...getScoreQuantity(kind, bestEntry.bestScore, weight)}
        />
        <Stat
          size="large"
          label="Workouts"
          value={formatNumber(entries.length)}
          caption={`Since ${formatDate(entries[0].localDate)}`}
        />
      </Grid>
      <ExerciseCharts {...progress} />
      {repRecords.length > 0 && (
        <Section title="Best weight by reps">
          <Table
            label="Best weight by reps"
            rows={repRecords}
            columns={[
              { title: 'Reps', flex: 0.5, renderCell: ({ repCount }) => String(repCount) },
              {
                title: 'Weight',
                renderCell: ({ weightKg }) =>
                  WEIGHT_SIGNS[kind] + weight.format(weightKg, WEIGHT_DIGITS),
              },
              {
                title: 'Date',
                renderCell: ({ localDate }) => (
                  <Text variant="caption" color="muted">
                    {formatDate(localDate)}
                  </Text>
                ),
              },
            ]}
          />
        </Section>
      )}
      <EntryHistory {...progress} />
    </>
  );
}
