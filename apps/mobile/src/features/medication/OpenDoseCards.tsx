import type { Medication, ScheduledDose } from '@cycling/core/medication/medication';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useToday } from '../../context/useRider';
import { useRiderMutation } from '../../context/useRiderMutation';
import { useRiderQuery } from '../../context/useRiderQuery';
import { Badge } from '../../ui/Badge';
import { ErrorBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { formatDate, formatTimeOfDay } from '../../ui/format/dates';
import { formatCount } from '../../ui/format/numbers';
import { Row, Stack } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Figure } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { useShowToast } from '../../ui/Toast';
import { deleteDoses, recordScheduledDoses } from '../../use-cases/medication/doses';
import { loadDoseAgendas } from '../../use-cases/medication/openDoses';
import { DoseSheet } from './DoseSheet';

interface OpenDoseCardProps {
  readonly medication: Medication;
  /** Oldest first. The card asks about the last. */
  readonly doses: readonly ScheduledDose[];
}

function OpenDoseCard({ medication, doses }: OpenDoseCardProps): ReactNode {
  const today = useToday();
  const showToast = useShowToast();
  const [isLogging, setIsLogging] = useState(false);
  const deletion = useRiderMutation(deleteDoses);
  const skip = useRiderMutation(recordScheduledDoses, (doseIds) =>
    showToast({
      message: `${formatCount(doseIds.length, 'dose')} marked as skipped.`,
      action: { label: 'Undo', onPress: () => deletion.run(doseIds) },
    }),
  );
  const dose = doses.at(-1)!;
  const isMissed = dose.scheduledDate < today;
  return (
    <Card testID={isMissed ? 'missed-dose' : 'due-dose'}>
      <Row justify="space-between" align="flex-end">
        <Stack gap="xs" fill>
          {isMissed ? (
            <Badge
              tone="warning"
              icon={TriangleAlert}
              label={`${formatCount(doses.length, 'dose')} not logged`}
            />
          ) : (
            <Badge
              tone="info"
              icon={Clock}
              label={`Scheduled today, ${formatTimeOfDay(medication.minuteOfDay)}`}
            />
          )}
          <Text variant="title" numberOfLines={2}>
            {medication.name}
          </Text>
        </Stack>
        <Figure value={String(dose.doseMg)} unit="mg" />
      </Row>
      {isMissed && (
        <Text variant="caption">{`Did you take the dose of ${formatDate(dose.scheduledDate, 'weekdayDayMonth')}? If you missed it, see the leaflet or ask your prescriber.`}</Text>
      )}
      <Row gap="lg">
        <Button
          fill
          variant="secondary"
          size="small"
          label="Log dose"
          onPress={() => setIsLogging(true)}
        />
        <Button
          variant="quiet"
          label="Skipped it"
          isBusy={skip.isPending}
          onPress={() => skip.run(medication, [dose], 'skipped')}
        />
      </Row>
      {doses.length > 1 && <AnswerAllButton medication={medication} doses={doses} />}
      {isLogging && (
        <DoseSheet
          medication={medication}
          scheduledDate={dose.scheduledDate}
          onClose={() => setIsLogging(false)}
        />
      )}
    </Card>
  );
}

function AnswerAllButton({ medication, doses }: OpenDoseCardProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const answer = useRiderMutation(recordScheduledDoses, () => setIsOpen(false));
  return (
    <>
      <Button
        variant="quiet"
        label={`Answer all ${doses.length} at once`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={`${doses.length} doses not logged`} onClose={() => setIsOpen(false)}>
          <Text>{`They were scheduled from ${formatDate(doses[0]!.scheduledDate)} to ${formatDate(doses.at(-1)!.scheduledDate)}. You can edit each one in the dose log afterwards.`}</Text>
          <ErrorBanner error={answer.error} />
          <Button
            variant="secondary"
            label="I took them as scheduled"
            isDisabled={answer.isPending}
            onPress={() => answer.run(medication, doses, 'taken')}
          />
          <Button
            variant="secondary"
            label="I skipped them"
            isDisabled={answer.isPending}
            onPress={() => answer.run(medication, doses, 'skipped')}
          />
        </Sheet>
      )}
    </>
  );
}

/** The missed doses and today's, at most two cards a medication. Renders nothing without any. */
export function OpenDoseCards({ medicationId }: { readonly medicationId?: string }): ReactNode {
  const today = useToday();
  const { data: agendas = [], error, refetch } = useRiderQuery(loadDoseAgendas, []);
  if (error) return <ErrorBanner error={error} onRetry={refetch} />;
  const cards = agendas
    .filter(({ medication }) => !medicationId || medication.id === medicationId)
    .flatMap(({ medication, missedDoses, nextDose }) => [
      missedDoses.length > 0 && (
        <OpenDoseCard key={`${medication.id} missed`} medication={medication} doses={missedDoses} />
      ),
      nextDose?.scheduledDate === today && (
        <OpenDoseCard key={medication.id} medication={medication} doses={[nextDose]} />
      ),
    ])
    .filter(Boolean);
  return cards.length > 0 && <Stack gap="sm">{cards}</Stack>;
}
