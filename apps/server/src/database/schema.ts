import type { AccountEntitlement, Store } from '@cycling/api/account';
import type { Platform } from '@cycling/api/connections';
import type { Upload } from '@cycling/api/uploads';
import type { Generated, Kysely } from 'kysely';

export interface Tables {
  users: { id: Generated<string>; email: string };
  signInCodes: { emailHash: string; codeHash: string; attemptCount: number; expiresAt: Date };
  sessions: { tokenHash: Buffer; userId: string; lastUsedAt: Generated<Date> };
  rateLimits: { key: string; points: number; expire: number | null };
  oauthStates: {
    stateHash: Buffer;
    userId: string;
    platform: Platform;
    returnUrl: string;
    expiresAt: Date;
  };
  connections: {
    userId: string;
    platform: Platform;
    encryptedCredentials: string;
    athleteName: string | null;
    autoUpload: Generated<boolean>;
    isRevoked: boolean;
  };
  uploads: Upload & {
    id: Generated<string>;
    userId: string;
    title: string;
    isIndoor: boolean;
    /** Null once the upload is no longer pending. */
    content: Buffer<ArrayBuffer> | null;
    attemptCount: number;
    nextAttemptAt: Date;
    /** When a job was last added for the current attempt. */
    dispatchedAt: Date | null;
    /** Set while the platform processes the file. */
    platformUploadId: string | null;
    createdAt: Date;
  };
  /** Rate-limit windows. Strava counts status polls separately from uploads. */
  platformPauses: { platform: Platform; isPolling: boolean; resumeAt: Date };
  purchases: {
    referenceHash: string;
    userId: string;
    store: Store;
    encryptedReference: string;
    status: AccountEntitlement['status'];
    expiresAt: Date | null;
    nextCheckAt: Date;
  };
}

export type Database = Kysely<Tables>;
