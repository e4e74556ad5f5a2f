import Bike from 'lucide-react-native/icons/bike';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useWindowDimensions } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useRecorderState } from '../../context/useRecorderState';
import { EmptyState } from '../../ui/EmptyState';
import { Row, Stack } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { SPACE, useColors } from '../../ui/theme';
import { FlexArea } from './FlexArea';
import { LiveHeader } from './LiveHeader';
import { LiveMap } from './LiveMap';
import { LapTiles, RideTiles } from './LiveTiles';
import { RideControls } from './RideControls';
import { RideNotices } from './RideNotices';
import { StartRideButton } from './StartRideButton';
import { useLeaveOnRideEnd } from './useLeaveOnRideEnd';

/** The tiles get this height before the map gets any. */
const TILE_AREA_STYLE = { flexGrow: 1, flexShrink: 1, flexBasis: 240 };
const SIDE_AREA_STYLE = { flex: 1.7 };
const MIN_MAP_HEIGHT = 56;
const MIN_LAP_TILE_AREA_HEIGHT = 110;

/** A part that fails to render, such as a map whose code can't load, must not unmount the controls. */
function OptionalPart({ children }: { readonly children: ReactNode }): ReactNode {
  return <ErrorBoundary fallback={null}>{children}</ErrorBoundary>;
}

interface LiveRideProps {
  /** Banners, shown with the recorder's own. */
  readonly notices?: ReactNode;
  /** Up to about 190 pt high, such as the current interval. */
  readonly panel?: ReactNode;
  /** One row, such as music controls. */
  readonly accessory?: ReactNode;
}

export function LiveRide({ notices, panel, accessory }: LiveRideProps): ReactNode {
  const { background } = useColors();
  const { width, height } = useWindowDimensions();
  const isIdle = useRecorderState(({ status }) => status === 'idle');
  const hasMap = useRecorderState(
    ({ ride, locationProblem }) => ride?.type === 'outdoor' && !locationProblem,
  );
  useLeaveOnRideEnd();
  if (isIdle) {
    return (
      <Screen title="Live ride">
        <EmptyState
          icon={Bike}
          title="No ride in progress"
          message="Your live numbers appear here once you start."
        >
          <StartRideButton />
        </EmptyState>
      </Screen>
    );
  }

  const numbers = (
    <>
      <LiveHeader />
      <RideNotices />
      <OptionalPart>{notices}</OptionalPart>
      <FlexArea style={TILE_AREA_STYLE}>
        {(size) => <RideTiles size={size} hasMap={hasMap} />}
      </FlexArea>
    </>
  );
  const sideArea = (
    <FlexArea
      style={SIDE_AREA_STYLE}
      minContentHeight={hasMap ? MIN_MAP_HEIGHT : MIN_LAP_TILE_AREA_HEIGHT}
    >
      {(size) => <OptionalPart>{hasMap ? <LiveMap /> : <LapTiles size={size} />}</OptionalPart>}
    </FlexArea>
  );
  return (
    <SafeAreaView style={{ flex: 1, padding: SPACE.sm, backgroundColor: background }}>
      {width > height ? (
        <Row fill gap="sm" align="stretch">
          <Stack gap="xs" style={{ flex: 1.3 }}>
            {numbers}
            <OptionalPart>{accessory}</OptionalPart>
          </Stack>
          <Stack fill gap="xs" style={{ minWidth: 330 }}>
            <OptionalPart>{panel}</OptionalPart>
            {sideArea}
            <RideControls />
          </Stack>
        </Row>
      ) : (
        <Stack fill gap="xs">
          {numbers}
          <OptionalPart>{panel}</OptionalPart>
          {hasMap && sideArea}
          <OptionalPart>{accessory}</OptionalPart>
          <RideControls />
        </Stack>
      )}
    </SafeAreaView>
  );
}
