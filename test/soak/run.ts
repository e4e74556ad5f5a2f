import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { runBrowserSoak } from './browser/browserSoak';
import { runLimitSoak } from './limits/limitSoak';
import { runUploadSoak } from './uploadSoak';

const SUITES = { browser: runBrowserSoak, limits: runLimitSoak, uploads: runUploadSoak };

function parsePositiveInteger(name, text) {
  assert.match(text, /^[1-9]\d*$/, `--${name} must be a positive integer, received ${text}`);
  return Number(text);
}

async function runSuites() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      grep: { type: 'string', default: '' },
      points: { type: 'string' },
      seed: { type: 'string', default: String(randomInt(1, 1e9)) },
      'web-directory': { type: 'string' },
    },
  });
  const options = {
    namePattern: new RegExp(values.grep),
    pointCount: values.points && parsePositiveInteger('points', values.points),
    seed: parsePositiveInteger('seed', values.seed),
    webDirectory: values['web-directory'],
  };
  const suiteNames = Object.keys(SUITES);
  for (const name of positionals)
    assert.ok(suiteNames.includes(name), `suite must be one of ${suiteNames}, received ${name}`);
  for (const name of positionals.length > 0 ? positionals : suiteNames) {
    console.log(`${name} --seed ${options.seed}`);
    await SUITES[name](options);
  }
}

// Node also exits when a suite awaits a promise that never settles, which must not pass.
process.exitCode = 1;
runSuites().then(() => (process.exitCode = 0));
