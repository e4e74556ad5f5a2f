import 'react-native-gesture-handler/jestSetup';
import { NativeModules } from 'react-native';

// React Native defines these globals at launch; ECharts reads them at import.
Object.assign(globalThis, {
  self: globalThis,
  navigator: { product: 'ReactNative', userAgent: '' },
});

// jest-expo mocks most of Expo's own modules. These are the remaining native libraries.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  isHealthDataAvailable: () => true,
  isObjectTypeAvailable: () => true,
}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-widgets', () => ({
  widgetsDirectory: 'file:///App%20Group/ExpoWidgets/',
  createWidget: jest.fn(() => ({ updateSnapshot: jest.fn(), updateTimeline: jest.fn() })),
  createLiveActivity: jest.fn(() => ({ start: jest.fn(), getInstances: jest.fn(() => []) })),
}));
jest.mock('@cycling/mobile/src/adapters/nativeModules', () => {
  const createModule = (...functionNames) =>
    Object.fromEntries(functionNames.map((name) => [name, jest.fn(async () => {})]));
  const nativeModules = {
    AudioFocus: createModule('requestFocus', 'abandonFocus'),
    BackupExclusion: createModule('excludeDirectory'),
    HrPeripheral: {
      ...createModule('startAdvertising', 'notifySubscribers', 'stopAdvertising'),
      addListener: jest.fn(() => ({ remove: jest.fn() })),
    },
    RideService: createModule('showNotification', 'stopService'),
    WatchLink: {
      ...createModule('publishContext'),
      getInstallation: async () => 'unpaired',
      addListener: () => ({ remove() {} }),
    },
  };
  return { getNativeModule: (name) => nativeModules[name] };
});
jest.mock('react-native-ble-manager', () => ({
  BleState: { Unknown: 'unknown', Unauthorized: 'unauthorized' },
  onCentralManagerWillRestoreState: jest.fn(),
}));
jest.mock('react-native-health-connect', () =>
  jest.requireActual('react-native-health-connect/lib/commonjs/constants'),
);
jest.mock('react-native-share', () => ({}));
NativeModules.AndroidWidget = { getWidgetInfo: async () => [], drawWidgetById: jest.fn() };
for (const name of [
  'RNCDatePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
  'RNCTimePicker',
])
  NativeModules[name] = { dismiss: async () => true };

jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  class MapView extends Component {
    render() {
      return this.props.children;
    }
  }
  return { __esModule: true, default: MapView, Marker: 'Marker', Polyline: 'Polyline' };
});

jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/Documents/SQLite',
  async openDatabaseAsync() {
    const connection = jest.requireActual('../support/sqliteConnection').createSqliteConnection();
    return {
      execAsync: connection.executeScript,
      prepareAsync: async (sql) => ({
        async executeAsync(parameters) {
          const { rows, changeCount } = await connection.execute(sql, parameters);
          return { changes: changeCount, getAllAsync: async () => rows };
        },
        finalizeAsync: async () => {},
      }),
    };
  },
}));
