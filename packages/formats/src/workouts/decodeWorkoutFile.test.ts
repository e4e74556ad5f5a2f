import { createSingleBlock, expandSteps } from '@cycling/core/workouts/workout';
import { assertSurvivesMutation } from '@cycling/test/support/mutations';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createMemoryFile } from '../inputFile';
import { encodeText } from '../text';
import { decodeWorkoutFile } from './decodeWorkoutFile';

const decodeWorkoutText = (text, name = 'file.txt') =>
  decodeWorkoutFile(createMemoryFile(name, encodeText(text)));
const decodeSteps = async (text, name?) =>
  (await decodeWorkoutText(text, name)).blocks.flatMap(({ steps }) => steps);
const createZwo = (steps, header = '') =>
  `<workout_file>${header}<workout>${steps}</workout></workout_file>`;
const createCourse = (header, data, footer = '') =>
  `[COURSE HEADER]\n${header}\n[END COURSE HEADER]\n[COURSE DATA]\n${data}\n[END COURSE DATA]\n${footer}`;
const createStep = (durationSec, start, end = start, type = 'pctFtp') => ({
  durationSec,
  target: { type, start, end },
});

const ZWO = createZwo(
  `<Warmup Duration="600.00001" PowerLow="0.4" PowerHigh="0.7">
     <textevent timeoffset="20" message="Settle in"/><textevent timeoffset="20" message="&amp; relax"/>
   </Warmup>
   <IntervalsT Repeat="3" OnDuration="60" OffDuration="30" PowerOnLow="1.1" PowerOnHigh="1.3" OffPower="0,5" Cadence="100" CadenceResting="0"/>
   <SteadyState Duration="120" Zone="3" CadenceLow="80" CadenceHigh="90"/>
   <Freeride duration="90"/>
   <Cooldown Duration="300" PowerLow="0.3" PowerHigh="0.6"/>`,
  '<name>Mixed &lt;1&gt;</name><description>Two\n lines</description><sportType>bike</sportType>',
);
const MRC = createCourse(
  'FILE NAME = C:\\plans\\Tuesday.mrc\nDESCRIPTION = a = b\nMINUTES PERCENT',
  '0 50\n5.5 70\n5.5 110\n5.5 LAP\n8 110',
  '[COURSE TEXT]\n340\tGear 5\t10\n[END COURSE TEXT]',
);

describe('ZWO', () => {
  test('reads ramps, repeats, ranges, zones, cadence and messages', async () => {
    expect(await decodeWorkoutText(ZWO)).toEqual({
      name: 'Mixed <1>',
      description: 'Two lines',
      blocks: [
        createSingleBlock({
          ...createStep(600, 40, 70),
          messages: [{ offsetSec: 20, text: 'Settle in & relax' }],
        }),
        {
          repeatCount: 3,
          steps: [{ ...createStep(60, 120), cadenceRpm: 100 }, createStep(30, 50)],
        },
        createSingleBlock({
          durationSec: 120,
          target: { type: 'powerZone', zoneIndex: 2 },
          cadenceRpm: 85,
        }),
        createSingleBlock({ durationSec: 90, target: { type: 'free' } }),
        createSingleBlock(createStep(300, 60, 30)),
      ],
    });
  });

  test('attaches a message of a repeat block to one repeat only', async () => {
    const { blocks } = await decodeWorkoutText(
      createZwo(
        '<IntervalsT Repeat="2" OnDuration="60" OffDuration="30" OnPower="1" OffPower="0.5"><textevent timeoffset="95" message="Last"/></IntervalsT>',
      ),
    );
    expect(expandSteps(blocks).map(({ messages }) => messages)).toEqual([
      undefined,
      undefined,
      [{ offsetSec: 5, text: 'Last' }],
      undefined,
    ]);
  });
});

describe('ERG and MRC', () => {
  const expectedPlan = {
    name: 'Tuesday',
    description: 'a = b',
    blocks: [
      createStep(330, 50, 70),
      { ...createStep(150, 110), messages: [{ offsetSec: 10, text: 'Gear 5' }] },
    ].map(createSingleBlock),
  };

  test.each([
    ['a clean file', MRC],
    ['CRLF, empty lines and comments', MRC.replace(/\n/g, '\r\n\r\n; note\r\n')],
    ['decimal commas', MRC.replace(/5\.5/g, '5,5')],
    ['comma separators', MRC.replace(/^([\d.]+) /gm, '$1,')],
    ['lower-case sections', MRC.replace(/\[.*\]|MINUTES PERCENT/g, (text) => text.toLowerCase())],
  ])('reads %s', async (_title, text) => {
    expect(await decodeWorkoutText(text)).toEqual(expectedPlan);
  });

  test('keeps watts absolute unless the header states an FTP', async () => {
    const data = '0 125\n1 250';
    expect(await decodeSteps(createCourse('MINUTES WATTS', data))).toEqual([
      createStep(60, 125, 250, 'watts'),
    ]);
    expect(await decodeSteps(createCourse('FTP=250\nMINUTES WATTS', data))).toEqual([
      createStep(60, 50, 100),
    ]);
  });

  test('falls back to the file name for the unit and the workout name', async () => {
    const plan = await decodeWorkoutText(createCourse('', '0 80\n1 80'), 'Tempo.MRC');
    expect(plan).toMatchObject({ name: 'Tempo', blocks: [createSingleBlock(createStep(60, 80))] });
  });
});

test.each(
  [
    ['hello', 'not a ZWO, ERG or MRC workout'],
    [ZWO.slice(0, 300), 'XML cannot be read'],
    [createZwo(''), 'no steps'],
    [createZwo('<SteadyState Power="1"/>'), 'Step 1 has no Duration'],
    [createZwo('<SteadyState Duration="60"/>'), 'Step 1 has no Power'],
    [createZwo('<SteadyState Duration="ten" Power="1"/>'), 'Duration "ten", which is not a number'],
    [createZwo('<SteadyState Duration="-5" Power="1"/>'), 'duration of -5 seconds'],
    [createZwo('<SteadyState Duration="60" Power="250"/>'), 'target of 25000% of FTP'],
    [createZwo('<Climb Duration="60"/>'), 'unknown kind "climb"'],
    [createZwo('<FreeRide Duration="50000"/>'.repeat(2)), 'limit of 24 hours'],
    [
      createZwo(
        '<IntervalsT Repeat="999999999" OnDuration="1" OffDuration="1" OnPower="1" OffPower="1"><textevent message="a"/></IntervalsT>',
      ),
      'limit of 2,000 steps',
    ],
    [createZwo('<FreeRide Duration="1"/>'.repeat(2001)), 'limit of 2,000 steps'],
    [createZwo('', '<sportType>run</sportType>'), '"run" workout'],
    [createZwo('', '<durationType>distance</durationType>'), 'measured in distance'],
    [createZwo(' '.repeat(2_000_000)), 'limit of 2 MB'],
    [createCourse('DISTANCE GRADE WIND', '1 2 0'), 'measured in distance'],
    [createCourse('', '0 50\n1 50'), 'MINUTES WATTS or MINUTES PERCENT'],
    [createCourse('MINUTES WATTS', '0 100\n5 hard'), 'Line 6 ("5 hard") is not a time'],
    [createCourse('MINUTES WATTS', '5 100\n4 100'), 'Line 6 ("4 100") goes back in time'],
    [createCourse('MINUTES WATTS', '0 1,000\n1 1,000'), 'decimals or thousands'],
    [createCourse('MINUTES WATTS', '0 100\n1 80%'), 'mixes watts and percent'],
    [MRC.slice(0, MRC.indexOf('8 110')), '[END COURSE DATA] is missing'],
  ].map(([text, cause]) => ({ text, cause })),
)('decodeWorkoutFile rejects with $cause', async ({ text, cause }) => {
  await expect(decodeWorkoutText(text)).rejects.toMatchObject({
    userMessage: expect.stringContaining(cause),
  });
});

test('any list of ramps survives a round trip through ZWO and MRC', async () => {
  const percent = fc.integer({ min: 0, max: 300 });
  const step = fc
    .tuple(fc.integer({ min: 1, max: 3600 }), percent, percent)
    .map((values) => createStep(...values));
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 1, maxLength: 20 }), async (steps) => {
      const elements = steps.map(
        ({ durationSec, target }) =>
          `<Ramp Duration="${durationSec}" PowerLow="${target.start / 100}" PowerHigh="${target.end / 100}"/>`,
      );
      expect(await decodeSteps(createZwo(elements.join('')))).toEqual(steps);
      let timeSec = 0;
      const rows = steps.flatMap(({ durationSec, target }) => [
        `${(timeSec / 60).toFixed(2)}\t${target.start}`,
        `${((timeSec += durationSec) / 60).toFixed(2)}\t${target.end}`,
      ]);
      expect(await decodeSteps(createCourse('MINUTES PERCENT', rows.join('\n')))).toEqual(steps);
    }),
  );
});

test.each([
  ['ZWO', ZWO],
  ['MRC', MRC],
])('a mutated %s file ends in a workout or a UserFacingError', (_format, text) =>
  assertSurvivesMutation(encodeText(text), (bytes) =>
    decodeWorkoutFile(createMemoryFile('file', bytes)),
  ),
);
