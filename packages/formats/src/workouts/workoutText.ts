import { UserFacingError } from '@cycling/core/errors';
import type { StepMessage, WorkoutStep } from '@cycling/core/workouts/workout';
import { normalizeText } from '../text';

const MAX_MESSAGE_LENGTH = 300;

export function createDistanceWorkoutError(): UserFacingError {
  return new UserFacingError(
    'step lengths are distances',
    'The workout is measured in distance. Only workouts measured in time can be imported.',
  );
}

/** The offsets of `messages` count from the start of `steps`. Lines with one offset are joined. */
export function attachMessages(
  steps: readonly WorkoutStep[],
  messages: readonly StepMessage[],
): WorkoutStep[] {
  const textsByOffset = new Map<number, string>();
  for (const { offsetSec, text } of messages) {
    const second = Math.max(0, Math.round(offsetSec));
    const joinedText = normalizeText(
      `${textsByOffset.get(second) ?? ''} ${text}`,
      MAX_MESSAGE_LENGTH,
    );
    if (joinedText) textsByOffset.set(second, joinedText);
  }
  const pendingEntries = [...textsByOffset].sort(([first], [second]) => second - first);
  let startSec = 0;
  return steps.map((step) => {
    const stepMessages: StepMessage[] = [];
    while ((pendingEntries.at(-1)?.[0] ?? Infinity) < startSec + step.durationSec) {
      const [offsetSec, text] = pendingEntries.pop()!;
      stepMessages.push({ offsetSec: offsetSec - startSec, text });
    }
    startSec += step.durationSec;
    return stepMessages.length > 0 ? { ...step, messages: stepMessages } : step;
  });
}
