import { addNetworkStateListener } from 'expo-network';
import { AppState, Platform } from 'react-native';
import type { AppLifecycle } from '../services/lifecycle';

export const lifecycle: AppLifecycle = {
  hasBackgroundDelivery: Platform.OS !== 'web',
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
  onOnline(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    });
    return () => subscription.remove();
  },
};
