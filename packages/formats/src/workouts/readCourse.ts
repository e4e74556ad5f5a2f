import { isAmbiguousDecimal, parseDecimal, roundToDigits } from '@cycling/core/decimal';
import { UserFacingError } from '@cycling/core/errors';
import {
  createSingleBlock,
  type PowerTarget,
  type StepMessage,
  type WorkoutPlan,
  type WorkoutStep,
} from '@cycling/core/workouts/workout';

import { normalizeText } from '../text';
import { attachMessages, createDistanceWorkoutError } from './workoutText';

interface CourseLine {
  readonly lineNumber: number;
  readonly text: string;
}

type CourseSections = Record<'header' | 'data' | 'text', CourseLine[]>;

interface CoursePoint {
  readonly timeSec: number;
  readonly type: PowerTarget['type'];
  readonly value: number;
}

const SECTION_PATTERN = /^\[\s*(end\s+)?course\s+(header|data|text)\s*\]/i;
const COMMENT_PATTERN = /^([;#]|\/\/)/;

function createLineError({ lineNumber, text }: CourseLine, cause: string): UserFacingError {
  return new UserFacingError(
    `line ${lineNumber} ${cause}`,
    `Line ${lineNumber} ("${normalizeText(text, 40)}") ${cause}.`,
  );
}

function splitSections(courseText: string): CourseSections {
  const sections: CourseSections = { header: [], data: [], text: [] };
  let openSection: CourseLine[] | null = sections.header;
  courseText.split(/\r\n?|\n/).forEach((line, lineIndex) => {
    const text = line.trim();
    const [, endMarker, name] = SECTION_PATTERN.exec(text) ?? [];
    if (name) openSection = endMarker ? null : sections[name.toLowerCase() as keyof CourseSections];
    else if (text && !COMMENT_PATTERN.test(text))
      openSection?.push({ lineNumber: lineIndex + 1, text });
  });
  if (openSection === sections.data) {
    throw new UserFacingError(
      'the data section is not closed',
      'The file is incomplete: [END COURSE DATA] is missing.',
    );
  }
  return sections;
}

function readHeaderValue(header: readonly CourseLine[], keyPattern: string): string {
  const pattern = new RegExp(`^${keyPattern}\\s*=\\s*`, 'i');
  return header.find(({ text }) => pattern.test(text))?.text.replace(pattern, '') ?? '';
}

/** The column line decides; without one, the file extension does. */
function readValueType(header: readonly CourseLine[], fileName: string): PowerTarget['type'] {
  const line = header.find(({ text }) =>
    /^(minutes|seconds|distance|miles|km)\b[^=]*$/i.test(text),
  );
  if (!line && /\.mrc$/i.test(fileName)) return 'pctFtp';
  if (!line && /\.erg$/i.test(fileName)) return 'watts';
  const columns = line?.text ?? '';
  if (/^minutes\W+watts/i.test(columns)) return 'watts';
  if (/^minutes\W+(percent|ftp)/i.test(columns)) return 'pctFtp';
  if (/^(distance|miles|km)/i.test(columns)) throw createDistanceWorkoutError();
  throw new UserFacingError(
    'the header has no known column line',
    'The header must name its columns: MINUTES WATTS or MINUTES PERCENT.',
  );
}

/** A comma separates the cells only where nothing else does; otherwise it is a decimal comma. */
function splitCells(text: string): string[] {
  const cells = text.split(/,?[\s;]+/);
  return cells.length === 1 && text.split(',').length === 2 ? text.split(',') : cells;
}

function readPoints(lines: readonly CourseLine[], valueType: PowerTarget['type']): CoursePoint[] {
  let previousMinutes = 0;
  return lines.flatMap((line) => {
    const [minutesText = '', valueText = '', unitText] = splitCells(line.text);
    // Every step is a lap already.
    if (/^lap$/i.test(valueText)) return [];
    const minutes = parseDecimal(minutesText);
    const value = parseDecimal(valueText.replace(/%$/, ''));
    if (minutes === null || value === null)
      throw createLineError(line, 'is not a time in minutes followed by a power');
    if (isAmbiguousDecimal(valueText))
      throw createLineError(line, 'has a comma that may separate decimals or thousands');
    if (minutes < previousMinutes) throw createLineError(line, 'goes back in time');
    previousMinutes = minutes;
    const type = valueText.endsWith('%') || unitText === '%' ? 'pctFtp' : valueType;
    return [{ timeSec: Math.round(minutes * 60), type, value }];
  });
}

/** Watts that were written for `authorFtpW` scale to the rider's FTP. */
function convertToPercent(point: CoursePoint, authorFtpW: number | null): CoursePoint {
  if (!authorFtpW || point.type === 'pctFtp') return point;
  return { ...point, type: 'pctFtp', value: roundToDigits((100 * point.value) / authorFtpW, 2) };
}

function createSteps(points: readonly CoursePoint[]): WorkoutStep[] {
  return points.flatMap((end, index) => {
    const start = points[index - 1] ?? { ...end, timeSec: 0 };
    const durationSec = end.timeSec - start.timeSec;
    if (durationSec === 0) return [];
    if (start.type !== end.type) {
      throw new UserFacingError(
        `the ramp at ${start.timeSec} s runs from ${start.type} to ${end.type}`,
        `The step at minute ${roundToDigits(start.timeSec / 60, 2)} mixes watts and percent.`,
      );
    }
    return [{ durationSec, target: { type: end.type, start: start.value, end: end.value } }];
  });
}

/** Each line holds seconds, the text and, after another tab, how long to show it. */
function readMessages(lines: readonly CourseLine[]): StepMessage[] {
  return lines.map((line) => {
    const cells = line.text.split(line.text.includes('\t') ? '\t' : ' ');
    const offsetSec = parseDecimal(cells.shift()!);
    if (offsetSec === null) throw createLineError(line, 'does not start with a time in seconds');
    if (cells.length > 1 && parseDecimal(cells.at(-1)!) !== null) cells.pop();
    return { offsetSec, text: cells.join(' ') };
  });
}

/** Reads ERG (watts) and MRC (percent of FTP), which list the corners of the power profile. */
export function readCourse(courseText: string, fileName: string): WorkoutPlan {
  const { header, data, text } = splitSections(courseText);
  const authorFtpW = parseDecimal(readHeaderValue(header, 'ftp').replace(/w(atts)?$/i, ''));
  const points = readPoints(data, readValueType(header, fileName));
  const steps = createSteps(points.map((point) => convertToPercent(point, authorFtpW)));
  return {
    name: readHeaderValue(header, 'file ?name').split('\\').at(-1)!,
    description: readHeaderValue(header, 'description'),
    blocks: attachMessages(steps, readMessages(text)).map(createSingleBlock),
  };
}
