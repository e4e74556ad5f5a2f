import { resolveThresholds } from '@cycling/core/rider/thresholds';
import { getHrZoneLowerBounds } from '@cycling/core/rider/zones';
import type { RideStreams } from '@cycling/core/rides/streams';
import { createRouteSections, getPosition } from '@cycling/core/rides/timeline';
import type { LocalDate } from '@cycling/core/time/localDate';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useRider, useUnits } from '../../context/useRider';
import { Choice, type ChoiceOption } from '../../ui/Choice';
import { Row, Stack, useIsWideLayout } from '../../ui/layout';
import { RouteMap } from '../../ui/map/RouteMap';
import { Text } from '../../ui/Text';
import { formatZone } from '../../ui/zones';
import { colorRoute, getSpeedBoundsMs, OVERLAY_COLORS, type RouteOverlay } from './routeOverlay';

const OVERLAY_OPTIONS: ChoiceOption<RouteOverlay>[] = [
  { value: 'speedMs', label: 'Speed' },
  { value: 'hr', label: 'Heart rate' },
];

interface RideMapProps {
  /** With positions. */
  readonly streams: RideStreams;
  readonly localDate: LocalDate;
  readonly markerIndex: number | null;
}

function OverlayLegend({
  title,
  labels,
}: {
  readonly title: string;
  readonly labels: string[];
}): ReactNode {
  return (
    <Stack fill gap="none" testID="route-legend">
      <Text variant="label" color="muted">
        {title}
      </Text>
      <Row gap="none">
        {OVERLAY_COLORS.map((backgroundColor, classIndex) => (
          <View key={classIndex} style={{ flex: 1, paddingVertical: 2, backgroundColor }}>
            <Text variant="label" color="onAccent" align="center" numberOfLines={1}>
              {labels[classIndex]}
            </Text>
          </View>
        ))}
      </Row>
    </Stack>
  );
}

export function RideMap({ streams, localDate, markerIndex }: RideMapProps): ReactNode {
  const rider = useRider();
  const { speed } = useUnits();
  const [overlay, setOverlay] = useState<RouteOverlay>('speedMs');
  const sections = useMemo(() => createRouteSections(streams), [streams]);
  const lowerBounds = useMemo(
    () =>
      overlay === 'hr'
        ? getHrZoneLowerBounds(resolveThresholds(rider, localDate))
        : getSpeedBoundsMs(sections, speed),
    [overlay, rider, localDate, sections, speed],
  );
  const segments = useMemo(
    () => colorRoute(sections, overlay, lowerBounds),
    [sections, overlay, lowerBounds],
  );
  const marker = useMemo(
    () => (markerIndex === null ? null : getPosition(streams, markerIndex)),
    [streams, markerIndex],
  );
  const labels = [0, ...lowerBounds].map((bound, classIndex) =>
    overlay === 'hr' ? formatZone(classIndex) : `${speed.getQuantity(bound, 0).value}+`,
  );
  return (
    <Stack gap="sm">
      <RouteMap height={useIsWideLayout() ? 320 : 240} segments={segments} marker={marker} />
      <Row>
        <OverlayLegend
          title={overlay === 'hr' ? 'Heart rate zone' : `Speed in ${speed.unit}`}
          labels={labels}
        />
        {streams.channels.hr && (
          <Stack fill>
            <Choice
              label="Colour the route by"
              options={OVERLAY_OPTIONS}
              value={overlay}
              onChange={setOverlay}
            />
          </Stack>
        )}
      </Row>
    </Stack>
  );
}
