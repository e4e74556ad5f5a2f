import { createMemoryFile } from '@cycling/formats/inputFile';
import { selectRides } from '@cycling/mobile/src/storage/rides/rideRepository';
import { importRides } from '@cycling/mobile/src/use-cases/import/importRides';
import { expect, test } from 'vitest';

import { createZipBytes } from '../support/rideFiles';
import { createTestSession } from '../support/testSession';
import { readCorpusBytes, readCorpusJson } from './corpusFiles';

const EDGE_FILES = [
  'edge-1000-power-strava.gpx',
  'edge-1000-power-garmin-connect.tcx',
  'edge-1000-power.fit',
];
const TRAINER_FILES = ['apple-watch-indoor-power.fit', 'trainerroad-indoor-power.fit'];

const readRideFile = (name) => createMemoryFile(name, readCorpusBytes('rides', name));
const listRides = ({ store }) => selectRides(store).selectAll().orderBy('atMs').execute();

test.each([
  [EDGE_FILES, 57_567],
  [EDGE_FILES.toReversed(), 57_567],
  [TRAINER_FILES, 22_317],
  [TRAINER_FILES.toReversed(), 22_317],
])('%j import as one ride', async (names, expectedDistanceM) => {
  const session = await createTestSession();
  await importRides(session, names.map(readRideFile));
  expect(await listRides(session)).toMatchObject([
    { distanceM: expect.closeTo(expectedDistanceM, -2) },
  ]);
});

test('all files import as 25 rides, and a second import changes nothing', async () => {
  const session = await createTestSession();
  const files = readCorpusJson('rides', 'expected.json').map(({ file }) => readRideFile(file));
  const { skippedItems } = await importRides(session, files);
  const rides = await listRides(session);
  expect([rides.length, skippedItems.length]).toEqual([25, 3]);
  expect((await importRides(session, files)).rideCounts).toEqual({
    created: 0,
    merged: 0,
    unchanged: 28,
  });
  expect(await listRides(session)).toEqual(rides);
});

test('the 8 rows of a real activities.csv, two of them one ride, import as 7 rides', async () => {
  const session = await createTestSession();
  const bytes = await createZipBytes({
    'activities.csv': readCorpusBytes('strava', 'activities.csv'),
  });
  await importRides(session, [createMemoryFile('export.zip', bytes)]);
  const rides = await listRides(session);
  expect(rides).toHaveLength(7);
  expect(rides[0]).toMatchObject({
    atMs: Date.parse('2023-05-13T00:38:00Z'),
    movingSec: 16_303,
    distanceM: 67_160,
    rpe: 9,
  });
});
