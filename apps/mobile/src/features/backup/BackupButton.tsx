import Archive from 'lucide-react-native/icons/archive';
import { type ReactNode, useState } from 'react';
import { useSession } from '../../context/runtimeContext';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { useShowToast } from '../../ui/Toast';
import { shareBackup } from '../../use-cases/backup/shareBackup';
import { TransferSheet } from './TransferSheet';

export function BackupButton({ isDisabled }: { readonly isDisabled: boolean }): ReactNode {
  const session = useSession();
  const showToast = useShowToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        icon={Archive}
        label="Back up now"
        isDisabled={isDisabled}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <TransferSheet
          title="Back up your records"
          confirmLabel="Save backup"
          runTransfer={async (options) => {
            if (await shareBackup(session, options)) showToast({ message: 'Backup made.' });
          }}
          onClose={() => setIsSheetOpen(false)}
        >
          <Text>
            Keep the file somewhere other than this device, such as a computer or your cloud drive.
          </Text>
          <Text>
            It holds your routes, weights and medication, and it is not encrypted, so keep it
            private.
          </Text>
        </TransferSheet>
      )}
    </>
  );
}
