import { MS_PER_HOUR } from '../time/localDate';
import type { Dose, Prescription } from './medication';
import { findPreset } from './presets';
import { getStepDoseMg } from './schedule';

export type DoseWarning =
  | { readonly kind: 'aboveSchedule' | 'aboveLabel'; readonly referenceMg: number }
  | { readonly kind: 'closelySpaced'; readonly gapH: number };

const MAX_SCHEDULE_RATIO = 1.25;

/** The label's largest dose, where `doseMg` exceeds that of a known product. */
export function findExceededLabelDoseMg(
  { name, form }: Pick<Prescription, 'name' | 'form'>,
  doseMg: number,
): number | null {
  const preset = findPreset(name);
  return preset?.form === form && doseMg > preset.maxDoseMg ? preset.maxDoseMg : null;
}

/** Reasons to ask whether `dose` was entered as intended. `otherDoses` are taken ones of the same medication. */
export function findDoseWarnings(
  prescription: Prescription,
  dose: Pick<Dose, 'atMs' | 'localDate' | 'doseMg'>,
  otherDoses: readonly Pick<Dose, 'atMs'>[],
): DoseWarning[] {
  const warnings: DoseWarning[] = [];
  const scheduledMg = getStepDoseMg(prescription, dose.localDate);
  const labelMg = findExceededLabelDoseMg(prescription, dose.doseMg);
  if (dose.doseMg > scheduledMg * MAX_SCHEDULE_RATIO)
    warnings.push({ kind: 'aboveSchedule', referenceMg: scheduledMg });
  else if (labelMg !== null) warnings.push({ kind: 'aboveLabel', referenceMg: labelMg });
  const gapH = Math.min(...otherDoses.map(({ atMs }) => Math.abs(atMs - dose.atMs) / MS_PER_HOUR));
  if (gapH < (prescription.intervalDays * 24) / 2) warnings.push({ kind: 'closelySpaced', gapH });
  return warnings;
}
