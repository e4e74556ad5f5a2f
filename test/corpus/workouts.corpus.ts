import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';

import { expect, test } from 'vitest';

import { getCorpusPath, readCorpusText } from './corpusFiles';

/** Shares no code with the importer: sums the duration attributes, or reads the last time. */
function calculateExpectedDurationSec(text) {
  const lastDataRow = /^([\d.]+)\s+\S+\s+\[END COURSE DATA\]/m.exec(text);
  if (lastDataRow) return Math.round(Number(lastDataRow[1]) * 60);
  let durationSec = 0;
  for (const [tag] of text.matchAll(/<[A-Z][^>]*>/g)) {
    const readAttribute = (name) => Number(new RegExp(` ${name}="([\\d.]+)"`).exec(tag)?.[1] ?? 0);
    durationSec += readAttribute('Duration');
    durationSec +=
      readAttribute('Repeat') * (readAttribute('OnDuration') + readAttribute('OffDuration'));
  }
  return Math.round(durationSec);
}

test('inspect reports the duration of every workout file', () => {
  const fileNames = readdirSync(getCorpusPath('workouts')).filter(
    (name) => !name.endsWith('.json'),
  );
  expect(fileNames.length).toBeGreaterThan(0);
  const filePaths = fileNames.map((fileName) => getCorpusPath('workouts', fileName));
  const output = execFileSync('npm', ['run', '--silent', 'inspect', '--', ...filePaths], {
    encoding: 'utf8',
  });
  expect(
    output
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toEqual(
    fileNames.map((fileName, index) => ({
      filePath: filePaths[index],
      recordType: 'workout',
      name: expect.stringMatching(/\S/),
      durationSec: calculateExpectedDurationSec(readCorpusText('workouts', fileName)),
    })),
  );
});
