import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A training term with its meaning in a plain sentence. */
export interface Term {
  readonly name: string;
  readonly explanation: string;
}

interface TermButtonProps {
  readonly term: Term;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** Opens the explanation of `term` when `children` are pressed. */
export function TermButton({ term, style, children }: TermButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        accessibilityHint={`Explains ${term.name}`}
        onPress={() => setIsOpen(true)}
        style={style}
      >
        {children}
      </Touchable>
      {isOpen && (
        <Sheet title={term.name} onClose={() => setIsOpen(false)}>
          <Text>{term.explanation}</Text>
        </Sheet>
      )}
    </>
  );
}

/** A label followed by an info icon that explains it; without `term`, the label alone. */
export function Explained({
  term,
  children,
}: {
  readonly term?: Term;
  readonly children: ReactNode;
}): ReactNode {
  if (!term) return children;
  return (
    <TermButton
      term={term}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'flex-start',
        flexShrink: 1,
        gap: 6,
      }}
    >
      {children}
      <Icon icon={Info} color="muted" size={15} />
    </TermButton>
  );
}
