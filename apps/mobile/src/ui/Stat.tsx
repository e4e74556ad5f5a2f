import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { type Term, TermButton } from './Explained';
import { MISSING_VALUE, type Quantity } from './format/numbers';
import { Icon } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';
import type { ColorName } from './theme';

const VARIANTS = { small: 'numeralSmall', regular: 'numeral', large: 'numeralLarge' } as const;

interface FigureProps extends Pick<Quantity, 'value'> {
  readonly unit?: string;
  readonly size?: keyof typeof VARIANTS;
  readonly color?: ColorName;
}

/** A number with its smaller unit. */
export function Figure({ value, unit, size = 'regular', color }: FigureProps): ReactNode {
  return (
    <Text variant={VARIANTS[size]} color={color} numberOfLines={1}>
      {value}
      {!!unit && value !== MISSING_VALUE && (
        <Text variant={size === 'large' ? 'strong' : 'label'} color="muted">
          {` ${unit}`}
        </Text>
      )}
    </Text>
  );
}

interface StatProps extends FigureProps {
  readonly label: string;
  readonly caption?: string;
  /** Makes the stat open this explanation. */
  readonly term?: Term;
}

/** A labelled figure. Lay several out in a `Grid`. Its test id is `stat-<label>`. */
export function Stat({ label, caption, term, ...figureProps }: StatProps): ReactNode {
  const content = (
    <Stack gap="none" accessible={!term} testID={`stat-${label}`}>
      <Row gap="xs">
        <Text variant="label" color="muted">
          {label}
        </Text>
        {term && <Icon icon={Info} color="muted" size={13} />}
      </Row>
      <Figure {...figureProps} />
      {caption !== undefined && (
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      )}
    </Stack>
  );
  return term ? <TermButton term={term}>{content}</TermButton> : content;
}
