import { clamp } from '@cycling/core/limits';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from './theme';

interface ProgressBarProps {
  /** Read by screen readers. */
  readonly label: string;
  /** From 0 to 1. */
  readonly fraction: number;
  readonly color?: string;
  readonly height?: number;
}

export function ProgressBar({ label, fraction, color, height = 8 }: ProgressBarProps): ReactNode {
  const colors = useColors();
  const percent = clamp(fraction, 0, 1) * 100;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={{ height, backgroundColor: colors.pressed }}
    >
      <View style={{ height, width: `${percent}%`, backgroundColor: color ?? colors.text }} />
    </View>
  );
}
