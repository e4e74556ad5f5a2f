import type { Vital } from '@cycling/core/recovery/baseline';
import { addDays, type LocalDate } from '@cycling/core/time/localDate';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Moon from 'lucide-react-native/icons/moon';
import { type ReactNode, useState } from 'react';
import { useSession } from '../../context/runtimeContext';
import { useToday } from '../../context/useRider';
import { useRiderQuery } from '../../context/useRiderQuery';
import { Button, IconButton } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { EmptyState } from '../../ui/EmptyState';
import { formatDate } from '../../ui/format/dates';
import { Row, Stack } from '../../ui/layout';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { loadRecoveryDays } from '../../use-cases/recovery/recoveryDays';
import { deleteManualSleep, loadNight, type ShownNight } from '../../use-cases/recovery/sleep';
import { ConnectHealthButton } from './health/ConnectHealthButton';
import { EnterSleepButton } from './ManualEntryButtons';
import { MetricRow, SPARKLINE_DAY_COUNT } from './MetricRow';
import { getTerm } from './metrics';
import { formatNightTime, SleepStages } from './SleepStages';
import { useMetricFormatter } from './useMetricFormatter';

const OVERNIGHT_VITALS: readonly Vital[] = [
  'hrvMs',
  'restingHr',
  'sleepingHr',
  'respiratoryRate',
  'spo2Percent',
  'temperatureC',
  'temperatureDeltaC',
];

function OvernightVitals({ wakeDate }: { readonly wakeDate: LocalDate }): ReactNode {
  const { navigate } = useNavigation();
  const query = useRiderQuery(loadRecoveryDays, [wakeDate, SPARKLINE_DAY_COUNT], {
    keepsPreviousData: true,
  });
  const vitals = OVERNIGHT_VITALS.filter((vital) => query.data?.at(-1)![vital] !== null);
  if (vitals.length === 0) return null;
  return (
    <Section title="Overnight" gap="none">
      <QueryView query={query}>
        {(days) =>
          vitals.map((vital) => (
            <MetricRow
              key={vital}
              metric={vital}
              days={days}
              onPress={() => navigate('Vital', { vital })}
            />
          ))
        }
      </QueryView>
    </Section>
  );
}

function NightSummary({ night }: { readonly night: ShownNight }): ReactNode {
  const session = useSession();
  const [isDeleting, setIsDeleting] = useState(false);
  const { unit, formatValue } = useMetricFormatter('sleepMin');
  return (
    <Stack>
      <Row justify="space-between" align="flex-end">
        <Stat
          label="Asleep"
          size="large"
          value={formatValue(night.sleepMin)}
          unit={unit}
          term={getTerm('sleepMin')}
        />
        <Stack gap="none" align="flex-end" fill>
          <Text variant="numeralSmall">
            {formatNightTime(night, night.startAtMs)} – {formatNightTime(night, night.endAtMs)}
          </Text>
          <Text variant="caption" color="muted" align="right">
            {night.source}
          </Text>
        </Stack>
      </Row>
      <Row gap="sm">
        <EnterSleepButton fill label="Correct this night" wakeDate={night.localDate} />
        {night.isManual && (
          <Button
            variant="danger"
            size="small"
            label="Delete"
            onPress={() => setIsDeleting(true)}
          />
        )}
      </Row>
      {isDeleting && (
        <ConfirmDialog
          isDestructive
          title="Delete this entry?"
          message="If a wearable tracked this night, its record is used again."
          confirmLabel="Delete"
          onConfirm={() => deleteManualSleep(session, night.localDate)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Stack>
  );
}

export function NightDetails(): ReactNode {
  const [nightsAgo, setNightsAgo] = useState(0);
  const wakeDate = addDays(useToday(), -nightsAgo);
  const query = useRiderQuery(loadNight, [wakeDate], { keepsPreviousData: true });
  return (
    <>
      <Stack gap="sm">
        <Row justify="space-between">
          <IconButton
            icon={ChevronLeft}
            label="Earlier night"
            onPress={() => setNightsAgo(nightsAgo + 1)}
          />
          <Text variant="heading" aria-live="polite">
            {nightsAgo === 0 ? 'Last night' : `Night to ${formatDate(wakeDate, 'weekdayDayMonth')}`}
          </Text>
          <IconButton
            icon={ChevronRight}
            label="Later night"
            isDisabled={nightsAgo === 0}
            onPress={() => setNightsAgo(nightsAgo - 1)}
          />
        </Row>
        <QueryView query={query}>
          {(night) =>
            night ? (
              <NightSummary night={night} />
            ) : (
              <EmptyState
                icon={Moon}
                title="No sleep recorded"
                message="Wear a watch or ring to bed, or enter the night by hand."
              >
                <ConnectHealthButton />
                <EnterSleepButton wakeDate={wakeDate} />
              </EmptyState>
            )
          }
        </QueryView>
      </Stack>
      {query.data?.stages[0] && <SleepStages key={query.data.localDate} night={query.data} />}
      <OvernightVitals wakeDate={wakeDate} />
    </>
  );
}
