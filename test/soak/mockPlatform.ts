import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { getResponse } from 'msw';
import { createIntervalsApi } from '../fakes/intervalsApi';
import { createStravaApi } from '../fakes/stravaApi';

const MAX_LATENCY_MS = 200;

/**
 * Serves both platforms' msw handlers on loopback. Of the calls that fail, half are refused with
 * 503, and half take effect but lose their response.
 */
export async function startMockPlatform(random) {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  const apis = { strava: createStravaApi(url), intervals: createIntervalsApi(url) };
  const handlers = [...apis.strava.handlers, ...apis.intervals.handlers];
  const platform = {
    url,
    apis,
    failureRate: 0,
    callCount: 0,
    failureCount: 0,
    close: () => server.close(),
  };

  async function handleRequest(incoming, outgoing) {
    const { method, headers } = incoming;
    const body = method === 'GET' ? undefined : await buffer(incoming);
    const isFailing = random() < platform.failureRate;
    platform.callCount++;
    if (isFailing) platform.failureCount++;
    if (isFailing && random() < 0.5) return outgoing.writeHead(503).end();
    const response = await getResponse(
      handlers,
      new Request(url + incoming.url, { method, headers, body }),
    );
    await sleep(random() * MAX_LATENCY_MS);
    if (isFailing) return outgoing.destroy();
    outgoing
      .writeHead(response.status, Object.fromEntries(response.headers))
      .end(await response.text());
  }

  server.on('request', (incoming, outgoing) =>
    handleRequest(incoming, outgoing).catch(() => outgoing.destroy()),
  );
  return platform;
}
