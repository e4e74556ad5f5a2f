import { resumeAfterRelaunch } from '../use-cases/recording/resumeAfterRelaunch';
import type { Runtime } from '../use-cases/runtime';

/** Entries call this at module scope, because a headless launch mounts no component. */
export function registerBackgroundTasks(runtime: Runtime): void {
  const { locationSource } = runtime.services;
  locationSource.registerBackgroundTask?.(async () => {
    const session = await runtime.getSession();
    if (session) await resumeAfterRelaunch(session);
    if (!session?.recorder.actor.getSnapshot().matches('active'))
      await locationSource.stopUpdates();
  });
}
