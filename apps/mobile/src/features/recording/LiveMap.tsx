import Satellite from 'lucide-react-native/icons/satellite';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { useRecorderState } from '../../context/useRecorderState';
import { Badge } from '../../ui/Badge';
import { Stack } from '../../ui/layout';
import { RouteMap } from '../../ui/map/RouteMap';
import { Text } from '../../ui/Text';
import { RADIUS, SPACE, useColors } from '../../ui/theme';

export function LiveMap(): ReactNode {
  const { panel } = useColors();
  const { history, tail } = useRecorderState(({ progress }) => progress.route);
  const isSignalLost = useRecorderState(
    ({ status, progress }) => status === 'recording' && !progress.hasCurrentPosition,
  );
  const segments = useMemo(() => [...history, tail].map((points) => ({ points })), [history, tail]);
  const position = tail.at(-1);
  if (!position) {
    return (
      <Stack
        fill
        gap="sm"
        align="center"
        justify="center"
        style={{ borderRadius: RADIUS, backgroundColor: panel }}
      >
        <Badge icon={Satellite} label="Waiting for a GPS signal" />
        <Text variant="caption" color="muted" align="center">
          It needs open sky and precise location.
        </Text>
      </Stack>
    );
  }
  return (
    <>
      <RouteMap followsMarker segments={segments} marker={position} />
      {isSignalLost && (
        <View style={{ position: 'absolute', top: SPACE.sm, left: SPACE.sm }}>
          <Badge tone="warning" icon={Satellite} label="Weak GPS signal" />
        </View>
      )}
    </>
  );
}
