import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.cyclingtracker.mobile';
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_API_KEY;
const ACCENT_COLOR = '#FFD60A';
const APP_GROUP = `group.${APPLICATION_ID}`;

const WIDGET = {
  name: 'Training',
  description: 'Your form, the week’s load and, with Pro, readiness.',
};

const LOCATION_TEXT =
  'Your location draws the route of an outdoor ride and measures its speed and distance, also while the screen is off.';
const BLUETOOTH_TEXT =
  'Bluetooth connects your heart rate strap, power meter and trainer, and broadcasts your heart rate.';

const HEALTH_READ_TEXT =
  'Your sleep, vitals, weight, meals and workouts give your recovery scores and complete your rides. They stay on this device.';
const HEALTH_WRITE_TEXT =
  'Finished rides are saved with their distance and energy, so that your other apps can count them.';

const HEALTH_CONNECT_PERMISSIONS = [
  'READ_DISTANCE',
  'READ_EXERCISE',
  'READ_HEALTH_DATA_HISTORY',
  'READ_HEART_RATE',
  'READ_HEART_RATE_VARIABILITY',
  'READ_NUTRITION',
  'READ_OXYGEN_SATURATION',
  'READ_POWER',
  'READ_RESPIRATORY_RATE',
  'READ_RESTING_HEART_RATE',
  'READ_SKIN_TEMPERATURE',
  'READ_SLEEP',
  'READ_WEIGHT',
  'WRITE_ACTIVE_CALORIES_BURNED',
  'WRITE_DISTANCE',
  'WRITE_EXERCISE',
].map((name) => `android.permission.health.${name}`);

const ANDROID_PERMISSIONS = [
  'BLUETOOTH_ADVERTISE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'FOREGROUND_SERVICE_HEALTH',
  // Of the permissions that allow a health foreground service, only this one needs no prompt.
  'HIGH_SAMPLING_RATE_SENSORS',
  'POST_NOTIFICATIONS',
  'SCHEDULE_EXACT_ALARM',
  'WAKE_LOCK',
].map((name) => `android.permission.${name}`);

const config: ExpoConfig = {
  name: 'Cycling Training Tracker',
  slug: 'cycling-training-tracker',
  version: '1.0.0',
  scheme: ['cyclingtracker', 'cyclingtracker-oauth'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { UIBackgroundModes: ['audio', 'bluetooth-central', 'bluetooth-peripheral'] },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    permissions: [...ANDROID_PERMISSIONS, ...HEALTH_CONNECT_PERMISSIONS],
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      backgroundColor: ACCENT_COLOR,
    },
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: ACCENT_COLOR },
  extra: { hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY) },
  plugins: [
    'expo-font',
    'expo-iap',
    'expo-localization',
    'expo-notifications',
    'expo-sqlite',
    '@react-native-community/datetimepicker',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    './plugins/withoutAndroidBackup',
    [
      'expo-splash-screen',
      { image: './assets/icon-foreground.png', imageWidth: 280, backgroundColor: ACCENT_COLOR },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_TEXT,
        locationAlwaysAndWhenInUsePermission: LOCATION_TEXT,
        locationAlwaysPermission: LOCATION_TEXT,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'react-native-ble-manager',
      { neverForLocation: true, bluetoothAlwaysPermission: BLUETOOTH_TEXT },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription: HEALTH_READ_TEXT,
        NSHealthUpdateUsageDescription: HEALTH_WRITE_TEXT,
        background: false,
      },
    ],
    'react-native-health-connect',
    // Health Connect's client needs Android 8.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
    ['react-native-share', {}],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APPLICATION_ID}.widgets`,
        groupIdentifier: APP_GROUP,
        frequentUpdates: true,
        widgets: [
          {
            ...WIDGET,
            displayName: WIDGET.name,
            ios: { supportedFamilies: ['systemSmall', 'systemMedium', 'accessoryRectangular'] },
          },
        ],
      },
    ],
    '@bacons/apple-targets',
    [
      'react-native-android-widget',
      {
        fonts: [
          require.resolve('@expo-google-fonts/barlow/600SemiBold/Barlow_600SemiBold.ttf'),
          require.resolve('@expo-google-fonts/barlow-condensed/700Bold/BarlowCondensed_700Bold.ttf'),
        ],
        widgets: [
          {
            ...WIDGET,
            label: WIDGET.name,
            minWidth: '250dp',
            minHeight: '60dp',
            targetCellWidth: 4,
            targetCellHeight: 1,
            resizeMode: 'horizontal|vertical',
            // Turns the widget to the new day while the app is closed.
            updatePeriodMillis: 3_600_000,
          },
        ],
      },
    ],
  ],
};

export default config;
