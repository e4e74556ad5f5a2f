import { BUILT_IN_TEMPLATES } from '@cycling/core/strength/builtInTemplates';
import { readCsvTable } from '@cycling/formats/csv/readCsv';
import { createMemoryFile } from '@cycling/formats/inputFile';
import { decodeRideFile } from '@cycling/formats/rides/decodeRideFile';
import { readStrengthCsv } from '@cycling/formats/strength/readStrengthCsv';
import { escapeXml } from '@cycling/formats/xml/escapeXml';
import { renderReportHtml } from '@cycling/mobile/src/features/report/reportHtml';
import { createUnitFormatters } from '@cycling/mobile/src/ui/format/units';
import { openBackup, restoreBackup } from '@cycling/mobile/src/use-cases/backup/restoreBackup';
import { shareBackup } from '@cycling/mobile/src/use-cases/backup/shareBackup';
import { addMedication } from '@cycling/mobile/src/use-cases/medication/medications';
import { loadReport } from '@cycling/mobile/src/use-cases/medication/report';
import { getCurrentInstant } from '@cycling/mobile/src/use-cases/riderContext';
import { createRideFile } from '@cycling/mobile/src/use-cases/rides/exportRide';
import { saveRide } from '@cycling/mobile/src/use-cases/rides/saveRide';
import {
  exportStrengthWorkouts,
  importStrengthWorkouts,
} from '@cycling/mobile/src/use-cases/strength/csvTransfer';
import { loadWidgetSnapshot } from '@cycling/mobile/src/use-cases/widgets/widgetSnapshot';
import { expect, test } from 'vitest';
import { loadRecords } from './compatibility/fixtureFiles';
import { HOSTILE_TEXT } from './support/hostileText';
import { createVariedStreams } from './support/rideStreams';
import { createTestPrescription } from './support/testPrescription';
import { createTestSession } from './support/testSession';

const [{ exercise, target }] = BUILT_IN_TEMPLATES[0].items;
const SET = { isWarmUp: false, weightKg: 60, repCount: 5, durationSec: 0, rpe: null };

const session = await createTestSession();
const { rideId } = await saveRide(session, {
  source: 'recorded',
  type: 'outdoor',
  title: HOSTILE_TEXT,
  streams: createVariedStreams(60),
});
await addMedication(session, createTestPrescription({ name: HOSTILE_TEXT }));
await importStrengthWorkouts(session, [
  {
    ...getCurrentInstant(session),
    hasStartTime: true,
    durationSec: 600,
    title: HOSTILE_TEXT,
    note: HOSTILE_TEXT,
    entries: [
      {
        exercise: { ...exercise, key: 'custom', name: HOSTILE_TEXT },
        target,
        note: HOSTILE_TEXT,
        sets: [SET],
      },
    ],
  },
]);

test.each(['gpx', 'tcx', 'fit', 'csv'])(
  'the name of a %s export holds no path or markup',
  async (format) => {
    const { name } = await createRideFile(session, rideId, format);
    expect(name.slice('2026-01-10'.length)).toBe(`-1-1-q-a-q-amp-b-s-🚴.${format}`);
  },
);

test.each(['gpx', 'tcx'])('a %s export keeps the title', async (format) => {
  const { content } = await createRideFile(session, rideId, format);
  expect(decodeRideFile(content)[0].title).toBe(HOSTILE_TEXT);
});

test('the strength export starts no cell with a formula, and imports to the same texts', async () => {
  await exportStrengthWorkouts(session);
  const csvText = session.services.fileSharer.sharedFiles.at(-1).bytes.toString();
  const [{ cells }] = readCsvTable(csvText, () => true).rows;
  expect(cells.filter((cell) => cell.includes('1+1'))).toEqual(Array(4).fill(`'${HOSTILE_TEXT}`));
  expect(readStrengthCsv(csvText, session.services.clock, {}).workouts).toMatchObject([
    {
      title: HOSTILE_TEXT,
      note: HOSTILE_TEXT,
      entries: [{ exercise: { name: HOSTILE_TEXT }, note: HOSTILE_TEXT }],
    },
  ]);
});

test("the report escapes the medication's name wherever it appears", async () => {
  const { weight } = createUnitFormatters({ distanceUnit: 'km', weightUnit: 'kg' });
  const html = renderReportHtml(await loadReport(session), weight);
  expect(html).toContain(escapeXml(HOSTILE_TEXT));
  expect(html).not.toContain('<q>');
});

test("widgets receive none of the rider's text", async () => {
  expect(JSON.stringify(await loadWidgetSnapshot(session, true))).not.toContain('1+1');
});

test('a backup restores every text unchanged', async () => {
  await shareBackup(session);
  const file = createMemoryFile('backup.zip', session.services.fileSharer.sharedFiles.at(-1).bytes);
  const otherSession = await createTestSession({ rider: null });
  await restoreBackup(otherSession, await openBackup(file));
  expect(await loadRecords(otherSession)).toEqual(await loadRecords(session));
});
