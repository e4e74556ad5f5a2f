import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useRuntime, useSession } from '../../context/runtimeContext';
import { Onboarding } from '../../features/account/Onboarding';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';

export function OnboardingScreen(): ReactNode {
  return (
    <Onboarding>
      <Stack gap="none">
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
