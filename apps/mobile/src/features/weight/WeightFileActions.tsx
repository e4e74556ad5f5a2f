import FileDown from 'lucide-react-native/icons/file-down';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { useRiderMutation } from '../../context/useRiderMutation';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { exportWeights, pickWeightFile, type WeightFile } from '../../use-cases/weight/weightFiles';
import { WeightImportSheet } from './WeightImportSheet';

export function WeightFileActions(): ReactNode {
  const [file, setFile] = useState<WeightFile | null>(null);
  const filePick = useRiderMutation(pickWeightFile, setFile);
  const fileExport = useRiderMutation(exportWeights);
  return (
    <Row>
      <Button
        fill
        variant="secondary"
        size="small"
        icon={FileDown}
        label="Import CSV"
        onPress={filePick.run}
      />
      <Button
        fill
        variant="secondary"
        size="small"
        icon={Share}
        label="Export CSV"
        isBusy={fileExport.isPending}
        onPress={fileExport.run}
      />
      {file && <WeightImportSheet file={file} onClose={() => setFile(null)} />}
    </Row>
  );
}
