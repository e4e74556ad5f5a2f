import type { DraftSet } from '@cycling/core/strength/draft';
import type { ReactNode } from 'react';
import { Choice } from '../../ui/Choice';
import { FieldFrame } from '../../ui/forms/Field';
import { SwitchRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { RemovalRow } from './RemovalRow';

const RPE_OPTIONS = [0, 5, 6, 7, 7.5, 8, 8.5, 9, 9.5, 10].map((value) => ({
  value,
  label: value === 0 ? 'None' : String(value),
}));

interface SetOptionsSheetProps {
  readonly title: string;
  readonly set: DraftSet;
  readonly onChange: (changes: Partial<DraftSet>) => void;
  readonly onRemove: () => void;
  readonly onClose: () => void;
}

export function SetOptionsSheet({
  title,
  set,
  onChange,
  onRemove,
  onClose,
}: SetOptionsSheetProps): ReactNode {
  function applyChanges(changes: Partial<DraftSet>): void {
    onChange(changes);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <SwitchRow
        title="Warm-up set"
        subtitle="Counts toward neither volume nor records."
        value={set.isWarmUp}
        onChange={(isWarmUp) => applyChanges({ isWarmUp })}
      />
      <FieldFrame
        label="Effort (RPE)"
        hint="10 means no rep was left in you, 9 one more, 8 two more."
      >
        <Choice
          label="Effort (RPE)"
          layout="chips"
          options={RPE_OPTIONS}
          value={set.rpe ?? 0}
          onChange={(rpe) => applyChanges({ rpe: rpe || null })}
        />
      </FieldFrame>
      <RemovalRow
        label="Remove set"
        warning={set.isCompleted ? 'You have already logged this set.' : null}
        onRemove={onRemove}
      />
    </Sheet>
  );
}
