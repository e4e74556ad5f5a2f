import { audioDucker } from '@cycling/mobile/src/adapters/audioDucker';
import { createHrPeripheral } from '@cycling/mobile/src/adapters/hrPeripheral';
import { createLockScreen } from '@cycling/mobile/src/adapters/lock-screen/lockScreen';
import { getNativeModule } from '@cycling/mobile/src/adapters/nativeModules';
import { createWidgetPublisher } from '@cycling/mobile/src/adapters/widgets/widgetPublisher';
import { AppRegistry, NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { RIDE, SNAPSHOT } from './activityFixtures';

afterEach(() => jest.restoreAllMocks());

function captureHeadlessTask(service) {
  const registration = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
  service.registerBackgroundTask();
  return registration.mock.lastCall[1]();
}

function listWidgetTexts({ props, children }) {
  return props.text ?? children.flatMap(listWidgetTexts);
}

test.each([
  [RIDE, true, { text: '20.0 mi · 152 bpm · 210 W', timerStartAtMs: 1_275_000 }],
  [
    { ...RIDE, status: 'paused', distanceM: null, powerW: null },
    false,
    { title: 'Ride paused', text: '1:02:05 · 152 bpm', timerStartAtMs: null },
  ],
  [{ status: 'broadcast' }, true, { url: 'cyclingtracker://broadcast', timerStartAtMs: null }],
])(
  'the notification of activity %# has its figures and service type',
  async (activity, hasBluetoothPermission, expectedContent) => {
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(hasBluetoothPermission);
    await createLockScreen().showActivity(activity);
    expect(getNativeModule('RideService').showNotification).toHaveBeenLastCalledWith(
      expect.objectContaining(expectedContent),
      hasBluetoothPermission,
    );
  },
);

test('the headless task is pending until the activity ends, and a late one ends at once', async () => {
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  const lockScreen = createLockScreen();
  const runTask = captureHeadlessTask(lockScreen);
  const onTaskEnd = jest.fn();
  await lockScreen.showActivity(RIDE);
  const task = runTask().then(onTaskEnd);
  await lockScreen.showActivity({ status: 'hrRecovery' });
  await new Promise(setImmediate);
  expect(onTaskEnd).not.toHaveBeenCalled();
  await lockScreen.endActivity();
  await Promise.all([task, runTask()]);
  expect(getNativeModule('RideService').stopService).toHaveBeenCalled();
});

test('the widget task draws the current day of the stored snapshot', async () => {
  const publisher = createWidgetPublisher();
  const runTask = captureHeadlessTask(publisher);
  async function drawWidget(nowMs) {
    jest.spyOn(Date, 'now').mockReturnValue(nowMs);
    await runTask({ widgetAction: 'WIDGET_UPDATE' });
    return listWidgetTexts(NativeModules.AndroidWidget.drawWidgetById.mock.lastCall[0].dark).join(
      ' ',
    );
  }
  await publisher.publishSnapshot(SNAPSHOT);
  expect(await drawWidget(1999)).toBe('Readiness 82 Form +5 Week’s load 320');
  expect(await drawWidget(2000)).toBe('Form +9 Week’s load 0');
  await publisher.publishSnapshot(null);
  expect(await drawWidget(2000)).toBe('Open the app to see your training.');
});

test('a refused permission is reported without advertising', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockResolvedValue({ advertise: 'denied', connect: 'granted' });
  const onState = jest.fn();
  await createHrPeripheral().startAdvertising('Name', onState);
  expect(onState).toHaveBeenCalledWith(expect.objectContaining({ status: 'unauthorized' }));
  expect(getNativeModule('HrPeripheral').startAdvertising).not.toHaveBeenCalled();
});

test('a cue takes the audio focus only to duck other apps', async () => {
  const { requestFocus, abandonFocus } = getNativeModule('AudioFocus');
  await audioDucker.acquireAudio({ ducksOthers: false });
  expect(requestFocus).not.toHaveBeenCalled();
  await audioDucker.acquireAudio({ ducksOthers: true });
  await audioDucker.releaseAudio();
  expect(requestFocus).toHaveBeenCalledTimes(1);
  expect(abandonFocus).toHaveBeenCalledTimes(1);
});
