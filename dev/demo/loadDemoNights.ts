import { groupBy } from '@cycling/core/collections';
import { summarizeDays } from '@cycling/core/recovery/summarizeDays';
import { addDays, getTrailingRange, MS_PER_DAY, toEpochDay } from '@cycling/core/time/localDate';
import { SYNC_DAY_COUNT } from '@cycling/mobile/src/services/health';
import { replaceDaySummaries } from '@cycling/mobile/src/storage/recovery/dailyMetricsRepository';
import { saveHealthDays } from '@cycling/mobile/src/storage/recovery/healthDayRepository';
import { listExerciseIntervals } from '@cycling/mobile/src/storage/recovery/syncStateRepository';
import { runTransaction } from '@cycling/mobile/src/storage/store';
import { createDayCollector } from '@cycling/mobile/src/use-cases/health/dayCollector';
import { loadTrainingDays } from '@cycling/mobile/src/use-cases/load/trainingLoad';
import { loadDoseMarkers } from '@cycling/mobile/src/use-cases/medication/doseMarkers';
import type { RiderSession } from '@cycling/mobile/src/use-cases/riderSession';
import type { DemoPlan } from './demoPlan';
import { type DatedSample, generateDaySamples } from './generateHealthSamples';

const FULL_EFFECT_DOSE_STEP_COUNT = 4;

async function generateSamples(
  session: RiderSession,
  { seed, dayCount, range }: DemoPlan,
): Promise<DatedSample[]> {
  const doseMarkers = await loadDoseMarkers(session);
  const previousDays = await loadTrainingDays(
    session,
    getTrailingRange(addDays(range.toDate, -1), dayCount),
  );
  return previousDays.flatMap(({ localDate: previousDate, load, atl }) => {
    const localDate = addDays(previousDate, 1);
    const doseStepCount = doseMarkers.filter(({ value }) => value < toEpochDay(localDate)).length;
    return generateDaySamples(localDate, session.services.clock, {
      seed,
      fatigue: (load - atl) / 150,
      doseEffect: Math.min(1, doseStepCount / FULL_EFFECT_DOSE_STEP_COUNT),
      hrIntervalMin: localDate === range.toDate ? 10 : 60,
    });
  });
}

/** Nights that depend on the stored rides and doses, saved as a sync would leave them. */
export async function loadDemoNights(session: RiderSession, plan: DemoPlan): Promise<void> {
  const { clock } = session.services;
  const samplesByType = groupBy(await generateSamples(session, plan), ({ type }) => type);
  const exercise = await listExerciseIntervals(session.store, plan.range);
  const summaries = summarizeDays(plan.range, Object.fromEntries(samplesByType), exercise);
  const retainedFromMs = clock.getNowMs() - (SYNC_DAY_COUNT + 5) * MS_PER_DAY;
  const healthDays = [...samplesByType].flatMap(([type, samples]) => {
    const collector = createDayCollector(type, clock);
    samples.filter(({ startAtMs }) => startAtMs >= retainedFromMs).forEach(collector.addSample);
    return collector.listDays();
  });
  await runTransaction(session.store, async (transaction) => {
    await replaceDaySummaries(transaction, plan.range, summaries);
    await saveHealthDays(transaction, healthDays);
  });
}
