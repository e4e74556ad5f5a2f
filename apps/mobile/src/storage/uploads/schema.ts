import type { Platform } from '@cycling/api/connections';
import type { Upload } from '@cycling/api/uploads';

export interface UploadKey {
  readonly rideId: string;
  readonly platform: Platform;
}

/** `queued` waits on the device; the other statuses are the server's. */
export type UploadState = Omit<Upload, 'status'> & { readonly status: 'queued' | Upload['status'] };

export interface UploadTables {
  upload: UploadState & { userId: string; isAutomatic: 0 | 1 };
  /**
   * A file that the server may hold. It outlives its ride: a row without an `upload` row is a
   * cancellation that the server has not received.
   */
  serverUpload: UploadKey & { userId: string };
}

export const UPLOAD_SCHEMA_V1 = `
create table upload (
  userId text not null references account on delete cascade,
  rideId text not null,
  platform text not null,
  status text not null,
  isAutomatic integer not null,
  activityUrl text,
  failureReason text,
  primary key (userId, rideId, platform),
  foreign key (userId, rideId) references ride on delete cascade
) strict;
create index uploadByStatus on upload (userId, status);

create table serverUpload (
  userId text not null references account on delete cascade,
  rideId text not null,
  platform text not null,
  primary key (userId, rideId, platform)
) strict, without rowid;
`;
