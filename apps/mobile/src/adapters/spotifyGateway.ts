import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync } from 'expo-crypto';
import type { SpotifyGateway } from '../services/spotify';
import { authorizationBrowser } from './authorizationBrowser';

export function hashText(text: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, text, { encoding: CryptoEncoding.BASE64 });
}

/** Null in a build without a Spotify client id. */
export function createSpotifyGateway(): SpotifyGateway | null {
  const clientId = process.env.EXPO_PUBLIC_SPOTIFY_CLIENT_ID;
  if (!clientId) return null;
  return {
    ...authorizationBrowser,
    clientId,
    hashText,
    sendRequest: (url, init) => fetch(url, init),
  };
}
