import type { Observable } from '@cycling/core/observable';
import type { Services } from '../services/services';
import type { RiderSession } from './riderSession';

export type RuntimeState =
  | { readonly status: 'starting' | 'signedOut' }
  | { readonly status: 'failed'; readonly error: unknown }
  | { readonly status: 'signedIn'; readonly session: RiderSession; readonly sessionNumber: number };

export interface Runtime {
  readonly services: Services;
  readonly state: Observable<RuntimeState>;
  /** Waits for start-up. Null when nobody is signed in or start-up failed. */
  getSession(): Promise<RiderSession | null>;
  retryStart(): Promise<void>;
  requestSignInCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  /** Keeps the rider's records on the device. */
  signOut(): Promise<void>;
  /** Deletes the rider's records on this device and stays signed in. */
  deleteLocalData(): Promise<void>;
  /** Deletes the account on the server, then the records on this device. */
  deleteAccount(): Promise<void>;
}
