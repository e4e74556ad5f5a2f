import { createInstant, getWallClockTime } from '@cycling/core/time/instant';
import { sumMinutes } from '@cycling/core/time/intervals';
import type { LocalDate } from '@cycling/core/time/localDate';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useSession } from '../../context/runtimeContext';
import { useToday } from '../../context/useRider';
import { useRiderQuery } from '../../context/useRiderQuery';
import type { ManualSleep } from '../../storage/recovery/schema';
import { DateField, TimeField } from '../../ui/forms/DateField';
import { FormSheet } from '../../ui/forms/Form';
import { createOptionalNumberSchema } from '../../ui/forms/numberSchema';
import { NumberField } from '../../ui/forms/TextField';
import { useZodForm } from '../../ui/forms/useZodForm';
import { Grid } from '../../ui/layout';
import { loadLikelySleep, saveManualSleep } from '../../use-cases/recovery/sleep';

const DEFAULT_TIMES = { sleepMinuteOfDay: 23 * 60, wakeMinuteOfDay: 7 * 60, awakeMin: '' };

const schema = z.object({
  wakeDate: z.iso.date(),
  sleepMinuteOfDay: z.number(),
  wakeMinuteOfDay: z.number(),
  awakeMin: createOptionalNumberSchema({
    noun: 'a time',
    unit: 'minutes',
    min: 0,
    max: 600,
  }).transform((minutes) => minutes ?? 0),
});

interface SleepSheetProps {
  readonly wakeDate: LocalDate;
  readonly onClose: () => void;
}

function getFormTimes(sleep: ManualSleep, wakeDate: LocalDate): typeof DEFAULT_TIMES {
  const getMinuteOfDay = (atMs: number): number =>
    getWallClockTime(createInstant(atMs, sleep.utcOffsetMin)).minuteOfDay;
  const awakeMin =
    sleep.localDate === wakeDate ? Math.round(sumMinutes([sleep]) - sleep.sleepMin) : 0;
  return {
    sleepMinuteOfDay: getMinuteOfDay(sleep.startAtMs),
    wakeMinuteOfDay: getMinuteOfDay(sleep.endAtMs),
    awakeMin: String(awakeMin || ''),
  };
}

function SleepForm({
  wakeDate,
  likelySleep,
  onClose,
}: SleepSheetProps & { readonly likelySleep?: ManualSleep | null }): ReactNode {
  const session = useSession();
  const form = useZodForm({
    schema,
    defaultValues: {
      wakeDate,
      ...(likelySleep ? getFormTimes(likelySleep, wakeDate) : DEFAULT_TIMES),
    },
    onSubmit: (input) => saveManualSleep(session, input).then(onClose),
  });
  return (
    <FormSheet form={form} title="Enter sleep" onClose={onClose}>
      <DateField form={form} name="wakeDate" label="Morning of" maxDate={useToday()} />
      <Grid columnCount={2} gap="lg">
        <TimeField form={form} name="sleepMinuteOfDay" label="Fell asleep" />
        <TimeField form={form} name="wakeMinuteOfDay" label="Woke up" />
      </Grid>
      <NumberField
        form={form}
        name="awakeMin"
        label="Awake in between"
        unit="min"
        hint="Optional."
        inputMode="numeric"
      />
    </FormSheet>
  );
}

export function SleepSheet(props: SleepSheetProps): ReactNode {
  const { data, isFetching, isFetchedAfterMount } = useRiderQuery(loadLikelySleep, [
    props.wakeDate,
  ]);
  // The form reads its defaults once, so it waits until a stale cached result has reloaded.
  return isFetching && !isFetchedAfterMount ? null : <SleepForm {...props} likelySleep={data} />;
}
