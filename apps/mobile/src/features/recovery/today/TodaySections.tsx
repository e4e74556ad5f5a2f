import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useSession } from '../../../context/runtimeContext';
import { Grid, Row, Stack } from '../../../ui/layout';
import { QueryView } from '../../../ui/QueryView';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import type { RecoveryDay } from '../../../use-cases/recovery/recoveryDays';
import { ConnectHealthButton } from '../health/ConnectHealthButton';
import { SyncStatus } from '../health/SyncStatus';
import { EnterSleepButton, MorningReadingButton } from '../ManualEntryButtons';
import { MetricRow } from '../MetricRow';
import { useRecentDays } from '../useRecentDays';
import { ScoreCard } from './ScoreCard';
import { SuggestionCard } from './SuggestionCard';

/** The top of Today: how hard to ride, and the two scores behind that. */
export function DailyGuidance(): ReactNode {
  return (
    <QueryView query={useRecentDays()} skeletonHeight={420}>
      {(days) => (
        <Stack gap="sm">
          <SuggestionCard day={days.at(-1)!} />
          <Grid columnCount={2} gap="sm">
            <ScoreCard metric="readiness" days={days} />
            <ScoreCard metric="recovery" days={days} />
          </Grid>
        </Stack>
      )}
    </QueryView>
  );
}

function LastNightSection({ days }: { readonly days: readonly RecoveryDay[] }): ReactNode {
  const { navigate } = useNavigation();
  const { healthSource } = useSession().services;
  const { localDate, sleepMin, hrvMs, recovery } = days.at(-1)!;
  return (
    <Section title="Last night">
      <SyncStatus />
      {recovery.nightCount > 0 ? (
        <Stack gap="none">
          <MetricRow metric="sleepMin" days={days} onPress={() => navigate('Sleep')} />
          {(['hrvMs', 'restingHr'] as const).map((vital) => (
            <MetricRow
              key={vital}
              metric={vital}
              days={days}
              onPress={() => navigate('Vital', { vital })}
            />
          ))}
        </Stack>
      ) : (
        <Text color="muted">
          {healthSource
            ? `Sleep, HRV and resting heart rate come from your watch or ring through ${healthSource.name}. Without one, take a one-minute reading with a chest strap.`
            : 'Take a one-minute reading with a chest strap for HRV and resting heart rate, and enter your sleep.'}
        </Text>
      )}
      {hrvMs === null && sleepMin === null && <ConnectHealthButton />}
      {(hrvMs === null || sleepMin === null) && (
        <Row gap="sm">
          {hrvMs === null && <MorningReadingButton fill />}
          {sleepMin === null && <EnterSleepButton fill wakeDate={localDate} />}
        </Row>
      )}
    </Section>
  );
}

function getStressCaption({ stress, awakeHr, previousDays }: RecoveryDay): string | undefined {
  if (stress !== null) return undefined;
  if (awakeHr !== null) return 'Needs a week of data';
  return previousDays.some((day) => day.awakeHr !== null)
    ? 'No data yet today'
    : 'Needs a wearable';
}

/** Last night's vitals, then strain and stress. `children` add to the day so far. */
export function DailyVitals({ children }: { readonly children?: ReactNode }): ReactNode {
  const { navigate } = useNavigation();
  // DailyGuidance shows the loading and error states of the same query.
  const days = useRecentDays().data;
  const today = days?.at(-1);
  if (!days || !today) return null;
  return (
    <>
      <LastNightSection days={days} />
      <Section title="So far today">
        <Stack gap="none">
          <MetricRow
            metric="strain"
            days={days}
            caption={today.strain === 0 ? 'No training yet' : undefined}
            onPress={() => navigate('Strain')}
          />
          <MetricRow
            metric="stress"
            days={days}
            caption={getStressCaption(today)}
            onPress={() => navigate('Stress')}
          />
        </Stack>
        {children}
      </Section>
    </>
  );
}
