import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { exitWithError, startDevServer } from './server/startDevServer';
import { warmUpBundler } from './warmUpBundler';

async function runDevEntries(): Promise<void> {
  const appPort = process.env.APP_PORT ?? '8081';
  const serverPort = process.env.PORT;
  const server = await startDevServer();
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--web', '--port', appPort],
    {
      cwd: __dirname,
      stdio: 'inherit',
      env: {
        BROWSER: 'none',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        EXPO_OFFLINE: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        ...(serverPort ? { EXPO_PUBLIC_API_URL: `http://localhost:${serverPort}` } : {}),
        ...process.env,
      },
    },
  );
  const appUrl = `http://localhost:${appPort}`;
  warmUpBundler(appUrl, () => console.log(`App:    ${appUrl}`)).catch((error: unknown) => {
    if (!expo.killed) console.warn(error);
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  const [exitCode] = await once(expo, 'exit');
  await server.close();
  process.exitCode = exitCode ?? 0;
}

runDevEntries().catch(exitWithError);
