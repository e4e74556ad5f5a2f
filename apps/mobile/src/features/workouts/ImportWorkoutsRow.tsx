import { useMutation } from '@tanstack/react-query';
import FileDown from 'lucide-react-native/icons/file-down';
import { type ReactNode, useState } from 'react';
import { useSession } from '../../context/runtimeContext';
import { Banner, ErrorBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { formatCount } from '../../ui/format/numbers';
import { ListRow } from '../../ui/ListRow';
import { ProgressBar } from '../../ui/ProgressBar';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { importWorkouts, type WorkoutImportReport } from '../../use-cases/workouts/library';

export function ImportWorkoutsRow(): ReactNode {
  const session = useSession();
  const [progress, setProgress] = useState<WorkoutImportReport | null>(null);
  const task = useMutation({
    mutationFn: async ({ signal }: AbortController) => {
      const files = await session.services.filePicker.pickFiles({ multiple: true });
      return files.length > 0
        ? importWorkouts(session, files, { signal, onProgress: setProgress })
        : null;
    },
  });
  const report = task.data ?? progress;

  function closeSheet(): void {
    task.variables?.abort();
    task.reset();
    setProgress(null);
  }

  return (
    <>
      <ListRow
        icon={FileDown}
        title="Import ZWO, ERG or MRC files"
        onPress={() => task.mutate(new AbortController())}
      />
      {(report !== null || task.isError) && (
        <Sheet
          title="Import workouts"
          onClose={closeSheet}
          footer={<Button label={task.isPending ? 'Cancel' : 'Done'} onPress={closeSheet} />}
        >
          {report && task.isPending && (
            <ProgressBar
              label="Import progress"
              fraction={(report.importedCount + report.skippedFiles.length) / report.fileCount}
            />
          )}
          {report && (
            <Text variant="strong">
              Imported {report.importedCount} of {formatCount(report.fileCount, 'file')}.
            </Text>
          )}
          <ErrorBanner error={task.error} />
          {report?.skippedFiles.map(({ name, cause }, index) => (
            <Banner key={index} tone="warning" title={name} message={cause} />
          ))}
        </Sheet>
      )}
    </>
  );
}
