import { clamp, FTP_RANGE_W } from '@cycling/core/limits';
import { resolveThresholds } from '@cycling/core/rider/thresholds';
import { resolveWallClockTime } from '@cycling/core/time/instant';
import {
  addDays,
  getWeekdayIndex,
  getWeekStart,
  type LocalDate,
  toEpochDay,
} from '@cycling/core/time/localDate';
import { getRider, type Rider } from '@cycling/mobile/src/storage/account/profileRepository';
import { runTransaction } from '@cycling/mobile/src/storage/store';
import { saveThreshold } from '@cycling/mobile/src/use-cases/account/profile';
import type { RiderContext } from '@cycling/mobile/src/use-cases/riderContext';
import { saveRide } from '@cycling/mobile/src/use-cases/rides/saveRide';
import type { DemoPlan } from './demoPlan';
import { generateRideStreams } from './generateRideStreams';
import { createRandom, drawBetween, drawElement } from './random';
import { type Effort, WEEKLY_SCHEDULE } from './rideTemplates';

const DEFAULT_FTP_W = 240;
const FTP_TEST_INTERVAL_DAYS = 84;
const RIDES_PER_TRANSACTION = 30;

/** From 0 to 1: highest in July, and lower in every fourth week. */
function getTrainingVolume(localDate: LocalDate): number {
  const weekStartDay = toEpochDay(getWeekStart(localDate));
  const seasonFactor = 0.5 - 0.5 * Math.cos((2 * Math.PI * weekStartDay) / 365.25);
  return 0.6 * seasonFactor + (Math.floor(weekStartDay / 7) % 4 === 0 ? 0 : 0.4);
}

/** Past FTP tests that rise towards the rider's current FTP. */
async function saveFtpHistory(context: RiderContext, { range, dayCount }: DemoPlan): Promise<void> {
  const { ftpW } = resolveThresholds(await getRider(context.store), range.toDate);
  for (let dayIndex = 0; dayIndex < dayCount - 1; dayIndex += FTP_TEST_INTERVAL_DAYS) {
    const pastFtpW =
      (ftpW ?? DEFAULT_FTP_W) * (0.82 + 0.18 * Math.exp((dayIndex - dayCount) / 500));
    await saveThreshold(context, {
      kind: 'ftpW',
      effectiveDate: addDays(range.fromDate, dayIndex),
      value: clamp(Math.round(pastFtpW), FTP_RANGE_W.min, FTP_RANGE_W.max),
      source: 'ride',
    });
  }
}

/** Today has no ride, so that Today still has one to suggest. */
function selectRideDates({ seed, range, dayCount }: DemoPlan, rideCount: number): LocalDate[] {
  const random = createRandom(seed);
  return Array.from({ length: dayCount - 1 }, (_, dayIndex) => {
    const localDate = addDays(range.fromDate, dayIndex);
    const { priority } = WEEKLY_SCHEDULE[getWeekdayIndex(localDate)]!;
    return { localDate, score: priority + 0.2 * getTrainingVolume(localDate) + 0.6 * random() };
  })
    .sort((first, second) => second.score - first.score)
    .slice(0, rideCount)
    .map(({ localDate }) => localDate)
    .sort();
}

async function saveDemoRide(
  context: RiderContext,
  rider: Rider,
  localDate: LocalDate,
  seed: number,
): Promise<void> {
  const random = createRandom(seed * 100_000 + toEpochDay(localDate));
  const template = drawElement(random, WEEKLY_SCHEDULE[getWeekdayIndex(localDate)]!.templates);
  const { type, titles, startHour } = template;
  const durationScale =
    type === 'outdoor' ? drawBetween(random, 0.65, 0.95) + 0.4 * getTrainingVolume(localDate) : 1;
  const efforts = template.efforts.map(([durationMin, ftpFraction]): Effort => [
    durationMin * durationScale,
    ftpFraction,
  ]);
  const thresholds = resolveThresholds(rider, localDate);
  const physiology = {
    ...thresholds,
    ftpW: (thresholds.ftpW ?? DEFAULT_FTP_W) * drawBetween(random, 0.96, 1.03),
  };
  const minuteOfDay = startHour * 60 + Math.floor(drawBetween(random, 0, 45));
  const { atMs } = resolveWallClockTime({ localDate, minuteOfDay }, context.services.clock);
  await saveRide(context, {
    // Imported rides are neither uploaded nor written to the health store.
    source: 'import',
    type,
    title: drawElement(random, titles),
    hrRecovery: Math.round(drawBetween(random, 21, 34)),
    streams: generateRideStreams({ ...template, efforts }, atMs, physiology, random),
  });
}

export async function loadDemoRides(
  context: RiderContext,
  plan: DemoPlan,
  rideCount: number,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  await runTransaction(context.store, (store) => saveFtpHistory({ ...context, store }, plan));
  const rider = await getRider(context.store);
  const dates = selectRideDates(plan, rideCount);
  for (let startIndex = 0; startIndex < dates.length; startIndex += RIDES_PER_TRANSACTION) {
    onProgress?.(startIndex / dates.length);
    await runTransaction(context.store, async (store) => {
      for (const localDate of dates.slice(startIndex, startIndex + RIDES_PER_TRANSACTION)) {
        await saveDemoRide({ ...context, store }, rider, localDate, plan.seed);
      }
    });
  }
}
