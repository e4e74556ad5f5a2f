import { existsSync } from 'node:fs';
import path from 'node:path';

async function runCorpusTests() {
  const [directory, ...fileFilters] = process.argv.slice(2);
  const corpusDirectory = path.resolve(process.env.INIT_CWD ?? '.', directory ?? '');
  if (!directory || !existsSync(corpusDirectory)) {
    console.error('Usage: npm run test:corpus -- DIRECTORY [TEST_FILE_FILTER...]');
    if (directory) console.error(`DIRECTORY does not exist: ${corpusDirectory}`);
    process.exit(2);
  }
  const { startVitest } = await import('vitest/node');
  const vitest = await startVitest('test', fileFilters, {
    watch: false,
    include: ['test/corpus/*.corpus.ts'],
    env: { CORPUS_DIRECTORY: corpusDirectory },
  });
  await vitest.close();
}

void runCorpusTests();
