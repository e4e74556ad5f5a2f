import type { ThresholdEntry, ThresholdKind } from '@cycling/core/rider/thresholds';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useRider } from '../../context/useRider';
import { Button } from '../../ui/Button';
import { formatDate } from '../../ui/format/dates';
import { formatCount } from '../../ui/format/numbers';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { THRESHOLD_FIELDS } from './profileFields';
import { ThresholdSheet } from './ThresholdSheet';
import type { RenderFtpReader } from './ThresholdsStep';

const COLLAPSED_ENTRY_COUNT = 2;
const SOURCE_LABELS = { manual: undefined, health: 'From health data', ride: 'From a ride' };

/** The dated values of one threshold, newest first. */
export function ThresholdSection({
  kind,
  renderFtpReader,
}: {
  readonly kind: ThresholdKind;
  readonly renderFtpReader?: RenderFtpReader;
}): ReactNode {
  const entries = useRider()
    .entries.filter((entry) => entry.kind === kind)
    .reverse();
  const [isExpanded, setIsExpanded] = useState(false);
  const [editor, setEditor] = useState<{ entry?: ThresholdEntry } | null>(null);
  const { label, symbol, term } = THRESHOLD_FIELDS[kind];
  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ENTRY_COUNT);
  const hiddenCount = entries.length - visibleEntries.length;
  return (
    <Section
      title={label}
      term={term}
      gap="none"
      action={
        <Button
          variant="quiet"
          icon={Plus}
          label="Add"
          accessibleLabel={`Add ${label}`}
          onPress={() => setEditor({})}
        />
      }
    >
      {entries.length === 0 && <Text color="muted">Not set.</Text>}
      {visibleEntries.map((entry) => (
        <ListRow
          key={entry.effectiveDate}
          title={`From ${formatDate(entry.effectiveDate)}`}
          subtitle={SOURCE_LABELS[entry.source]}
          value={`${entry.value} ${symbol}`}
          onPress={() => setEditor({ entry })}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="quiet"
          label={`Show ${formatCount(hiddenCount, 'earlier value')}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {editor && (
        <ThresholdSheet
          kind={kind}
          entry={editor.entry}
          renderFtpReader={renderFtpReader}
          onClose={() => setEditor(null)}
        />
      )}
    </Section>
  );
}
