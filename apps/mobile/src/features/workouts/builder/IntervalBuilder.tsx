import { SECONDS_PER_HOUR } from '@cycling/core/time/localDate';
import { createPowerStep } from '@cycling/core/workouts/builtInWorkouts';
import {
  calculateDurationSec,
  createSingleBlock,
  MAX_WORKOUT_DESCRIPTION_LENGTH,
  MAX_WORKOUT_DURATION_SEC,
  MAX_WORKOUT_NAME_LENGTH,
  type WorkoutBlock,
  type WorkoutPlan,
} from '@cycling/core/workouts/workout';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { Banner } from '../../../ui/Banner';
import { Button, IconButton } from '../../../ui/Button';
import { formatDuration, formatNumber } from '../../../ui/format/numbers';
import { FormScreen } from '../../../ui/forms/Form';
import { TextField } from '../../../ui/forms/TextField';
import { useZodForm } from '../../../ui/forms/useZodForm';
import { TERMS } from '../../../ui/glossary';
import { Row, Stack } from '../../../ui/layout';
import { Section } from '../../../ui/Section';
import { Stat } from '../../../ui/Stat';
import { Text } from '../../../ui/Text';
import { WorkoutProfile } from '../WorkoutProfile';
import { useWorkoutTotals } from '../WorkoutRow';
import { BlockEditor } from './BlockEditor';
import { type StepEdit, StepSheet } from './StepSheet';

type Blocks = readonly WorkoutBlock[];

const PLAN_SCHEMA = z.object({
  name: z.string().trim().min(1, 'Enter a name.'),
  description: z.string().trim(),
  blocks: z.custom<Blocks>(),
});
const DEFAULT_STEP = createPowerStep(10, 60);
const DEFAULT_REPEAT: WorkoutBlock = {
  repeatCount: 4,
  steps: [createPowerStep(2, 105), createPowerStep(2, 50)],
};

function LiveTotals({ blocks }: { readonly blocks: Blocks }): ReactNode {
  const { steps, durationSec, tss } = useWorkoutTotals(blocks);
  return (
    <Row gap="lg" align="flex-end">
      <Stack fill>
        <WorkoutProfile steps={steps} height={56} />
      </Stack>
      <Stat size="small" label="Time" value={formatDuration(durationSec)} />
      <Stat size="small" label="TSS" value={formatNumber(tss)} term={TERMS.tss} />
    </Row>
  );
}

interface IntervalBuilderProps {
  readonly initialPlan: WorkoutPlan;
  readonly onSave: (plan: WorkoutPlan) => Promise<void>;
}

export function IntervalBuilder({ initialPlan, onSave }: IntervalBuilderProps): ReactNode {
  const form = useZodForm({ schema: PLAN_SCHEMA, defaultValues: initialPlan, onSubmit: onSave });
  const {
    field: { value: blocks, onChange: setBlocks },
  } = useController({ control: form.control, name: 'blocks' });
  const [undoStack, setUndoStack] = useState<readonly Blocks[]>([]);
  const [stepEdit, setStepEdit] = useState<StepEdit | null>(null);

  function changeBlocks(changedBlocks: Blocks): void {
    setUndoStack([...undoStack, blocks]);
    setBlocks(changedBlocks);
    form.clearErrors('root');
  }

  function undoChange(): void {
    setBlocks(undoStack.at(-1));
    setUndoStack(undoStack.slice(0, -1));
  }

  const summary =
    calculateDurationSec(blocks) > MAX_WORKOUT_DURATION_SEC ? (
      <Banner
        tone="warning"
        message={`Shorten the workout to ${MAX_WORKOUT_DURATION_SEC / SECONDS_PER_HOUR} hours or less.`}
      />
    ) : (
      blocks.length > 0 && <LiveTotals blocks={blocks} />
    );
  return (
    <FormScreen
      form={form}
      title="Interval builder"
      submitLabel="Save workout"
      summary={summary}
      actions={
        <IconButton
          icon={Undo}
          label="Undo"
          isDisabled={undoStack.length === 0}
          onPress={undoChange}
        />
      }
    >
      <TextField form={form} name="name" label="Name" maxLength={MAX_WORKOUT_NAME_LENGTH} />
      <Section title="Steps">
        {blocks.length === 0 && (
          <Text color="muted">
            Start with a step to warm up, then add a repeat for the intervals. Tap any step to
            change it.
          </Text>
        )}
        {blocks.map((_, blockIndex) => (
          <BlockEditor
            key={blockIndex}
            blocks={blocks}
            blockIndex={blockIndex}
            onChange={changeBlocks}
            onEditStep={setStepEdit}
          />
        ))}
        <Row gap="sm">
          <Button
            fill
            variant="secondary"
            size="small"
            icon={Plus}
            label="Add step"
            onPress={() =>
              setStepEdit({
                step: DEFAULT_STEP,
                onSave: (step) => changeBlocks([...blocks, createSingleBlock(step)]),
              })
            }
          />
          <Button
            fill
            variant="secondary"
            size="small"
            icon={Repeat}
            label="Add repeat"
            onPress={() => changeBlocks([...blocks, DEFAULT_REPEAT])}
          />
        </Row>
      </Section>
      <TextField
        form={form}
        name="description"
        label="Notes (optional)"
        multiline
        maxLength={MAX_WORKOUT_DESCRIPTION_LENGTH}
      />
      {stepEdit && <StepSheet {...stepEdit} onClose={() => setStepEdit(null)} />}
    </FormScreen>
  );
}
