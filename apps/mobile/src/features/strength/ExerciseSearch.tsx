import {
  type Exercise,
  type MuscleGroup,
  normalizeName,
  searchExercises,
} from '@cycling/core/strength/exercise';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { useRiderQuery } from '../../context/useRiderQuery';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { Input } from '../../ui/forms/Input';
import { Stack } from '../../ui/layout';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { loadExercises } from '../../use-cases/strength/exercises';
import { ExerciseSheet } from './ExerciseSheet';
import { MAX_NAME_LENGTH } from './fieldSchemas';
import { createOptions, MUSCLE_GROUP_LABELS } from './labels';

const FILTER_OPTIONS = createOptions({ all: 'All', ...MUSCLE_GROUP_LABELS });

interface ExerciseSearchProps {
  /** Returns a keyed element. */
  readonly renderRow: (exercise: Exercise) => ReactNode;
  readonly onCreated: (exercise: Exercise) => void;
}

export function ExerciseSearch({ renderRow, onCreated }: ExerciseSearchProps): ReactNode {
  const query = useRiderQuery(loadExercises, []);
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<MuscleGroup | 'all'>('all');
  const [isCreating, setIsCreating] = useState(false);
  const searchKey = normalizeName(searchText);
  const newName = query.data?.some(({ key }) => key === searchKey) ? '' : searchText.trim();
  const createButton = (
    <Button
      variant="quiet"
      icon={Plus}
      label={newName ? `Create “${newName}”` : 'Create your own exercise'}
      onPress={() => setIsCreating(true)}
    />
  );
  return (
    <Stack>
      <Input
        icon={Search}
        label="Search exercises"
        placeholder="Name, muscle or equipment"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
      />
      <ScrollView horizontal keyboardShouldPersistTaps="handled">
        <Choice
          label="Muscle group"
          layout="chips"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
        />
      </ScrollView>
      {searchKey === '' && createButton}
      <QueryView query={query} skeletonHeight={400}>
        {(exercises) => {
          const matches = searchExercises(exercises, searchText).filter(
            ({ muscleGroup }) => filter === 'all' || muscleGroup === filter,
          );
          if (matches.length === 0)
            return <Text color="muted">No exercise matches. Try another word, or create it.</Text>;
          return [true, false].map((wasLogged) => {
            const title = wasLogged ? 'Recent' : 'A to Z';
            const rows = matches.filter(
              ({ lastLoggedAtMs }) => (lastLoggedAtMs !== null) === wasLogged,
            );
            return (
              rows.length > 0 && (
                <Section key={title} title={title} gap="none">
                  {rows.map(renderRow)}
                </Section>
              )
            );
          });
        }}
      </QueryView>
      {searchKey !== '' && createButton}
      {isCreating && (
        <ExerciseSheet
          exercise={{
            name: newName,
            kind: 'weighted',
            muscleGroup: filter === 'all' ? 'other' : filter,
            equipment: 'other',
          }}
          onSaved={onCreated}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Stack>
  );
}
