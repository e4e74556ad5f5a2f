import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useRuntime, useSession } from '../../context/runtimeContext';
import { Onboarding } from '../../features/account/Onboarding';
import { RestoreRow } from '../../features/backup/RestoreRow';
import { renderFtpReader } from '../../features/recovery/health/FtpReader';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';

export function OnboardingScreen(): ReactNode {
  return (
    <Onboarding renderFtpReader={renderFtpReader}>
      <Stack gap="none">
        <RestoreRow subtitle="Bring your profile and records from another device" />
        <ListRow
          icon={LogOut}
          title="Use another account"
          subtitle={useSession().email}
          onPress={useRuntime().signOut}
        />
      </Stack>
    </Onboarding>
  );
}
