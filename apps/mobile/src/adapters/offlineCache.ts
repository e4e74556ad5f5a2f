import { Platform } from 'react-native';

/** Registers the service worker that `npm run build` generates, so the web app launches offline. */
export function registerOfflineCache(): void {
  if (Platform.OS !== 'web' || !isSecureContext) return;
  navigator.serviceWorker.register('/sw.js').catch(console.warn);
}
