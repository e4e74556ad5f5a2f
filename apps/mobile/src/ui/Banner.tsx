import { getUserMessage } from '@cycling/core/errors';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { Icon, type IconSource } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { RADIUS, SPACE, type Tone, useColors } from './theme';

const TONE_ICONS: Record<Tone, IconSource> = {
  positive: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
  info: Info,
};

interface BannerProps {
  readonly tone?: Tone;
  readonly icon?: IconSource;
  readonly title?: string;
  readonly message: string;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

export function Banner({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
}: BannerProps): ReactNode {
  const colors = useColors();
  return (
    <Row
      role={tone === 'danger' || tone === 'warning' ? 'alert' : 'status'}
      aria-live="polite"
      style={{
        paddingHorizontal: SPACE.md,
        borderRadius: RADIUS,
        backgroundColor: colors[`${tone}Panel`],
      }}
    >
      <Icon icon={icon} color={tone} />
      <Stack gap="none" fill style={{ paddingVertical: SPACE.md }}>
        {title !== undefined && <Text variant="strong">{title}</Text>}
        <Text variant="caption">{message}</Text>
      </Stack>
      {action && <Button variant="quiet" {...action} />}
    </Row>
  );
}

/** Renders nothing while `error` is null. */
export function ErrorBanner({
  error,
  onRetry,
}: {
  readonly error: unknown;
  readonly onRetry?: () => void;
}): ReactNode {
  if (!error) return null;
  return (
    <Banner
      tone="danger"
      message={getUserMessage(error)}
      action={onRetry && { label: 'Try again', onPress: onRetry }}
    />
  );
}
