import type { OnboardingInput } from '@cycling/mobile/src/use-cases/account/profile';

export const TEST_NOW = '2026-06-15T07:00:00Z';
export const TEST_TIME_ZONE = 'Europe/Berlin';

export type RiderOverrides = Partial<
  OnboardingInput['profile'] & OnboardingInput['thresholds'] & { weightKg: number }
>;

export function createOnboardingInput({
  ftpW = 200,
  maxHr = 190,
  restingHr = 50,
  lthr = 169,
  weightKg = 75,
  ...profile
}: RiderOverrides = {}): OnboardingInput {
  return {
    profile: {
      birthYear: 1988,
      sex: 'male',
      hrZoneMethod: 'max',
      distanceUnit: 'km',
      weightUnit: 'kg',
      ...profile,
    },
    thresholds: { ftpW, maxHr, restingHr, lthr },
    ftpSource: 'manual',
    weightKg,
  };
}
