import { parseDecimal, roundToDigits } from '@cycling/core/decimal';
import { UserFacingError } from '@cycling/core/errors';
import {
  assertStepCount,
  createSingleBlock,
  expandSteps,
  type StepMessage,
  type StepTarget,
  type WorkoutBlock,
  type WorkoutPlan,
  type WorkoutStep,
} from '@cycling/core/workouts/workout';

import { normalizeText } from '../text';
import { findChild, parseXml, type XmlElement } from '../xml/parseXml';
import { attachMessages, createDistanceWorkoutError } from './workoutText';

/** The attribute names of a value, and of the bounds that replace it when it is a range. */
type RangeAttributes = readonly [value: string, low: string, high: string];

const POWER: RangeAttributes = ['Power', 'PowerLow', 'PowerHigh'];
const ON_POWER: RangeAttributes = ['OnPower', 'PowerOnLow', 'PowerOnHigh'];
const OFF_POWER: RangeAttributes = ['OffPower', 'PowerOffLow', 'PowerOffHigh'];
const CADENCE: RangeAttributes = ['Cadence', 'CadenceLow', 'CadenceHigh'];
const MESSAGE_NAMES = ['textevent', 'textnotification'];
const MAX_QUOTED_LENGTH = 30;

interface StepElement extends XmlElement {
  readonly stepIndex: number;
}

function createStepError({ name, stepIndex }: StepElement, cause: string): UserFacingError {
  return new UserFacingError(
    `<${name}> at stepIndex ${stepIndex} ${cause}`,
    `Step ${stepIndex + 1} ${cause}.`,
  );
}

function readNumber(element: StepElement, attribute: string): number | undefined {
  const text = element.attributes[attribute.toLowerCase()];
  if (!text?.trim()) return undefined;
  const value = parseDecimal(text);
  if (value !== null) return value;
  throw createStepError(
    element,
    `has ${attribute} "${normalizeText(text, MAX_QUOTED_LENGTH)}", which is not a number`,
  );
}

function readDurationSec(element: StepElement, attribute: string): number {
  const durationSec = readNumber(element, attribute);
  if (durationSec === undefined) throw createStepError(element, `has no ${attribute}`);
  return Math.round(durationSec);
}

/** Zwift rides a range at its midpoint. */
function readMidpoint(element: StepElement, attributes: RangeAttributes): number | undefined {
  const [value, low, high] = attributes.map((attribute) => readNumber(element, attribute));
  return value ?? (low === undefined || high === undefined ? (low ?? high) : (low + high) / 2);
}

function createPercentTarget(startFraction: number, endFraction: number): StepTarget {
  return {
    type: 'pctFtp',
    start: roundToDigits(startFraction * 100, 2),
    end: roundToDigits(endFraction * 100, 2),
  };
}

function readSteadyTarget(
  element: StepElement,
  attributes: RangeAttributes,
  zoneAttribute: string,
): StepTarget {
  const fraction = readMidpoint(element, attributes);
  if (fraction !== undefined) return createPercentTarget(fraction, fraction);
  const zoneNumber = readNumber(element, zoneAttribute);
  if (zoneNumber === undefined) throw createStepError(element, `has no ${attributes[0]}`);
  return { type: 'powerZone', zoneIndex: Math.round(zoneNumber) - 1 };
}

/** PowerLow is the start of a ramp, except that editors write a cool-down in either order. */
function readRampTarget(element: StepElement): StepTarget {
  const start = readNumber(element, 'PowerLow');
  const end = readNumber(element, 'PowerHigh');
  if (start === undefined || end === undefined) return readSteadyTarget(element, POWER, 'Zone');
  return element.name === 'cooldown' && start < end
    ? createPercentTarget(end, start)
    : createPercentTarget(start, end);
}

function readTarget(element: StepElement): StepTarget {
  switch (element.name) {
    case 'steadystate':
    case 'solidstate':
      return readSteadyTarget(element, POWER, 'Zone');
    case 'warmup':
    case 'cooldown':
    case 'ramp':
      return readRampTarget(element);
    case 'freeride':
    case 'maxeffort':
      return { type: 'free' };
    default:
      throw createStepError(
        element,
        `is of the unknown kind "${normalizeText(element.name, MAX_QUOTED_LENGTH)}"`,
      );
  }
}

/** A cadence of 0 means none. */
function createStep(durationSec: number, target: StepTarget, cadenceRpm?: number): WorkoutStep {
  return { durationSec, target, ...(cadenceRpm ? { cadenceRpm: Math.round(cadenceRpm) } : {}) };
}

function readBlock(element: StepElement): WorkoutBlock {
  const cadenceRpm = readMidpoint(element, CADENCE);
  if (element.name !== 'intervalst') {
    const target = readTarget(element);
    return createSingleBlock(createStep(readDurationSec(element, 'Duration'), target, cadenceRpm));
  }
  const repeatCount = readNumber(element, 'Repeat') ?? 1;
  if (!Number.isInteger(repeatCount) || repeatCount < 1)
    throw createStepError(
      element,
      `has Repeat ${repeatCount}, which is not a whole number above 0`,
    );
  const steps = [
    createStep(
      readDurationSec(element, 'OnDuration'),
      readSteadyTarget(element, ON_POWER, 'PowerOnZone'),
      cadenceRpm,
    ),
    createStep(
      readDurationSec(element, 'OffDuration'),
      readSteadyTarget(element, OFF_POWER, 'PowerOffZone'),
      readNumber(element, 'CadenceResting'),
    ),
  ];
  return { repeatCount, steps };
}

function readMessages({ children, stepIndex }: StepElement): StepMessage[] {
  return children
    .filter(({ name }) => MESSAGE_NAMES.includes(name))
    .map((child) => ({
      offsetSec: readNumber({ ...child, stepIndex }, 'timeoffset') ?? 0,
      text: child.attributes.message ?? child.attributes.text ?? '',
    }));
}

function readBlocks(workout: XmlElement | undefined): WorkoutBlock[] {
  const children = workout?.children.filter(({ name }) => !MESSAGE_NAMES.includes(name)) ?? [];
  let stepCount = 0;
  return children.flatMap((child, stepIndex) => {
    const element = { ...child, stepIndex };
    const { repeatCount, steps: allSteps } = readBlock(element);
    const steps = allSteps.filter(({ durationSec }) => durationSec !== 0);
    if (steps.length === 0) return [];
    assertStepCount((stepCount += repeatCount * steps.length));
    const messages = readMessages(element);
    if (messages.length === 0) return [{ repeatCount, steps }];
    // Message offsets run across the repeats, so the repeats differ and cannot share steps.
    const repeatedSteps = expandSteps([{ repeatCount, steps }]);
    return attachMessages(repeatedSteps, messages).map(createSingleBlock);
  });
}

export function readZwo(xml: string): WorkoutPlan {
  const root = parseXml(xml);
  const readText = (name: string): string => findChild(root, name)?.text ?? '';
  const sport = normalizeText(readText('sporttype'), MAX_QUOTED_LENGTH);
  if (!/^(|bike|ride|cycling)$/i.test(sport)) {
    throw new UserFacingError(
      `sportType must be bike, received ${sport}`,
      `This is a "${sport}" workout. Only cycling workouts can be imported.`,
    );
  }
  if (readText('durationtype').toLowerCase() === 'distance') throw createDistanceWorkoutError();
  return {
    name: readText('name'),
    description: readText('description'),
    blocks: readBlocks(findChild(root, 'workout')),
  };
}
