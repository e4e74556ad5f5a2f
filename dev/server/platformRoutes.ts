import { randomUUID } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import { type Platform, PLATFORM_NAMES } from '@cycling/api/connections';
import type { Server } from '@cycling/server/context';
import { HttpError } from '@cycling/server/http/errors';
import type { UploadResult } from '@cycling/server/platforms/platformUploader';
import type { FakeUploader } from '@cycling/test/fakes/fakeUploader';

function renderConsentPage(platform: Platform, state: string): string {
  const code = randomUUID();
  const renderLink = (label: string, parameters: Record<string, string>): string =>
    `<p><a href="/v1/oauth/callback?${new URLSearchParams({ ...parameters, state })}">${label}</a>`;
  return `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width">
    <title>${PLATFORM_NAMES[platform]} stand-in</title>
    <body style="font: 18px system-ui; margin: 2em">
    <h1>${PLATFORM_NAMES[platform]} stand-in</h1>
    <p>This page replaces the platform in development. Uploads stay in the dev server's memory.
    ${renderLink('Authorize', { code, scope: 'upload' })}
    ${renderLink('Decline the upload permission', { code, scope: 'read' })}
    ${renderLink('Cancel', { error: 'access_denied' })}`;
}

/** The pages of a stand-in platform, and the routes by which tests read and script it. */
export function registerPlatformRoutes(
  server: Server,
  platform: Platform,
  uploader: FakeUploader,
): void {
  const basePath = `/dev/platforms/${platform}`;

  // Without a file extension, the app's service worker would answer with index.html.
  server.get<{ Querystring: { state: string } }>(`${basePath}/authorize.html`, ({ query }, reply) =>
    reply.type('text/html; charset=utf-8').send(renderConsentPage(platform, query.state)),
  );

  server.get<{ Params: { rideId: string } }>(
    `${basePath}/activities/:rideId`,
    async ({ params }) => {
      const upload = uploader.uploads.find(({ rideId }) => rideId === params.rideId);
      if (!upload)
        throw new HttpError('not_found', 'rideId was not uploaded since the server started');
      return gunzipSync(upload.content).toString();
    },
  );

  server.get<{ Params: { athleteId: string } }>(
    `${basePath}/athletes/:athleteId`,
    async ({ params }) => ({
      isRevoked: uploader.revokedAthleteIds.includes(params.athleteId),
      uploads: uploader.uploads
        .filter(({ athleteId }) => athleteId === params.athleteId)
        .map(({ rideId, title, isIndoor }) => ({ rideId, title, isIndoor })),
    }),
  );

  server.put<{ Params: { athleteId: string }; Body: UploadResult[] }>(
    `${basePath}/athletes/:athleteId/results`,
    ({ params, body }, reply) => {
      uploader.scriptedResults.set(params.athleteId, body);
      return reply.code(204).send();
    },
  );
}
