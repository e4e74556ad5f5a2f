import { z } from 'zod';
import { createResponseError, fetchUpstream, parseBody } from '../http/upstream';
import {
  createFileForm,
  type PlatformUploader,
  type UploadOutcome,
  type UploadResult,
} from './platformUploader';
import { createStravaOAuth, type StravaOptions } from './stravaOAuth';
import { findPauseEndMs, POLL_LIMIT_HEADERS, UPLOAD_LIMIT_HEADERS } from './stravaRateLimit';

/** An Upload, or a Fault with its `message`. */
const bodySchema = z.object({
  id_str: z.string().nullish(),
  activity_id: z.number().nullish(),
  error: z.string().nullish(),
  status: z.string().nullish(),
  message: z.string().nullish(),
});

/** Matches "duplicate of activity 123" and "duplicate of <a href='/activities/123'>". */
const DUPLICATE_ERROR = /duplicate of(?:.*?activit(?:y |ies\/)(\d+))?/i;

export function createStravaUploader(options: StravaOptions): PlatformUploader {
  const createDelivery = (activityId: string | number | undefined): UploadOutcome => ({
    type: 'delivered',
    activityUrl: activityId ? `${options.siteUrl}/activities/${activityId}` : null,
  });

  async function parseOutcome(response: Response): Promise<UploadOutcome> {
    const body = (await parseBody(response, bodySchema)) ?? {};
    if (response.status === 401) return { type: 'unauthorized' };
    if (response.status === 429) return { type: 'unavailable' };
    if (body.activity_id) return createDelivery(body.activity_id);
    // 403 is left out: it means that the application is inactive, which its operator can correct.
    const isRefused = [400, 413, 422].includes(response.status);
    if (!response.ok && !isRefused) throw createResponseError(response);

    const reason = body.error ?? (isRefused ? (body.message ?? response.statusText) : null);
    const duplicateMatch = DUPLICATE_ERROR.exec(reason ?? '');
    if (duplicateMatch) return createDelivery(duplicateMatch[1]);
    if (reason !== null) return { type: 'rejected', reason: reason.replace(/<[^>]*>/g, '') };
    if (body.status?.includes('deleted')) return { type: 'rejected', reason: body.status };
    if (body.id_str) return { type: 'processing', platformUploadId: body.id_str };
    throw createResponseError(response);
  }

  async function parseResult(response: Response, limitHeaders: string[]): Promise<UploadResult> {
    const pauseUntilMs = findPauseEndMs(response, limitHeaders, Date.now());
    return { ...(await parseOutcome(response)), pauseUntilMs };
  }

  return {
    ...createStravaOAuth(options),
    async uploadRide({ accessToken }, file) {
      const form = createFileForm(file);
      form.set('data_type', 'tcx.gz');
      form.set('external_id', file.rideId);
      form.set('name', file.title);
      if (file.isIndoor) form.set('trainer', '1');
      const response = await fetchUpstream(`${options.apiUrl}/uploads`, {
        method: 'POST',
        headers: { authorization: `Bearer ${accessToken}` },
        body: form,
      });
      return parseResult(response, UPLOAD_LIMIT_HEADERS);
    },
    async pollUpload({ accessToken }, platformUploadId) {
      const response = await fetchUpstream(`${options.apiUrl}/uploads/${platformUploadId}`, {
        headers: { authorization: `Bearer ${accessToken}` },
      });
      if (response.status === 404) return { type: 'missing' };
      return parseResult(response, POLL_LIMIT_HEADERS);
    },
  };
}
