import { EXERCISE_CATALOGUE } from '@cycling/core/strength/catalogue';
import {
  createExercise,
  EQUIPMENT_TYPES,
  type Exercise,
  type ExerciseDefinition,
  type ExerciseKind,
  type MuscleGroup,
  normalizeName,
} from '@cycling/core/strength/exercise';
import type { StrengthSet } from '@cycling/core/strength/workout';

/** Matched against an exercise's key in this order, so "leg curl" is decided before "curl". */
const MUSCLE_GROUP_PATTERNS: readonly (readonly [MuscleGroup, RegExp])[] = [
  ['calves', /calf|calves/],
  ['hamstrings', /legcurl|hamstring|deadlift|nordic|goodmorning|rdl\b/],
  ['glutes', /glute|hip|bridge/],
  ['core', /crunch|plank|situp|legraise|kneeraise|rollout|twist/],
  ['quads', /squat|lunge|legpress|legextension|stepup/],
  ['arms', /curl|tricep|bicep|skullcrusher/],
  ['shoulders', /shoulder|overheadpress|lateralraise|frontraise|delt|reversefly|uprightrow/],
  ['shoulders', /(arnold|military|push)press|facepull/],
  ['fullBody', /clean|snatch|burpee|rowing|thruster/],
  ['back', /(?<!nar)row|pullup|chinup|pulldown|backextension|shrug/],
  ['chest', /bench|chest|pecdeck|fly|pushup|dip|crossover/],
];

function inferKind(key: string, sets: readonly StrengthSet[]): ExerciseKind {
  if (sets.every(({ repCount }) => repCount === 0)) return 'timed';
  if (key.includes('assisted')) return 'assisted';
  const isBodyWeight =
    (/pullup|chinup|pushup|dips?\b|bodyweight/.test(key) && !key.includes('machine')) ||
    sets.every(({ weightKg }) => weightKg === 0);
  return isBodyWeight ? 'bodyWeight' : 'weighted';
}

/** The catalogue's exercise of that name, or one whose unstated properties follow from its name and `sets`. */
export function inferExercise(
  {
    name,
    kind,
    muscleGroup,
    equipment,
  }: Pick<ExerciseDefinition, 'name'> & Partial<ExerciseDefinition>,
  sets: readonly StrengthSet[],
): Exercise {
  const key = normalizeName(name);
  return (
    EXERCISE_CATALOGUE.get(key) ??
    createExercise({
      name,
      kind: kind ?? inferKind(key, sets),
      muscleGroup:
        muscleGroup ??
        MUSCLE_GROUP_PATTERNS.find(([, pattern]) => pattern.test(key))?.[0] ??
        'other',
      equipment: equipment ?? EQUIPMENT_TYPES.find((type) => key.includes(type)) ?? 'other',
    })
  );
}
