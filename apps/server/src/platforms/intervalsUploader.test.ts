import {
  createIntervalsApi,
  createIntervalsError,
  INTERVALS_CLIENT,
} from '@cycling/test/fakes/intervalsApi';
import { mockNetwork } from '@cycling/test/support/mockNetwork';
import { http } from 'msw';
import { expect, test } from 'vitest';
import { UpstreamError } from '../http/upstream';
import { createIntervalsUploader } from './intervalsUploader';

const siteUrl = 'https://intervals.test';
const intervals = createIntervalsApi(siteUrl);
const network = mockNetwork(intervals.handlers);
const keyUploader = createIntervalsUploader(siteUrl);
const oauthUploader = createIntervalsUploader(siteUrl, INTERVALS_CLIENT);
const file = {
  rideId: 'ride-1',
  title: 'Hills & 100% #1',
  isIndoor: false,
  content: Buffer.from('tcx'),
};

test('a file that is sent twice with an API key yields one activity', async () => {
  expect(await keyUploader.authenticator.verifyApiKey('wrong')).toBeNull();
  const { credentials } = await keyUploader.authenticator.verifyApiKey('key-1');
  for (const uploader of [keyUploader, oauthUploader]) {
    expect(await uploader.uploadRide(credentials, file)).toEqual({
      type: 'delivered',
      activityUrl: `${siteUrl}/activities/i1`,
    });
  }
  expect(intervals.activities.map(({ fields }) => fields)).toEqual([
    { name: file.title, external_id: 'ride-1' },
  ]);
});

test('an OAuth token uploads until it is revoked', async () => {
  const { credentials, canUpload } = await oauthUploader.authenticator.exchangeCode('2');
  expect(canUpload).toBe(true);
  expect((await oauthUploader.uploadRide(credentials, file)).type).toBe('delivered');
  await oauthUploader.revokeCredentials(credentials);
  await oauthUploader.revokeCredentials(credentials);
  expect(await oauthUploader.uploadRide(credentials, file)).toEqual({ type: 'unauthorized' });
});

test('uploadRide treats 422 as permanent and 429 as transient', async () => {
  const credentials = { accessToken: 'token' };
  network.use(http.post('*', () => createIntervalsError(422, 'File has no records')));
  expect(await keyUploader.uploadRide(credentials, file)).toEqual({
    type: 'rejected',
    reason: 'File has no records',
  });
  network.use(http.post('*', () => createIntervalsError(429, 'Too many requests')));
  await expect(keyUploader.uploadRide(credentials, file)).rejects.toThrow(UpstreamError);
});
