import { readWholeFile } from '@cycling/formats/inputFile';
import { useObservable } from '@cycling/mobile/src/context/useObservable';
import type { FilePicker } from '@cycling/mobile/src/services/files';
import { ErrorBanner } from '@cycling/mobile/src/ui/Banner';
import { Button } from '@cycling/mobile/src/ui/Button';
import { Choice } from '@cycling/mobile/src/ui/Choice';
import { Stack } from '@cycling/mobile/src/ui/layout';
import { SwitchRow } from '@cycling/mobile/src/ui/ListRow';
import { Section } from '@cycling/mobile/src/ui/Section';
import type { FakePermissionSource } from '@cycling/test/fakes/permission';
import { type ReactNode, useState } from 'react';
import type { RideSimulator } from '../simulator/rideSimulator';
import { SIMULATED_SENSOR_IDS, SIMULATED_SENSORS } from '../simulator/simulatedSensors';
import type { SimulatorProps } from './SimulatorControls';

const EFFORT_OPTIONS = [110, 170, 240, 400].map((value) => ({ value, label: `${value} W` }));
const GOOD_ACCURACY_M = 5;
const POOR_ACCURACY_M = 50;

function ReplayButton({
  simulator,
  filePicker,
}: {
  readonly simulator: RideSimulator;
  readonly filePicker: FilePicker;
}): ReactNode {
  const isReplaying = useObservable(simulator.isReplaying);
  const [error, setError] = useState<unknown>(null);

  async function replayFile(): Promise<void> {
    setError(null);
    const [file] = await filePicker.pickFiles({ multiple: false });
    if (!file) return;
    const { decodeRideFile } = await import('@cycling/formats/rides/decodeRideFile');
    simulator.replayRide(decodeRideFile(await readWholeFile(file))[0].streams);
  }

  return (
    <>
      <ErrorBanner error={error} />
      <Button
        variant="secondary"
        size="small"
        label={isReplaying ? 'Cancel the replay' : 'Replay a ride file'}
        onPress={() => (isReplaying ? simulator.replayRide(null) : replayFile().catch(setError))}
      />
    </>
  );
}

function PermissionSwitch({
  title,
  source,
}: {
  readonly title: string;
  readonly source: FakePermissionSource;
}): ReactNode {
  return (
    <SwitchRow
      title={title}
      value={useObservable(source.permission) !== 'denied'}
      onChange={(isAllowed) => source.permission.setValue(isAllowed ? 'granted' : 'denied')}
    />
  );
}

export function RideControls({ runtime, standIns }: SimulatorProps): ReactNode {
  const { rideSimulator, locationSource, sensorSource } = standIns;
  const { updateControls } = rideSimulator;
  const { effortW, isSteady, isStopped, offSensorIds, gpsAccuracyM } = useObservable(
    rideSimulator.controls,
  );
  return (
    <>
      <Section title="Rider">
        <Stack gap="none">
          <Choice
            label="Effort"
            options={EFFORT_OPTIONS}
            value={effortW}
            onChange={(value) => updateControls({ effortW: value, isStopped: false })}
          />
          <SwitchRow
            title="Steady power"
            value={isSteady}
            onChange={(value) => updateControls({ isSteady: value })}
          />
          <SwitchRow
            title="Stopped"
            value={isStopped}
            onChange={(value) => updateControls({ isStopped: value })}
          />
        </Stack>
        <ReplayButton simulator={rideSimulator} filePicker={runtime.services.filePicker} />
      </Section>
      <Section title="Signals" gap="none">
        {SIMULATED_SENSOR_IDS.map((sensorId) => (
          <SwitchRow
            key={sensorId}
            title={`${SIMULATED_SENSORS[sensorId].name} on`}
            value={!offSensorIds.includes(sensorId)}
            onChange={(isOn) =>
              updateControls({
                offSensorIds: isOn
                  ? offSensorIds.filter((id) => id !== sensorId)
                  : [...offSensorIds, sensorId],
              })
            }
          />
        ))}
        <SwitchRow
          title="Accurate GPS"
          value={gpsAccuracyM === GOOD_ACCURACY_M}
          onChange={(isAccurate) =>
            updateControls({ gpsAccuracyM: isAccurate ? GOOD_ACCURACY_M : POOR_ACCURACY_M })
          }
        />
        <PermissionSwitch title="Location allowed" source={locationSource} />
        <PermissionSwitch title="Bluetooth allowed" source={sensorSource} />
      </Section>
    </>
  );
}
