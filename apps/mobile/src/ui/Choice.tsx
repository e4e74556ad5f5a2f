import type { ReactNode } from 'react';
import { Icon, type IconSource } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { RADIUS, SPACE, useColors } from './theme';
import { Touchable } from './Touchable';

export interface ChoiceOption<T> {
  readonly value: T;
  readonly label: string;
  readonly icon?: IconSource;
}

export interface ChoiceProps<T> {
  /** Read by screen readers. */
  readonly label: string;
  readonly options: readonly ChoiceOption<T>[];
  readonly value: T | null;
  readonly onChange: (value: NoInfer<T>) => void;
  /** `segments` share one line, for up to five short labels; `chips` wrap. */
  readonly layout?: 'segments' | 'chips';
}

/** Selects one of a few options. */
export function Choice<T extends string | number>({
  label,
  options,
  value,
  onChange,
  layout = 'segments',
}: ChoiceProps<T>): ReactNode {
  const colors = useColors();
  const isSegmented = layout === 'segments';
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      align="stretch"
      wrap={!isSegmented}
      style={{ gap: isSegmented ? 2 : SPACE.sm }}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const foreground = isSelected ? 'background' : 'text';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={{
              flex: isSegmented ? 1 : undefined,
              flexDirection: isSegmented ? 'column' : 'row',
              alignItems: 'center',
              gap: SPACE.xs,
              maxWidth: '100%',
              paddingHorizontal: isSegmented ? SPACE.xs : SPACE.md,
              paddingVertical: SPACE.sm,
              borderRadius: RADIUS,
              backgroundColor: isSelected ? colors.text : colors.panel,
            }}
          >
            {option.icon && <Icon icon={option.icon} color={foreground} />}
            <Text
              variant="strong"
              color={foreground}
              align="center"
              style={{ fontSize: 15, lineHeight: 18 }}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}
