import type { ExpoConfig } from 'expo/config';

/** Serves JavaScript only. A phone's development client is built from apps/mobile. */
const config: ExpoConfig = {
  name: 'Cycling Training Tracker (dev)',
  slug: 'cycling-training-tracker',
  scheme: 'cyclingtracker',
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: '../apps/mobile/assets/icon.png' },
  extra: { hasGoogleMapsKey: Boolean(process.env.GOOGLE_MAPS_API_KEY) },
};

export default config;
