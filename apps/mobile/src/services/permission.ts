export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** A service that needs the rider's consent. */
export interface PermissionSource {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}
