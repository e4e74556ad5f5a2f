import type { PermissionSource } from '../../services/permission';
import type { Services } from '../../services/services';
import type { IconSource } from '../../ui/Icon';
import type { RiderSession } from '../../use-cases/riderSession';

export interface Permission {
  readonly name: string;
  readonly purpose: string;
  readonly icon: IconSource;
  readonly getSource: (services: Services) => PermissionSource | null;
  /** Replaces `requestPermission` where a grant must also start something. */
  readonly request?: (session: RiderSession) => Promise<unknown>;
}

export const PERMISSIONS: readonly Permission[] = [];
