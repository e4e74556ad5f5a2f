import type { WorkoutBlock, WorkoutStep } from '@cycling/core/workouts/workout';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button, IconButton } from '../../../ui/Button';
import { Divider, Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { RADIUS, SPACE, useColors } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { StepLabel } from '../StepLabel';
import { ItemActions, replaceItem } from './ItemActions';
import type { StepEdit } from './StepSheet';

interface BlockEditorProps {
  readonly blocks: readonly WorkoutBlock[];
  readonly blockIndex: number;
  readonly onChange: (blocks: WorkoutBlock[]) => void;
  readonly onEditStep: (edit: StepEdit) => void;
}

const MAX_REPEAT_COUNT = 99;

export function BlockEditor({
  blocks,
  blockIndex,
  onChange,
  onEditStep,
}: BlockEditorProps): ReactNode {
  const colors = useColors();
  const { repeatCount, steps } = blocks[blockIndex]!;
  const isSingleStep = repeatCount === 1 && steps.length === 1;
  const blockName = `${isSingleStep ? 'step' : 'repeat'} ${blockIndex + 1}`;
  const blockActions = (
    <ItemActions itemName={blockName} items={blocks} index={blockIndex} onChange={onChange} />
  );

  function updateBlock(changes: Partial<WorkoutBlock>): void {
    const block = { repeatCount, steps, ...changes };
    onChange(replaceItem(blocks, blockIndex, ...(block.steps.length > 0 ? [block] : [])));
  }

  function renderStep(step: WorkoutStep, stepIndex: number): ReactNode {
    const onSave = (editedStep: WorkoutStep): void =>
      updateBlock({ steps: replaceItem(steps, stepIndex, editedStep) });
    return (
      <Row key={stepIndex} gap="none" style={{ paddingLeft: isSingleStep ? 0 : SPACE.md }}>
        <Touchable
          accessibilityHint="Edits the step"
          onPress={() => onEditStep({ step, onSave })}
          style={{ flex: 1 }}
        >
          <StepLabel step={step} />
        </Touchable>
        {isSingleStep ? (
          blockActions
        ) : (
          <ItemActions
            itemName={`step ${stepIndex + 1} of ${blockName}`}
            items={steps}
            index={stepIndex}
            onChange={(changedSteps) => updateBlock({ steps: changedSteps })}
          />
        )}
      </Row>
    );
  }

  if (isSingleStep) return steps.map(renderStep);
  return (
    <Stack
      gap="xs"
      style={{ paddingVertical: SPACE.xs, borderRadius: RADIUS, backgroundColor: colors.panel }}
    >
      <Row gap="none" justify="space-between">
        <Row gap="none">
          <IconButton
            icon={Minus}
            label={`Fewer rounds of ${blockName}`}
            isDisabled={repeatCount === 1}
            onPress={() => updateBlock({ repeatCount: repeatCount - 1 })}
          />
          <Text variant="title" aria-live="polite">
            {repeatCount} ×
          </Text>
          <IconButton
            icon={Plus}
            label={`More rounds of ${blockName}`}
            isDisabled={repeatCount >= MAX_REPEAT_COUNT}
            onPress={() => updateBlock({ repeatCount: repeatCount + 1 })}
          />
        </Row>
        {blockActions}
      </Row>
      <Divider />
      {steps.map(renderStep)}
      <Button
        variant="quiet"
        icon={Plus}
        label="Add step"
        accessibleLabel={`Add step to ${blockName}`}
        onPress={() =>
          onEditStep({
            step: steps.at(-1)!,
            onSave: (step) => updateBlock({ steps: [...steps, step] }),
          })
        }
      />
    </Stack>
  );
}
