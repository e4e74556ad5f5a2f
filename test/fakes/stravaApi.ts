import { hash, randomUUID } from 'node:crypto';
import { http, type HttpHandler, HttpResponse } from 'msw';
import { readFormFields } from './readFormFields';

export const STRAVA_CLIENT = { clientId: '1234', clientSecret: 'strava-client-secret' };

interface StravaGrant {
  accessToken: string;
  refreshToken: string;
}

interface StravaActivity {
  readonly athleteId: string;
  readonly contentHash: string;
  readonly fields: Record<string, string | Blob>;
}

interface StravaApi {
  readonly handlers: HttpHandler[];
  readonly activities: StravaActivity[];
  /** By athlete id, which is the authorization code. */
  readonly grants: Map<string, StravaGrant>;
}

export function createStravaFault(
  status: number,
  resource: string,
  field: string,
  code = 'invalid',
): Response {
  const messages: Record<number, string> = {
    400: 'Bad Request',
    401: 'Authorization Error',
    403: 'Forbidden',
    404: 'Record Not Found',
    429: 'Rate Limit Exceeded',
  };
  return HttpResponse.json(
    { message: messages[status], errors: [{ resource, field, code }] },
    { status },
  );
}

export function createStravaUpload(uploadId: number, fields: object = {}): object {
  const status = 'Your activity is still being processed.';
  return {
    id: uploadId,
    id_str: String(uploadId),
    error: null,
    status,
    activity_id: null,
    ...fields,
  };
}

/**
 * Strava's OAuth and upload endpoints. Each refresh rotates both tokens. The code "invalid" is
 * refused, and a code that starts with "expired" yields an access token that is already expired.
 */
export function createStravaApi(siteUrl: string): StravaApi {
  const activities: StravaActivity[] = [];
  const grants = new Map<string, StravaGrant>();
  const uploadResults: object[] = [];

  const findAthleteId = (field: keyof StravaGrant, token: unknown): string | undefined =>
    [...grants].find(([, grant]) => grant[field] === token)?.[0];
  const authenticateRequest = ({ headers }: Request): string | undefined =>
    findAthleteId('accessToken', headers.get('authorization')?.replace('Bearer ', ''));

  function issueTokens(athleteId: string, lifetimeSec: number, fields: object = {}): Response {
    const grant = { accessToken: randomUUID(), refreshToken: randomUUID() };
    grants.set(athleteId, grant);
    return HttpResponse.json({
      token_type: 'Bearer',
      access_token: grant.accessToken,
      refresh_token: grant.refreshToken,
      expires_at: Math.floor(Date.now() / 1000) + lifetimeSec,
      expires_in: lifetimeSec,
      ...fields,
    });
  }

  function processFile(activity: StravaActivity): object {
    const existingIndex = activities.findIndex(
      ({ athleteId, contentHash }) =>
        athleteId === activity.athleteId && contentHash === activity.contentHash,
    );
    if (existingIndex < 0)
      return { status: 'Your activity is ready.', activity_id: activities.push(activity) };
    return {
      status: 'There was an error processing your activity.',
      error: `ride.tcx duplicate of <a href='/activities/${existingIndex + 1}' target='_blank'>Ride</a>`,
    };
  }

  const handlers = [
    http.post(`${siteUrl}/oauth/token`, async ({ request }) => {
      const form = new URLSearchParams(await request.text());
      if (form.get('client_secret') !== STRAVA_CLIENT.clientSecret) {
        return createStravaFault(401, 'Application', '');
      }
      if (form.get('grant_type') === 'refresh_token') {
        const athleteId = findAthleteId('refreshToken', form.get('refresh_token'));
        return athleteId
          ? issueTokens(athleteId, 21_600)
          : createStravaFault(400, 'RefreshToken', 'refresh_token');
      }
      const code = form.get('code') ?? 'invalid';
      if (code === 'invalid') return createStravaFault(400, 'AuthorizationCode', 'code');
      const athlete = { id: 1, firstname: 'Test', lastname: 'Athlete' };
      return issueTokens(code, code.startsWith('expired') ? 0 : 21_600, { athlete });
    }),

    http.post(`${siteUrl}/oauth/revoke`, async ({ request }) => {
      const expectedHeader = `Basic ${btoa(`${STRAVA_CLIENT.clientId}:${STRAVA_CLIENT.clientSecret}`)}`;
      if (request.headers.get('authorization') !== expectedHeader) {
        return createStravaFault(401, 'Application', '');
      }
      const token = new URLSearchParams(await request.text()).get('token');
      grants.delete(findAthleteId('refreshToken', token) ?? '');
      return new HttpResponse();
    }),

    http.post(`${siteUrl}/api/v3/uploads`, async ({ request }) => {
      const athleteId = authenticateRequest(request);
      if (!athleteId) return createStravaFault(401, 'Athlete', 'access_token');
      const { file, ...fields } = await readFormFields(request);
      if (!(file instanceof Blob) || !fields.data_type)
        return createStravaFault(400, 'Upload', 'data');
      const contentHash = hash('sha256', Buffer.from(await file.arrayBuffer()));
      const uploadId = uploadResults.push(processFile({ athleteId, contentHash, fields }));
      return HttpResponse.json(createStravaUpload(uploadId), { status: 201 });
    }),

    http.get(`${siteUrl}/api/v3/uploads/:uploadId`, ({ request, params }) => {
      if (!authenticateRequest(request)) return createStravaFault(401, 'Athlete', 'access_token');
      const uploadId = Number(params.uploadId);
      const result = uploadResults[uploadId - 1];
      return result
        ? HttpResponse.json(createStravaUpload(uploadId, result))
        : createStravaFault(404, 'Upload', 'id');
    }),
  ];
  return { handlers, activities, grants };
}
