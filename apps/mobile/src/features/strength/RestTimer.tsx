import type { RestPeriod } from '@cycling/core/strength/draft';
import Bell from 'lucide-react-native/icons/bell';
import { type ReactNode, useEffect } from 'react';
import { Vibration } from 'react-native';
import { useRiderMutation } from '../../context/useRiderMutation';
import { useRiderQuery } from '../../context/useRiderQuery';
import { Button } from '../../ui/Button';
import { formatDuration, formatSigned } from '../../ui/format/numbers';
import { Row, Stack } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import {
  canRequestRestReminders,
  endRest,
  extendRest,
  requestRestReminders,
} from '../../use-cases/strength/liveWorkout';
import { useElapsedSec } from './useElapsedSec';

const EXTENSIONS_SEC = [-15, 15];

function NotificationPrompt(): ReactNode {
  const { data: canRequest, refetch } = useRiderQuery(canRequestRestReminders, []);
  const request = useRiderMutation(requestRestReminders, () => void refetch());
  return (
    canRequest && (
      <Button
        variant="quiet"
        icon={Bell}
        label="Notify me when the rest is over"
        onPress={request.run}
      />
    )
  );
}

export function RestTimer({ rest }: { readonly rest: RestPeriod }): ReactNode {
  const remainingSec = -useElapsedSec(rest.endAtMs);
  const extension = useRiderMutation(extendRest);
  const skip = useRiderMutation(endRest);
  const hasJustEnded = remainingSec === 0;

  useEffect(() => {
    if (hasJustEnded) Vibration.vibrate();
  }, [hasJustEnded]);

  if (remainingSec <= 0)
    return (
      <Text role="status" variant="strong" color="positive" align="center">
        Rest is over. Time for your next set.
      </Text>
    );
  return (
    <Stack gap="sm">
      <Row gap="sm">
        <Row role="timer" aria-label="Rest" gap="xs" align="baseline" fill>
          <Text variant="numeral" style={{ fontSize: 40, lineHeight: 44, flexShrink: 0 }}>
            {formatDuration(remainingSec)}
          </Text>
          <Text variant="label" color="muted" numberOfLines={1}>
            rest
          </Text>
        </Row>
        {EXTENSIONS_SEC.map((extensionSec) => (
          <Button
            key={extensionSec}
            variant="secondary"
            size="small"
            label={formatSigned(extensionSec)}
            accessibleLabel={`Rest ${formatSigned(extensionSec)} seconds`}
            onPress={() => extension.run(extensionSec)}
          />
        ))}
        <Button
          variant="secondary"
          size="small"
          label="Skip"
          accessibleLabel="Skip rest"
          onPress={skip.run}
        />
      </Row>
      <ProgressBar
        label="Rest remaining"
        height={6}
        fraction={(remainingSec * 1000) / (rest.endAtMs - rest.startAtMs)}
      />
      <NotificationPrompt />
    </Stack>
  );
}
