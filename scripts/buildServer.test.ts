import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { createTemporaryDatabase } from '../test/support/postgres';
import { createServerClient } from '../test/support/serverClient';
import { startServerProcess } from '../test/support/serverProcess';
import { buildServer } from './buildServer';

const BUNDLE_NAME = `index-${'0a'.repeat(16)}.js`;
const outputDirectory = await mkdtemp(join(tmpdir(), 'cycling-build-'));
const serverDirectory = join(outputDirectory, 'server');
const inputPaths = await buildServer(serverDirectory);
await mkdir(join(outputDirectory, 'web'));
await writeFile(join(outputDirectory, 'web/index.html'), '<title>App</title>');
await writeFile(join(outputDirectory, `web/${BUNDLE_NAME}.br`), brotliCompressSync('run()'));

const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
const replicas = await Promise.all(
  [1, 2, 3].map(() => startServerProcess(serverDirectory, { DATABASE_URL: databaseUrl })),
);
const { url } = replicas[0];

afterAll(async () => {
  await Promise.all(replicas.map(({ stopProcess }) => stopProcess('SIGKILL')));
  await Promise.all([dropDatabase(), rm(outputDirectory, { recursive: true })]);
});

test('replicas that start together outside the checkout migrate an empty database', async () => {
  for (const replica of replicas) expect((await fetch(`${replica.url}/health`)).status).toBe(200);
});

test('the bundle holds no stand-in', async () => {
  expect(inputPaths).toContain('apps/server/src/main.ts');
  expect(inputPaths.filter((path) => /^(dev|test)\//.test(path))).toEqual([]);
  expect(await (await fetch(`${url}/v1/openapi.json`)).text()).not.toContain('/dev/');
});

test('the server refuses to start and names the invalid variable', async () => {
  await expect(startServerProcess(serverDirectory, { SERVER_SECRET: 'short' })).rejects.toThrow(
    /exit code 1: .*SERVER_SECRET/s,
  );
});

test('an app route returns index.html with security headers, and a missing file 404', async () => {
  const response = await fetch(`${url}/rides/1`);
  expect(await response.text()).toBe('<title>App</title>');
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'cache-control': 'no-cache',
    'content-security-policy': expect.stringContaining("script-src 'self' 'wasm-unsafe-eval';"),
    'x-content-type-options': 'nosniff',
  });
  for (const path of ['/missing.js', '/v1/missing'])
    expect((await fetch(url + path)).status).toBe(404);
});

test('a hashed file is served precompressed and immutable', async () => {
  const response = await fetch(`${url}/${BUNDLE_NAME}`, { headers: { 'accept-encoding': 'br' } });
  expect(await response.text()).toBe('run()');
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'cache-control': 'public, max-age=31536000, immutable',
    'content-encoding': 'br',
    vary: expect.stringContaining('Accept-Encoding'),
  });
});

test('replicas share the per-IP limit and ignore X-Forwarded-For by default', async () => {
  const responses = await Promise.all(
    Array.from({ length: 62 }, (_, index) =>
      createServerClient(replicas[index % 2].url).sendRequest('POST', '/v1/auth/sessions', {}),
    ),
  );
  expect(responses.filter(({ status }) => status === 429)).toHaveLength(2);
});

test('SIGTERM shuts a replica down with exit code 0', async () => {
  expect(await replicas[1].stopProcess('SIGTERM')).toBe(0);
});

test('GET /health returns 503 without the database', async () => {
  await dropDatabase();
  expect((await fetch(`${url}/health`)).status).toBe(503);
});
