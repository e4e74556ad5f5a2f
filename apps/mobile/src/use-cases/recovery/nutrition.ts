import { estimateRideEnergyKcal } from '@cycling/core/recovery/rideEnergy';
import { createInstant } from '@cycling/core/time/instant';
import { getTrailingRange, type LocalDate, toEpochDay } from '@cycling/core/time/localDate';
import { listMeasurements } from '../../storage/recovery/healthDayRepository';
import { listRides } from '../../storage/rides/rideRepository';
import { loadCurrentWeightKg } from '../account/profile';
import { getToday, type RiderContext } from '../riderContext';
import { loadMeasuredDays } from './recoveryDays';

const APP_LOOKBACK_DAY_COUNT = 90;

export interface FuelDay {
  readonly localDate: LocalDate;
  readonly dietaryEnergyKcal: number | null;
  readonly proteinG: number | null;
  readonly rideEnergyKcal: number;
}

export async function loadFuelDays(context: RiderContext, dayCount: number): Promise<FuelDay[]> {
  const today = getToday(context);
  const rides = await listRides(context.store, getTrailingRange(today, dayCount));
  const weightKg = await loadCurrentWeightKg(context);
  const days = await loadMeasuredDays(context, today, dayCount);
  return days.map(({ localDate, dietaryEnergyKcal, proteinG }) => ({
    localDate,
    dietaryEnergyKcal,
    proteinG,
    rideEnergyKcal: rides
      .filter((ride) => ride.localDate === localDate)
      .reduce((sumKcal, ride) => sumKcal + (estimateRideEnergyKcal(ride, weightKg) ?? 0), 0),
  }));
}

/** The apps that wrote meals to the health store lately, with the date of the last one. */
export async function loadNutritionApps(
  context: RiderContext,
): Promise<{ name: string; lastDate: LocalDate }[]> {
  const today = toEpochDay(getToday(context));
  const { dietaryEnergy = [] } = await listMeasurements(
    context.store,
    today - APP_LOOKBACK_DAY_COUNT,
    today + 1,
    'dietaryEnergy',
  );
  const lastMeals = new Map(dietaryEnergy.map((meal) => [meal.source, meal]));
  return [...lastMeals].map(([name, { startAtMs, utcOffsetMin }]) => ({
    name,
    lastDate: createInstant(startAtMs, utcOffsetMin).localDate,
  }));
}
