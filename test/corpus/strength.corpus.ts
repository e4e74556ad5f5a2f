import {
  importStrengthWorkouts,
  previewStrengthImport,
} from '@cycling/mobile/src/use-cases/strength/csvTransfer';
import {
  listStrengthWorkouts,
  listWorkoutRows,
} from '@cycling/mobile/src/storage/strength/workoutRepository';
import { describe, expect, test } from 'vitest';

import { inspectStrength } from '../../dev/inspect/inspectStrength';
import { createTestSession } from '../support/testSession';
import { readCorpusBytes, readCorpusText } from './corpusFiles';

// Calculated with Python's csv module: distinct start times, rows, and weight × reps without warm-ups.
const EXPECTATIONS = [
  ['hevy-kg-set-types.csv', 5, 100, 29118, true],
  ['hevy-lbs.csv', 5, 64, 18441.93, true],
  ['strong-comma-decimal-reps.csv', 3, 38, 4019, false],
  ['strong-comma-notes-no-unit.csv', 6, 130, 117025, false],
  ['strong-semicolon-unit-column.csv', 6, 166, 33510.1, true],
  ['strong-semicolon-workout-number.csv', 2, 14, 10450, true],
];

describe.each(EXPECTATIONS)('%s', (name, sessionCount, setCount, volumeKg, statesUnit) => {
  const file = { name, bytes: readCorpusBytes('strength', name) };

  test('inspect reports its counts and volume, and asks only for an unstated unit', () => {
    if (!statesUnit) expect(() => inspectStrength(file, {})).toThrow('--weight-unit');
    expect(inspectStrength(file, statesUnit ? {} : { weightUnit: 'kg' })).toEqual({
      recordType: 'strength',
      sessionCount,
      setCount,
      volumeKg: expect.closeTo(volumeKg, 1),
    });
  });

  test('the first import stores every set and the second none', async () => {
    const session = await createTestSession();
    const csvText = readCorpusText('strength', name);
    for (const expectedCount of [sessionCount, 0]) {
      const { newWorkouts } = await previewStrengthImport(session, csvText, { weightUnit: 'kg' });
      expect(await importStrengthWorkouts(session, newWorkouts)).toBe(expectedCount);
    }
    const ids = (await listWorkoutRows(session.store)).map(({ id }) => id);
    const workouts = await listStrengthWorkouts(session.store, ids);
    expect(workouts.flatMap(({ entries }) => entries.flatMap(({ sets }) => sets))).toHaveLength(
      setCount,
    );
  });
});
