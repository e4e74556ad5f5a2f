import type { Prescription } from '@cycling/core/medication/medication';

/** 1 mg on Mondays at 08:00, from the date of `TEST_NOW`. */
export function createTestPrescription(overrides: Partial<Prescription> = {}): Prescription {
  return {
    name: 'Wegovy',
    form: 'injection',
    halfLifeH: 168,
    intervalDays: 7,
    weekdayIndex: 0,
    minuteOfDay: 480,
    steps: [{ fromDate: '2026-06-15', doseMg: 1 }],
    ...overrides,
  };
}
