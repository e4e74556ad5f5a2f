import { type ReactNode, useEffect, useState } from 'react';
import { View, type ViewStyle } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 500;

interface DoubleTapGuardProps {
  /** Taps are ignored briefly after this changes, and after mounting. */
  readonly actionName: string;
  readonly style: ViewStyle;
  readonly children: ReactNode;
}

/** Pause appears where Start and Resume were, so their second tap would stop the recording unnoticed. */
export function DoubleTapGuard({ actionName, style, children }: DoubleTapGuardProps): ReactNode {
  const [enabledActionName, setEnabledActionName] = useState<string | null>(null);
  useEffect(() => {
    const timeoutId = setTimeout(() => setEnabledActionName(actionName), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [actionName]);
  return (
    <View style={[style, { pointerEvents: enabledActionName === actionName ? 'auto' : 'none' }]}>
      {children}
    </View>
  );
}
