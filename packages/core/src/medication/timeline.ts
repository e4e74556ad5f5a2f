import { addDays, type DateRange, type LocalDate } from '../time/localDate';
import type { Interruption, Medication } from './medication';
import { findInterruption, getStepDoseMg } from './schedule';

export interface TimelineSegment {
  readonly kind: 'dose' | Interruption['kind'];
  readonly fromDate: LocalDate;
  /** Inclusive. Null for the last segment. */
  readonly toDate: LocalDate | null;
  /** 0 during an interruption. */
  readonly doseMg: number;
}

/** Consecutive days on one dose of one medication. */
export interface DosePeriod extends DateRange {
  readonly medicationId: string;
  readonly doseMg: number;
}

/** The steps and interruptions of `medication`, past and future, as segments without gaps. */
export function buildTimeline(medication: Medication): TimelineSegment[] {
  const { steps, interruptions } = medication;
  const changeDates = [
    ...steps.map(({ fromDate }) => fromDate),
    ...interruptions.flatMap(({ fromDate, resumeDate }) => [fromDate, resumeDate ?? fromDate]),
  ];
  return changeDates
    .filter((fromDate) => fromDate >= steps[0]!.fromDate)
    .sort()
    .map((fromDate): Omit<TimelineSegment, 'toDate'> => {
      const kind = findInterruption(medication, fromDate)?.kind ?? 'dose';
      return { kind, fromDate, doseMg: kind === 'dose' ? getStepDoseMg(medication, fromDate) : 0 };
    })
    .filter(
      ({ kind, doseMg }, index, allSegments) =>
        kind !== allSegments[index - 1]?.kind || doseMg !== allSegments[index - 1]?.doseMg,
    )
    .map((segment, index, allSegments) => {
      const nextSegment = allSegments[index + 1];
      return { ...segment, toDate: nextSegment ? addDays(nextSegment.fromDate, -1) : null };
    });
}

/** The periods that have begun by `today`, cut off there, ascending by start. */
export function listDosePeriods(
  medications: readonly Medication[],
  today: LocalDate,
): DosePeriod[] {
  return medications
    .flatMap((medication) =>
      buildTimeline(medication)
        .filter(({ kind, fromDate }) => kind === 'dose' && fromDate <= today)
        .map(({ fromDate, toDate, doseMg }) => ({
          medicationId: medication.id,
          doseMg,
          fromDate,
          toDate: toDate && toDate < today ? toDate : today,
        })),
    )
    .sort((first, second) => first.fromDate.localeCompare(second.fromDate));
}

export function formatDose(doseMg: number): string {
  return `${doseMg} mg`;
}

export const INTERRUPTION_NAMES = { paused: 'Paused', stopped: 'Stopped' } as const;

export function formatSegment({ kind, doseMg }: TimelineSegment): string {
  return kind === 'dose' ? formatDose(doseMg) : INTERRUPTION_NAMES[kind];
}

export function formatFrequency({
  form,
  intervalDays,
}: Pick<Medication, 'form' | 'intervalDays'>): string {
  const frequency = { 1: 'daily', 7: 'weekly' }[intervalDays] ?? `every ${intervalDays} days`;
  return `${form === 'oral' ? 'Tablet' : 'Injection'} ${frequency}`;
}
