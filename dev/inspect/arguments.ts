import { parseArgs } from 'node:util';

import { parseDecimal } from '@cycling/core/decimal';
import { FTP_RANGE_W, isInRange } from '@cycling/core/limits';

import type { InspectOptions } from './inspector';

export const USAGE =
  'Usage: npm run --silent inspect -- [--ftp W] [--weight-unit kg|lb] [--date-order dayFirst|monthFirst] FILE...';

function parseChoice<T extends string>(
  name: string,
  text: string | undefined,
  choices: readonly T[],
): T | undefined {
  const choice = choices.find((candidate) => candidate.toLowerCase() === text?.toLowerCase());
  if (text !== undefined && !choice) {
    throw new Error(`${name} must be ${choices.join(' or ')}, received ${text}`);
  }
  return choice;
}

function parseFtp(text: string): number {
  const ftpW = parseDecimal(text);
  if (ftpW === null || !isInRange(ftpW, FTP_RANGE_W)) {
    throw new Error(
      `--ftp must be between ${FTP_RANGE_W.min} and ${FTP_RANGE_W.max}, received ${text}`,
    );
  }
  return ftpW;
}

export function parseInspectArguments(): { filePaths: string[]; options: InspectOptions } {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      ftp: { type: 'string' },
      'weight-unit': { type: 'string' },
      'date-order': { type: 'string' },
    },
  });
  if (positionals.length === 0) throw new Error('FILE is required');
  return {
    filePaths: positionals,
    options: {
      ftpW: values.ftp === undefined ? null : parseFtp(values.ftp),
      weightUnit: parseChoice('--weight-unit', values['weight-unit'], ['kg', 'lb']),
      dateOrder: parseChoice('--date-order', values['date-order'], ['dayFirst', 'monthFirst']),
    },
  };
}
