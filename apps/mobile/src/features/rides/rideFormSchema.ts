import { roundToDigits } from '@cycling/core/decimal';
import { LOAD_OVERRIDE_RANGE, RPE_RANGE } from '@cycling/core/load/rideLoad';
import { RIDE_TYPES, type RideType } from '@cycling/core/rides/streams';
import { getWallClockTime, type Instant, type WallClockTime } from '@cycling/core/time/instant';
import { MINUTES_PER_DAY } from '@cycling/core/time/localDate';
import { z } from 'zod';
import type { RideSummary } from '../../storage/rides/schema';
import type { UnitFormatter } from '../../ui/format/units';
import { createNumberSchema, createOptionalNumberSchema } from '../../ui/forms/numberSchema';
import { createDefaultTitle } from '../../use-cases/rides/defaultTitle';
import type { ManualRide } from '../../use-cases/rides/manualRide';

export const DEFAULT_DURATION_MIN = 45;
const DEFAULT_RPE = 6;

export interface RideFormInput extends WallClockTime {
  readonly title: string;
  readonly type: RideType;
  readonly rpe: number | null;
  readonly loadOverride: string;
  readonly durationMin: string;
  readonly distance: string;
}

export function createRideFormSchema({
  unit,
  toSi,
}: UnitFormatter): z.ZodType<ManualRide, RideFormInput> {
  return z
    .object({
      title: z.string().trim(),
      type: z.enum(RIDE_TYPES),
      rpe: z.int().min(RPE_RANGE.min).max(RPE_RANGE.max).nullable(),
      loadOverride: createOptionalNumberSchema({ noun: 'a load', ...LOAD_OVERRIDE_RANGE }),
      localDate: z.iso.date('Choose a date.'),
      minuteOfDay: z.int('Choose a time.'),
      durationMin: createNumberSchema({
        noun: 'a duration',
        unit: 'minutes',
        min: 1,
        max: MINUTES_PER_DAY,
      }),
      distance: createOptionalNumberSchema({ noun: 'a distance', unit, min: 0, max: 1000 }),
    })
    .transform(({ durationMin, distance, ...values }) => ({
      ...values,
      durationSec: Math.round(durationMin * 60),
      reportedDistanceM: distance ? toSi(distance) : null,
    }));
}

/** `defaultStart` and the default duration fill the fields that only a ride without samples shows. */
export function createRideFormInput(
  ride: RideSummary | undefined,
  defaultStart: Instant,
  { fromSi }: UnitFormatter,
): RideFormInput {
  const manualRide = ride?.source === 'manual' ? ride : undefined;
  return {
    title: ride && ride.title !== createDefaultTitle(ride.type, ride) ? ride.title : '',
    type: ride?.type ?? 'spin',
    rpe: ride ? ride.rpe : DEFAULT_RPE,
    loadOverride: String(ride?.loadOverride ?? ''),
    ...getWallClockTime(manualRide ?? defaultStart),
    durationMin: String(
      manualRide ? roundToDigits(manualRide.movingSec / 60, 2) : DEFAULT_DURATION_MIN,
    ),
    distance: manualRide?.distanceM ? String(roundToDigits(fromSi(manualRide.distanceM), 3)) : '',
  };
}
