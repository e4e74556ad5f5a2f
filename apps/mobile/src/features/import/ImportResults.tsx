import type { ReactNode } from 'react';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { formatCount, formatNumber } from '../../ui/format/numbers';
import { Grid } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Section } from '../../ui/Section';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import type { ImportReport } from '../../use-cases/import/importRides';
import type { ImportState } from '../../use-cases/import/rideImporter';
import { SkippedItems } from './SkippedItems';

function ImportProgress({ processedCount, itemCount }: ImportReport): ReactNode {
  return (
    <Card>
      <Stat
        label="Importing"
        size="large"
        value={formatNumber(processedCount)}
        unit={itemCount > 0 ? `of ${formatCount(itemCount, 'file')}` : 'files'}
      />
      <ProgressBar label="Import progress" fraction={processedCount / Math.max(1, itemCount)} />
      <Text variant="caption" color="muted">
        You can leave this screen, but keep the app open.
      </Text>
    </Card>
  );
}

function ImportOutcome({ processedCount, itemCount, rideCounts }: ImportReport): ReactNode {
  const { created, merged, unchanged } = rideCounts;
  if (processedCount < itemCount) {
    return (
      <Banner
        tone="warning"
        title="Import cancelled"
        message={`It stopped after ${formatNumber(processedCount)} of ${formatCount(itemCount, 'file')}. Those rides are saved. Choose the same files again to carry on.`}
      />
    );
  }
  if (created + merged + unchanged === 0) {
    return (
      <Banner
        tone="danger"
        title="No rides imported"
        message="Nothing was changed. The causes are listed below."
      />
    );
  }
  const message =
    created > 0
      ? `${formatCount(created, 'ride')} added to your history.`
      : merged > 0
        ? 'No new rides, but rides that you had gained data.'
        : 'No new rides: they were all here already.';
  return <Banner tone="positive" title="Import finished" message={message} />;
}

export function ImportResults({ isRunning, report }: ImportState): ReactNode {
  const { rideCounts, skippedItems } = report;
  return (
    <>
      {isRunning ? <ImportProgress {...report} /> : <ImportOutcome {...report} />}
      <Section title="Result">
        <Grid columnCount={2} gap="lg">
          <Stat label="Added" value={formatNumber(rideCounts.created)} caption="New rides" />
          <Stat
            label="Merged"
            value={formatNumber(rideCounts.merged)}
            caption="Gave a ride more data"
          />
          <Stat
            label="Already here"
            value={formatNumber(rideCounts.unchanged)}
            caption="Nothing to add"
          />
          <Stat
            label="Skipped"
            value={formatNumber(skippedItems.length)}
            caption="No ride, or unreadable"
          />
        </Grid>
      </Section>
      {!isRunning && skippedItems.length > 0 && <SkippedItems items={skippedItems} />}
    </>
  );
}
