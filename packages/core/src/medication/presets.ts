import type { Prescription } from './medication';

export interface MedicationPreset extends Pick<
  Prescription,
  'name' | 'form' | 'intervalDays' | 'halfLifeH'
> {
  readonly ingredient: string;
  /** The largest dose on the US adult label. It only triggers the check for a mistyped dose. */
  readonly maxDoseMg: number;
}

const WEEKLY_INJECTION = { form: 'injection', intervalDays: 7 } as const;
const DAILY_INJECTION = { form: 'injection', intervalDays: 1 } as const;
const DAILY_TABLET = { form: 'oral', intervalDays: 1 } as const;
const SEMAGLUTIDE = { ingredient: 'Semaglutide', halfLifeH: 168 };
const TIRZEPATIDE = { ingredient: 'Tirzepatide', halfLifeH: 120 };
const LIRAGLUTIDE = { ingredient: 'Liraglutide', halfLifeH: 13 };

export const MEDICATION_PRESETS: readonly MedicationPreset[] = [
  { name: 'Wegovy', ...SEMAGLUTIDE, ...WEEKLY_INJECTION, maxDoseMg: 7.2 },
  { name: 'Ozempic', ...SEMAGLUTIDE, ...WEEKLY_INJECTION, maxDoseMg: 2 },
  { name: 'Mounjaro', ...TIRZEPATIDE, ...WEEKLY_INJECTION, maxDoseMg: 15 },
  { name: 'Zepbound', ...TIRZEPATIDE, ...WEEKLY_INJECTION, maxDoseMg: 15 },
  {
    name: 'Trulicity',
    ingredient: 'Dulaglutide',
    halfLifeH: 120,
    ...WEEKLY_INJECTION,
    maxDoseMg: 4.5,
  },
  { name: 'Saxenda', ...LIRAGLUTIDE, ...DAILY_INJECTION, maxDoseMg: 3 },
  { name: 'Victoza', ...LIRAGLUTIDE, ...DAILY_INJECTION, maxDoseMg: 1.8 },
  { name: 'Wegovy tablet', ...SEMAGLUTIDE, ...DAILY_TABLET, maxDoseMg: 25 },
  { name: 'Rybelsus', ...SEMAGLUTIDE, ...DAILY_TABLET, maxDoseMg: 14 },
  // halfLifeH is the midpoint of the label's 29 to 49 h.
  { name: 'Foundayo', ingredient: 'Orforglipron', halfLifeH: 39, ...DAILY_TABLET, maxDoseMg: 17.2 },
];

export function findPreset(name: string): MedicationPreset | undefined {
  return MEDICATION_PRESETS.find((preset) => preset.name.toLowerCase() === name.toLowerCase());
}
