import type { ReactNode } from 'react';
import { z } from 'zod';
import { useSession } from '../../context/runtimeContext';
import { writeSetting } from '../../storage/account/settingRepository';
import { FormSheet } from '../../ui/forms/Form';
import { createOptionalNumberSchema } from '../../ui/forms/numberSchema';
import { NumberField } from '../../ui/forms/TextField';
import { useZodForm } from '../../ui/forms/useZodForm';
import { Text } from '../../ui/Text';
import { USUAL_WEEKLY_HOURS } from '../../use-cases/load/trainingLoad';

const SCHEMA = z.object({
  hours: createOptionalNumberSchema({ noun: 'a time', unit: 'hours', min: 0.5, max: 40 }),
});

interface UsualHoursSheetProps {
  readonly weeklyHours: number | null;
  readonly onClose: () => void;
}

export function UsualHoursSheet({ weeklyHours, onClose }: UsualHoursSheetProps): ReactNode {
  const { store } = useSession();
  const form = useZodForm({
    schema: SCHEMA,
    defaultValues: { hours: String(weeklyHours ?? '') },
    onSubmit: ({ hours }) => writeSetting(store, USUAL_WEEKLY_HOURS, hours).then(onClose),
  });
  return (
    <FormSheet form={form} title="Usual weekly hours" onClose={onClose}>
      <Text>
        How much did you ride in the weeks before your first ride here? Your fitness starts from
        that level.
      </Text>
      <NumberField
        form={form}
        name="hours"
        label="Hours a week"
        unit="h"
        hint="Leave it empty to start from zero."
      />
    </FormSheet>
  );
}
