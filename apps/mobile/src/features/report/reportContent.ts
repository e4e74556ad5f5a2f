import { groupBy } from '@cycling/core/collections';
import { SEVERITY_NAMES, SYMPTOM_NAMES } from '@cycling/core/medication/symptoms';
import { formatDose, formatFrequency } from '@cycling/core/medication/timeline';
import { countDaysBetween, fromEpochDay } from '@cycling/core/time/localDate';
import type { TrendChange } from '@cycling/core/weight/trend';
import { formatDate } from '../../ui/format/dates';
import {
  formatCount,
  formatNumber,
  formatQuantity,
  formatSigned,
  MISSING_VALUE,
} from '../../ui/format/numbers';
import type { UnitFormatter } from '../../ui/format/units';
import type { Report, ReportStep } from '../../use-cases/medication/report';

export const REPORT_COLUMNS = [
  'Doses',
  'Side effects',
  'Weight trend',
  'Resting HR',
  'Training',
] as const;

export const REPORT_NOTE =
  'Recorded by the patient, and not verified. Side effects give the days on which each was reported, grouped by its worst rating. Weight is a smoothed trend that trails the scale by about ten days. Resting heart rate is a mean from consumer devices. Training is riding and gym time.';

export interface ReportCell {
  readonly figure: string;
  readonly detail: string;
}

/** The report's words and figures, shared by the screen and the printed page. */
export interface ReportContent {
  readonly summary: string;
  readonly rows: readonly { readonly step: ReportCell; readonly cells: readonly ReportCell[] }[];
}

function describeDoses({
  takenCount,
  skippedCount,
  unloggedCount,
  otherDosesMg,
}: ReportStep): ReportCell {
  const otherRangeMg = [...new Set([Math.min(...otherDosesMg), Math.max(...otherDosesMg)])].join(
    ' to ',
  );
  return {
    figure: `${takenCount} taken`,
    detail: [
      skippedCount > 0 && `${skippedCount} skipped`,
      unloggedCount > 0 && `${unloggedCount} not logged`,
      otherDosesMg.length > 0 && `includes ${otherRangeMg} mg`,
    ]
      .filter(Boolean)
      .join(', '),
  };
}

function describeSymptoms({
  checkInCount,
  symptoms,
}: Pick<ReportStep, 'checkInCount' | 'symptoms'>): ReportCell {
  const detail = [...groupBy(symptoms, ({ maxSeverity }) => maxSeverity)]
    .sort(([first], [second]) => second - first)
    .map(([maxSeverity, group]) => {
      const dayCounts = group.map(
        ({ symptom, dayCount }) => `${SYMPTOM_NAMES[symptom]} ${dayCount}\u00A0d`,
      );
      const severityName = SEVERITY_NAMES[maxSeverity]!;
      const heading = maxSeverity > 1 ? `Up to ${severityName.toLowerCase()}` : severityName;
      return `${heading}: ${dayCounts.join(', ').toLowerCase()}.`;
    })
    .join(' ');
  return {
    figure: formatCount(checkInCount, 'check-in'),
    detail: detail || (checkInCount > 0 ? 'None reported' : ''),
  };
}

function describeWeight(change: TrendChange | null, weight: UnitFormatter): ReportCell {
  if (!change) return { figure: MISSING_VALUE, detail: '' };
  return {
    figure: `${formatSigned(weight.fromSi(change.changeKg), 1)} ${weight.unit}`,
    detail: `${weight.getQuantity(change.startKg).value} to ${weight.format(change.endKg)}`,
  };
}

/** A step shorter than a week gives its total: one ride on its first day is no weekly rate. */
function describeTraining({ trainingH, fromDate, toDate }: ReportStep): ReportCell {
  if (trainingH === 0) return { figure: MISSING_VALUE, detail: 'None logged' };
  const dayCount = countDaysBetween(fromDate, toDate) + 1;
  return dayCount < 7
    ? { figure: `${formatNumber(trainingH, 1)} h`, detail: `in ${formatCount(dayCount, 'day')}` }
    : { figure: `${formatNumber((7 * trainingH) / dayCount, 1)} h`, detail: 'a week' };
}

function describeInterruptions(interruptions: Report['interruptions']): string {
  const { takenCount, symptoms } = interruptions;
  if (takenCount === 0 && symptoms.length === 0) return '';
  const { figure, detail } = describeSymptoms(interruptions);
  const counts = `While paused or stopped: ${formatCount(takenCount, 'dose')} taken, ${figure}.`;
  return symptoms.length > 0 ? `${counts} ${detail}` : counts;
}

/** `report` has at least one step. */
export function createReportContent(
  { steps, trend, total, today, omittedStepCount, interruptions }: Report,
  weight: UnitFormatter,
): ReportContent {
  const totalCell = describeWeight(total, weight);
  return {
    summary: [
      `${formatDate(steps[0]!.fromDate)} to ${formatDate(today)}.`,
      total &&
        `Weight trend ${totalCell.detail} by ${formatDate(fromEpochDay(trend.at(-1)!.epochDay))} (${totalCell.figure}, ${formatSigned((100 * total.changeKg) / total.startKg, 1)}%).`,
      omittedStepCount > 0 && `${formatCount(omittedStepCount, 'earlier step')} not shown.`,
      describeInterruptions(interruptions),
    ]
      .filter(Boolean)
      .join(' '),
    rows: steps.map((step) => ({
      step: {
        figure: `${step.medication.name} ${formatDose(step.doseMg)}`,
        detail: `${formatFrequency(step.medication)}, ${formatDate(step.fromDate)} to ${formatDate(step.toDate)}`,
      },
      cells: [
        describeDoses(step),
        describeSymptoms(step),
        describeWeight(step.weight, weight),
        {
          figure: formatQuantity({ value: formatNumber(step.meanRestingHr), unit: 'bpm' }),
          detail: formatCount(step.restingHrDayCount, 'day'),
        },
        describeTraining(step),
      ],
    })),
  };
}
