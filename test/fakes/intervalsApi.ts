import { hash } from 'node:crypto';
import { http, type HttpHandler, HttpResponse } from 'msw';
import { readFormFields } from './readFormFields';

export const INTERVALS_CLIENT = { clientId: '56', clientSecret: 'intervals-client-secret' };

interface IntervalsActivity {
  readonly athleteId: string;
  readonly contentHash: string;
  readonly fields: Record<string, string>;
}

interface IntervalsApi {
  readonly handlers: HttpHandler[];
  readonly activities: IntervalsActivity[];
}

export function createIntervalsError(status: number, error: string): Response {
  return HttpResponse.json({ status, error }, { status });
}

/** The intervals.icu endpoints. "key-ID" is the API key of athlete ID, and ID is its OAuth code. */
export function createIntervalsApi(siteUrl: string): IntervalsApi {
  const activities: IntervalsActivity[] = [];
  const athleteIdsByHeader = new Map<string, string>();

  function authenticateRequest({ headers }: Request): string | undefined {
    const header = headers.get('authorization') ?? '';
    if (!header.startsWith('Basic ')) return athleteIdsByHeader.get(header);
    return /^API_KEY:key-(.+)$/.exec(atob(header.slice('Basic '.length)))?.[1];
  }

  const handlers = [
    http.post(`${siteUrl}/api/oauth/token`, async ({ request }) => {
      const form = new URLSearchParams(await request.text());
      const id = form.get('code');
      if (!id || form.get('client_secret') !== INTERVALS_CLIENT.clientSecret) {
        return createIntervalsError(404, 'Client and/or secret not found');
      }
      athleteIdsByHeader.set(`Bearer token-${id}`, id);
      return HttpResponse.json({
        token_type: 'Bearer',
        access_token: `token-${id}`,
        scope: 'ACTIVITY:WRITE',
        athlete: { id, name: 'Test Athlete' },
      });
    }),

    http.all(`${siteUrl}/api/v1/*`, ({ request }) =>
      authenticateRequest(request) ? undefined : createIntervalsError(401, 'Unauthorized'),
    ),

    http.get(`${siteUrl}/api/v1/athlete/0`, ({ request }) =>
      HttpResponse.json({ id: authenticateRequest(request), name: 'Test Athlete' }),
    ),

    http.delete(`${siteUrl}/api/v1/disconnect-app`, ({ request }) => {
      athleteIdsByHeader.delete(request.headers.get('authorization') ?? '');
      return new HttpResponse();
    }),

    http.post(`${siteUrl}/api/v1/athlete/0/activities`, async ({ request }) => {
      const athleteId = authenticateRequest(request)!;
      const { file } = await readFormFields(request);
      if (!(file instanceof Blob)) return createIntervalsError(422, 'Missing file');
      const contentHash = hash('sha256', Buffer.from(await file.arrayBuffer()));
      const fields = Object.fromEntries(new URL(request.url).searchParams);
      const existingIndex = activities.findIndex(
        (activity) => activity.athleteId === athleteId && activity.contentHash === contentHash,
      );
      const id = `i${existingIndex + 1 || activities.push({ athleteId, contentHash, fields })}`;
      return HttpResponse.json(
        { icu_athlete_id: athleteId, id, activities: [{ icu_athlete_id: athleteId, id }] },
        { status: existingIndex < 0 ? 201 : 200 },
      );
    }),
  ];
  return { handlers, activities };
}
