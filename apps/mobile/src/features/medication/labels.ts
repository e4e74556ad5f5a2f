import type { DoseWarning } from '@cycling/core/medication/doseWarnings';
import type { InjectionSite } from '@cycling/core/medication/injectionSites';
import type { Prescription } from '@cycling/core/medication/medication';
import {
  type CheckIn,
  SEVERITY_NAMES,
  SYMPTOM_NAMES,
  SYMPTOMS,
} from '@cycling/core/medication/symptoms';
import { formatDose, formatFrequency } from '@cycling/core/medication/timeline';
import { addDays } from '@cycling/core/time/localDate';
import { formatDate, formatTimeOfDay } from '../../ui/format/dates';
import { formatCount } from '../../ui/format/numbers';

export const SITE_NAMES: Record<InjectionSite, string> = {
  abdomenLeft: 'Left abdomen',
  abdomenRight: 'Right abdomen',
  thighLeft: 'Left thigh',
  thighRight: 'Right thigh',
  armLeft: 'Left arm',
  armRight: 'Right arm',
};

const FIRST_MONDAY = '1970-01-05';

export function formatWeekday(weekdayIndex: number): string {
  return formatDate(addDays(FIRST_MONDAY, weekdayIndex), 'weekday');
}

/** "Injection weekly, Thu 8:00". */
export function describeSchedule(prescription: Prescription): string {
  const { weekdayIndex, minuteOfDay } = prescription;
  const weekday = weekdayIndex === null ? '' : `${formatWeekday(weekdayIndex)} `;
  return `${formatFrequency(prescription)}, ${weekday}${formatTimeOfDay(minuteOfDay)}`;
}

export function describeWarning(warning: DoseWarning, doseMg: number): string {
  if (warning.kind === 'closelySpaced') {
    const { gapH } = warning;
    const gap =
      gapH < 48
        ? formatCount(Math.max(1, Math.ceil(gapH)), 'hour')
        : formatCount(Math.ceil(gapH / 24), 'day');
    return `You have logged another dose within ${gap} of this one.`;
  }
  const source =
    warning.kind === 'aboveSchedule' ? 'in your schedule' : "that this product's label goes up to";
  return `${formatDose(doseMg)} is more than the ${formatDose(warning.referenceMg)} ${source}.`;
}

export function describeCheckIn(checkIn: CheckIn): string {
  const descriptions = SYMPTOMS.filter((symptom) => checkIn[symptom] > 0)
    .sort((first, second) => checkIn[second] - checkIn[first])
    .map((symptom) => `${SEVERITY_NAMES[checkIn[symptom]]} ${SYMPTOM_NAMES[symptom]}`)
    .join(', ');
  return descriptions ? descriptions[0] + descriptions.slice(1).toLowerCase() : 'No symptoms';
}
