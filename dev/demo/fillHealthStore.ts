import { createHealthSample } from '@cycling/core/recovery/healthSample';
import { createInstantInZone } from '@cycling/core/time/instant';
import { addDays, MS_PER_DAY, MS_PER_HOUR } from '@cycling/core/time/localDate';
import type { Services } from '@cycling/mobile/src/services/services';
import type { FakeHealthSource } from '@cycling/test/fakes/healthSource';
import { generateDaySamples, generateWorkoutSamples } from './generateHealthSamples';

/** A runtime or session whose `healthSource` is the fake. */
interface FakeStoreOwner {
  readonly services: Services;
}

/** Puts the `nightCount` nights and days that end today, and an FTP, into the fake health store. */
export function addHealthNights(
  { services }: FakeStoreOwner,
  nightCount: number,
  hrIntervalMin?: number,
): void {
  const { clock } = services;
  const source = services.healthSource as FakeHealthSource;
  const { atMs, localDate: today } = createInstantInZone(clock.getNowMs(), clock);
  const dates = Array.from({ length: nightCount }, (_, index) =>
    addDays(today, index + 1 - nightCount),
  );
  const ftpTime = { startAtMs: atMs - MS_PER_DAY, endAtMs: atMs - MS_PER_DAY, utcOffsetMin: null };
  source.addSamples([
    ...dates.flatMap((localDate) => generateDaySamples(localDate, clock, { hrIntervalMin })),
    createHealthSample('ftp', { ...ftpTime, id: 'ftp', value: 243.6, source: 'Watch' }),
  ]);
}

/** Puts a one-hour ride that has just ended into the fake health store. */
export function addHealthRide({ services }: FakeStoreOwner): void {
  const samples = generateWorkoutSamples(
    Math.floor(services.clock.getNowMs()) - MS_PER_HOUR,
    3600,
    180,
  );
  (services.healthSource as FakeHealthSource).addSamples(samples);
}
