import { completeOnboarding } from '@cycling/mobile/src/use-cases/account/profile';
import { addManualRide } from '@cycling/mobile/src/use-cases/rides/manualRide';
import type { Runtime } from '@cycling/mobile/src/use-cases/runtime';
import { addHealthNights, addHealthRide } from './demo/fillHealthStore';
import { loadDemoRider } from './demo/loadDemoRider';
import { loadLatestRideChannels } from './simulator/loadLatestRideChannels';
import { pairSimulatedSensors } from './simulator/simulatedSensors';
import type { StandIns } from './standIns';

/** Use cases that browser tests call by name to set up a rider. */
const USE_CASES = {
  addManualRide,
  addHealthNights,
  addHealthRide,
  completeOnboarding,
  loadDemoRider,
  loadLatestRideChannels,
  pairSimulatedSensors,
};

/** Publishes `globalThis.simulator`, through which Playwright drives the same stand-ins as the panel. */
export function exposeSimulatorApi(runtime: Runtime, standIns: StandIns): void {
  Object.assign(globalThis, { simulator: { ...standIns, runtime, useCases: USE_CASES } });
}
