import {
  appendSet,
  applySuggestedWeight,
  isSetLogged,
  removeSet,
  toLoggedEntry,
  updateSet,
} from '@cycling/core/strength/draft';
import { findPersonalRecord } from '@cycling/core/strength/metrics';
import { suggestNextWeight } from '@cycling/core/strength/overload';
import {
  selectWorkingSets,
  type StrengthSet,
  type StrengthWorkout,
} from '@cycling/core/strength/workout';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { type ReactNode, useState } from 'react';
import { useRider, useUnits } from '../../context/useRider';
import { useRiderQuery } from '../../context/useRiderQuery';
import { Banner, ErrorBanner } from '../../ui/Banner';
import { Button, IconButton } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { loadBodyWeightKg, loadExerciseBaseline } from '../../use-cases/strength/progress';
import { type EntryControls, EntryOptionsSheet } from './EntryOptionsSheet';
import { formatTarget, getSetNumber, WEIGHT_DIGITS, WEIGHT_SIGNS } from './labels';
import { RecordBanner } from './RecordBanner';
import { SetHeader, SetRow } from './SetRow';

export type EditedWorkout = Pick<StrengthWorkout, 'id' | 'atMs' | 'localDate'>;

interface EntryEditorProps extends EntryControls {
  readonly workout: EditedWorkout;
  readonly onCompleteSet?: (setId: number) => void;
}

function WeightSuggestion({
  entry,
  previousSets,
  onChange,
}: Pick<EntryControls, 'entry' | 'onChange'> & {
  readonly previousSets: readonly StrengthSet[];
}): ReactNode {
  const { weight } = useUnits();
  const suggestion = suggestNextWeight(entry, previousSets, useRider().weightUnit);
  if (!suggestion || selectWorkingSets(entry.sets).some(({ isCompleted }) => isCompleted))
    return null;
  const suggestedEntry = applySuggestedWeight(entry, suggestion);
  if (suggestedEntry.sets.every((set, index) => set.weightKg === entry.sets[index]!.weightKg))
    return null;
  return (
    <Banner
      icon={TrendingUp}
      message="You reached every target rep last time."
      action={{
        label: `Try ${WEIGHT_SIGNS[entry.exercise.kind]}${weight.format(suggestion.toWeightKg, WEIGHT_DIGITS)}`,
        onPress: () => onChange(() => suggestedEntry),
      }}
    />
  );
}

export function EntryEditor({
  workout: { id, atMs, localDate },
  onCompleteSet,
  ...controls
}: EntryEditorProps): ReactNode {
  const { entry, onChange } = controls;
  const { exercise, sets } = entry;
  const [hasOptionsOpen, setHasOptionsOpen] = useState(false);
  const {
    data: baseline,
    error,
    refetch,
  } = useRiderQuery(loadExerciseBaseline, [exercise.key, { id, atMs }]);
  const bodyWeightKg = useRiderQuery(loadBodyWeightKg, [localDate]).data ?? 0;
  const previousSets = baseline?.previousEntry?.sets ?? [];
  const record =
    onCompleteSet &&
    baseline &&
    findPersonalRecord(toLoggedEntry(entry), baseline.bestScore, bodyWeightKg);
  const recordSet = record && sets.filter(isSetLogged)[record.setIndex];
  return (
    <Section
      title={exercise.name}
      gap="xs"
      action={
        <IconButton
          icon={Ellipsis}
          label={`${exercise.name} options`}
          onPress={() => setHasOptionsOpen(true)}
        />
      }
    >
      <ErrorBanner error={error} onRetry={refetch} />
      {!!entry.note && <Text variant="caption">{entry.note}</Text>}
      <Stack gap="none">
        <SetHeader exercise={exercise} isLive={!!onCompleteSet} />
        {sets.map((set, setIndex) => {
          const setNumber = getSetNumber(sets, setIndex);
          return (
            <SetRow
              key={set.id}
              exercise={exercise}
              set={set}
              setNumber={setNumber}
              previousSet={
                previousSets.filter(({ isWarmUp }) => isWarmUp === set.isWarmUp)[setNumber - 1]
              }
              isRecord={set === recordSet}
              onChange={(changes) => onChange((current) => updateSet(current, set.id, changes))}
              onRemove={() => onChange((current) => removeSet(current, set.id))}
              onComplete={onCompleteSet && (() => onCompleteSet(set.id))}
            />
          );
        })}
      </Stack>
      {record && <RecordBanner exercise={exercise} record={record} />}
      {onCompleteSet && (
        <WeightSuggestion entry={entry} previousSets={previousSets} onChange={onChange} />
      )}
      <Row justify="space-between">
        <Button
          variant="quiet"
          icon={Plus}
          label="Add set"
          accessibleLabel={`Add set of ${exercise.name}`}
          onPress={() => onChange(appendSet)}
        />
        {onCompleteSet && (
          <Text variant="caption" color="muted">
            {formatTarget(exercise.kind, entry.target)}
          </Text>
        )}
      </Row>
      {hasOptionsOpen && (
        <EntryOptionsSheet {...controls} onClose={() => setHasOptionsOpen(false)} />
      )}
    </Section>
  );
}
