import type { AuthorizationBrowser } from './authorization';

/** What the Spotify client needs from the platform. */
export interface SpotifyGateway extends AuthorizationBrowser {
  readonly clientId: string;
  /** SHA-256 in Base64. */
  hashText(text: string): Promise<string>;
  sendRequest(url: string, init: RequestInit): Promise<Response>;
}
