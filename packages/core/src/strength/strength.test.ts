import { describe, expect, test } from 'vitest';
import { convertToKg } from '../units';
import { BUILT_IN_TEMPLATES } from './builtInTemplates';
import { EXERCISE_CATALOGUE } from './catalogue';
import {
  applySuggestedWeight,
  completeSet,
  createDraftEntry,
  finalizeEntries,
  updateSet,
} from './draft';
import { normalizeName, searchExercises } from './exercise';
import { findPersonalRecord, findRepRecords, summarizeEntry } from './metrics';
import { suggestNextWeight } from './overload';
import { createTemplateItems, DEFAULT_TARGET } from './workout';

const TARGET = { setCount: 2, repRange: { min: 5, max: 8 }, restSec: 120 };
const createSet = (weightKg, repCount, changes) => ({
  isWarmUp: false,
  weightKg,
  repCount,
  durationSec: 0,
  rpe: null,
  ...changes,
});
const WARM_UP = createSet(200, 10, { isWarmUp: true });
const createEntry = (sets, name = 'Squat (barbell)', target = TARGET) => ({
  exercise: EXERCISE_CATALOGUE.get(normalizeName(name)),
  target,
  note: '',
  sets,
});
const getWeights = ({ sets }) => sets.map(({ weightKg }) => weightKg);

describe('exercises', () => {
  test('normalizeName ignores case, spacing and hyphens', () => {
    expect(new Set([' PULL  up', 'Pull-up', 'pullup'].map(normalizeName)).size).toBe(1);
  });

  test('searchExercises matches words of name, muscle group and equipment in any order', () => {
    const matches = searchExercises([...EXERCISE_CATALOGUE.values()], ' BARBELL chest  incl');
    expect(matches.map(({ name }) => name)).toEqual(['Incline bench press (barbell)']);
  });

  test.each([
    ['hack squats', 'Hack squat'],
    ['push ups', 'Push-up'],
    ['cable crunches', 'Cable crunch'],
    ['biceps curls barbell', 'Bicep curl (barbell)'],
    ['farmer’s', "Farmer's walk"],
  ])('searchExercises matches the spelling %s', (query, expectedName) => {
    expect(searchExercises([...EXERCISE_CATALOGUE.values()], query)).toMatchObject([
      { name: expectedName },
    ]);
  });

  test('built-in templates refer to catalogue exercises', () => {
    expect(
      BUILT_IN_TEMPLATES.flatMap(({ items }) => items.map(({ exercise }) => exercise)),
    ).not.toContain(undefined);
  });
});

describe('metrics', () => {
  test.each([
    ['Squat (barbell)', createSet(100, 5), 116.67, 500],
    ['Squat (barbell)', createSet(100, 1), 100, 100],
    ['Pull-up', createSet(10, 6), 96, 480],
    ['Pull-up (assisted)', createSet(20, 6), 60, 300],
    ['Plank', createSet(0, 0, { durationSec: 45 }), 45, 0],
  ])(
    'summarizeEntry of %s excludes warm-ups at bodyWeightKg 70 (%#)',
    (name, set, score, volumeKg) => {
      expect(summarizeEntry(createEntry([WARM_UP, set], name), 70)).toEqual({
        workingSetCount: 1,
        volumeKg,
        bestScore: expect.closeTo(score, 2),
      });
    },
  );

  test('findPersonalRecord ignores the first set of an exercise, warm-ups and ties', () => {
    const sets = [createSet(100, 3), WARM_UP, createSet(100, 3)];
    expect(findPersonalRecord(createEntry(sets), 0, 70)).toBeNull();
    expect(findPersonalRecord(createEntry([...sets, createSet(100, 5)]), 0, 70)).toMatchObject({
      setIndex: 3,
      previousScore: expect.closeTo(110),
    });
  });

  test('findRepRecords returns the heaviest working set of each repCount', () => {
    const sets = [createSet(80, 5), createSet(90, 5), WARM_UP, createSet(100, 3)];
    expect(findRepRecords('weighted', sets)).toEqual([sets[3], sets[1]]);
    expect(findRepRecords('assisted', sets)).toEqual([sets[3], sets[0]]);
  });
});

describe('suggestNextWeight', () => {
  const poundSet = createSet(convertToKg(225, 'lb'), 8);
  test.each([
    [
      'all targets reached',
      createEntry([WARM_UP, createSet(100, 8), createSet(100, 9)]),
      'kg',
      102.5,
    ],
    [
      'a back-off set',
      createEntry([createSet(100, 8), createSet(100, 8), createSet(60, 4)]),
      'kg',
      102.5,
    ],
    ['a missed repetition', createEntry([createSet(100, 8), createSet(100, 7)]), 'kg', null],
    ['a missed set', createEntry([createSet(100, 8)]), 'kg', null],
    ['pounds', createEntry([poundSet, poundSet]), 'lb', expect.closeTo(convertToKg(230, 'lb'), 9)],
    [
      'assistance',
      createEntry([createSet(20, 8), createSet(20, 8)], 'Pull-up (assisted)'),
      'kg',
      17.5,
    ],
    [
      'no repRange',
      createEntry([createSet(20, 5), createSet(20, 5)], 'Dumbbell row', {
        ...TARGET,
        repRange: null,
      }),
      'kg',
      22,
    ],
  ])('with %s', (_, entry, unit, expected) => {
    expect(suggestNextWeight(entry, entry.sets, unit)?.toWeightKg ?? null).toEqual(expected);
  });

  test.each([
    ['misses after the default setCount', [100, 100, 100, 100, 100], [5, 5, 5, 3, 2], null],
    ['a pyramid', [80, 90, 100], [8, 5, 1], null],
    ['fewer sets than the default setCount', [100, 100], [5, 5], 102.5],
    ['a back-off set', [100, 100, 60], [5, 5, 12], 102.5],
  ])('with DEFAULT_TARGET and %s', (_, weightsKg, repCounts, expected) => {
    const sets = weightsKg.map((weightKg, index) => createSet(weightKg, repCounts[index]));
    const entry = createEntry(sets, 'Squat (barbell)', DEFAULT_TARGET);
    expect(suggestNextWeight(entry, sets, 'kg')?.toWeightKg ?? null).toBe(expected);
  });
});

describe('draft', () => {
  const previousEntry = createEntry([
    WARM_UP,
    createSet(100, 5),
    createSet(100, 5),
    createSet(80, 8),
  ]);
  const entry = createDraftEntry(previousEntry.exercise, previousEntry);

  test('createDraftEntry repeats the previous sets, up to the setCount of a template', () => {
    expect(getWeights(entry)).toEqual([200, 100, 100, 80]);
    expect(
      getWeights(createDraftEntry(entry.exercise, previousEntry, { ...TARGET, setCount: 4 })),
    ).toEqual([200, 100, 100, 80, 80]);
  });

  test('createDraftEntry copies no repCount into a timed exercise', () => {
    const importedEntry = createEntry([createSet(10, 12)], 'Side plank');
    expect(createDraftEntry(importedEntry.exercise, importedEntry).sets).toMatchObject([
      { weightKg: 10, repCount: 0, durationSec: null },
    ]);
  });

  test('completeSet carries a changed weight only to sets that shared the prefilled one', () => {
    expect(getWeights(completeSet(updateSet(entry, 1, { weightKg: 105 }), 1))).toEqual([
      200, 105, 105, 80,
    ]);
  });

  test('updateSet corrects a mistyped weight in the open sets that copied it', () => {
    const mistypedEntry = completeSet(updateSet(entry, 1, { weightKg: 1050 }), 1);
    const correctWeight = (current) => getWeights(updateSet(current, 1, { weightKg: 105 }));
    expect(correctWeight(mistypedEntry)).toEqual([200, 105, 105, 80]);
    expect(correctWeight(updateSet(mistypedEntry, 2, { weightKg: 90 }))).toEqual([
      200, 105, 90, 80,
    ]);
    expect(correctWeight(completeSet(mistypedEntry, 2))).toEqual([200, 105, 1050, 80]);
  });

  test('applySuggestedWeight keeps warm-up and back-off sets', () => {
    const suggestion = { fromWeightKg: 100, toWeightKg: 102.5 };
    expect(getWeights(applySuggestedWeight(entry, suggestion))).toEqual([200, 102.5, 102.5, 80]);
  });

  test('finalizeEntries drops open sets and rejects a completed set without a value', () => {
    expect(finalizeEntries([completeSet(entry, 1)])[0].sets).toEqual([createSet(100, 5)]);
    expect(() => finalizeEntries([entry])).toThrow('completed set');
    expect(() =>
      finalizeEntries([updateSet(completeSet(entry, 1), 1, { repCount: null })]),
    ).toThrow('null value');
  });

  test('createTemplateItems derives setCount and repRange from the working sets', () => {
    const [item] = createTemplateItems([
      { ...previousEntry, target: { ...TARGET, repRange: null } },
    ]);
    expect(item.target).toEqual({ ...TARGET, setCount: 3 });
  });
});
