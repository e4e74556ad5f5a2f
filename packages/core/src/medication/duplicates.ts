import { addDays, countDaysBetween } from '../time/localDate';
import type { Dose, Interruption, Medication, TitrationStep } from './medication';
import { getStopDate } from './schedule';

function isStoppedBefore(medication: Medication, otherMedication: Medication): boolean {
  const stopDate = getStopDate(medication);
  return stopDate !== null && stopDate <= otherMedication.steps[0]!.fromDate;
}

/** True for one name and form over overlapping periods. A restart after a stop is another treatment. */
export function isSameTreatment(first: Medication, second: Medication): boolean {
  return (
    first.name.toLowerCase() === second.name.toLowerCase() &&
    first.form === second.form &&
    !isStoppedBefore(first, second) &&
    !isStoppedBefore(second, first)
  );
}

function mergeSteps(target: Medication, source: Medication): readonly TitrationStep[] {
  const { steps, intervalDays, weekdayIndex } = target;
  const { fromDate: startDate, doseMg } = steps[0]!;
  const earlierSteps = source.steps.filter(({ fromDate }) => fromDate < startDate);
  if (earlierSteps[0] && weekdayIndex === null) {
    // Without a weekday the first step anchors the schedule, so it moves by whole intervals.
    const cycleCount = Math.ceil(
      countDaysBetween(earlierSteps[0].fromDate, startDate) / intervalDays,
    );
    earlierSteps[0] = {
      ...earlierSteps[0],
      fromDate: addDays(startDate, -cycleCount * intervalDays),
    };
  }
  return [...earlierSteps, ...steps.slice(earlierSteps.at(-1)?.doseMg === doseMg ? 1 : 0)];
}

function mergeInterruptions(target: Medication, source: Medication): Interruption[] {
  const [firstInterruption] = target.interruptions;
  const earlierInterruptions = source.interruptions
    .map((entry) => ({ ...entry, resumeDate: entry.resumeDate ?? target.steps[0]!.fromDate }))
    .filter(
      ({ fromDate, resumeDate }) =>
        fromDate < resumeDate && (!firstInterruption || resumeDate <= firstInterruption.fromDate),
    );
  return [...earlierInterruptions, ...target.interruptions];
}

/** `target` with the earlier steps and interruptions of `source`. Its future doses do not change. */
export function mergeTreatments(target: Medication, source: Medication): Medication {
  return {
    ...target,
    steps: mergeSteps(target, source),
    interruptions: mergeInterruptions(target, source),
  };
}

/** The `doses` that one of `otherDoses` repeats under another id, matched one to one. */
export function selectDuplicateDoses(doses: readonly Dose[], otherDoses: readonly Dose[]): Dose[] {
  const ids = new Set(doses.map(({ id }) => id));
  const otherIds = new Set(otherDoses.map(({ id }) => id));
  const unmatchedDoses = otherDoses.filter(({ id }) => !ids.has(id));
  return doses.filter(({ id, scheduledDate, localDate }) => {
    if (otherIds.has(id)) return false;
    const matchIndex = unmatchedDoses.findIndex((other) =>
      scheduledDate && other.scheduledDate
        ? scheduledDate === other.scheduledDate
        : localDate === other.localDate,
    );
    if (matchIndex >= 0) unmatchedDoses.splice(matchIndex, 1);
    return matchIndex >= 0;
  });
}
