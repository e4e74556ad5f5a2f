import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';
import { RADIUS, SPACE, useColors } from './theme';
import { Touchable } from './Touchable';

interface RowLabelProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly icon?: IconSource;
  readonly isDestructive?: boolean;
}

interface ListRowProps extends RowLabelProps {
  readonly leading?: ReactNode;
  readonly value?: string;
  /** May hold controls only where the row has no `onPress`. */
  readonly trailing?: ReactNode;
  readonly onPress?: () => void;
  readonly testID?: string;
}

function useRowStyle(): ViewStyle {
  return {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 54,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: useColors().hairline,
  };
}

function RowLabel({ title, subtitle, icon, isDestructive }: RowLabelProps): ReactNode {
  const color = isDestructive ? 'danger' : 'text';
  return (
    <>
      {icon && <Icon icon={icon} color={color} />}
      <Stack gap="none" fill>
        <Text variant="strong" color={color} numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
      </Stack>
    </>
  );
}

export function ListRow({
  leading,
  value,
  trailing,
  onPress,
  testID,
  ...labelProps
}: ListRowProps): ReactNode {
  const style = useRowStyle();
  const content = (
    <>
      {leading}
      <RowLabel {...labelProps} />
      {value !== undefined && (
        <Text variant="numeralSmall" align="right" style={{ maxWidth: '50%' }}>
          {value}
        </Text>
      )}
      {trailing}
    </>
  );
  if (!onPress)
    return (
      <View testID={testID} style={style}>
        {content}
      </View>
    );
  return (
    <Touchable testID={testID} onPress={() => onPress()} style={style}>
      {content}
      <Icon icon={ChevronRight} color="muted" size={18} />
    </Touchable>
  );
}

interface SwitchRowProps extends RowLabelProps {
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
  readonly isDisabled?: boolean;
}

/** The whole row is the switch. */
export function SwitchRow({
  value,
  onChange,
  isDisabled,
  ...labelProps
}: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={useRowStyle()}
    >
      <RowLabel {...labelProps} />
      <View
        style={{
          width: 50,
          padding: 3,
          alignItems: value ? 'flex-end' : 'flex-start',
          borderRadius: RADIUS,
          borderWidth: 2,
          borderColor: value ? colors.text : colors.outline,
          backgroundColor: value ? colors.text : undefined,
        }}
      >
        <View
          style={{
            width: 18,
            height: 18,
            borderRadius: 1,
            backgroundColor: value ? colors.background : colors.outline,
          }}
        />
      </View>
    </Touchable>
  );
}
