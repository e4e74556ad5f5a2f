import type { RideType } from '@cycling/core/rides/streams';
import { StackActions, useNavigation } from '@react-navigation/native';
import Bike from 'lucide-react-native/icons/bike';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';
import { useSession } from '../../context/runtimeContext';
import { SYSTEM_SETTING_QUERY_OPTIONS } from '../../context/systemSettingQuery';
import { useRiderMutation } from '../../context/useRiderMutation';
import { useRiderQuery } from '../../context/useRiderQuery';
import { useSetting } from '../../context/useSetting';
import type { PermissionStatus } from '../../services/permission';
import {
  AUTO_PAUSE_SETTING,
  LAST_RIDE_TYPE_SETTING,
} from '../../storage/recording/recordingRepository';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { EmptyState } from '../../ui/EmptyState';
import { Stack } from '../../ui/layout';
import { SwitchRow } from '../../ui/ListRow';
import { RIDE_TYPE_OPTIONS } from '../../ui/rideTypes';
import { Screen } from '../../ui/Screen';
import type { RideOptions } from '../../use-cases/recording/recording';
import type { RiderContext } from '../../use-cases/riderContext';
import type { RiderSession } from '../../use-cases/riderSession';
import { LocationNotice } from './LocationNotice';

function loadLocationPermission({ services }: RiderContext): Promise<PermissionStatus> {
  return services.locationSource.getPermission();
}

function startFreeRide({ recorder }: RiderSession, options: RideOptions): Promise<string> {
  return recorder.startRide(options);
}

function OutdoorOptions(): ReactNode {
  const [hasAutoPause = AUTO_PAUSE_SETTING.defaultValue, setHasAutoPause] =
    useSetting(AUTO_PAUSE_SETTING);
  const { data: permission } = useRiderQuery(
    loadLocationPermission,
    [],
    SYSTEM_SETTING_QUERY_OPTIONS,
  );
  return (
    <>
      {permission === 'denied' && <LocationNotice problem="denied" />}
      <SwitchRow
        icon={CirclePause}
        title="Auto-pause"
        subtitle="Stops the clock while you stand still"
        value={hasAutoPause}
        onChange={setHasAutoPause}
      />
    </>
  );
}

interface RideSetupProps {
  /** The type of the last ride by default. */
  readonly initialType?: RideType;
  /** The use case behind the start button. It resolves to null where it started no ride. */
  readonly startRide?: (session: RiderSession, options: RideOptions) => Promise<string | null>;
  /** Further sections. */
  readonly children: (rideType: RideType) => ReactNode;
}

export function RideSetup({
  initialType,
  startRide = startFreeRide,
  children,
}: RideSetupProps): ReactNode {
  const navigation = useNavigation();
  const { recorder } = useSession();
  const [wasRiding] = useState(() => recorder.getState().status !== 'idle');
  const [lastType] = useSetting(LAST_RIDE_TYPE_SETTING);
  const [chosenType, setChosenType] = useState(initialType);
  const type = chosenType ?? lastType;
  const openLiveRide = (): void => navigation.dispatch(StackActions.replace('LiveRide'));
  const start = useRiderMutation(startRide, (rideId) => rideId !== null && openLiveRide());

  if (wasRiding) {
    return (
      <Screen title="Ride setup">
        <EmptyState
          icon={Bike}
          title="A ride is in progress"
          message="Finish it before you start another one."
        >
          <Button label="Open ride" onPress={openLiveRide} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title="Ride setup"
      footer={
        type && (
          <Button
            size="large"
            icon={Play}
            label="Start"
            isBusy={start.isPending}
            onPress={() => start.run({ type })}
          />
        )
      }
    >
      <Stack gap="sm">
        <Choice
          label="Ride type"
          options={RIDE_TYPE_OPTIONS}
          value={type ?? null}
          onChange={setChosenType}
        />
        {type === 'outdoor' && <OutdoorOptions />}
      </Stack>
      {type && children(type)}
    </Screen>
  );
}
