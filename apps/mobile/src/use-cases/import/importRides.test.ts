import { createMemoryFile } from '@cycling/formats/inputFile';
import {
  createRideFileBytes,
  createStravaEntries,
  createZipBytes,
} from '@cycling/test/support/rideFiles';
import { createTestSession } from '@cycling/test/support/testSession';
import { expect, test, vi } from 'vitest';
import { selectRides } from '../../storage/rides/rideRepository';
import { importRides } from './importRides';

const listRides = ({ store }) => selectRides(store).selectAll().orderBy('atMs').execute();
const importZip = async (session, entries) =>
  importRides(session, [createMemoryFile('export.zip', await createZipBytes(entries))]);

test.each(['', 'export_123/'])(
  'imports a Strava archive under "%s" once, and reports its #error# row',
  async (rootPath) => {
    const session = await createTestSession();
    const entries = Object.fromEntries(
      Object.entries(createStravaEntries()).map(([path, content]) => [rootPath + path, content]),
    );
    entries['__MACOSX/activities/._3.gpx'] = 'resource fork';

    expect(await importZip(session, entries)).toEqual({
      itemCount: 4,
      processedCount: 4,
      rideCounts: { created: 3, merged: 0, unchanged: 0 },
      skippedItems: [
        {
          name: 'Lost ride (activities.csv, row 5)',
          cause: 'Its file, “#error#”, is not in the archive.',
        },
      ],
    });
    const rides = await listRides(session);
    expect(rides).toMatchObject([
      { title: 'Col <b>du</b> "Galibier", 🚴', type: 'outdoor', movingSec: 120, source: 'import' },
      { title: 'Sweet spot', type: 'indoor' },
      { title: 'Commute' },
    ]);
    expect((await importZip(session, entries)).rideCounts).toEqual({
      created: 0,
      merged: 0,
      unchanged: 3,
    });
    expect(await listRides(session)).toEqual(rides);
  },
);

test('a ride with a file takes its perceived exertion from the index', async () => {
  const session = await createTestSession();
  await importZip(session, {
    'activities/1.gpx': createRideFileBytes('gpx', 1),
    'activities.csv': 'Activity Type,Filename,Perceived Exertion\nRide,activities/1.gpx,7.0',
  });
  expect(await listRides(session)).toMatchObject([{ source: 'import', rpe: 7 }]);
});

test('skips a sport that only the index names, and imports a row without a file by its totals', async () => {
  const session = await createTestSession();
  const { skippedItems } = await importZip(session, {
    'activities/1.gpx': createRideFileBytes('gpx', 1),
    'activities.csv': [
      'Activity Date,Activity Name,Activity Type,Distance,Filename,Moving Time,Distance,Perceived Exertion',
      '"Jan 11, 2026, 9:00:00 AM",Match,Tennis,1,activities/1.gpx,120,1000,',
      '"May 20, 2023, 11:30:00 PM",Club run,Ride,54.81,,14599,88210,8',
    ].join('\n'),
  });
  expect(skippedItems).toEqual([
    { name: 'Match (activities/1.gpx)', cause: 'This is not a ride: its sport is tennis.' },
  ]);
  expect(await listRides(session)).toMatchObject([
    {
      title: 'Club run',
      source: 'manual',
      atMs: Date.parse('2023-05-20T23:30:00Z'),
      localDate: '2023-05-21',
      movingSec: 14_599,
      distanceM: 88_210,
      rpe: 8,
    },
  ]);
});

test('takes titles from an index with translated headers', async () => {
  const session = await createTestSession();
  await importZip(session, {
    'activities/1.gpx': createRideFileBytes('gpx', 1),
    'activities.csv':
      'ID,Datum,Name der Aktivität,Art,e,f,g,h,i,j,k,l,Dateiname\n1,11.01.2026,Hausrunde,Radfahrt,,,,,,,,,activities/1.gpx',
  });
  expect(await listRides(session)).toMatchObject([{ title: 'Hausrunde' }]);
});

test('reports each unreadable file with its cause and imports the rest', async () => {
  const session = await createTestSession();
  const zipBytes = await createZipBytes({ 'notes.txt': 'text' });
  const contentsByName = {
    'empty.fit': new Uint8Array(),
    'garbled.gpx': Buffer.from('garbled'.repeat(10)),
    'truncated.zip': zipBytes.subarray(0, 40),
    'notes.zip': zipBytes,
    'outer.zip': await createZipBytes({ 'inner.zip': zipBytes }),
    'RIDE.dat': createRideFileBytes('fit', 1),
  };
  const files = Object.entries(contentsByName).map(([name, bytes]) =>
    createMemoryFile(name, bytes),
  );
  const { skippedItems } = await importRides(session, [
    ...files,
    { ...files[1], name: 'huge.gpx', sizeBytes: 100_000_001 },
  ]);
  expect(skippedItems.map(({ name, cause }) => `${name}: ${cause}`)).toEqual(
    [
      /empty.fit.*empty/,
      /garbled.gpx.*not a FIT/,
      /truncated.zip.*incomplete/,
      /notes.zip.*no FIT/,
      /inner.zip.*inside an archive/,
      /huge.gpx.*100 MB/,
    ].map((pattern) => expect.stringMatching(pattern)),
  );
  expect(await listRides(session)).toHaveLength(1);
});

test('an import deletes the temporary copy of its file', async () => {
  const file = {
    ...createMemoryFile('ride.fit', createRideFileBytes('fit', 1)),
    deleteCopy: vi.fn(),
  };
  await importRides(await createTestSession(), [file]);
  expect(file.deleteCopy).toHaveBeenCalledOnce();
});

test('a cancelled import keeps its rides, and a second run adds the rest', async () => {
  const session = await createTestSession();
  const { rideImporter, services } = session;
  const runImport = async () => {
    services.filePicker.selectedFiles.push(
      ...[1, 2, 3].map((dayIndex) =>
        createMemoryFile('ride.fit', createRideFileBytes('fit', dayIndex)),
      ),
    );
    await rideImporter.pickAndImportFiles();
    return rideImporter.state.getSnapshot();
  };
  const unsubscribe = rideImporter.state.subscribe(
    ({ report }) => report.processedCount === 1 && rideImporter.stop(),
  );
  expect(await runImport()).toMatchObject({
    isRunning: false,
    report: { processedCount: 1, itemCount: 3 },
  });
  expect(await listRides(session)).toHaveLength(1);

  unsubscribe();
  expect((await runImport()).report.rideCounts).toEqual({ created: 2, merged: 0, unchanged: 1 });
});
