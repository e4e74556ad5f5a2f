import type { ReactNode } from 'react';
import { PermissionList } from '../../features/account/PermissionList';
import { Screen } from '../../ui/Screen';

export function PermissionsScreen(): ReactNode {
  return (
    <Screen title="Permissions">
      <PermissionList />
    </Screen>
  );
}
