import type { GoalProgress } from '@cycling/core/weight/goal';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { useSession } from '../../context/runtimeContext';
import { useRider, useUnits } from '../../context/useRider';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DeleteButton } from '../../ui/DeleteButton';
import { formatDate } from '../../ui/format/dates';
import { formatPercent } from '../../ui/format/numbers';
import { FormSheet } from '../../ui/forms/Form';
import { createBodyWeightSchema } from '../../ui/forms/numberSchema';
import { NumberField } from '../../ui/forms/TextField';
import { useZodForm } from '../../ui/forms/useZodForm';
import { Grid, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { saveWeightGoal, type WeightSummary } from '../../use-cases/weight/weightTrend';

interface GoalProps {
  readonly summary: WeightSummary;
}

function GoalSheet({
  summary: { goal, trendKg },
  onClose,
}: GoalProps & { readonly onClose: () => void }): ReactNode {
  const session = useSession();
  const { weightUnit } = useRider();
  const { weight } = useUnits();
  const weightSchema = createBodyWeightSchema(weightUnit);
  const form = useZodForm({
    schema: z
      .object({ startKg: weightSchema, targetKg: weightSchema })
      .refine(({ startKg, targetKg }) => startKg !== targetKg, {
        path: ['targetKg'],
        message: 'Enter a goal that differs from your starting weight.',
      }),
    defaultValues: {
      startKg: weight.getQuantity(goal?.startKg ?? trendKg).value,
      targetKg: goal ? weight.getQuantity(goal.targetKg).value : '',
    },
    onSubmit: (values) => saveWeightGoal(session, values).then(onClose),
  });
  return (
    <FormSheet form={form} title="Weight goal" onClose={onClose}>
      <Grid columnCount={2}>
        <NumberField form={form} name="startKg" label="Starting weight" unit={weightUnit} />
        <NumberField form={form} name="targetKg" label="Goal weight" unit={weightUnit} />
      </Grid>
      {goal && (
        <DeleteButton
          label="Delete this goal"
          message="Your weights are kept."
          onConfirm={() => saveWeightGoal(session, null).then(onClose)}
        />
      )}
    </FormSheet>
  );
}

function describeProjection({ fraction, projectedDate }: GoalProgress, hasRate: boolean): string {
  if (fraction === 1) return 'Your trend has reached the goal.';
  if (projectedDate) return `At this rate you arrive around ${formatDate(projectedDate)}.`;
  return hasRate
    ? 'No date yet: your current rate does not reach the goal within two years.'
    : 'A projected date appears after a week of weigh-ins.';
}

export function GoalCard({ summary }: GoalProps): ReactNode {
  const { weight } = useUnits();
  const colors = useColors();
  const [isEditing, setIsEditing] = useState(false);
  const { goal, rate } = summary;
  return (
    <>
      {goal ? (
        <Card testID="weight-goal" onPress={() => setIsEditing(true)}>
          <Row justify="space-between">
            <Text variant="strong">{`Goal: ${weight.getQuantity(goal.startKg).value} to ${weight.format(goal.targetKg)}`}</Text>
            <Text variant="numeralSmall">{formatPercent(goal.fraction)}</Text>
          </Row>
          <ProgressBar label="Goal progress" fraction={goal.fraction} color={colors.green} />
          <Text variant="caption" color="muted">
            {goal.fraction < 1 && `${weight.format(goal.remainingKg)} to go. `}
            {describeProjection(goal, rate !== null)}
          </Text>
        </Card>
      ) : (
        <Button
          variant="secondary"
          size="small"
          icon={Flag}
          label="Set a goal"
          onPress={() => setIsEditing(true)}
        />
      )}
      {isEditing && <GoalSheet summary={summary} onClose={() => setIsEditing(false)} />}
    </>
  );
}
