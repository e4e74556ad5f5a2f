export const EXERCISE_KINDS = ['weighted', 'bodyWeight', 'assisted', 'timed'] as const;
export const MUSCLE_GROUPS = [
  'quads',
  'hamstrings',
  'glutes',
  'calves',
  'core',
  'back',
  'chest',
  'shoulders',
  'arms',
  'fullBody',
  'other',
] as const;
export const EQUIPMENT_TYPES = [
  'barbell',
  'dumbbell',
  'kettlebell',
  'machine',
  'cable',
  'band',
  'none',
  'other',
] as const;

export type ExerciseKind = (typeof EXERCISE_KINDS)[number];
export type MuscleGroup = (typeof MUSCLE_GROUPS)[number];
export type Equipment = (typeof EQUIPMENT_TYPES)[number];

export interface ExerciseDefinition {
  readonly name: string;
  readonly kind: ExerciseKind;
  readonly muscleGroup: MuscleGroup;
  readonly equipment: Equipment;
}

export interface Exercise extends ExerciseDefinition {
  /** The normalized name, which identifies the exercise. */
  readonly key: string;
}

/** Equal for names that differ only in letter case, spacing, hyphens or apostrophes. */
export function normalizeName(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\u200b'\u2018\u2019\u2010-\u2015-]+/g, '');
}

export function createExercise({
  name,
  kind,
  muscleGroup,
  equipment,
}: ExerciseDefinition): Exercise {
  return {
    key: normalizeName(name),
    name: name.replace(/\s+/g, ' ').trim(),
    kind,
    muscleGroup,
    equipment,
  };
}

const PLURAL_PATTERN = /^(.{2,}?)e?s$/;

/** The exercises whose name, muscle group or equipment contain the stem of every word of `query`. */
export function searchExercises<T extends Exercise>(exercises: readonly T[], query: string): T[] {
  const words = query.split(/\s+/).map((word) => normalizeName(word).replace(PLURAL_PATTERN, '$1'));
  return exercises.filter(({ key, muscleGroup, equipment }) => {
    const text = `${key} ${muscleGroup.toLowerCase()} ${equipment}`;
    return words.every((word) => text.includes(word));
  });
}
