import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LIMIT_CASES } from './limitCases';

const NODE_ARGUMENTS = [
  '--max-old-space-size=512',
  '--import',
  'tsx',
  require.resolve('./importFile'),
];
const TIMEOUT_MS = 300_000;

function importInChildProcess(importerName, filePath) {
  const { status, signal, stdout, stderr } = spawnSync(
    process.execPath,
    [...NODE_ARGUMENTS, importerName, filePath],
    { encoding: 'utf8', timeout: TIMEOUT_MS },
  );
  return status === 0
    ? JSON.parse(stdout)
    : { outcome: `exit ${signal ?? status} ${/^.*error:.*$/im.exec(stderr) ?? ''}`, cpuSec: NaN };
}

export async function runLimitSoak({ namePattern }) {
  const cases = LIMIT_CASES.filter(([, fileName]) => namePattern.test(fileName));
  assert.ok(cases.length > 0, `no file name matches ${namePattern}`);
  const directory = await mkdtemp(join(tmpdir(), 'cycling-limits-'));
  let failureCount = 0;
  for (const [importerName, fileName, createContent, expected] of cases) {
    const filePath = join(directory, fileName);
    await writeFile(filePath, await createContent());
    const { outcome, cpuSec } = importInChildProcess(importerName, filePath);
    await rm(filePath);
    const hasPassed = cpuSec >= 0 && (expected.test?.(outcome) ?? outcome === expected);
    if (!hasPassed) failureCount++;
    console.log(
      `${hasPassed ? 'ok' : 'FAILED'} ${fileName}, ${cpuSec.toFixed(1)} s of CPU: ${outcome}`,
    );
  }
  await rm(directory, { recursive: true });
  console.log(`${cases.length - failureCount} passed, ${failureCount} failed`);
  assert.equal(failureCount, 0);
}
