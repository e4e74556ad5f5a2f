import { MAX_UPLOAD_BYTES, MAX_UPLOAD_TITLE_LENGTH, uploadSchema } from '@cycling/api/uploads';
import { UserFacingError } from '@cycling/core/errors';
import { concatBytes } from '@cycling/formats/bytes';
import type { UploadKey } from '../../storage/uploads/schema';
import {
  listUploads,
  type RideUpload,
  saveServerUpload,
  updateUpload,
} from '../../storage/uploads/uploadRepository';
import { ApiError } from '../apiClient';
import type { RiderContext } from '../riderContext';
import { createRideFile } from '../rides/exportRide';

const UPLOAD_TIMEOUT_MS = 120_000;
const TOO_LARGE_REASON = 'The ride is too large to upload.';

/** By HTTP status: the permanent failures, which are not retried. */
const FAILURE_REASONS: Record<number, string> = {
  400: 'The server could not read this ride.',
  409: 'The platform is no longer connected.',
  413: TOO_LARGE_REASON,
};

export function getUploadPath({ platform, rideId }: UploadKey): string {
  return `/v1/uploads/${platform}/${encodeURIComponent(rideId)}`;
}

export function failUpload(
  { store }: RiderContext,
  { rideId, platform }: UploadKey,
  failureReason: string,
): Promise<void> {
  return updateUpload(store, { rideId, platform, status: 'failed', failureReason });
}

async function createUploadBody(context: RiderContext, rideId: string): Promise<Uint8Array> {
  const { gzipInChunks } = await import('@cycling/formats/fileCodecs');
  const { content } = await createRideFile(context, rideId, 'tcx');
  const chunks: Uint8Array[] = [];
  for (const chunk of gzipInChunks(content)) {
    chunks.push(chunk);
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
  return concatBytes(chunks);
}

async function putUpload(
  context: RiderContext,
  upload: RideUpload,
  signal: AbortSignal,
): Promise<void> {
  const { api, store } = context;
  const body = await createUploadBody(context, upload.rideId);
  if (body.length > MAX_UPLOAD_BYTES) return failUpload(context, upload, TOO_LARGE_REASON);
  const currentUploads = await listUploads(store, upload.rideId);
  const wasCancelled = currentUploads.every(({ platform }) => platform !== upload.platform);
  if (wasCancelled) return;

  // Saved first: the request can arrive even though its response is lost.
  await saveServerUpload(store, upload);
  const query = new URLSearchParams({
    title: upload.title.slice(0, MAX_UPLOAD_TITLE_LENGTH),
    isIndoor: String(upload.type !== 'outdoor'),
  });
  const options = { body, signal, timeoutMs: UPLOAD_TIMEOUT_MS };
  const response = await api.sendRequest('PUT', `${getUploadPath(upload)}?${query}`, options);
  await updateUpload(store, uploadSchema.parse(response));
}

function findFailureReason(error: unknown): string | undefined {
  if (error instanceof ApiError) return FAILURE_REASONS[error.status ?? 0];
  return error instanceof UserFacingError ? error.userMessage : undefined;
}

/** Hands a queued ride to the server, which ignores a repeat. Rejects if it should be tried again. */
export function sendUpload(
  context: RiderContext,
  upload: RideUpload,
  signal: AbortSignal,
): Promise<void> {
  return putUpload(context, upload, signal).catch((error: unknown) => {
    const failureReason = findFailureReason(error);
    if (!failureReason) throw error;
    return failUpload(context, upload, failureReason);
  });
}
