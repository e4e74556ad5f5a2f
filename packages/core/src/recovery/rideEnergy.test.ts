import { expect, test } from 'vitest';
import { estimateRideEnergyKcal } from './rideEnergy';

const RIDE = { movingSec: 7200, ftpW: 200, load: 200, workKj: null, avgPowerW: null, tss: null };

test.each([
  ['with power throughout', { workKj: 1440, avgPowerW: 200, tss: 200 }],
  ['with power and an overridden load', { workKj: 1440, avgPowerW: 200, tss: 200, load: 300 }],
  ['with power for 1800 s only', { workKj: 360, avgPowerW: 200, tss: 50 }],
  ['with power for 1800 s and no ftpW', { workKj: 360, avgPowerW: 200, ftpW: null }],
  ['without power', {}],
])('estimateRideEnergyKcal returns 1440 for 7200 s at 200 W %s', (_, fields) => {
  expect(estimateRideEnergyKcal({ ...RIDE, ...fields }, 80)).toBeCloseTo(1440);
});

test('estimateRideEnergyKcal returns null without work and load', () => {
  expect(estimateRideEnergyKcal({ ...RIDE, load: null }, 80)).toBeNull();
});
