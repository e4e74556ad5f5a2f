import { type Night, type StageInterval } from '@cycling/core/recovery/sleep';
import { createInstant } from '@cycling/core/time/instant';
import { sumMinutes } from '@cycling/core/time/intervals';
import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import type { Term } from '../../ui/Explained';
import { formatTime } from '../../ui/format/dates';
import { formatDurationWords, formatPercent } from '../../ui/format/numbers';
import { Row, Stack } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { type ColorName, useColors } from '../../ui/theme';

type Stage = StageInterval['stage'];

/** From the top lane to the bottom one. */
const STAGE_STYLES: Record<Stage, { label: string; color: ColorName }> = {
  awake: { label: 'Awake', color: 'orange' },
  rem: { label: 'REM', color: 'violet' },
  asleep: { label: 'Asleep', color: 'blue' },
  light: { label: 'Light', color: 'blue' },
  deep: { label: 'Deep', color: 'text' },
};

const STAGES_TERM: Term = {
  name: 'Sleep stages',
  explanation:
    'Deep sleep repairs the body, REM is when you dream, and light sleep fills the rest; a wearable can only estimate them.',
};

export function formatNightTime({ utcOffsetMin }: Night, atMs: number): string {
  return formatTime(createInstant(atMs, utcOffsetMin));
}

function StageLane({ night, stage }: { readonly night: Night; readonly stage: Stage }): ReactNode {
  const colors = useColors();
  const intervals = night.stages.filter((interval) => interval.stage === stage);
  if (intervals.length === 0) return null;
  const { label, color } = STAGE_STYLES[stage];
  const percentPerMs = 100 / (night.endAtMs - night.startAtMs);
  const totalMin = sumMinutes(intervals);
  return (
    <Stack gap="none">
      <Row gap="sm" align="baseline">
        <Text variant="strong" style={{ flex: 1 }}>
          {label}
        </Text>
        {stage !== 'awake' && (
          <Text variant="caption" color="muted">
            {formatPercent(totalMin / night.sleepMin)}
          </Text>
        )}
        <Text variant="numeralSmall">{formatDurationWords(totalMin * 60)}</Text>
      </Row>
      <View style={{ height: 20, backgroundColor: colors.panel }}>
        {intervals.map(({ startAtMs, endAtMs }) => (
          <View
            key={startAtMs}
            style={{
              position: 'absolute',
              height: '100%',
              minWidth: 1,
              left: `${(startAtMs - night.startAtMs) * percentPerMs}%`,
              width: `${(endAtMs - startAtMs) * percentPerMs}%`,
              backgroundColor: colors[color],
            }}
          />
        ))}
      </View>
    </Stack>
  );
}

/** One lane per stage across the night. Touching it reads out the stage at that time. */
export function SleepStages({ night }: { readonly night: Night }): ReactNode {
  const [width, setWidth] = useState(1);
  const [touchedAtMs, setTouchedAtMs] = useState(Infinity);
  const { startAtMs, endAtMs, stages } = night;
  const touchedInterval = stages.find((interval) => interval.endAtMs > touchedAtMs);
  const handleTouch = ({ nativeEvent }: GestureResponderEvent): void =>
    setTouchedAtMs(startAtMs + ((endAtMs - startAtMs) * nativeEvent.locationX) / width);
  const renderTime = (atMs: number): ReactNode => (
    <Text variant="caption" color="muted">
      {formatNightTime(night, atMs)}
    </Text>
  );
  return (
    <Section title="Stages" term={STAGES_TERM} gap="xs">
      <Stack gap="sm" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {(Object.keys(STAGE_STYLES) as Stage[]).map((stage) => (
          <StageLane key={stage} night={night} stage={stage} />
        ))}
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderGrant={handleTouch}
          onResponderMove={handleTouch}
          style={StyleSheet.absoluteFill}
        />
      </Stack>
      <Row justify="space-between">
        {renderTime(startAtMs)}
        {touchedInterval ? (
          <Text variant="label">
            {STAGE_STYLES[touchedInterval.stage].label}{' '}
            {formatNightTime(night, touchedInterval.startAtMs)}–
            {formatNightTime(night, touchedInterval.endAtMs)}
          </Text>
        ) : (
          renderTime((startAtMs + endAtMs) / 2)
        )}
        {renderTime(endAtMs)}
      </Row>
    </Section>
  );
}
