import { resolve } from 'node:path';
import { startTestServer } from '../support/testServer';

async function serveWebExport() {
  const { PORT, WEB_DIRECTORY } = process.env;
  const server = await startTestServer({
    port: Number(PORT),
    webDirectory: resolve(WEB_DIRECTORY),
    logging: { level: 'error' },
  });
  console.log(`Serving ${WEB_DIRECTORY} on ${server.url}`);
  await new Promise((resolveSignal) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, resolveSignal);
  });
  await server.close();
}

serveWebExport();
