import {
  createTemplateItems,
  type StrengthTemplate,
  type StrengthWorkout,
} from '@cycling/core/strength/workout';
import { useNavigation } from '@react-navigation/native';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactNode, useState } from 'react';
import { useSession } from '../../context/runtimeContext';
import { FormSheet } from '../../ui/forms/Form';
import { TextField } from '../../ui/forms/TextField';
import { useZodForm } from '../../ui/forms/useZodForm';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { useShowToast } from '../../ui/Toast';
import { saveTemplate } from '../../use-cases/strength/templates';
import { removeStrengthWorkout } from '../../use-cases/strength/workouts';
import { MAX_NAME_LENGTH } from './fieldSchemas';
import { RemovalRow } from './RemovalRow';
import { TEMPLATE_SCHEMA } from './templateSchema';
import { useStartWorkout } from './useStartWorkout';

function SaveTemplateSheet({
  template,
  onClose,
}: {
  readonly template: Omit<StrengthTemplate, 'id'>;
  readonly onClose: () => void;
}): ReactNode {
  const session = useSession();
  const showToast = useShowToast();
  const form = useZodForm({
    schema: TEMPLATE_SCHEMA.pick({ name: true }),
    defaultValues: { name: template.name },
    async onSubmit({ name }) {
      await saveTemplate(session, { ...template, name });
      onClose();
      showToast({ message: 'Saved to your templates.' });
    },
  });
  return (
    <FormSheet form={form} title="Save as template" onClose={onClose}>
      <TextField form={form} name="name" label="Template name" maxLength={MAX_NAME_LENGTH} />
    </FormSheet>
  );
}

export function WorkoutActions({ workout }: { readonly workout: StrengthWorkout }): ReactNode {
  const session = useSession();
  const { goBack } = useNavigation();
  const startWorkout = useStartWorkout();
  const [isSavingTemplate, setIsSavingTemplate] = useState(false);
  const template = { name: workout.title, items: createTemplateItems(workout.entries) };
  return (
    <Stack gap="none">
      <ListRow icon={Repeat} title="Repeat workout" onPress={() => startWorkout(template)} />
      <ListRow
        icon={BookmarkPlus}
        title="Save as template"
        onPress={() => setIsSavingTemplate(true)}
      />
      <RemovalRow
        label="Delete workout"
        warning="Its sets no longer count toward your records, volume and strain. This cannot be undone."
        onRemove={() => removeStrengthWorkout(session, workout.id).then(goBack)}
      />
      {isSavingTemplate && (
        <SaveTemplateSheet template={template} onClose={() => setIsSavingTemplate(false)} />
      )}
    </Stack>
  );
}
