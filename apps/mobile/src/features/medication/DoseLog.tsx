import type { Dose, Medication } from '@cycling/core/medication/medication';
import { formatDose } from '@cycling/core/medication/timeline';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { PagedRows } from '../../context/PagedRows';
import { useToday } from '../../context/useRider';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { formatRelativeDate, formatTime } from '../../ui/format/dates';
import { ListRow } from '../../ui/ListRow';
import { DateMarker } from '../../ui/RoadMarker';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { loadDoses } from '../../use-cases/medication/doses';
import { DoseSheet } from './DoseSheet';
import { SITE_NAMES } from './labels';

interface DoseLogProps {
  readonly medication: Medication;
}

export function LogDoseButton({ medication }: DoseLogProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button icon={Plus} label="Log a dose" onPress={() => setIsOpen(true)} />
      {isOpen && <DoseSheet medication={medication} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function DoseLog({ medication }: DoseLogProps): ReactNode {
  const today = useToday();
  const [editedDose, setEditedDose] = useState<Dose | null>(null);
  return (
    <Section title="Dose log" gap="none">
      <PagedRows
        load={loadDoses}
        args={[medication.id]}
        initialRowCount={5}
        emptyState={
          <Text color="muted">
            No doses yet. Log each one when you take it, or backdate it later.
          </Text>
        }
        renderRow={(dose) => (
          <ListRow
            key={dose.id}
            testID="dose"
            leading={<DateMarker localDate={dose.localDate} />}
            title={formatRelativeDate(dose.localDate, today)}
            onPress={() => setEditedDose(dose)}
            {...(dose.status === 'taken'
              ? {
                  subtitle: formatTime(dose) + (dose.site ? ` · ${SITE_NAMES[dose.site]}` : ''),
                  value: formatDose(dose.doseMg),
                }
              : { trailing: <Badge label="Skipped" /> })}
          />
        )}
      />
      {editedDose && (
        <DoseSheet medication={medication} dose={editedDose} onClose={() => setEditedDose(null)} />
      )}
    </Section>
  );
}
