import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.cyclingtracker.mobile';
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_API_KEY;
const ACCENT_COLOR = '#FFD60A';

const LOCATION_TEXT =
  'Your location draws the route of an outdoor ride and measures its speed and distance, also while the screen is off.';
const BLUETOOTH_TEXT =
  'Bluetooth connects your heart rate strap, power meter and trainer, and broadcasts your heart rate.';

const config: ExpoConfig = {
  name: 'Cycling Training Tracker',
  slug: 'cycling-training-tracker',
  version: '1.0.0',
  scheme: ['cyclingtracker', 'cyclingtracker-oauth'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { UIBackgroundModes: ['audio', 'bluetooth-central'] },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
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
    ['expo-secure-store', { faceIDPermission: false }],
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
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
    ['react-native-share', {}],
  ],
};

export default config;
