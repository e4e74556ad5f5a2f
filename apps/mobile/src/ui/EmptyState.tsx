import type { ReactNode } from 'react';
import { Icon, type IconSource } from './Icon';
import { Stack } from './layout';
import { RoadMarker } from './RoadMarker';
import { Text } from './Text';
import { SPACE } from './theme';

interface EmptyStateProps {
  readonly icon: IconSource;
  readonly title: string;
  /** Says what to do next. */
  readonly message: string;
  /** Buttons. */
  readonly children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Stack
      align="center"
      style={{ alignSelf: 'center', width: '100%', maxWidth: 360, paddingVertical: SPACE.xl }}
    >
      <RoadMarker width={64}>
        <Icon icon={icon} size={30} />
      </RoadMarker>
      <Text role="heading" aria-level={2} variant="title" align="center">
        {title}
      </Text>
      <Text color="muted" align="center">
        {message}
      </Text>
      {children && (
        <Stack gap="sm" style={{ alignSelf: 'stretch', marginTop: SPACE.sm }}>
          {children}
        </Stack>
      )}
    </Stack>
  );
}
