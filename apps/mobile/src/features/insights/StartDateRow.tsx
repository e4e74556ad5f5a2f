import type { LocalDate } from '@cycling/core/time/localDate';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { useSession } from '../../context/runtimeContext';
import { useToday } from '../../context/useRider';
import { useRiderMutation } from '../../context/useRiderMutation';
import { ErrorBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { formatDate } from '../../ui/format/dates';
import { DateField } from '../../ui/forms/DateField';
import { FormSheet } from '../../ui/forms/Form';
import { useZodForm } from '../../ui/forms/useZodForm';
import { ListRow } from '../../ui/ListRow';
import { saveIndexStartDate } from '../../use-cases/insights/weightAndPower';

function StartDateSheet({
  fromDate,
  onClose,
}: {
  readonly fromDate: LocalDate;
  readonly onClose: () => void;
}): ReactNode {
  const session = useSession();
  const today = useToday();
  const reset = useRiderMutation(saveIndexStartDate, onClose);
  const form = useZodForm({
    schema: z.object({ fromDate: z.iso.date() }),
    defaultValues: { fromDate },
    onSubmit: (values) => saveIndexStartDate(session, values.fromDate).then(onClose),
  });
  return (
    <FormSheet form={form} title="Compare with" onClose={onClose}>
      <DateField
        form={form}
        name="fromDate"
        label="Start date"
        hint="Every line starts at 100 here."
        maxDate={today}
      />
      <ErrorBanner error={reset.error} />
      <Button variant="quiet" label="Choose it automatically" onPress={() => reset.run(null)} />
    </FormSheet>
  );
}

export function StartDateRow({ fromDate }: { readonly fromDate: LocalDate }): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon={Calendar}
        title="Start date"
        value={formatDate(fromDate)}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <StartDateSheet fromDate={fromDate} onClose={() => setIsEditing(false)} />}
    </>
  );
}
