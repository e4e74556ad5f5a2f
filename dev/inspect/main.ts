import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { UserFacingError } from '@cycling/core/errors';
import { assertFileSize } from '@cycling/formats/inputFile';

import { parseInspectArguments, USAGE } from './arguments';
import type { InspectOptions, InspectRecord } from './inspector';
import { INSPECTORS } from './inspectors';

function getErrorMessage(error: unknown): string {
  if (error instanceof UserFacingError) return error.userMessage;
  return error instanceof Error ? error.message : String(error);
}

async function inspectFile(filePath: string, options: InspectOptions): Promise<InspectRecord> {
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '.', filePath);
  assertFileSize((await stat(absolutePath)).size);
  const file = { name: path.basename(filePath), bytes: await readFile(absolutePath) };
  for (const inspect of INSPECTORS) {
    const record = await inspect(file, options);
    if (record) return record;
  }
  throw new Error(
    'The file is not a ride (FIT, GPX, TCX), a workout (ZWO, ERG, MRC), or a CSV table with the columns of a strength or weight log.',
  );
}

async function inspectFiles(): Promise<void> {
  const { filePaths, options } = parseInspectArguments();
  for (const filePath of filePaths) {
    const record = await inspectFile(filePath, options).catch((error: unknown): InspectRecord => ({
      recordType: 'error',
      message: getErrorMessage(error),
    }));
    if (record.recordType === 'error') process.exitCode = 1;
    console.log(JSON.stringify({ filePath, ...record }));
  }
}

inspectFiles().catch((error: unknown) => {
  console.error(`${getErrorMessage(error)}\n${USAGE}`);
  process.exitCode = 2;
});
