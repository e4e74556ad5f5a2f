import type { ReactNode } from 'react';
import { Icon, type IconSource } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { type ColorName, RADIUS, SPACE, type Tone, useColors } from './theme';

interface BadgeProps {
  readonly label: string;
  readonly tone?: Tone | 'neutral' | 'accent';
  readonly icon?: IconSource;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const colors = useColors();
  const [foreground, background]: [ColorName, ColorName] =
    tone === 'neutral'
      ? ['text', 'pressed']
      : tone === 'accent'
        ? ['onAccent', 'accent']
        : [tone, `${tone}Panel`];
  return (
    <Row>
      <Row
        gap="xs"
        style={{
          flexShrink: 1,
          paddingHorizontal: SPACE.sm,
          paddingVertical: 3,
          borderRadius: RADIUS,
          backgroundColor: colors[background],
        }}
      >
        {icon && <Icon icon={icon} color={foreground} size={14} />}
        <Text variant="label" color={foreground}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}
