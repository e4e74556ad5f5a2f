import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Resolves a path inside the DIRECTORY of `npm run test:corpus`. */
export function getCorpusPath(...segments: string[]) {
  const directory = process.env.CORPUS_DIRECTORY;
  if (!directory)
    throw new Error('CORPUS_DIRECTORY is unset: use npm run test:corpus -- DIRECTORY');
  return path.join(directory, ...segments);
}

export function readCorpusBytes(...segments: string[]) {
  return new Uint8Array(readFileSync(getCorpusPath(...segments)));
}

export function readCorpusText(...segments: string[]) {
  return readFileSync(getCorpusPath(...segments), 'utf8');
}

export function readCorpusJson(...segments: string[]) {
  return JSON.parse(readCorpusText(...segments));
}
