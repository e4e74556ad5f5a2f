import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { ListRow } from '../../ui/ListRow';

interface RemovalRowProps {
  readonly label: string;
  /** Says what will be lost. Null skips the confirmation. */
  readonly warning: string | null;
  readonly onRemove: () => unknown;
}

export function RemovalRow({ label, warning, onRemove }: RemovalRowProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        isDestructive
        icon={Trash}
        title={label}
        onPress={warning === null ? onRemove : () => setIsConfirming(true)}
      />
      {isConfirming && warning !== null && (
        <ConfirmDialog
          isDestructive
          title={`${label}?`}
          message={warning}
          confirmLabel={label}
          onConfirm={onRemove}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
