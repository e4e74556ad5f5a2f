import { useNavigation } from '@react-navigation/native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useRecorderState } from '../../context/useRecorderState';
import { IconButton } from '../../ui/Button';
import { formatDuration } from '../../ui/format/numbers';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADIUS, SPACE, useColors } from '../../ui/theme';
import { STATUS_LABELS } from './rideStatus';

/** Inverted while the clock is stopped, so that a pause shows at a glance. */
export function LiveHeader(): ReactNode {
  const navigation = useNavigation();
  const colors = useColors();
  const status = useRecorderState((state) => state.status);
  const lapText = useRecorderState(({ progress: { lapNumber, lapSec } }) =>
    lapNumber > 1 ? `Lap ${lapNumber} · ${formatDuration(lapSec)}` : '',
  );
  const isRecording = status === 'recording';
  const color = isRecording ? 'text' : 'background';
  return (
    <Row
      gap="xs"
      style={{ borderRadius: RADIUS, backgroundColor: isRecording ? undefined : colors.text }}
    >
      <IconButton
        icon={ChevronDown}
        color={color}
        label="Minimise ride"
        onPress={navigation.goBack}
      />
      <Row fill wrap gap="none" justify="space-between" style={{ columnGap: SPACE.sm }}>
        <Text role="heading" aria-live="polite" variant="title" color={color} numberOfLines={1}>
          {STATUS_LABELS[status]}
        </Text>
        <Text variant="numeralSmall" color={color} numberOfLines={1}>
          {lapText}
        </Text>
      </Row>
      <IconButton
        icon={Bluetooth}
        color={color}
        label="Sensors"
        onPress={() => navigation.navigate('Sensors')}
      />
    </Row>
  );
}
