import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactNode, useState } from 'react';
import { useRuntime, useSession } from '../../context/runtimeContext';
import { Banner } from '../../ui/Banner';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

const ACTIONS = [
  {
    method: 'signOut',
    icon: LogOut,
    label: 'Sign out',
    isDestructive: false,
    message:
      'Your records stay on this device, hidden from other accounts. You need a connection to sign in again.',
  },
  {
    method: 'deleteLocalData',
    icon: Trash,
    label: 'Delete all data',
    isDestructive: true,
    message:
      'Every ride, workout, weight, dose and setting of yours on this device is erased. Only a backup can bring them back. Your account stays.',
  },
  {
    method: 'deleteAccount',
    icon: UserX,
    label: 'Delete account',
    isDestructive: true,
    message:
      'Your account, its connections to other platforms and all your records on this device are erased for good. A subscription must be cancelled in the store.',
  },
] as const;

/** `blockedReason` replaces the actions while they would interrupt something, such as a ride. */
export function AccountSection({ blockedReason }: { readonly blockedReason?: string }): ReactNode {
  const runtime = useRuntime();
  const { email } = useSession();
  const [pendingAction, setPendingAction] = useState<(typeof ACTIONS)[number] | null>(null);
  return (
    <Section title="Account" gap="none">
      {blockedReason ? (
        <Banner message={blockedReason} />
      ) : (
        ACTIONS.map((action) => (
          <ListRow
            key={action.method}
            icon={action.icon}
            title={action.label}
            subtitle={action.method === 'signOut' ? email : undefined}
            isDestructive={action.isDestructive}
            onPress={() => setPendingAction(action)}
          />
        ))
      )}
      {pendingAction && (
        <ConfirmDialog
          title={`${pendingAction.label}?`}
          message={pendingAction.message}
          confirmLabel={pendingAction.label}
          isDestructive={pendingAction.isDestructive}
          onConfirm={runtime[pendingAction.method]}
          onClose={() => setPendingAction(null)}
        />
      )}
    </Section>
  );
}
