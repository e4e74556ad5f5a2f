import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useColors } from '../ui/theme';

export function LaunchView(): ReactNode {
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={useColors().muted}
      style={{ flex: 1 }}
    />
  );
}
