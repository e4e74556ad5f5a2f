import type { MorningReading } from '@cycling/core/recovery/dailyMetrics';
import { READING_DURATION_MS } from '@cycling/core/recovery/rrIntervals';
import type { Instant } from '@cycling/core/time/instant';
import { type ReactNode, useEffect, useState } from 'react';
import { useSession } from '../../context/runtimeContext';
import { Button } from '../../ui/Button';
import { Sparkline } from '../../ui/chart/Sparkline';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { formatTime } from '../../ui/format/dates';
import { formatDuration, formatNumber } from '../../ui/format/numbers';
import { TERMS } from '../../ui/glossary';
import { Grid, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { ProgressBar } from '../../ui/ProgressBar';
import { Section } from '../../ui/Section';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import {
  deleteMorningReading,
  type ReadingProgress,
} from '../../use-cases/recovery/morningReading';

const STEPS = [
  {
    title: 'Measure on waking',
    subtitle: 'Before coffee, food or training, at about the same time each day.',
  },
  {
    title: 'Wet the strap',
    subtitle: 'Dry electrodes miss beats. Wear it snugly, just below the chest.',
  },
  {
    title: 'Keep still for one minute',
    subtitle: 'Lie or sit, the same way each time, and breathe as you normally do.',
  },
];

export function ReadingSteps(): ReactNode {
  return (
    <Section title="How to take it" gap="none">
      {STEPS.map((step, stepIndex) => (
        <ListRow
          key={step.title}
          {...step}
          leading={<Text variant="numeral">{stepIndex + 1}</Text>}
        />
      ))}
    </Section>
  );
}

export function ReadingCountdown({ remainingMs, intervalsMs }: ReadingProgress): ReactNode {
  const { sensors, services } = useSession();
  const colors = useColors();
  useEffect(() => services.keepScreenAwake(), [services]);
  return (
    <Stack gap="xl">
      <Stack gap="sm">
        <Text variant="numeralHuge" align="center" role="timer">
          {formatDuration(remainingMs / 1000)}
        </Text>
        <Text variant="heading" align="center">
          Keep still and breathe normally
        </Text>
      </Stack>
      <ProgressBar label="Reading" fraction={1 - remainingMs / READING_DURATION_MS} />
      <Sparkline values={intervalsMs} color={colors.red} height={96} />
      <Grid columnCount={2}>
        <Stat
          label="Heart rate"
          size="large"
          value={formatNumber(sensors.getCurrentValue('hr'))}
          unit="bpm"
        />
        <Stat
          label="Beats timed"
          size="large"
          value={formatNumber(intervalsMs.filter(Boolean).length)}
        />
      </Grid>
    </Stack>
  );
}

export function ReadingResult({
  reading,
}: {
  readonly reading: MorningReading & Instant;
}): ReactNode {
  const session = useSession();
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <Section
      title="Today's reading"
      action={<Button variant="quiet" label="Delete" onPress={() => setIsDeleting(true)} />}
    >
      <Grid columnCount={2}>
        <Stat
          label="HRV (RMSSD)"
          size="large"
          value={formatNumber(reading.rmssdMs)}
          unit="ms"
          term={TERMS.hrv}
        />
        <Stat
          label="Resting heart rate"
          size="large"
          value={formatNumber(reading.restingHr)}
          unit="bpm"
          term={TERMS.restingHr}
        />
      </Grid>
      <Text variant="caption" color="muted">
        Saved at {formatTime(reading)}. Your scores use it unless a wearable measured last night.
      </Text>
      {isDeleting && (
        <ConfirmDialog
          isDestructive
          title="Delete today's reading?"
          message="It no longer counts toward your scores or your normal range."
          confirmLabel="Delete"
          onConfirm={() => deleteMorningReading(session)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Section>
  );
}
