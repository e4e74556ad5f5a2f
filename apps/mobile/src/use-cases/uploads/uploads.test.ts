import { decodeRideFile } from '@cycling/formats/rides/decodeRideFile';
import { createFakeUploader } from '@cycling/test/fakes/fakeUploader';
import { mockNetwork } from '@cycling/test/support/mockNetwork';
import { createVariedStreams } from '@cycling/test/support/rideStreams';
import { signInAccount } from '@cycling/test/support/serverClient';
import { startTestServer } from '@cycling/test/support/testServer';
import { createTestSession } from '@cycling/test/support/testSession';
import { bypass, http, HttpResponse } from 'msw';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { runTransaction } from '../../storage/store';
import { listServerUploads } from '../../storage/uploads/uploadRepository';
import { deleteLocalData } from '../account/deleteLocalData';
import { saveCredentials } from '../account/signIn';
import { deleteRide, trimRide } from '../rides/editRide';
import { createRideFile } from '../rides/exportRide';
import { saveRide } from '../rides/saveRide';
import { connectWithOAuth, disconnectPlatform, setAutoUpload } from './connections';
import { setRoutePrivacy } from './routePrivacy';
import { cancelUpload, enqueueUpload, loadUploads } from './uploads';

const POLL_OPTIONS = { timeout: 30_000, interval: 100 };
const RIDE = {
  id: 'ride',
  source: 'recorded',
  type: 'outdoor',
  title: 'Hills & 100% 🚴',
  streams: createVariedStreams(600),
};
const KEY = { rideId: 'ride', platform: 'strava' };

const network = mockNetwork([]);
const uploader = createFakeUploader();
const server = await startTestServer({ uploaders: { strava: uploader } });
afterAll(server.close);

const disconnectNetwork = () => network.use(http.all('*', () => HttpResponse.error()));

async function connectRider(scope = 'upload') {
  const account = await signInAccount(server.url);
  const session = await createTestSession({
    apiUrl: server.url,
    authorizationBrowser: {
      returnUrl: server.url,
      requestAuthorization: async (createUrl) =>
        new URL(`${await createUrl()}&code=${account.userId}&scope=${scope}`).searchParams,
    },
  });
  onTestFinished(session.stop);
  await saveCredentials(session.services, session.store.userId, account.sessionToken);
  await connectWithOAuth(session, 'strava');
  return {
    account,
    session,
    getArrivals: () => uploader.uploads.filter(({ athleteId }) => athleteId === account.userId),
    suspendDelivery: () =>
      server.runSql('update connections set is_revoked = true where user_id = $1', account.userId),
  };
}

async function syncUploadRows(session) {
  await session.uploads.run();
  return loadUploads(session, 'ride');
}

const waitForUpload = (session, expected) =>
  expect.poll(() => syncUploadRows(session), POLL_OPTIONS).toMatchObject([expected]);

test('a ride that ends offline arrives once, although the first response is lost', async () => {
  const { session, getArrivals } = await connectRider();
  disconnectNetwork();
  await saveRide(session, RIDE);
  expect(await syncUploadRows(session)).toMatchObject([{ status: 'queued' }]);

  network.resetHandlers();
  network.use(
    http.put('*', ({ request }) => fetch(bypass(request)).then(() => HttpResponse.error()), {
      once: true,
    }),
  );
  await session.services.clock.advance(60_000);
  await expect.poll(getArrivals, POLL_OPTIONS).toHaveLength(1);
  await waitForUpload(session, {
    status: 'delivered',
    activityUrl: 'https://platform.test/activities/ride',
  });
  await session.uploads.run();
  expect(await listServerUploads(session.store)).toEqual([]);
  expect(getArrivals()).toMatchObject([{ title: RIDE.title, isIndoor: false }]);
  expect(decodeRideFile(getArrivals()[0].content)[0].streams).toEqual(RIDE.streams);
});

test('the queue entry is rolled back with the ride', async () => {
  const { session } = await connectRider();
  const transaction = runTransaction(session.store, async (store) => {
    await saveRide({ ...session, store }, RIDE);
    expect(await loadUploads({ store })).toHaveLength(1);
    throw new Error('disk full');
  });
  await expect(transaction).rejects.toThrow('disk full');
  expect(await loadUploads(session)).toEqual([]);
});

test.each(['import', 'health', 'manual'])('a ride of source %s is not queued', async (source) => {
  const { session } = await connectRider();
  await saveRide(session, { ...RIDE, source });
  expect(await loadUploads(session, 'ride')).toEqual([]);
});

test.each([
  ['on this device', ({ session }) => setAutoUpload(session, 'strava', false)],
  [
    'on another device',
    ({ account }) => account.sendRequest('PATCH', '/v1/connections/strava', { autoUpload: false }),
  ],
])('nothing is sent after autoUpload was turned off %s', async (_name, disableAutoUpload) => {
  const rider = await connectRider();
  await disableAutoUpload(rider);
  await saveRide(rider.session, RIDE);
  expect(await syncUploadRows(rider.session)).toEqual([]);
});

test.each([
  ['deleting the ride', (session) => deleteRide(session, 'ride')],
  ['cancelling', (session) => cancelUpload(session, KEY)],
  ['deleting all data', deleteLocalData],
])('%s offline removes the file from the server later', async (_name, removeUpload) => {
  const { account, session, suspendDelivery } = await connectRider();
  const getServerUploads = async () =>
    (await account.sendRequest('GET', '/v1/uploads')).body.uploads;
  await suspendDelivery();
  await saveRide(session, RIDE);
  await waitForUpload(session, { status: 'pending' });
  disconnectNetwork();
  await removeUpload(session);
  await session.uploads.run();
  network.resetHandlers();
  expect(await getServerUploads()).toHaveLength(1);
  expect(await syncUploadRows(session)).toEqual([]);
  expect(await getServerUploads()).toEqual([]);
});

test.each([
  ['recorded', 0],
  ['health', 1],
])('a recording that merges into a %s ride queues %d uploads', async (source, expectedCount) => {
  const { session } = await connectRider();
  disconnectNetwork();
  await saveRide(session, { ...RIDE, source });
  await cancelUpload(session, KEY);
  await saveRide(session, { ...RIDE, id: 'duplicate' });
  expect(await loadUploads(session)).toHaveLength(expectedCount);
});

test('a cancellation that comes too late shows the upload as delivered', async () => {
  const { session, getArrivals } = await connectRider();
  network.use(http.get('*/v1/uploads', () => HttpResponse.error()));
  await saveRide(session, RIDE);
  await expect.poll(getArrivals, POLL_OPTIONS).toHaveLength(1);
  await cancelUpload(session, KEY);
  network.resetHandlers();
  await waitForUpload(session, { status: 'delivered' });
});

test('a rejected upload keeps its reason and can be retried', async () => {
  const { account, session } = await connectRider();
  uploader.scriptedResults.set(account.userId, [{ type: 'rejected', reason: 'No time data' }]);
  await saveRide(session, RIDE);
  await waitForUpload(session, { status: 'failed', failureReason: 'No time data' });
  await enqueueUpload(session, KEY);
  await waitForUpload(session, { status: 'delivered', failureReason: null });
});

test('an upload that the server has purged fails, and disconnecting clears it', async () => {
  const { account, session, suspendDelivery } = await connectRider();
  await suspendDelivery();
  await saveRide(session, RIDE);
  await waitForUpload(session, { status: 'pending' });
  await server.runSql('delete from uploads where user_id = $1', account.userId);
  await waitForUpload(session, {
    status: 'failed',
    failureReason: expect.stringContaining('expired'),
  });
  await disconnectPlatform(session, 'strava');
  expect(await syncUploadRows(session)).toEqual([]);
});

test('hidden route ends are missing from uploads and exports', async () => {
  const { session, getArrivals } = await connectRider();
  await setRoutePrivacy(session, true);
  await saveRide(session, RIDE);
  await waitForUpload(session, { status: 'delivered' });
  for (const { content } of [getArrivals()[0], await createRideFile(session, 'ride', 'fit')]) {
    const { latitudeDeg, powerW } = decodeRideFile(content)[0].streams.channels;
    expect([0, 40, 300, 559, 599].map((index) => Number.isNaN(latitudeDeg[index]))).toEqual([
      true,
      true,
      false,
      true,
      true,
    ]);
    expect(powerW).toEqual(RIDE.streams.channels.powerW);
  }
});

test('hiding route ends replaces a file that is pending on the server', async () => {
  const { session, getArrivals, suspendDelivery } = await connectRider();
  await suspendDelivery();
  await saveRide(session, RIDE);
  await waitForUpload(session, { status: 'pending' });
  await setRoutePrivacy(session, true);
  await waitForUpload(session, { status: 'pending' });
  await connectWithOAuth(session, 'strava');
  await waitForUpload(session, { status: 'delivered' });
  const routes = getArrivals().map(({ content }) => decodeRideFile(content)[0].streams.channels);
  expect(routes.map(({ latitudeDeg }) => latitudeDeg[0])).toEqual([NaN]);
});

test('trimming a ride replaces its file that is pending on the server', async () => {
  const { session, getArrivals, suspendDelivery } = await connectRider();
  await suspendDelivery();
  await saveRide(session, RIDE);
  await waitForUpload(session, { status: 'pending' });
  await trimRide(session, 'ride', { startIndex: 0, endIndex: 400 });
  await waitForUpload(session, { status: 'pending' });
  await connectWithOAuth(session, 'strava');
  await waitForUpload(session, { status: 'delivered' });
  const rides = getArrivals().flatMap(({ content }) => decodeRideFile(content));
  expect(rides.map(({ streams }) => streams.offsetsSec.length)).toEqual([400]);
});

test('a declined upload scope is explained', async () => {
  await expect(connectRider('read')).rejects.toMatchObject({
    userMessage: expect.stringContaining('permission to upload'),
  });
});
