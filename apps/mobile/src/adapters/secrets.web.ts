import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../services/keyValueStore';

/** Browsers have no keychain; this is the origin's localStorage. */
export const secrets: KeyValueStore = AsyncStorage;
