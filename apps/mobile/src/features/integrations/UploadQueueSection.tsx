import type { Connection } from '@cycling/api/connections';
import type { ReactNode } from 'react';
import { useToday } from '../../context/useRider';
import { useRiderQuery } from '../../context/useRiderQuery';
import { ErrorBanner } from '../../ui/Banner';
import { formatRelativeDate } from '../../ui/format/dates';
import { Section } from '../../ui/Section';
import { loadUploads } from '../../use-cases/uploads/uploads';
import { UploadRow } from './UploadRow';

/** Renders nothing while every upload is delivered. */
export function UploadQueueSection({
  connections,
}: {
  readonly connections: Connection[];
}): ReactNode {
  const today = useToday();
  const { data: uploads, error, refetch } = useRiderQuery(loadUploads, []);
  if (!uploads?.length) return <ErrorBanner error={error} onRetry={refetch} />;
  return (
    <Section title="Upload queue" gap="none">
      {uploads.map((upload) => (
        <UploadRow
          key={`${upload.platform}/${upload.rideId}`}
          title={`${formatRelativeDate(upload.localDate, today)} · ${upload.title}`}
          upload={upload}
          connection={connections.find(({ platform }) => platform === upload.platform)}
        />
      ))}
    </Section>
  );
}
