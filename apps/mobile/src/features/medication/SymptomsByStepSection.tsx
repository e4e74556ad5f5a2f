import { SEVERITY_NAMES, SYMPTOM_NAMES } from '@cycling/core/medication/symptoms';
import { formatDose } from '@cycling/core/medication/timeline';
import type { ReactNode } from 'react';
import { useRiderQuery } from '../../context/useRiderQuery';
import { formatDate } from '../../ui/format/dates';
import { formatCount, formatPercent } from '../../ui/format/numbers';
import { Row, Stack } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { loadSymptomsByStep, type StepSymptoms } from '../../use-cases/medication/stepSummaries';

const MIN_CHECK_IN_COUNT = 7;

function StepSymptomList({
  step: { medication, doseMg, fromDate, checkInCount, symptoms },
}: {
  readonly step: StepSymptoms;
}): ReactNode {
  const colors = useColors();
  const hasEnoughData = checkInCount >= MIN_CHECK_IN_COUNT;
  return (
    <Stack gap="xs">
      <Row gap="sm" align="baseline">
        <Text variant="numeralSmall" style={{ flexShrink: 0 }}>
          {formatDose(doseMg)}
        </Text>
        <Text
          variant="caption"
          color="muted"
        >{`${medication.name}, from ${formatDate(fromDate)} · ${formatCount(checkInCount, 'check-in')}`}</Text>
      </Row>
      {(!hasEnoughData || symptoms.length === 0) && (
        <Text variant="caption">
          {hasEnoughData ? 'No symptoms.' : `Needs ${MIN_CHECK_IN_COUNT} check-ins.`}
        </Text>
      )}
      {hasEnoughData &&
        symptoms.map(({ symptom, dayCount, maxSeverity }) => (
          <Row key={symptom} gap="sm">
            <Text variant="label" style={{ width: 84 }}>
              {SYMPTOM_NAMES[symptom]}
            </Text>
            <Stack fill>
              <ProgressBar
                label={`Days with ${SYMPTOM_NAMES[symptom].toLowerCase()}`}
                fraction={dayCount / checkInCount}
                color={colors.orange}
              />
            </Stack>
            <Text variant="label" align="right" style={{ minWidth: 34 }}>
              {formatPercent(dayCount / checkInCount)}
            </Text>
            <Text variant="caption" color="muted" style={{ width: 62 }}>
              {SEVERITY_NAMES[maxSeverity]}
            </Text>
          </Row>
        ))}
    </Stack>
  );
}

export function SymptomsByStepSection(): ReactNode {
  return (
    <Section title="By dose step" gap="lg">
      <QueryView query={useRiderQuery(loadSymptomsByStep, [])}>
        {({ steps }) => (
          <>
            <Text variant="caption" color="muted">
              {steps.length > 0
                ? 'Share of check-ins with each symptom, and its worst.'
                : 'This fills in once your first step has begun.'}
            </Text>
            {steps
              .map((step) => (
                <StepSymptomList key={step.medicationId + step.fromDate} step={step} />
              ))
              .reverse()}
          </>
        )}
      </QueryView>
    </Section>
  );
}
