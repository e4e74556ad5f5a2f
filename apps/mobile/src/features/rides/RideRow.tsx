import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { useUnits } from '../../context/useRider';
import type { RideSummary } from '../../storage/rides/schema';
import { joinDetails } from '../../ui/format/details';
import { formatDurationWords, formatNumber } from '../../ui/format/numbers';
import type { UnitFormatters } from '../../ui/format/units';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { RIDE_TYPE_STYLES } from '../../ui/rideTypes';
import { DateMarker } from '../../ui/RoadMarker';
import { RADIUS, useColors } from '../../ui/theme';

const THUMBNAIL_SIZE = 50;

/** "1 h 20 min · 38.2 km · Load 75", without the figures that are absent. */
export function formatRideFigures(
  { movingSec, distanceM, load }: Pick<RideSummary, 'movingSec' | 'distanceM' | 'load'>,
  units: UnitFormatters,
): string {
  return joinDetails(
    formatDurationWords(movingSec),
    distanceM && units.distance.format(distanceM),
    load && `Load ${formatNumber(load)}`,
  );
}

function RideThumbnail({ ride }: { readonly ride: RideSummary }): ReactNode {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={{
        width: THUMBNAIL_SIZE,
        height: THUMBNAIL_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS,
        backgroundColor: colors.panel,
      }}
    >
      {ride.thumbnailPoints ? (
        <Svg width="100%" height="100%" viewBox="-14 -14 128 128">
          <Polyline
            points={ride.thumbnailPoints}
            fill="none"
            stroke={colors.text}
            strokeWidth={4.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Icon icon={RIDE_TYPE_STYLES[ride.type].icon} color="muted" />
      )}
    </View>
  );
}

export function RideRow({ ride }: { readonly ride: RideSummary }): ReactNode {
  const { navigate } = useNavigation();
  return (
    <ListRow
      testID="ride-row"
      leading={<DateMarker localDate={ride.localDate} />}
      title={ride.title}
      subtitle={formatRideFigures(ride, useUnits())}
      trailing={<RideThumbnail ride={ride} />}
      onPress={() => navigate('RideDetail', { rideId: ride.id })}
    />
  );
}
