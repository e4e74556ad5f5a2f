import { getMedicationStatus, getStepDoseMg } from '@cycling/core/medication/schedule';
import { formatDose, INTERRUPTION_NAMES } from '@cycling/core/medication/timeline';
import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { useToday } from '../../context/useRider';
import { useRiderMutation } from '../../context/useRiderMutation';
import { useRiderQuery } from '../../context/useRiderQuery';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { formatRelativeDate, formatTimeOfDay } from '../../ui/format/dates';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useShowToast } from '../../ui/Toast';
import { type DoseAgenda, loadDoseAgendas } from '../../use-cases/medication/openDoses';
import { setMedicationVisibility } from '../../use-cases/medication/reminderSettings';
import { loadMedicationVisibility } from '../../use-cases/medication/visibility';
import { CheckInSection } from './CheckInSection';

function MedicationRow({
  agenda: { medication, nextDose },
}: {
  readonly agenda: DoseAgenda;
}): ReactNode {
  const { navigate } = useNavigation();
  const today = useToday();
  const status = getMedicationStatus(medication, today);
  const isActive = status === 'active';
  return (
    <ListRow
      icon={medication.form === 'oral' ? Pill : Syringe}
      title={medication.name}
      subtitle={
        nextDose
          ? `Next: ${formatRelativeDate(nextDose.scheduledDate, today)}, ${formatTimeOfDay(medication.minuteOfDay)}`
          : undefined
      }
      value={
        isActive ? formatDose(nextDose?.doseMg ?? getStepDoseMg(medication, today)) : undefined
      }
      trailing={!isActive && <Badge label={INTERRUPTION_NAMES[status]} />}
      onPress={() => navigate('Medication', { medicationId: medication.id })}
    />
  );
}

function MedicationInvitation(): ReactNode {
  const { navigate } = useNavigation();
  const showToast = useShowToast();
  const visibilityChange = useRiderMutation(setMedicationVisibility, () =>
    showToast({ message: 'Medication is hidden. You can show it again in Settings.' }),
  );
  return (
    <Stack gap="sm">
      <Text color="muted">
        On a GLP-1 medication? Keep your schedule and doses here, get reminders, and see how they
        line up with your weight and training.
      </Text>
      <Button
        variant="secondary"
        size="small"
        icon={Plus}
        label="Add medication"
        onPress={() => navigate('MedicationEditor')}
      />
      <Button
        variant="quiet"
        label="I take no medication"
        onPress={() => visibilityChange.run(false)}
      />
    </Stack>
  );
}

/** The medications and, once there is one, the daily check-in. Renders nothing while they are hidden. */
export function MedicationSection(): ReactNode {
  const { navigate } = useNavigation();
  const { data: isVisible } = useRiderQuery(loadMedicationVisibility, []);
  const query = useRiderQuery(loadDoseAgendas, []);
  if (!isVisible) return null;
  const hasMedication = !!query.data?.length;
  return (
    <>
      <Section
        title="Medication"
        gap="none"
        action={
          hasMedication && (
            <Button
              variant="quiet"
              icon={Plus}
              label="Add"
              accessibleLabel="Add medication"
              onPress={() => navigate('MedicationEditor')}
            />
          )
        }
      >
        <QueryView query={query}>
          {(agendas) =>
            hasMedication ? (
              agendas.map((agenda) => <MedicationRow key={agenda.medication.id} agenda={agenda} />)
            ) : (
              <MedicationInvitation />
            )
          }
        </QueryView>
        {hasMedication && (
          <ListRow
            icon={FileText}
            title="Report for your prescriber"
            subtitle="One page to print or share"
            onPress={() => navigate('Report')}
          />
        )}
      </Section>
      {hasMedication && <CheckInSection />}
    </>
  );
}
