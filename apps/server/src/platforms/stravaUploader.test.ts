import {
  createStravaApi,
  createStravaFault,
  createStravaUpload,
  STRAVA_CLIENT,
} from '@cycling/test/fakes/stravaApi';
import { mockNetwork } from '@cycling/test/support/mockNetwork';
import { http, HttpResponse } from 'msw';
import { expect, test } from 'vitest';
import { UpstreamError } from '../http/upstream';
import { findPauseEndMs, POLL_LIMIT_HEADERS, UPLOAD_LIMIT_HEADERS } from './stravaRateLimit';
import { createStravaUploader } from './stravaUploader';

const siteUrl = 'https://strava.test';
const options = { ...STRAVA_CLIENT, siteUrl, apiUrl: `${siteUrl}/api/v3` };
const strava = createStravaApi(siteUrl);
const network = mockNetwork(strava.handlers);
const uploader = createStravaUploader(options);
const file = {
  rideId: 'ride-1',
  title: 'Col "d\'Izoard" & <back>',
  isIndoor: true,
  content: Buffer.from('tcx'),
};
const connectAthlete = async (code) =>
  (await uploader.authenticator.exchangeCode(code, 'activity:write')).credentials;

function uploadWithResponse(response) {
  network.use(http.post(`${options.apiUrl}/uploads`, () => response));
  return uploader.uploadRide({ accessToken: 'token' }, file);
}

test('a file that is sent twice is polled to one activity', async () => {
  const credentials = await connectAthlete('athlete-1');
  for (const platformUploadId of ['1', '2']) {
    expect(await uploader.uploadRide(credentials, file)).toEqual({
      type: 'processing',
      platformUploadId,
    });
    expect(await uploader.pollUpload(credentials, platformUploadId)).toEqual({
      type: 'delivered',
      activityUrl: `${siteUrl}/activities/1`,
    });
  }
  expect(strava.activities.map(({ fields }) => fields)).toEqual([
    { data_type: 'tcx.gz', external_id: 'ride-1', name: file.title, trainer: '1' },
  ]);
  expect(await uploader.pollUpload(credentials, '99')).toEqual({ type: 'missing' });
});

test.each([
  [
    400,
    { error: 'ride.tcx duplicate of activity 123' },
    { type: 'delivered', activityUrl: `${siteUrl}/activities/123` },
  ],
  [
    201,
    { error: '<b>Time information</b> is missing.' },
    { type: 'rejected', reason: 'Time information is missing.' },
  ],
  [201, { status: 'The created activity has been deleted.' }, { type: 'rejected' }],
])('uploadRide maps status %d with %j', async (status, fields, expectedResult) => {
  const response = HttpResponse.json(createStravaUpload(1, fields), { status });
  expect(await uploadWithResponse(response)).toMatchObject(expectedResult);
});

test('uploadRide reports a rejected token and a rate limit', async () => {
  expect(await uploader.uploadRide({ accessToken: 'unknown' }, file)).toEqual({
    type: 'unauthorized',
  });
  expect(
    await uploadWithResponse(createStravaFault(429, 'Application', 'rate limit', 'exceeded')),
  ).toEqual({
    type: 'unavailable',
    pauseUntilMs: expect.any(Number),
  });
});

test.each([
  ['an inactive application', () => createStravaFault(403, 'Application', 'Status', 'Inactive')],
  ['a gateway error', () => HttpResponse.html('<h1>Bad Gateway</h1>', { status: 502 })],
  ['a maintenance page', () => HttpResponse.html('<h1>Maintenance</h1>')],
  ['a network error', () => HttpResponse.error()],
])('uploadRide treats %s as transient', async (_name, createResponse) => {
  await expect(uploadWithResponse(createResponse())).rejects.toThrow(UpstreamError);
});

test('exchangeCode checks the code and the granted scopes', async () => {
  const { exchangeCode } = uploader.authenticator;
  expect(await exchangeCode('a', 'read,activity:write')).toMatchObject({
    canUpload: true,
    athleteName: 'Test Athlete',
  });
  expect(await exchangeCode('b', 'read')).toMatchObject({ canUpload: false });
  expect(await exchangeCode('invalid', 'activity:write')).toBeNull();
});

test('refreshCredentials returns null for a revoked grant, and rejects for a wrong clientSecret', async () => {
  const credentials = await uploader.refreshCredentials(await connectAthlete('athlete-2'));
  const misconfiguredUploader = createStravaUploader({ ...options, clientSecret: 'wrong' });
  await expect(misconfiguredUploader.refreshCredentials(credentials)).rejects.toThrow(
    UpstreamError,
  );
  await uploader.revokeCredentials(credentials);
  expect(await uploader.refreshCredentials(credentials)).toBeNull();
});

test.each([
  [201, '199,1999', '0,0', UPLOAD_LIMIT_HEADERS, undefined],
  [201, '200,500', '0,0', UPLOAD_LIMIT_HEADERS, '2026-06-01T10:15Z'],
  [429, '5,2001', '0,0', UPLOAD_LIMIT_HEADERS, '2026-06-02T00:00Z'],
  [201, '150,500', '100,300', UPLOAD_LIMIT_HEADERS, undefined],
  [200, '150,500', '100,300', POLL_LIMIT_HEADERS, '2026-06-01T10:15Z'],
])(
  'findPauseEndMs maps status %d, usage %s and read usage %s under %j to %s',
  (status, usage, readUsage, prefixes, expected) => {
    const headers = {
      'X-RateLimit-Limit': '200,2000',
      'X-RateLimit-Usage': usage,
      'X-ReadRateLimit-Limit': '100,1000',
      'X-ReadRateLimit-Usage': readUsage,
    };
    const endMs = findPauseEndMs(
      new Response(null, { status, headers }),
      prefixes,
      Date.parse('2026-06-01T10:07Z'),
    );
    expect(endMs).toBe(expected && Date.parse(expected));
  },
);
