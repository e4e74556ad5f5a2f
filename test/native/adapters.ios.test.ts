import { runInNewContext } from 'node:vm';
import { createBluetoothCentral } from '@cycling/mobile/src/adapters/bluetoothCentral';
import { openDatabase } from '@cycling/mobile/src/adapters/database';
import { createLockScreen } from '@cycling/mobile/src/adapters/lock-screen/lockScreen';
import { getNativeModule } from '@cycling/mobile/src/adapters/nativeModules';
import { createWidgetPublisher } from '@cycling/mobile/src/adapters/widgets/widgetPublisher';
import * as components from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { createLiveActivity, createWidget } from 'expo-widgets';
import BleManager from 'react-native-ble-manager';
import { RIDE, SNAPSHOT } from './activityFixtures';

/** Evaluates the text that Babel made of a layout, with only the globals of the widget extension. */
function renderLayout(createView, props, environment) {
  const createElement = (type, elementProps) => ({ type, props: elementProps });
  const globals = {
    ...components,
    ...modifiers,
    _jsx: createElement,
    _jsxs: createElement,
    _jsxDEV: createElement,
    _jsxFileName: '',
  };
  return runInNewContext(`(${createView.mock.lastCall[1]})`, globals)(props, environment);
}

/** The text in a tree of elements, in reading order. */
function listTexts(node) {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(listTexts);
  return node ? listTexts(node.props.text ?? node.props.children) : [];
}

function createActivityInstance() {
  return { update: jest.fn(), end: jest.fn() };
}

test('the widget timeline has an entry for each day, then an empty one', async () => {
  const publisher = createWidgetPublisher();
  const widget = createWidget.mock.results.at(-1).value;
  await publisher.publishSnapshot(SNAPSHOT);
  expect(getNativeModule('BackupExclusion').excludeDirectory).toHaveBeenCalledWith(
    '/App Group/Library/Preferences',
  );
  const [entries] = widget.updateTimeline.mock.lastCall;
  for (const widgetFamily of ['systemSmall', 'systemMedium', 'accessoryRectangular']) {
    const renderText = (props) =>
      listTexts(renderLayout(createWidget, props, { widgetFamily })).join(' ');
    expect(entries.map(({ date, props }) => [date.getTime(), renderText(props)])).toEqual([
      [1000, 'Readiness 82 Form +5 Week’s load 320'],
      [2000, 'Form +9 Week’s load 0'],
      [3000, 'Open the app to see your training.'],
    ]);
    expect(renderText({})).toBe('Open the app to see your training.');
  }
  await publisher.publishSnapshot(null);
  expect(widget.updateSnapshot).toHaveBeenCalledWith({ figures: [] });
});

test('the Live Activity shows the ride, and hides readings once it is stale', async () => {
  const lockScreen = createLockScreen();
  const factory = createLiveActivity.mock.results.at(-1).value;
  await lockScreen.showActivity(RIDE);
  const [content, , staleDate] = factory.start.mock.lastCall;
  const renderText = (isStale) =>
    listTexts(renderLayout(createLiveActivity, content, { isStale }).banner).join(' ');
  expect(content.timerStartAtMs).toBe(1_275_000);
  expect(staleDate.getTime()).toBe(5_060_000);
  expect(renderText(false)).toBe('Recording your ride 20.0 mi 152 bpm 210 W');
  expect(renderText(true)).toBe('Open the app to update 20.0 mi – bpm – W');
});

test('a running Live Activity is updated, and a finish ends every instance', async () => {
  const lockScreen = createLockScreen();
  const factory = createLiveActivity.mock.results.at(-1).value;
  const instances = [createActivityInstance(), createActivityInstance()];
  factory.getInstances.mockReturnValue(instances);
  await lockScreen.showActivity({ ...RIDE, status: 'paused' });
  expect(factory.start).not.toHaveBeenCalled();
  const { compactTrailing } = renderLayout(
    createLiveActivity,
    instances[0].update.mock.lastCall[0],
    {},
  );
  expect(listTexts(compactTrailing)).toEqual(['1:02:05']);
  await lockScreen.showActivity({ status: 'hrRecovery' });
  for (const { end } of instances) expect(end).toHaveBeenCalledWith('immediate');
});

test('opening the database excludes its directory from backups', async () => {
  await openDatabase();
  expect(getNativeModule('BackupExclusion').excludeDirectory).toHaveBeenCalledWith(
    '/Documents/SQLite',
  );
});

test.each([
  [true, []],
  [false, [['strap']]],
])('with isRiding %s, Bluetooth restoration disconnects %j', async (isRiding, expectedCalls) => {
  Object.assign(BleManager, {
    start: jest.fn(async () => {}),
    disconnect: jest.fn(),
    checkState: async () => 'on',
    onDidUpdateState: () => ({ remove() {} }),
  });
  createBluetoothCentral({ getItem: async () => 'true' }).registerBackgroundTask(
    async () => isRiding,
  );
  BleManager.onCentralManagerWillRestoreState.mock.lastCall[0]({ peripherals: [{ id: 'strap' }] });
  await new Promise(setImmediate);
  expect(BleManager.start.mock.calls).toEqual([
    [expect.objectContaining({ restoreIdentifierKey: expect.any(String) })],
  ]);
  expect(BleManager.disconnect.mock.calls).toEqual(expectedCalls);
});
