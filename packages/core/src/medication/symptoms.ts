import { max, mean } from 'simple-statistics';
import type { LocalDate } from '../time/localDate';

export const SYMPTOM_NAMES = {
  nausea: 'Nausea',
  fatigue: 'Fatigue',
  lowAppetite: 'Appetite loss',
  heartburn: 'Heartburn',
  constipation: 'Constipation',
  diarrhoea: 'Diarrhoea',
  vomiting: 'Vomiting',
} as const;

export type Symptom = keyof typeof SYMPTOM_NAMES;

export const SYMPTOMS = Object.keys(SYMPTOM_NAMES) as Symptom[];

/** Indexed by severity. */
export const SEVERITY_NAMES = ['None', 'Mild', 'Moderate', 'Severe'] as const;

/** Each from 0 to 3. */
export type Severities = Readonly<Record<Symptom, number>>;

export interface CheckIn extends Severities {
  readonly localDate: LocalDate;
  readonly note: string;
}

export function mapSymptoms<T>(getValue: (symptom: Symptom) => T): Record<Symptom, T> {
  return Object.fromEntries(SYMPTOMS.map((symptom) => [symptom, getValue(symptom)])) as Record<
    Symptom,
    T
  >;
}

export interface SymptomSummary {
  readonly symptom: Symptom;
  /** Check-ins with a severity above 0. */
  readonly dayCount: number;
  readonly meanSeverity: number;
  readonly maxSeverity: number;
}

/** The symptoms that occur in `checkIns`, by descending mean severity. */
export function summarizeSymptoms(checkIns: readonly Severities[]): SymptomSummary[] {
  return SYMPTOMS.flatMap((symptom) => {
    const severities = checkIns.map((checkIn) => checkIn[symptom]);
    const dayCount = severities.filter(Boolean).length;
    return dayCount === 0
      ? []
      : { symptom, dayCount, meanSeverity: mean(severities), maxSeverity: max(severities) };
  }).sort((first, second) => second.meanSeverity - first.meanSeverity);
}
