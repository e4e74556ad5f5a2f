import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { useSession } from '../../context/runtimeContext';
import { useObservable } from '../../context/useObservable';
import { Badge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { formatNumber } from '../../ui/format/numbers';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { describeConnection, PROBLEM_MESSAGES } from './broadcastText';

const SETTINGS_ACTION = { label: 'Settings', onPress: (): void => void Linking.openSettings() };

export function BroadcastPanel(): ReactNode {
  const state = useObservable(useSession().hrBroadcast.state);
  const { isOn, isAdvertising, name, subscriberCount, hr, problem } = state;
  return (
    <Stack>
      {problem && (
        <Banner
          tone="warning"
          message={PROBLEM_MESSAGES[problem]}
          action={problem === 'unauthorized' && Platform.OS !== 'web' ? SETTINGS_ACTION : undefined}
        />
      )}
      <Card>
        <Stack role="status" aria-live="polite" align="center">
          <Badge
            icon={Radio}
            label={describeConnection(state)}
            tone={subscriberCount > 0 ? 'positive' : isOn ? 'info' : 'neutral'}
          />
        </Stack>
        <Stack accessible testID="stat-Broadcast heart rate" align="center" gap="none">
          <Text variant="numeralHuge" color={hr === null ? 'muted' : 'red'}>
            {formatNumber(hr)}
          </Text>
          <Text variant="strong" color="muted" align="center">
            {isAdvertising && hr === null ? 'No heart rate from your watch or strap' : 'bpm'}
          </Text>
        </Stack>
      </Card>
      {isAdvertising && <ListRow title="Device name" value={name ?? 'Unnamed sensor'} />}
      <Text color="muted">
        {isOn
          ? 'On the other device, search for a heart rate sensor and choose this name. Keep this app open until it connects.'
          : 'Your phone passes on the heart rate from your watch or strap, so that a training app, bike or gym machine can use it. Any device nearby can connect while it is on.'}
      </Text>
    </Stack>
  );
}

export function BroadcastButton(): ReactNode {
  const { hrBroadcast } = useSession();
  return useObservable(hrBroadcast.state).isOn ? (
    <Button variant="secondary" label="Stop broadcasting" onPress={hrBroadcast.stop} />
  ) : (
    <Button icon={Radio} label="Start broadcasting" onPress={hrBroadcast.start} />
  );
}

export function BroadcastUnavailable(): ReactNode {
  return (
    <EmptyState
      icon={Radio}
      title="Broadcast from your phone"
      message="A browser can't act as a Bluetooth sensor. Use the phone app to send your heart rate to a training app, bike or gym machine."
    />
  );
}
