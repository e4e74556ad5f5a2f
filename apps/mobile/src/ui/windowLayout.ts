import { useWindowDimensions } from 'react-native';
import { useIsWideLayout } from './layout';
import { SHORT_LAYOUT_SIZE } from './theme';

/** True for a phone on its side. The width excludes an upright window that a keyboard has shortened. */
export function useIsShortLayout(): boolean {
  const { width, height } = useWindowDimensions();
  return height < SHORT_LAYOUT_SIZE && width > SHORT_LAYOUT_SIZE;
}

export function useIsTabRail(): boolean {
  const isShortLayout = useIsShortLayout();
  return useIsWideLayout() || isShortLayout;
}
