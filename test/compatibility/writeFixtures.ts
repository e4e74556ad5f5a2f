import assert from 'node:assert/strict';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { createTestSession } from '../support/testSession';
import { getFixturePaths, loadRecords } from './fixtureFiles';
import { loadFixtureRider } from './fixtureRider';

async function writeFixtures(versionName) {
  assert.match(versionName, /^\w[\w.-]*$/, 'Usage: npm run fixtures -- VERSION');
  const paths = getFixturePaths(versionName);
  assert.ok(
    !existsSync(paths.directory),
    `${paths.directory} exists, and released fixtures never change`,
  );
  const session = await createTestSession();
  const backupBytes = await loadFixtureRider(session);
  await session.stop();

  mkdirSync(paths.directory, { recursive: true });
  await (await session.services.openDatabase()).execute('vacuum into ?', [paths.database]);
  writeFileSync(paths.database, gzipSync(readFileSync(paths.database)));
  writeFileSync(paths.backup, backupBytes);
  writeFileSync(paths.records, gzipSync(JSON.stringify(await loadRecords(session))));
  console.log(paths.directory);
}

writeFixtures(process.argv[2] ?? '');
