import type { DoseWarning } from '@cycling/core/medication/doseWarnings';
import { findLeastRecentSite, INJECTION_SITES } from '@cycling/core/medication/injectionSites';
import type { Dose, Medication } from '@cycling/core/medication/medication';
import { getStepDoseMg } from '@cycling/core/medication/schedule';
import { formatDose } from '@cycling/core/medication/timeline';
import { getWallClockTime } from '@cycling/core/time/instant';
import type { LocalDate } from '@cycling/core/time/localDate';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useSession } from '../../context/runtimeContext';
import { useToday } from '../../context/useRider';
import { useRiderQuery } from '../../context/useRiderQuery';
import type { SiteUse } from '../../storage/medication/doseRepository';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { DeleteButton } from '../../ui/DeleteButton';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { DateField, TimeField } from '../../ui/forms/DateField';
import { FormSheet } from '../../ui/forms/Form';
import { NumberField } from '../../ui/forms/TextField';
import { useZodForm } from '../../ui/forms/useZodForm';
import { Grid } from '../../ui/layout';
import { useShowToast } from '../../ui/Toast';
import {
  checkDose,
  deleteDoses,
  type DoseInput,
  loadSiteUses,
  saveDose,
} from '../../use-cases/medication/doses';
import { getCurrentInstant } from '../../use-cases/riderContext';
import { describeWarning } from './labels';
import { doseSchema } from './prescriptionForm';
import { SitePicker } from './SitePicker';

const STATUS_OPTIONS = [
  { value: 'taken', label: 'Taken' },
  { value: 'skipped', label: 'Skipped' },
];

const formSchema = z.object({
  status: z.literal(['taken', 'skipped']),
  doseMg: doseSchema,
  localDate: z.iso.date(),
  minuteOfDay: z.number(),
  site: z.literal(INJECTION_SITES).nullable(),
});

interface DoseSheetProps {
  readonly medication: Medication;
  /** The open dose that this one answers. */
  readonly scheduledDate?: LocalDate;
  /** Absent for a new dose. */
  readonly dose?: Dose;
  readonly onClose: () => void;
}

function DoseForm({
  medication,
  scheduledDate,
  dose,
  siteUses,
  onClose,
}: DoseSheetProps & { readonly siteUses: readonly SiteUse[] }): ReactNode {
  const session = useSession();
  const today = useToday();
  const showToast = useShowToast();
  const [unconfirmed, setUnconfirmed] = useState<{
    input: DoseInput;
    warnings: DoseWarning[];
  } | null>(null);
  const initialTime =
    scheduledDate && scheduledDate < today
      ? { localDate: scheduledDate, minuteOfDay: medication.minuteOfDay }
      : getWallClockTime(dose ?? getCurrentInstant(session));

  async function submitDose(input: DoseInput): Promise<void> {
    await saveDose(session, input, dose);
    if (!dose) showToast({ message: `${formatDose(input.doseMg)} logged.` });
    onClose();
  }

  const form = useZodForm({
    schema: formSchema,
    defaultValues: {
      ...initialTime,
      status: dose?.status ?? 'taken',
      doseMg: String(dose?.doseMg ?? getStepDoseMg(medication, initialTime.localDate)),
      site: dose ? dose.site : findLeastRecentSite(siteUses),
    },
    onSubmit: async (values) => {
      const input = {
        ...values,
        medicationId: medication.id,
        scheduledDate: dose?.scheduledDate ?? scheduledDate ?? null,
      };
      const warnings = await checkDose(session, input, dose);
      if (warnings.length > 0) setUnconfirmed({ input, warnings });
      else await submitDose(input);
    },
  });
  const [status, site] = useWatch({ control: form.control, name: ['status', 'site'] });

  return (
    <FormSheet
      form={form}
      title={medication.name}
      submitLabel={dose ? 'Save' : 'Log dose'}
      onClose={onClose}
    >
      {dose && <ChoiceField form={form} name="status" label="Status" options={STATUS_OPTIONS} />}
      <NumberField form={form} name="doseMg" label="Dose" unit="mg" />
      <Grid columnCount={2}>
        <DateField form={form} name="localDate" label="Date" maxDate={today} />
        <TimeField form={form} name="minuteOfDay" label="Time" />
      </Grid>
      {medication.form === 'injection' && status === 'taken' && (
        <SitePicker
          siteUses={siteUses}
          value={site}
          onChange={(value) => form.setValue('site', value, { shouldDirty: true })}
        />
      )}
      {dose && (
        <DeleteButton
          label="Delete this dose"
          message="It is removed from your log and from the estimated level."
          onConfirm={() => deleteDoses(session, [dose.id]).then(onClose)}
        />
      )}
      {unconfirmed && (
        <ConfirmDialog
          title="Check this dose"
          message={`${unconfirmed.warnings.map((warning) => describeWarning(warning, unconfirmed.input.doseMg)).join(' ')} If you may have taken more than prescribed, contact your prescriber or pharmacist.`}
          confirmLabel="Record it anyway"
          cancelLabel="Go back"
          onConfirm={() => submitDose(unconfirmed.input)}
          onClose={() => setUnconfirmed(null)}
        />
      )}
    </FormSheet>
  );
}

/** The form reads its default site once, so it waits for a fresh result rather than a cached one. */
export function DoseSheet(props: DoseSheetProps): ReactNode {
  const { data: siteUses = [], isStale, isFetchedAfterMount } = useRiderQuery(loadSiteUses, []);
  const [wasFreshAtMount] = useState(!isStale);
  return (wasFreshAtMount || isFetchedAfterMount) && <DoseForm {...props} siteUses={siteUses} />;
}
