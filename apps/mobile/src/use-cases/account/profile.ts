import { UserFacingError } from '@cycling/core/errors';
import {
  areHrThresholdsOrdered,
  resolveThresholds,
  type RiderThresholds,
  THRESHOLD_KINDS,
  type ThresholdEntry,
  type ThresholdKind,
} from '@cycling/core/rider/thresholds';
import type { LocalDate } from '@cycling/core/time/localDate';
import {
  deleteThreshold,
  findRider,
  getRider,
  type Rider,
  saveProfile,
  updateProfile,
  upsertThreshold,
} from '../../storage/account/profileRepository';
import type { Profile } from '../../storage/account/schema';
import { runTransaction, type Store } from '../../storage/store';
import { findWeightKg, saveWeightEntry } from '../../storage/weight/weightRepository';
import { getCurrentInstant, getToday, type RiderContext } from '../riderContext';

export interface OnboardingInput {
  readonly profile: Profile;
  readonly weightKg: number;
  readonly thresholds: Pick<RiderThresholds, ThresholdKind>;
  readonly ftpSource: ThresholdEntry['source'];
}

export interface CurrentRider extends Rider {
  readonly today: LocalDate;
}

export async function loadCurrentRider(context: RiderContext): Promise<CurrentRider | null> {
  const rider = await findRider(context.store);
  return rider && { ...rider, today: getToday(context) };
}

export function loadCurrentWeightKg(context: RiderContext): Promise<number | null> {
  return findWeightKg(context.store, getToday(context));
}

export function changeProfile({ store }: RiderContext, changes: Partial<Profile>): Promise<void> {
  return updateProfile(store, changes);
}

/** Applies `write`, and rolls it back if the heart rate thresholds of any date end up out of order. */
function changeThresholds(store: Store, write: (store: Store) => Promise<void>): Promise<void> {
  return runTransaction(store, async (transaction) => {
    await write(transaction);
    const rider = await getRider(transaction);
    for (const { effectiveDate } of rider.entries) {
      const thresholds = resolveThresholds(rider, effectiveDate);
      if (areHrThresholdsOrdered(thresholds)) continue;
      const { restingHr, lthr, maxHr } = thresholds;
      throw new UserFacingError(
        `restingHr < lthr < maxHr must hold on ${effectiveDate}, received ${restingHr}, ${lthr}, ${maxHr}`,
        `Resting, threshold and max heart rate must rise in that order. From ${effectiveDate} they would be ${restingHr}, ${lthr ?? 'not set'} and ${maxHr}.`,
      );
    }
  });
}

export function completeOnboarding(context: RiderContext, input: OnboardingInput): Promise<void> {
  const now = getCurrentInstant(context);
  return changeThresholds(context.store, async (store) => {
    await saveProfile(store, input.profile);
    await saveWeightEntry(store, {
      ...now,
      id: context.services.generateId(),
      weightKg: input.weightKg,
      source: 'manual',
    });
    for (const kind of THRESHOLD_KINDS) {
      const value = input.thresholds[kind];
      if (value === null) continue;
      const source = kind === 'ftpW' ? input.ftpSource : 'manual';
      await upsertThreshold(store, { kind, value, effectiveDate: now.localDate, source });
    }
  });
}

/** Adds `entry`, or replaces the one of the same kind and date. */
export function saveThreshold(
  context: RiderContext,
  entry: ThresholdEntry,
  replacedEntry?: ThresholdEntry,
): Promise<void> {
  return changeThresholds(context.store, async (store) => {
    if (replacedEntry) await deleteThreshold(store, replacedEntry);
    await upsertThreshold(store, entry);
  });
}

export function removeThreshold(context: RiderContext, entry: ThresholdEntry): Promise<void> {
  return changeThresholds(context.store, (store) => deleteThreshold(store, entry));
}
