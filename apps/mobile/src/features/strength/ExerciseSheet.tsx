import {
  EQUIPMENT_TYPES,
  type Exercise,
  EXERCISE_KINDS,
  type ExerciseDefinition,
  MUSCLE_GROUPS,
} from '@cycling/core/strength/exercise';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useSession } from '../../context/runtimeContext';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { FormSheet } from '../../ui/forms/Form';
import { TextField } from '../../ui/forms/TextField';
import { useZodForm } from '../../ui/forms/useZodForm';
import { saveExercise } from '../../use-cases/strength/exercises';
import { MAX_NAME_LENGTH, NAME_SCHEMA } from './fieldSchemas';
import { createOptions, EQUIPMENT_LABELS, KIND_LABELS, MUSCLE_GROUP_LABELS } from './labels';

const EXERCISE_SCHEMA = z.object({
  name: NAME_SCHEMA,
  kind: z.enum(EXERCISE_KINDS),
  muscleGroup: z.enum(MUSCLE_GROUPS),
  equipment: z.enum(EQUIPMENT_TYPES),
});

interface ExerciseSheetProps {
  /** Without a `key`, the initial values of a new exercise. */
  readonly exercise: ExerciseDefinition & { readonly key?: string };
  readonly onSaved: (exercise: Exercise) => void;
  readonly onClose: () => void;
}

export function ExerciseSheet({
  exercise: { key, name, kind, muscleGroup, equipment },
  onSaved,
  onClose,
}: ExerciseSheetProps): ReactNode {
  const session = useSession();
  const form = useZodForm({
    schema: EXERCISE_SCHEMA,
    defaultValues: { name, kind, muscleGroup, equipment },
    async onSubmit(definition) {
      onSaved(await saveExercise(session, definition, key));
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={key ? 'Edit exercise' : 'New exercise'} onClose={onClose}>
      <TextField form={form} name="name" label="Name" maxLength={MAX_NAME_LENGTH} />
      <ChoiceField form={form} name="kind" label="Type" options={createOptions(KIND_LABELS)} />
      <ChoiceField
        form={form}
        name="muscleGroup"
        label="Muscle group"
        layout="chips"
        options={createOptions(MUSCLE_GROUP_LABELS)}
      />
      <ChoiceField
        form={form}
        name="equipment"
        label="Equipment"
        layout="chips"
        options={createOptions(EQUIPMENT_LABELS)}
      />
    </FormSheet>
  );
}
