import { parseDecimal } from '@cycling/core/decimal';
import { resolveRideLoad } from '@cycling/core/load/rideLoad';
import { createInstantInZone } from '@cycling/core/time/instant';
import { MS_PER_MINUTE } from '@cycling/core/time/localDate';
import { MAX_TITLE_LENGTH } from '@cycling/formats/rides/title';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useSession } from '../../context/runtimeContext';
import { useToday, useUnits } from '../../context/useRider';
import type { RideSummary } from '../../storage/rides/schema';
import { formatNumber } from '../../ui/format/numbers';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { DateField, TimeField } from '../../ui/forms/DateField';
import { FormScreen } from '../../ui/forms/Form';
import { NumberField, TextField } from '../../ui/forms/TextField';
import { useZodForm } from '../../ui/forms/useZodForm';
import { Grid } from '../../ui/layout';
import { RIDE_TYPE_OPTIONS } from '../../ui/rideTypes';
import { createDefaultTitle } from '../../use-cases/rides/defaultTitle';
import { editRide } from '../../use-cases/rides/editRide';
import { addManualRide, editManualRide, type ManualRide } from '../../use-cases/rides/manualRide';
import { EffortField } from './EffortField';
import { createRideFormInput, createRideFormSchema, DEFAULT_DURATION_MIN } from './rideFormSchema';

/** Edits `ride`; without one, adds a ride by hand. */
export function RideForm({ ride }: { readonly ride?: RideSummary }): ReactNode {
  const session = useSession();
  const navigation = useNavigation();
  const today = useToday();
  const { distance } = useUnits();
  const isManual = !ride || ride.source === 'manual';
  const [defaultValues] = useState(() => {
    const { clock } = session.services;
    const startAtMs = clock.getNowMs() - DEFAULT_DURATION_MIN * MS_PER_MINUTE;
    return createRideFormInput(ride, createInstantInZone(startAtMs, clock), distance);
  });

  async function saveValues(values: ManualRide): Promise<void> {
    if (!ride) {
      const rideId = await addManualRide(session, values);
      return navigation.dispatch(StackActions.replace('RideDetail', { rideId }));
    }
    const { title, type, rpe, loadOverride } = values;
    if (isManual) await editManualRide(session, ride.id, values);
    else await editRide(session, ride.id, { title, type, rpe, loadOverride });
    navigation.goBack();
  }

  const form = useZodForm({
    schema: createRideFormSchema(distance),
    defaultValues,
    onSubmit: saveValues,
  });
  const [type, rpe, durationMin] = useWatch({
    control: form.control,
    name: ['type', 'rpe', 'durationMin'],
  });
  const measurements = isManual
    ? {
        movingSec: 60 * (parseDecimal(durationMin) ?? 0),
        measuredLoad: null,
        measuredLoadSource: null,
      }
    : ride;
  const { load } = resolveRideLoad({ ...measurements, rpe, loadOverride: null });
  return (
    <FormScreen form={form} title={ride ? 'Edit ride' : 'Add a ride'}>
      <ChoiceField form={form} name="type" label="Type" options={RIDE_TYPE_OPTIONS} />
      <TextField
        form={form}
        name="title"
        label="Title"
        maxLength={MAX_TITLE_LENGTH}
        placeholder={ride ? createDefaultTitle(type, ride) : 'Optional'}
      />
      {isManual && (
        <Grid columnCount={2}>
          <DateField form={form} name="localDate" label="Date" maxDate={today} />
          <TimeField form={form} name="minuteOfDay" label="Start" />
          <NumberField form={form} name="durationMin" label="Duration" unit="min" />
          <NumberField
            form={form}
            name="distance"
            label="Distance"
            unit={distance.unit}
            placeholder="Optional"
          />
        </Grid>
      )}
      <EffortField control={form.control} />
      <NumberField
        form={form}
        name="loadOverride"
        label="Your own load"
        placeholder="Optional"
        hint={
          load === null
            ? 'An all-out hour scores 100.'
            : `Replaces the calculated load of ${formatNumber(load)}.`
        }
      />
    </FormScreen>
  );
}
