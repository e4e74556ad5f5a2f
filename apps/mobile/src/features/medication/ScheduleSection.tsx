import type { Medication } from '@cycling/core/medication/medication';
import { getMedicationStatus } from '@cycling/core/medication/schedule';
import {
  buildTimeline,
  formatSegment,
  type TimelineSegment,
} from '@cycling/core/medication/timeline';
import { countDaysBetween } from '@cycling/core/time/localDate';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useToday } from '../../context/useRider';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { formatDate } from '../../ui/format/dates';
import { formatCount } from '../../ui/format/numbers';
import { Row, Stack } from '../../ui/layout';
import { DateMarker } from '../../ui/RoadMarker';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SPACE, useColors } from '../../ui/theme';
import { describeSchedule } from './labels';
import { ReminderStatus } from './ReminderStatus';
import { TreatmentActions } from './TreatmentActions';

function describeSpan({ fromDate, toDate }: TimelineSegment): string {
  if (!toDate) return `From ${formatDate(fromDate)}`;
  const dayCount = countDaysBetween(fromDate, toDate) + 1;
  return `${dayCount % 7 === 0 ? formatCount(dayCount / 7, 'week') : formatCount(dayCount, 'day')}, to ${formatDate(toDate)}`;
}

function TimelineRow({
  segment,
  maxDoseMg,
}: {
  readonly segment: TimelineSegment;
  readonly maxDoseMg: number;
}): ReactNode {
  const colors = useColors();
  const today = useToday();
  const { fromDate, toDate, doseMg } = segment;
  const isPast = toDate !== null && toDate < today;
  const isFuture = fromDate > today;
  return (
    <Row role="listitem" align="stretch">
      <Stack gap="none" align="center">
        <DateMarker localDate={fromDate} />
        {toDate && (
          <View
            style={{
              flex: 1,
              width: 2,
              minHeight: SPACE.lg,
              backgroundColor: isPast ? colors.text : colors.hairline,
            }}
          />
        )}
      </Stack>
      <Stack gap="none" fill style={{ paddingBottom: SPACE.md }}>
        <Row gap="sm">
          <Text variant="numeralSmall">{formatSegment(segment)}</Text>
          {!isPast && (
            <Badge label={isFuture ? 'Planned' : 'Now'} tone={isFuture ? 'neutral' : 'info'} />
          )}
        </Row>
        <Text variant="caption" color="muted">
          {describeSpan(segment)}
        </Text>
        {doseMg > 0 && (
          <View
            style={{
              height: 6,
              marginTop: 2,
              width: `${(100 * doseMg) / maxDoseMg}%`,
              backgroundColor: isFuture ? colors.hairline : colors.blue,
            }}
          />
        )}
      </Stack>
    </Row>
  );
}

export function ScheduleSection({ medication }: { readonly medication: Medication }): ReactNode {
  const { navigate } = useNavigation();
  const today = useToday();
  const segments = buildTimeline(medication);
  const maxDoseMg = Math.max(...segments.map(({ doseMg }) => doseMg));
  return (
    <Section
      title="Prescribed schedule"
      action={
        <Button
          variant="quiet"
          label="Edit"
          accessibleLabel="Edit medication"
          onPress={() => navigate('MedicationEditor', { medicationId: medication.id })}
        />
      }
    >
      <Text variant="strong">{describeSchedule(medication)}</Text>
      <View role="list" aria-label="Titration timeline">
        {segments.map((segment) => (
          <TimelineRow key={segment.fromDate} segment={segment} maxDoseMg={maxDoseMg} />
        ))}
      </View>
      {getMedicationStatus(medication, today) === 'active' && <ReminderStatus />}
      <TreatmentActions medication={medication} />
    </Section>
  );
}
