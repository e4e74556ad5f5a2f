import { EXERCISE_CATALOGUE } from './catalogue';
import { normalizeName } from './exercise';
import type { StrengthTemplate, TemplateItem } from './workout';

function createItem(
  exerciseName: string,
  setCount: number,
  [min, max]: [number, number],
  restSec: number,
): TemplateItem {
  return {
    exercise: EXERCISE_CATALOGUE.get(normalizeName(exerciseName))!,
    target: { setCount, repRange: { min, max }, restSec },
  };
}

export const BUILT_IN_TEMPLATES: readonly StrengthTemplate[] = [
  {
    id: 'foundation',
    name: 'Foundation',
    items: [
      createItem('Goblet squat (kettlebell)', 3, [10, 12], 90),
      createItem('Romanian deadlift (dumbbell)', 3, [10, 12], 90),
      createItem('Step-up', 2, [10, 12], 60),
      createItem('Seated row (cable)', 3, [10, 12], 60),
      createItem('Plank', 3, [30, 45], 60),
    ],
  },
  {
    id: 'off-season',
    name: 'Off-season strength',
    items: [
      createItem('Squat (barbell)', 4, [4, 6], 180),
      createItem('Romanian deadlift (barbell)', 3, [6, 8], 150),
      createItem('Single-leg press', 3, [6, 8], 120),
      createItem('Bench press (barbell)', 3, [5, 8], 120),
      createItem('Plank', 2, [45, 60], 60),
    ],
  },
  {
    id: 'in-season',
    name: 'In-season maintenance',
    items: [
      createItem('Trap bar deadlift', 3, [3, 5], 180),
      createItem('Bulgarian split squat', 2, [5, 8], 120),
      createItem('Pull-up', 2, [5, 8], 120),
      createItem('Pallof press', 2, [10, 12], 60),
    ],
  },
  {
    id: 'core-at-home',
    name: 'Core and hips at home',
    items: [
      createItem('Single-leg glute bridge', 3, [10, 15], 45),
      createItem('Reverse lunge', 3, [10, 15], 45),
      createItem('Push-up', 3, [8, 15], 60),
      createItem('Dead bug', 2, [10, 16], 30),
      createItem('Side plank', 2, [30, 45], 30),
    ],
  },
];
