import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

/** Valid values for the variables that production requires. Neither URL is ever contacted. */
export const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgresql://database.test/cycling',
  MAIL_FROM: 'codes@example.com',
  SERVER_SECRET: 'test-secret-of-at-least-32-characters',
  SMTP_URL: 'smtp://mail.test',
};

interface ServerProcess {
  readonly url: string;
  /** Resolves to the exit code, which is null if the signal ended the process. */
  stopProcess(signal: NodeJS.Signals): Promise<number | null>;
}

/** Runs the bundle in `serverDirectory` on a free port. Rejects with stderr if it exits first. */
export async function startServerProcess(
  serverDirectory: string,
  variables: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [join(serverDirectory, 'main.mjs')], {
    cwd: serverDirectory,
    env: {
      ...REQUIRED_VARIABLES,
      NODE_ENV: 'production',
      HOST: '127.0.0.1',
      PORT: '0',
      PGPASSWORD: process.env.PGPASSWORD,
      USER: process.env.USER,
      ...variables,
    },
  });
  const errorText = text(child.stderr);
  const exitCode = once(child, 'exit').then(([code]) => code as number | null);
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /listening at (http[^"]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    void exitCode.then(async (code) => reject(new Error(`exit code ${code}: ${await errorText}`)));
  });
  return {
    url,
    stopProcess(signal) {
      child.kill(signal);
      return exitCode;
    },
  };
}
