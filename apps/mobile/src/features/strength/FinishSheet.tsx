import type { WorkoutDraft } from '@cycling/core/strength/draft';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useSession } from '../../context/runtimeContext';
import { Banner } from '../../ui/Banner';
import { formatCount } from '../../ui/format/numbers';
import { FormSheet } from '../../ui/forms/Form';
import { TextField } from '../../ui/forms/TextField';
import { useZodForm } from '../../ui/forms/useZodForm';
import { finishStrengthWorkout } from '../../use-cases/strength/liveWorkout';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, NAME_SCHEMA } from './fieldSchemas';

const FINISH_SCHEMA = z.object({ title: NAME_SCHEMA, note: z.string().trim() });

export function FinishSheet({
  draft,
  onClose,
}: {
  readonly draft: WorkoutDraft;
  readonly onClose: () => void;
}): ReactNode {
  const session = useSession();
  const navigation = useNavigation();
  const openSetCount = draft.entries
    .flatMap(({ sets }) => sets)
    .filter(({ isCompleted }) => !isCompleted).length;
  const form = useZodForm({
    schema: FINISH_SCHEMA,
    defaultValues: { title: draft.title, note: '' },
    async onSubmit(details) {
      const workoutId = await finishStrengthWorkout(session, details);
      navigation.dispatch(StackActions.replace('StrengthWorkout', { workoutId }));
    },
  });
  return (
    <FormSheet form={form} title="Finish workout" submitLabel="Save workout" onClose={onClose}>
      {openSetCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(openSetCount, 'set')} that you have not ticked will be left out.`}
        />
      )}
      <TextField form={form} name="title" label="Name" maxLength={MAX_NAME_LENGTH} />
      <TextField form={form} name="note" label="Note" multiline maxLength={MAX_NOTE_LENGTH} />
    </FormSheet>
  );
}
