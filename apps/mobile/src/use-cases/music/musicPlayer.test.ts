import { hash } from 'node:crypto';
import { createFakeSpotify } from '@cycling/test/fakes/spotify';
import { mockNetwork } from '@cycling/test/support/mockNetwork';
import { createTestServices } from '@cycling/test/support/testServices';
import { createTestSession } from '@cycling/test/support/testSession';
import { http, HttpResponse } from 'msw';
import { expect, test, vi } from 'vitest';
import { createMusicPlayer } from './musicPlayer';
import { readSpotifyTokens } from './spotifyTokens';

const network = mockNetwork([]);
const hashText = async (text) => hash('sha256', text, 'base64');

async function connectPlayer(gatewayOverrides = {}) {
  const spotify = createFakeSpotify(hashText);
  const handleRequest = vi.fn(async ({ request }) =>
    spotify.sendRequest(request.url, {
      method: request.method,
      headers: request.headers,
      body: await request.text(),
    }),
  );
  network.use(http.all(/spotify\.com/, handleRequest));
  const services = createTestServices({
    spotify: { ...spotify, sendRequest: (url, init) => fetch(url, init), ...gatewayOverrides },
  });
  const player = createMusicPlayer(services);
  await player.connectAccount();
  await player.refreshPlayback();
  return { spotify, services, player, handleRequest };
}

test('the player connects with PKCE, pauses and skips', async () => {
  const { player, services } = await connectPlayer();
  expect(player.getSnapshot().playback).toEqual({
    isPlaying: true,
    title: 'Demo track 1',
    artist: 'Simulator',
  });
  await player.sendCommand('pause');
  await player.sendCommand('pause');
  expect(player.getSnapshot()).toMatchObject({ error: null, playback: { isPlaying: false } });
  await player.sendCommand('next');
  await services.clock.advance(1000);
  await expect
    .poll(() => player.getSnapshot().playback, { timeout: 20_000 })
    .toMatchObject({ isPlaying: true, title: 'Demo track 2' });
});

test.each([null, 'error=access_denied', 'code=1&state=other'])(
  'the redirect query %s connects nothing',
  async (query) => {
    const { player, handleRequest } = await connectPlayer({
      requestAuthorization: async () => query && new URLSearchParams(query),
    });
    expect(player.getSnapshot().isConnected).toBe(false);
    expect(handleRequest).not.toHaveBeenCalled();
  },
);

test('concurrent requests after a relaunch refresh an expired token once', async () => {
  const { services, handleRequest } = await connectPlayer();
  services.clock.jump(3_600_000);
  handleRequest.mockClear();
  const player = createMusicPlayer(services);
  await Promise.all([player.refreshPlayback(), player.sendCommand('pause')]);
  expect(player.getSnapshot()).toMatchObject({ isConnected: true, error: null });
  expect(handleRequest).toHaveBeenCalledTimes(3);
});

test.each(['noDevice', 'noPremium', 'notAllowed'])(
  'a command reports %s and works once it is resolved',
  async (condition) => {
    const { player, spotify } = await connectPlayer();
    spotify.setCondition(condition);
    await player.sendCommand('next');
    expect(player.getSnapshot()).toMatchObject({
      isConnected: true,
      error: { problem: condition },
    });
    spotify.setCondition('normal');
    await player.sendCommand('next');
    expect(player.getSnapshot().error).toBeNull();
  },
);

test('no request is sent until Retry-After has passed', async () => {
  const { player, spotify, services, handleRequest } = await connectPlayer();
  spotify.setCondition('rateLimited');
  await player.refreshPlayback();
  spotify.setCondition('normal');
  handleRequest.mockClear();
  services.clock.jump(29_000);
  await player.sendCommand('next');
  expect(player.getSnapshot().error.problem).toBe('rateLimited');
  expect(handleRequest).not.toHaveBeenCalled();
  services.clock.jump(1000);
  await player.refreshPlayback();
  expect(player.getSnapshot().error).toBeNull();
});

test('a network failure keeps the tokens, and invalid_grant deletes them', async () => {
  const { player, spotify, services } = await connectPlayer();
  network.use(http.all(/spotify\.com/, () => HttpResponse.error(), { once: true }));
  await player.refreshPlayback();
  expect(player.getSnapshot()).toMatchObject({
    isConnected: true,
    error: { problem: 'unreachable' },
  });
  spotify.setCondition('expired');
  await player.refreshPlayback();
  expect(player.getSnapshot()).toMatchObject({ isConnected: false, error: { problem: 'expired' } });
  expect(await readSpotifyTokens(services)).toBeNull();
});

test.each(['signOut', 'deleteLocalData'])('%s deletes the tokens', async (methodName) => {
  const { music, runtime, services } = await createTestSession({
    spotify: createFakeSpotify(hashText),
  });
  await music.connectAccount();
  expect(await readSpotifyTokens(services)).not.toBeNull();
  await runtime[methodName]();
  expect(await readSpotifyTokens(services)).toBeNull();
});
