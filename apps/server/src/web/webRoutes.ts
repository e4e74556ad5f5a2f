import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyRequest } from 'fastify';
import type { Server } from '../context';
import { HttpError } from '../http/errors';

/** Expo puts an MD5 of the content in the names of bundles and assets. */
const HASHED_FILE_NAME = /[.-][0-9a-f]{32}[.@][^/\\]*$/;

function isAppRoute({ method, url }: FastifyRequest): boolean {
  const [path = ''] = url.split('?');
  return ['GET', 'HEAD'].includes(method) && !path.startsWith('/v1/') && extname(path) === '';
}

/** Serves the web export in `webDirectory`, if given, and answers every unknown route. */
export async function registerWebRoutes(server: Server, webDirectory?: string): Promise<void> {
  if (webDirectory) {
    server.addHook('onSend', async (_request, reply) => {
      reply.header('vary', 'Accept-Encoding, Origin');
    });
    await server.register(fastifyStatic, {
      root: webDirectory,
      cacheControl: false,
      logLevel: 'warn',
      preCompressed: true,
      setHeaders: (response, filePath) => {
        response.setHeader(
          'cache-control',
          HASHED_FILE_NAME.test(filePath) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }
  server.setNotFoundHandler((request, reply) => {
    if (webDirectory && isAppRoute(request)) return reply.sendFile('index.html');
    throw new HttpError('not_found', `no route matches this ${request.method} request`);
  });
}
