import { type ReactNode, Suspense, use } from 'react';
import { Platform } from 'react-native';
import { ScreenFocusContext } from '../../context/useRiderQuery';

interface Props {
  readonly children: ReactNode;
}

const PENDING_PROMISE = new Promise<never>(() => {});

function SuspendedWhileCovered({ children }: Props): ReactNode {
  return use(ScreenFocusContext) ? children : use(PENDING_PROMISE);
}

/**
 * On the web a covered screen has `display: none`. A FlashList in it would measure each row as 0 high,
 * then render every row and request the next page. A suspended one keeps its state and measures nothing.
 */
export function FrozenWhileCovered({ children }: Props): ReactNode {
  if (Platform.OS !== 'web') return children;
  return (
    <Suspense>
      <SuspendedWhileCovered>{children}</SuspendedWhileCovered>
    </Suspense>
  );
}
