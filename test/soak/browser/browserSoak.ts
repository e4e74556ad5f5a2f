import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { createRandom } from '@cycling/core/random';
import { DEV_WEB_DIRECTORY, exportDevWeb } from '../../../scripts/exportApp';
import { startTestServer } from '../../support/testServer';
import { launchDevice } from './device';
import { createDemoRider, signIn } from './rider';
import { RIDE_SCENARIOS } from './rideScenarios';
import { assertDatabaseIntegrity, listRowDigests } from './storedRows';
import { createImportScenario, createRestoreScenario } from './transferScenarios';

/** Above 1, so that some kills directly follow the operation, whose result must then be stored. */
const WRITE_INDEX_RANGE_FACTOR = 1.1;

async function prepareScenario({ page }, scenario) {
  await page.evaluate(() => simulator.runtime.deleteLocalData());
  return scenario.prepare(page);
}

/** An uninterrupted run gives the range of kill points and the expected rows. */
async function measureScenario(device, scenario) {
  await prepareScenario(device, scenario);
  const writeCount = await device.countWrites(scenario.run);
  assert.ok(writeCount > 0, `writeCount of ${scenario.name} is 0`);
  return { ...scenario, writeCount, completeRows: await listRowDigests(device.page) };
}

/** One profile takes every kill. It also holds a second account, whose rows must never change. */
async function runKillPoints(profileDirectory, serverUrl, { pointCount, seed, namePattern }) {
  const random = createRandom(seed);
  let device = await launchDevice(profileDirectory, serverUrl);
  try {
    await signIn(device.page, serverUrl, 'demo@example.com');
    const { userId, backupBytes } = await createDemoRider(device.page, seed);
    await signIn(device.page, serverUrl, 'rider@example.com');
    const expectedDemoRows = await listRowDigests(device.page, userId);
    // Chromium writes localStorage, which holds the sign-in, after a delay or when it closes.
    await device.close();
    device = await launchDevice(profileDirectory, serverUrl);

    const scenarios = [];
    for (const scenario of [
      ...RIDE_SCENARIOS,
      await createImportScenario(),
      createRestoreScenario(backupBytes),
    ])
      if (namePattern.test(scenario.name)) scenarios.push(await measureScenario(device, scenario));
    assert.ok(scenarios.length > 0, `no scenario name matches ${namePattern}`);

    for (let pointIndex = 0; pointIndex < pointCount; pointIndex++) {
      const scenario = scenarios[pointIndex % scenarios.length];
      const { name, writeCount, completeRows } = scenario;
      const writeIndex = Math.floor(random() * writeCount * WRITE_INDEX_RANGE_FACTOR);
      process.stdout.write(`${pointIndex + 1}. ${name}, write ${writeIndex} of ${writeCount}: `);
      const prepared = await prepareScenario(device, scenario);
      const kill = await device.killDuring(scenario.run, writeIndex);
      device = await launchDevice(profileDirectory, serverUrl);
      await assertDatabaseIntegrity(device.page);
      assert.deepEqual(await listRowDigests(device.page, userId), expectedDemoRows);
      console.log(await scenario.verify(device.page, { kill, prepared, completeRows }));
    }
    console.log(`${pointCount} passed, 0 failed`);
  } catch (error) {
    await device.page.screenshot({ path: 'test-results/soak-failure.png' }).catch(console.warn);
    throw error;
  } finally {
    await device.close();
  }
}

export async function runBrowserSoak({ pointCount = 100, seed, namePattern, webDirectory }) {
  if (!webDirectory) await exportDevWeb();
  const server = await startTestServer({
    webDirectory: resolve(webDirectory ?? DEV_WEB_DIRECTORY),
  });
  const profileDirectory = await mkdtemp(join(tmpdir(), 'cycling-profile-'));
  try {
    await runKillPoints(profileDirectory, server.url, { pointCount, seed, namePattern });
  } finally {
    await Promise.all([server.close(), rm(profileDirectory, { recursive: true, maxRetries: 5 })]);
  }
}
