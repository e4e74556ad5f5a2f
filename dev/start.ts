import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { exitWithError, startDevServer } from './server/startDevServer';

async function runDevEntries(): Promise<void> {
  const { APP_PORT = '8081', PORT } = process.env;
  const server = await startDevServer();
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--web', '--port', APP_PORT],
    {
      cwd: __dirname,
      stdio: 'inherit',
      env: {
        BROWSER: 'none',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        ...(PORT ? { EXPO_PUBLIC_API_URL: `http://localhost:${PORT}` } : {}),
        ...process.env,
      },
    },
  );
  console.log(`App:    http://localhost:${APP_PORT}`);
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  const [exitCode] = await once(expo, 'exit');
  await server.close();
  process.exitCode = exitCode ?? 0;
}

runDevEntries().catch(exitWithError);
