import type { WeightCsvChoices, WeightCsvResult } from '@cycling/formats/weight/weightCsv';
import { type ReactNode, useMemo, useState } from 'react';
import { useUnits } from '../../context/useRider';
import { useRiderMutation } from '../../context/useRiderMutation';
import { Banner, ErrorBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ExpandableList } from '../../ui/ExpandableList';
import { formatDate, formatTime } from '../../ui/format/dates';
import { formatCount } from '../../ui/format/numbers';
import { Stack } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Sheet } from '../../ui/Sheet';
import { Table } from '../../ui/Table';
import { Text } from '../../ui/Text';
import { useShowToast } from '../../ui/Toast';
import { importWeights, type WeightFile } from '../../use-cases/weight/weightFiles';
import { ImportChoices } from './ImportChoices';

const PREVIEW_ROW_COUNT = 5;

function ImportPreview({
  result: { readings, skippedRows },
}: {
  readonly result: WeightCsvResult;
}): ReactNode {
  const { weight } = useUnits();
  return (
    <>
      {readings.length === 0 ? (
        <Banner tone="warning" message="These columns hold no usable weight." />
      ) : (
        <Stack gap="xs">
          <Text variant="strong">{`${formatCount(readings.length, 'weight')}, ${formatDate(readings[0]!.localDate)} to ${formatDate(readings.at(-1)!.localDate)}`}</Text>
          <Table
            label="Latest weights in the file"
            rows={readings.slice(-PREVIEW_ROW_COUNT).reverse()}
            columns={[
              { title: 'Date', flex: 1.5, renderCell: ({ localDate }) => formatDate(localDate) },
              { title: 'Time', renderCell: formatTime },
              { title: 'Weight', renderCell: ({ weightKg }) => weight.format(weightKg, 2) },
            ]}
          />
        </Stack>
      )}
      {skippedRows.length > 0 && (
        <Stack gap="xs">
          <Text
            variant="strong"
            color="warning"
          >{`${formatCount(skippedRows.length, 'row')} will be skipped`}</Text>
          <ExpandableList initialCount={PREVIEW_ROW_COUNT}>
            {skippedRows.map(({ rowNumber, cause }) => (
              <Text
                key={rowNumber}
                variant="caption"
                numberOfLines={3}
              >{`Row ${rowNumber}: ${cause}`}</Text>
            ))}
          </ExpandableList>
        </Stack>
      )}
    </>
  );
}

export function WeightImportSheet({
  file,
  onClose,
}: {
  readonly file: WeightFile;
  readonly onClose: () => void;
}): ReactNode {
  const showToast = useShowToast();
  const [choices, setChoices] = useState<WeightCsvChoices>({});
  const [progress, setProgress] = useState(0);
  const [abortController] = useState(() => new AbortController());
  const { result, error } = useMemo(() => {
    try {
      return { result: file.decodeRows(choices), error: null };
    } catch (failure) {
      return { result: null, error: failure };
    }
  }, [file, choices]);
  const readings = result?.readings ?? [];
  const weightImport = useRiderMutation(importWeights, (addedCount) => {
    const knownCount = readings.length - addedCount;
    showToast({
      message: `${formatCount(addedCount, 'weight')} added${knownCount > 0 ? `, ${knownCount} already logged` : ''}.`,
    });
    onClose();
  });

  function cancelImport(): void {
    abortController.abort();
    onClose();
  }

  const footer = weightImport.isPending ? (
    <>
      <ProgressBar label="Import progress" fraction={progress} />
      <Button variant="secondary" label="Cancel" onPress={cancelImport} />
    </>
  ) : (
    <>
      <ErrorBanner error={error ?? weightImport.error} />
      <Button
        label="Import"
        isDisabled={readings.length === 0}
        onPress={() =>
          weightImport.run(readings, { signal: abortController.signal, onProgress: setProgress })
        }
      />
    </>
  );
  return (
    <Sheet title="Import weights" onClose={cancelImport} footer={footer}>
      <Text color="muted" numberOfLines={2}>
        {file.name}
      </Text>
      <ImportChoices
        file={file}
        choices={choices}
        result={result}
        onChange={(changes) => setChoices({ ...choices, ...changes })}
      />
      {result && !result.openQuestion && <ImportPreview result={result} />}
    </Sheet>
  );
}
