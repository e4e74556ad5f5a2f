import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { IconButton } from '../../../ui/Button';
import { Row } from '../../../ui/layout';

/** A copy of `items` with `replacements` in place of the one at `index`. */
export function replaceItem<T>(items: readonly T[], index: number, ...replacements: T[]): T[] {
  return [...items.slice(0, index), ...replacements, ...items.slice(index + 1)];
}

interface ItemActionsProps<T> {
  /** For screen readers, as in "Move step 2 up". */
  readonly itemName: string;
  readonly items: readonly T[];
  readonly index: number;
  readonly onChange: (items: T[]) => void;
}

export function ItemActions<T>({
  itemName,
  items,
  index,
  onChange,
}: ItemActionsProps<T>): ReactNode {
  const item = items[index]!;
  const swapItems = (otherIndex: number): void =>
    onChange(replaceItem(replaceItem(items, index, items[otherIndex]!), otherIndex, item));
  return (
    <Row gap="none">
      <IconButton
        icon={ArrowUp}
        color="muted"
        label={`Move ${itemName} up`}
        isDisabled={index === 0}
        onPress={() => swapItems(index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        color="muted"
        label={`Move ${itemName} down`}
        isDisabled={index === items.length - 1}
        onPress={() => swapItems(index + 1)}
      />
      <IconButton
        icon={Copy}
        color="muted"
        label={`Duplicate ${itemName}`}
        onPress={() => onChange(replaceItem(items, index, item, item))}
      />
      <IconButton
        icon={Trash}
        color="muted"
        label={`Delete ${itemName}`}
        onPress={() => onChange(replaceItem(items, index))}
      />
    </Row>
  );
}
