import User from 'lucide-react-native/icons/user';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { useSession } from '../../context/runtimeContext';
import { useRider } from '../../context/useRider';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { FormSheet } from '../../ui/forms/Form';
import { NumberField } from '../../ui/forms/TextField';
import { useZodForm } from '../../ui/forms/useZodForm';
import { ListRow } from '../../ui/ListRow';
import { changeProfile } from '../../use-cases/account/profile';
import { createPersonalFields, SEX_HINT, SEX_OPTIONS } from './profileFields';

function PersonalSheet({ onClose }: { readonly onClose: () => void }): ReactNode {
  const session = useSession();
  const { birthYear, sex, today } = useRider();
  const form = useZodForm({
    schema: z.object(createPersonalFields(Number(today.slice(0, 4)))),
    defaultValues: { birthYear: String(birthYear), sex },
    onSubmit: (values) => changeProfile(session, values).then(onClose),
  });
  return (
    <FormSheet form={form} title="About you" onClose={onClose}>
      <NumberField form={form} name="birthYear" label="Birth year" inputMode="numeric" />
      <ChoiceField form={form} name="sex" label="Sex" hint={SEX_HINT} options={SEX_OPTIONS} />
    </FormSheet>
  );
}

export function PersonalRow(): ReactNode {
  const { birthYear, sex } = useRider();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon={User}
        title="About you"
        subtitle={`Born ${birthYear}${sex === 'unspecified' ? '' : `, ${sex}`}`}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <PersonalSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}
