import type { ReactNode } from 'react';
import { Explained, type Term } from './Explained';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { MIN_TARGET_SIZE, type Space, useColors } from './theme';

interface SectionProps {
  readonly title: string;
  /** Makes the title open this explanation. */
  readonly term?: Term;
  /** At the end of the title row: a quiet button, an icon button or a badge. */
  readonly action?: ReactNode;
  /** Between the children. Use `none` for list rows. */
  readonly gap?: Space;
  readonly children: ReactNode;
}

/** A titled part of a screen, opened by a heavy rule. */
export function Section({ title, term, action, gap, children }: SectionProps): ReactNode {
  const colors = useColors();
  return (
    <Stack
      role="region"
      aria-label={title}
      gap="xs"
      style={{ borderTopWidth: 2, borderColor: colors.text }}
    >
      <Row justify="space-between" style={{ minHeight: MIN_TARGET_SIZE }}>
        <Explained term={term}>
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
        </Explained>
        {action}
      </Row>
      <Stack gap={gap}>{children}</Stack>
    </Stack>
  );
}
