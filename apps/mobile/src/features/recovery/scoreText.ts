import {
  calculateFormPenalty,
  type Recovery,
  type RecoveryComponent,
  REQUIRED_NIGHT_COUNT,
} from '@cycling/core/recovery/scores';
import { type Effort, getFormEffort, type Suggestion } from '@cycling/core/recovery/suggestion';
import { formatDurationWords, formatNumber, formatSigned } from '../../ui/format/numbers';
import type { RecoveryDay } from '../../use-cases/recovery/recoveryDays';

/** HRV or resting heart rate half a standard deviation worse than its baseline, and a whole one. */
const LOW_VITAL_SCORE = 62.5;
const MIN_NORMAL_VITAL_SCORE = 50;
const FULL_SCORE = 100;
/** Seven hours. */
const LOW_SLEEP_SCORE = 87.5;

const VITAL_CAUSES = {
  hrvMs: { good: 'high HRV', marginal: 'HRV at the low end of normal', poor: 'low HRV' },
  restingHr: {
    good: 'a low resting heart rate',
    marginal: 'a resting heart rate at the high end of normal',
    poor: 'a raised resting heart rate',
  },
};

const FORM_MEANINGS: Record<Effort, string> = {
  rest: 'fatigue is far ahead of your fitness',
  easy: 'you are carrying a lot of fatigue',
  moderate: 'you are carrying some fatigue',
  hard: 'your legs are fresh enough for intervals',
};

function joinPhrases(phrases: readonly string[]): string {
  return [phrases.slice(0, -1).join(', '), phrases.at(-1)].filter(Boolean).join(' and ');
}

export function getEffect({ input, score }: RecoveryComponent): 'lowers' | 'lifts' | 'neutral' {
  if (score === null) return 'neutral';
  if (score < (input === 'sleepMin' ? LOW_SLEEP_SCORE : LOW_VITAL_SCORE)) return 'lowers';
  return score >= FULL_SCORE ? 'lifts' : 'neutral';
}

function describeCause({ input, value, score }: RecoveryComponent): string {
  const isFull = score === FULL_SCORE;
  if (input === 'sleepMin')
    return isFull ? "a full night's sleep" : `only ${formatDurationWords(value! * 60)} of sleep`;
  return VITAL_CAUSES[input][
    isFull ? 'good' : score! < MIN_NORMAL_VITAL_SCORE ? 'poor' : 'marginal'
  ];
}

/** What moved the score, or why there is none. */
export function describeRecovery({ score, components, nightCount }: Recovery): string {
  if (nightCount < REQUIRED_NIGHT_COUNT)
    return `The score needs ${REQUIRED_NIGHT_COUNT} nights of data from the last month. You have ${nightCount} so far.`;
  if (score === null)
    return "Today's score needs two of HRV, resting heart rate and sleep. Sync your wearable, or take a morning reading.";
  const [lowering, lifting] = ['lowers', 'lifts'].map((effect) =>
    joinPhrases(
      components.filter((component) => getEffect(component) === effect).map(describeCause),
    ),
  );
  if (lowering) return `Recovery is held back by ${lowering}.`;
  return lifting ? `Recovery is helped by ${lifting}.` : 'Your night was close to your normal.';
}

export function describeFormPenalty(tsb: number | null): string {
  if (tsb === null) return 'No earlier rides, so nothing is taken off.';
  const consequence =
    calculateFormPenalty(tsb) > 0
      ? 'Each point below −20 costs one, up to 20.'
      : 'Only form below −20 costs points.';
  return `Yesterday ended with form at ${formatSigned(tsb)}. ${consequence}`;
}

/** It gives yesterday's TSB in words only, because the same screen shows today's TSB as a figure. */
export function describeSuggestion(
  { cause }: Suggestion,
  day: RecoveryDay,
  usesReadiness: boolean,
): string {
  if (cause === 'completed')
    return `You have ridden a load of ${formatNumber(day.training.load)} today. Eat, drink and let it sink in.`;
  const tsb = day.previousTraining?.tsb;
  if (!usesReadiness)
    return tsb === undefined
      ? 'You carry no fatigue from earlier rides.'
      : `Going by your form, ${FORM_MEANINGS[getFormEffort(tsb)]}.`;
  const recovery = describeRecovery(day.recovery);
  if (tsb === undefined) return recovery;
  const formEffort = getFormEffort(tsb);
  return formEffort === 'hard'
    ? `${recovery} Recent training has left little fatigue.`
    : `${recovery} Going by your form, ${FORM_MEANINGS[formEffort]}.`;
}
