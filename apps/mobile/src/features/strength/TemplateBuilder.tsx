import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useSession } from '../../context/runtimeContext';
import { IconButton } from '../../ui/Button';
import { FormScreen } from '../../ui/forms/Form';
import { NumberField, TextField } from '../../ui/forms/TextField';
import { useZodForm } from '../../ui/forms/useZodForm';
import { Grid, Row } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { type ListedTemplate, saveTemplate } from '../../use-cases/strength/templates';
import { AddExercisesButton } from './AddExercisesButton';
import { MAX_NAME_LENGTH } from './fieldSchemas';
import { createItemValues, TEMPLATE_SCHEMA } from './templateSchema';

/** Saves a copy of a built-in `template`. */
export function TemplateBuilder({ template }: { readonly template?: ListedTemplate }): ReactNode {
  const session = useSession();
  const { goBack } = useNavigation();
  const form = useZodForm({
    schema: TEMPLATE_SCHEMA,
    defaultValues: {
      name: template?.isBuiltIn ? `My ${template.name.toLowerCase()}` : (template?.name ?? ''),
      items:
        template?.items.map(({ exercise, target }) => createItemValues(exercise, target)) ?? [],
    },
    onSubmit: (values) =>
      saveTemplate(session, values, template?.isBuiltIn ? undefined : template?.id).then(goBack),
  });
  const { fields, append, remove, swap } = useFieldArray({ control: form.control, name: 'items' });
  return (
    <FormScreen form={form} title="Gym builder" submitLabel="Save template">
      <TextField form={form} name="name" label="Name" maxLength={MAX_NAME_LENGTH} />
      {fields.length === 0 && (
        <Text color="muted">Add exercises, then give each its sets, rep range and rest.</Text>
      )}
      {fields.map(({ id, exercise: { name, kind } }, index) => {
        const unit = kind === 'timed' ? '(s)' : 'reps';
        const columns = [
          ['setCount', 'Sets'],
          ['min', `Min ${unit}`],
          ['max', `Max ${unit}`],
          ['restSec', 'Rest (s)'],
        ] as const;
        const actions = (
          <Row gap="none">
            <IconButton
              icon={ArrowUp}
              label={`Move ${name} up`}
              isDisabled={index === 0}
              onPress={() => swap(index, index - 1)}
            />
            <IconButton
              icon={ArrowDown}
              label={`Move ${name} down`}
              isDisabled={index === fields.length - 1}
              onPress={() => swap(index, index + 1)}
            />
            <IconButton icon={X} label={`Remove ${name}`} onPress={() => remove(index)} />
          </Row>
        );
        return (
          <Section key={id} title={name} action={actions}>
            <Grid columnCount={4} gap="sm">
              {columns.map(([field, label]) => (
                <NumberField
                  key={field}
                  form={form}
                  name={`items.${index}.${field}`}
                  label={label}
                  inputMode="numeric"
                />
              ))}
            </Grid>
          </Section>
        );
      })}
      <AddExercisesButton
        items={fields}
        onAdd={(exercises) =>
          append(
            exercises.map((exercise) => createItemValues(exercise)),
            { shouldFocus: false },
          )
        }
      />
    </FormScreen>
  );
}
