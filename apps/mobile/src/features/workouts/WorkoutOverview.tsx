import { requiresFtp, type Workout } from '@cycling/core/workouts/workout';
import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { formatDuration, formatNumber } from '../../ui/format/numbers';
import { TERMS } from '../../ui/glossary';
import { Grid, Stack } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { StepLabel } from './StepLabel';
import { WorkoutProfile } from './WorkoutProfile';
import { useWorkoutTotals } from './WorkoutRow';

const INITIAL_BLOCK_COUNT = 40;

export function WorkoutOverview({ workout }: { readonly workout: Workout }): ReactNode {
  const { name, description, blocks } = workout;
  const { steps, durationSec, tss } = useWorkoutTotals(blocks);
  const [visibleCount, setVisibleCount] = useState(INITIAL_BLOCK_COUNT);
  return (
    <>
      <Stack gap="xs">
        <Text role="heading" aria-level={2} variant="title">
          {name}
        </Text>
        {description !== '' && <Text color="muted">{description}</Text>}
      </Stack>
      <WorkoutProfile steps={steps} height={140} hasFtpLine={requiresFtp(workout)} />
      <Grid columnCount={3}>
        <Stat label="Total time" value={formatDuration(durationSec)} />
        <Stat label="Est. TSS" value={formatNumber(tss)} term={TERMS.tss} />
        <Stat label="Steps" value={formatNumber(steps.length)} />
      </Grid>
      <Section title="Steps" gap="sm">
        {blocks.slice(0, visibleCount).map((block, blockIndex) => {
          const labels = block.steps.map((step, index) => <StepLabel key={index} step={step} />);
          return block.repeatCount === 1 ? (
            labels
          ) : (
            <Card key={blockIndex}>
              <Text variant="heading">Repeat {block.repeatCount} ×</Text>
              {labels}
            </Card>
          );
        })}
        {blocks.length > visibleCount && (
          <Button
            variant="quiet"
            label="Show more"
            onPress={() => setVisibleCount(2 * visibleCount)}
          />
        )}
      </Section>
    </>
  );
}
