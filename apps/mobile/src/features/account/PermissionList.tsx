import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { SYSTEM_SETTING_QUERY_OPTIONS } from '../../context/systemSettingQuery';
import { useRiderMutation } from '../../context/useRiderMutation';
import { useRiderQuery } from '../../context/useRiderQuery';
import type { PermissionStatus } from '../../services/permission';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import type { RiderContext } from '../../use-cases/riderContext';
import { PERMISSIONS } from './permissions';

async function loadPermission(
  { services }: RiderContext,
  permissionIndex: number,
): Promise<PermissionStatus | 'unavailable'> {
  return PERMISSIONS[permissionIndex]!.getSource(services)?.getPermission() ?? 'unavailable';
}

function PermissionRow({ permissionIndex }: { readonly permissionIndex: number }): ReactNode {
  const { name, purpose, icon, getSource, request } = PERMISSIONS[permissionIndex]!;
  const { data: status = 'undetermined', refetch } = useRiderQuery(
    loadPermission,
    [permissionIndex],
    SYSTEM_SETTING_QUERY_OPTIONS,
  );
  const permissionRequest = useRiderMutation(
    request ?? (async ({ services }) => getSource(services)?.requestPermission()),
    () => void refetch(),
  );
  const controls: Record<typeof status, ReactNode> = {
    granted: <Badge label="Allowed" tone="positive" icon={Check} />,
    unavailable: <Badge label="Not on this device" />,
    undetermined: (
      <Button
        variant="secondary"
        size="small"
        label="Allow"
        accessibleLabel={`Allow ${name}`}
        isBusy={permissionRequest.isPending}
        onPress={permissionRequest.run}
      />
    ),
    denied:
      Platform.OS === 'web' ? (
        <Badge label="Blocked in browser" tone="warning" />
      ) : (
        <Button
          variant="secondary"
          size="small"
          label="Settings"
          accessibleLabel={`Allow ${name} in Settings`}
          onPress={Linking.openSettings}
        />
      ),
  };
  return <ListRow icon={icon} title={name} subtitle={purpose} trailing={controls[status]} />;
}

export function PermissionList(): ReactNode {
  return (
    <Stack gap="none">
      {PERMISSIONS.map(({ name }, permissionIndex) => (
        <PermissionRow key={name} permissionIndex={permissionIndex} />
      ))}
    </Stack>
  );
}
