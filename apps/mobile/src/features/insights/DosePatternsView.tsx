import { MIN_CYCLE_COUNT } from '@cycling/core/insights/cyclePatterns';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import type { Term } from '../../ui/Explained';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import type { DosePatterns } from '../../use-cases/insights/doseWeek';

export const PATTERN_TERM: Term = {
  name: 'Patterns by day',
  explanation:
    'Averages for each day after a logged dose, over the last 16 weeks. A day is coloured only when it stands out in cycle after cycle, more than shuffled copies of your own data do, and by enough to matter.',
};

export const SEVERITY_STYLE = {
  unit: 'out of 3',
  fractionDigits: 1,
  color: 'orange',
  sampleNoun: 'check-in',
  emptyMessage: 'Check in on the Body tab each day.',
  startsAtZero: true,
} as const;

interface DosePatternsViewProps {
  readonly dosePatterns: DosePatterns<unknown> | null;
  /** Rendered once enough cycles are complete. */
  readonly children: ReactNode;
}

export function DosePatternsView({ dosePatterns, children }: DosePatternsViewProps): ReactNode {
  if (!dosePatterns) {
    return (
      <Text color="muted">
        This compares the days between doses, so it needs logged doses of a weekly medication. With
        a daily one, every day is a dose day.
      </Text>
    );
  }
  const { medication, completedCycleCount } = dosePatterns;
  if (completedCycleCount < MIN_CYCLE_COUNT) {
    return (
      <Card>
        <Text variant="strong">{`${completedCycleCount} of ${MIN_CYCLE_COUNT} dose cycles complete`}</Text>
        <ProgressBar
          label="Completed dose cycles"
          fraction={completedCycleCount / MIN_CYCLE_COUNT}
        />
        <Text variant="caption" color="muted">
          With fewer, a pattern cannot be told from chance. Keep logging your doses and checking in.
        </Text>
      </Card>
    );
  }
  return (
    <>
      {children}
      <Banner
        message={`From ${completedCycleCount} cycles of ${medication.name}. This shows what went together, not why: doses on a fixed weekday also line up with your weekly routine.`}
      />
    </>
  );
}
