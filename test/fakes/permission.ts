import { createObservable, type WritableObservable } from '@cycling/core/observable';
import type { PermissionSource, PermissionStatus } from '@cycling/mobile/src/services/permission';

export interface FakePermissionSource extends PermissionSource {
  readonly permission: WritableObservable<PermissionStatus>;
}

/** The simulated rider grants every request that the system would still show. */
export function createFakePermissionSource(
  permission = createObservable<PermissionStatus>('undetermined'),
): FakePermissionSource {
  return {
    permission,
    getPermission: async () => permission.getSnapshot(),
    async requestPermission() {
      if (permission.getSnapshot() === 'undetermined') permission.setValue('granted');
      return permission.getSnapshot();
    },
  };
}
