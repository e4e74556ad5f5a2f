import {
  createExercise,
  EQUIPMENT_TYPES,
  EXERCISE_KINDS,
  MUSCLE_GROUPS,
} from '@cycling/core/strength/exercise';
import { DEFAULT_TARGET } from '@cycling/core/strength/workout';
import { createInstant } from '@cycling/core/time/instant';
import { assertSurvivesMutation } from '@cycling/test/support/mutations';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { decodeText, encodeText } from '../text';
import { readStrengthCsv } from './readStrengthCsv';
import { writeStrengthCsv } from './writeStrengthCsv';

const STRONG_CSV = `Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Seconds,Notes,RPE
2026-03-02 18:30:10,Legs,1h 5m,Squat (Barbell),W,40,10,0,,
2026-03-02 18:30:10,Legs,1h 5m,Squat (Barbell),Rest Timer,0,0,120,,
2026-03-02 18:30:10,Legs,1h 5m,squat  (barbell),1,82.5,5,0,Belt,8.5
2026-03-02 18:30:10,Legs,1h 5m,Dead Hang,1,0,0,45,,
`;
const HEVY_CSV = `title,start_time,end_time,exercise_title,set_index,set_type,weight_lbs,reps,duration_seconds,rpe
Pull,"2 Mar 2026, 18:30","2 Mar 2026, 19:00",Pull Up (Weighted),0,failure,22,8,,
`;
const readCsv = (text, options = { weightUnit: 'kg' }) =>
  readStrengthCsv(text, { getUtcOffsetMin: () => 0 }, options);

test('reads Strong warm-ups, notes and timed sets, and ignores rest timers', () => {
  expect(readCsv(STRONG_CSV)).toMatchObject({
    skippedRows: [],
    workouts: [
      {
        atMs: Date.parse('2026-03-02T18:30:10Z'),
        title: 'Legs',
        durationSec: 3900,
        entries: [
          {
            exercise: { name: 'Squat (barbell)' },
            note: 'Belt',
            sets: [{ isWarmUp: true }, { isWarmUp: false, weightKg: 82.5, repCount: 5, rpe: 8.5 }],
          },
          { exercise: { kind: 'timed' }, sets: [{ durationSec: 45 }] },
        ],
      },
    ],
  });
});

test('the unit in a Hevy header overrides weightUnit', () => {
  expect(readCsv(HEVY_CSV).workouts).toMatchObject([
    {
      durationSec: 1800,
      entries: [
        {
          exercise: { kind: 'bodyWeight', muscleGroup: 'back' },
          sets: [{ weightKg: expect.closeTo(9.979, 3) }],
        },
      ],
    },
  ]);
});

test.each([
  ['semicolons and decimal commas', STRONG_CSV.replaceAll(',', ';').replaceAll('.', ',')],
  ['a title and empty rows', `My log\n\n${STRONG_CSV.replaceAll('\n', '\r\n,,,\r\n')}`],
  ['an upper-case header', STRONG_CSV.replace(/.*/, (header) => header.toUpperCase())],
  ['a repeated header', STRONG_CSV + STRONG_CSV.split('\n')[0]],
  ['a month name', STRONG_CSV.replaceAll('2026-03-02 18:30:10', 'Mar 2 2026 6:30:10 PM')],
  ['NA for an absent weight', STRONG_CSV.replaceAll(',0,0,', ',NA,NA,')],
  ['a clock duration', STRONG_CSV.replaceAll('1h 5m', '1:05:00')],
  ['grouped seconds', STRONG_CSV.replaceAll('1h 5m', '"3,900"')],
])('a file with %s equals the original', (_, text) => {
  expect(readCsv(text)).toEqual(readCsv(STRONG_CSV));
});

test.each([
  ['Bench Press - Narrow Grip', 'chest'],
  ['Nordic Curl', 'hamstrings'],
  ['RDL (Barbell)', 'hamstrings'],
  ['Face Pull (Cable)', 'shoulders'],
  ['Seated Dip (Machine)', 'chest'],
])('infers that %s is a weighted exercise of muscleGroup %s', (name, muscleGroup) => {
  const [workout] = readCsv(HEVY_CSV.replace('Pull Up (Weighted)', name)).workouts;
  expect(workout.entries[0].exercise).toMatchObject({ kind: 'weighted', muscleGroup });
});

test('a total row without a unit is skipped without a question', () => {
  const text = 'Date,Exercise Name,Weight,Weight Unit,Reps\n2026-03-02,Squat,80,kg,5\nTotal,,80,,5';
  expect(readCsv(text, {})).toMatchObject({ status: 'parsed', skippedRows: [{ rowNumber: 3 }] });
});

test('asks for an unstated unit and an ambiguous date order', () => {
  expect(readCsv(STRONG_CSV, {})).toEqual({ status: 'needsWeightUnit' });
  const text = STRONG_CSV.replaceAll('2026-03-02', '02/03/2026');
  expect(readCsv(text).status).toBe('ambiguous');
  expect(readCsv(text, { weightUnit: 'kg', dateOrder: 'dayFirst' })).toEqual(readCsv(STRONG_CSV));
});

test.each([
  ['heavy,5', '“heavy” is not a weight'],
  ['n/a,5', '“n/a” is not a weight for Squat (barbell)'],
  ['NaN,5', '“NaN” is not a weight for Squat (barbell)'],
  ['9000,5', '“9000” is not a weight'],
  ['8 st,5', '“st” is not kg or lb'],
  ['80,5.5', '“5.5” is not a whole number'],
  ['80,', 'neither reps nor a time'],
])('skips the row %s with its cause', (cells, cause) => {
  expect(readCsv(STRONG_CSV.replace('82.5,5', cells)).skippedRows).toEqual([
    { rowNumber: 4, cause: expect.stringContaining(cause) },
  ]);
});

test('returns null for another table, and rejects a missing column or an oversized workout', () => {
  expect(readCsv('Date,Weight\n2026-03-02,80')).toBeNull();
  expect(() => readCsv(STRONG_CSV.replace('Reps', 'Count'))).toThrow('reps column');
  expect(() => readCsv(HEVY_CSV + `${HEVY_CSV.split('\n')[1]}\n`.repeat(1000))).toThrow('setCount');
});

test('readStrengthCsv inverts writeStrengthCsv', () => {
  const text = fc
    .oneof(
      fc.string({ unit: 'grapheme' }),
      fc.string(),
      fc.constantFrom('=1+1', "'@x", '<b>"a", "b";\n🏋</b>'),
    )
    .map((value) => value.trim() || 'x');
  const set = fc
    .record({
      isWarmUp: fc.boolean(),
      weightKg: fc.oneof(
        fc.double({ min: 0, max: 1500, noNaN: true }),
        fc.nat(200_000).map((grams) => grams / 1000),
      ),
      repCount: fc.nat(1000),
      durationSec: fc.nat(86_400),
      rpe: fc.constantFrom(null, 1, 8.5, 10),
    })
    .filter(({ repCount, durationSec }) => repCount + durationSec > 0);
  const exercise = fc
    .record({
      name: text,
      kind: fc.constantFrom(...EXERCISE_KINDS),
      muscleGroup: fc.constantFrom(...MUSCLE_GROUPS),
      equipment: fc.constantFrom(...EQUIPMENT_TYPES),
    })
    .map((value) => createExercise({ ...value, name: Object.values(value).join(' ') }));
  const entry = fc.record({
    exercise,
    note: text,
    target: fc.constant(DEFAULT_TARGET),
    sets: fc.array(set, { minLength: 1, maxLength: 4 }),
  });
  const workout = fc
    .record({
      atMs: fc.nat(2e9).map((seconds) => seconds * 1000),
      utcOffsetMin: fc.constantFrom(-480, -210, 0, 345),
      title: text,
      note: text,
      durationSec: fc.nat(86_400),
      entries: fc.uniqueArray(entry, {
        minLength: 1,
        maxLength: 3,
        selector: (value) => value.exercise.key,
      }),
    })
    .map((value) => ({
      ...value,
      ...createInstant(value.atMs, value.utcOffsetMin),
      hasStartTime: true,
    }));
  fc.assert(
    fc.property(
      fc.uniqueArray(workout, { minLength: 1, maxLength: 3, selector: ({ atMs }) => atMs }),
      (workouts) => {
        expect(readCsv(writeStrengthCsv(workouts), {})).toEqual({
          status: 'parsed',
          workouts,
          skippedRows: [],
        });
      },
    ),
  );
});

test.each([STRONG_CSV, HEVY_CSV])(
  'a mutated file gives finite values or a UserFacingError (%#)',
  (text) =>
    assertSurvivesMutation(encodeText(text), (bytes) => {
      for (const { atMs, durationSec, entries } of readCsv(decodeText(bytes))?.workouts ?? []) {
        const values = entries.flatMap(({ sets }) =>
          sets.map((set) => set.weightKg + set.repCount + set.durationSec),
        );
        expect([atMs, durationSec, ...values].every(Number.isFinite)).toBe(true);
      }
    }),
);
