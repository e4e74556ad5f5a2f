import Scale from 'lucide-react-native/icons/scale';
import { type ReactNode, useState } from 'react';
import { PagedRows } from '../../context/PagedRows';
import { useToday, useUnits } from '../../context/useRider';
import type { WeightEntry } from '../../storage/weight/schema';
import { EmptyState } from '../../ui/EmptyState';
import { formatRelativeDate, formatTime } from '../../ui/format/dates';
import { ListRow } from '../../ui/ListRow';
import { DateMarker } from '../../ui/RoadMarker';
import { Section } from '../../ui/Section';
import { loadWeightEntries } from '../../use-cases/weight/weightEntries';
import { WeightSheet } from './WeightSheet';

const SOURCE_NOTES: Record<WeightEntry['source'], string> = {
  manual: '',
  import: ' · Imported',
  health: ' · From health data',
};

export function WeightLog(): ReactNode {
  const { weight } = useUnits();
  const today = useToday();
  const [editedEntry, setEditedEntry] = useState<WeightEntry | null>(null);
  return (
    <Section title="Entries" gap="none">
      <PagedRows
        load={loadWeightEntries}
        args={[]}
        initialRowCount={30}
        emptyState={
          <EmptyState
            icon={Scale}
            title="No weights yet"
            message="Add one, or import a CSV file from your scale's app."
          />
        }
        renderRow={(entry) => (
          <ListRow
            key={entry.id}
            testID="weight-entry"
            leading={<DateMarker localDate={entry.localDate} />}
            title={formatRelativeDate(entry.localDate, today)}
            subtitle={formatTime(entry) + SOURCE_NOTES[entry.source]}
            value={weight.format(entry.weightKg)}
            onPress={() => setEditedEntry(entry)}
          />
        )}
      />
      {editedEntry && (
        <WeightSheet
          entry={editedEntry}
          initialWeightKg={editedEntry.weightKg}
          onClose={() => setEditedEntry(null)}
        />
      )}
    </Section>
  );
}
