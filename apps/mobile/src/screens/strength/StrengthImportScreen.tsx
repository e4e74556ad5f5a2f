import FileDown from 'lucide-react-native/icons/file-down';
import { type ReactNode, useState } from 'react';
import { useRiderMutation } from '../../context/useRiderMutation';
import { FileImport } from '../../features/strength/FileImport';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { pickStrengthFile, type StrengthFile } from '../../use-cases/strength/csvTransfer';

export function StrengthImportScreen(): ReactNode {
  const [file, setFile] = useState<StrengthFile | null>(null);
  const selection = useRiderMutation(pickStrengthFile, setFile);
  if (file) return <FileImport file={file} onClose={() => setFile(null)} />;
  return (
    <Screen
      title="Import gym workouts"
      footer={<Button label="Choose CSV file" onPress={selection.run} />}
    >
      <EmptyState
        icon={FileDown}
        title="Bring your lifting along"
        message="Export your workouts as CSV from the settings of Strong or Hevy, then choose that file. You see a preview first, and no workout is added twice."
      />
    </Screen>
  );
}
