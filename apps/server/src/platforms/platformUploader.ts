export interface Credentials {
  readonly accessToken: string;
  /** True if `accessToken` is a personal API key. */
  readonly isApiKey?: boolean;
  readonly refreshToken?: string;
  readonly expiresAtMs?: number;
}

export interface Grant {
  readonly credentials: Credentials;
  readonly athleteName: string | null;
  /** False if the athlete declined the scope that uploads need. */
  readonly canUpload: boolean;
}

export interface OAuthClient {
  readonly clientId: string;
  readonly clientSecret: string;
}

export interface OAuthAuthenticator {
  readonly method: 'oauth';
  createAuthorizationUrl(request: {
    state: string;
    redirectUrl: string;
    isNative: boolean;
  }): string;
  /** `scope` is the callback's parameter. Null if the platform refuses `code`. */
  exchangeCode(code: string, scope: string | undefined): Promise<Grant | null>;
}

export interface ApiKeyAuthenticator {
  readonly method: 'apiKey';
  /** Null if the platform refuses `apiKey`. */
  verifyApiKey(apiKey: string): Promise<Grant | null>;
}

export interface RideFile {
  readonly rideId: string;
  readonly title: string;
  readonly isIndoor: boolean;
  /** Gzipped TCX. */
  readonly content: Uint8Array<ArrayBuffer>;
}

export type UploadOutcome =
  | { readonly type: 'delivered'; readonly activityUrl: string | null }
  | { readonly type: 'processing'; readonly platformUploadId: string }
  | { readonly type: 'rejected'; readonly reason: string }
  /** The platform does not know the polled id, so the file must be sent again. */
  | { readonly type: 'missing' }
  | { readonly type: 'unauthorized' }
  | { readonly type: 'unavailable' };

/** `pauseUntilMs` is the end of an exhausted rate-limit window, which all accounts share. */
export type UploadResult = UploadOutcome & { readonly pauseUntilMs?: number };

/** Every method rejects with an `UpstreamError` on a failure that is worth a retry. */
export interface PlatformUploader {
  readonly authenticator: OAuthAuthenticator | ApiKeyAuthenticator;
  /** Sending a file again reports its existing activity as delivered. */
  uploadRide(credentials: Credentials, file: RideFile): Promise<UploadResult>;
  /** Present on platforms that process files asynchronously. */
  pollUpload?(credentials: Credentials, platformUploadId: string): Promise<UploadResult>;
  /** Present on platforms whose tokens expire. Null if the grant was revoked. */
  refreshCredentials?(credentials: Credentials): Promise<Credentials | null>;
  revokeCredentials(credentials: Credentials): Promise<void>;
}

export function createFileForm({ rideId, content }: RideFile): FormData {
  const form = new FormData();
  form.set('file', new Blob([content]), `${rideId}.tcx.gz`);
  return form;
}
