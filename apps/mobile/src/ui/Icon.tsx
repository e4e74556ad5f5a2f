import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorName, useColors } from './theme';

/** Import each icon by its own path, `lucide-react-native/icons/bike`: the index holds all of them. */
export type IconSource = LucideIcon;

interface IconProps {
  readonly icon: IconSource;
  readonly color?: ColorName;
  readonly size?: number;
}

export function Icon({ icon: Source, color = 'text', size = 22 }: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Source color={useColors()[color]} size={size} strokeWidth={2.1} />
    </View>
  );
}
