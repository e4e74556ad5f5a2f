import { resumeAfterRelaunch } from '../use-cases/recording/resumeAfterRelaunch';
import type { Runtime } from '../use-cases/runtime';

/** Entries call this at module scope, because a headless launch mounts no component. */
export function registerBackgroundTasks(runtime: Runtime): void {
  const { locationSource, sensorSource, lockScreen, widgetPublisher } = runtime.services;

  /** Resolves to whether a ride is running. */
  async function resumeRide(): Promise<boolean> {
    const session = await runtime.getSession();
    if (!session) return false;
    await resumeAfterRelaunch(session);
    return session.recorder.actor.getSnapshot().matches('active');
  }

  locationSource.registerBackgroundTask?.(async () => {
    if (!(await resumeRide())) await locationSource.stopUpdates();
  });
  sensorSource?.registerBackgroundTask?.(resumeRide);
  lockScreen?.registerBackgroundTask?.();
  widgetPublisher?.registerBackgroundTask?.();
}
