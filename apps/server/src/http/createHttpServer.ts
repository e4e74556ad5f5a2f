import cors from '@fastify/cors';
import helmet, { type FastifyHelmetOptions } from '@fastify/helmet';
import fastify, { type FastifyLoggerOptions } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { Server } from '../context';
import { sendError } from './errors';
import { registerOpenApi } from './openApi';

export interface HttpOptions {
  /** Origins of web apps that are hosted elsewhere. True allows every origin. */
  readonly corsOrigins?: string[] | true;
  /** Absent: nothing is logged. */
  readonly logging?: Pick<FastifyLoggerOptions, 'level' | 'stream'>;
  /** The origin at which browsers reach the server. Default: the listening address. */
  readonly publicUrl?: string;
  /** Addresses or CIDR ranges of the proxies whose forwarding headers are trusted. */
  readonly trustedProxies?: string[];
}

const MAX_JSON_BODY_BYTES = 16_384;
const REQUEST_TIMEOUT_MS = 120_000;

const SECURITY_HEADERS: FastifyHelmetOptions = {
  contentSecurityPolicy: {
    directives: {
      connectSrc: [
        "'self'",
        'blob:',
        'data:',
        'https://api.spotify.com',
        'https://accounts.spotify.com',
      ],
      fontSrc: ["'self'", 'data:'],
      frameSrc: ["'self'", 'blob:'],
      imgSrc: ["'self'", 'blob:', 'data:', 'https:'],
      mediaSrc: ["'self'", 'blob:', 'data:'],
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      workerSrc: ["'self'", 'blob:'],
      // TLS ends at the proxy; the directive would break a server that is reached over HTTP.
      upgradeInsecureRequests: null,
    },
  },
  // An OAuth popup returns its result through window.opener, which this policy would clear.
  crossOriginOpenerPolicy: false,
  // OpenStreetMap's tile servers refuse requests without a Referer.
  referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
};

/** Query strings hold OAuth codes and PostgreSQL's error details hold row values: log neither. */
const LOG_SERIALIZERS: FastifyLoggerOptions['serializers'] = {
  req: ({ method, url }) => ({ method, url: url.split('?')[0] }),
  err: ({ name, message, code, stack = '' }) => ({ type: name, message, code, stack }),
};

export async function createHttpServer(options: HttpOptions): Promise<Server> {
  const server = fastify({
    bodyLimit: MAX_JSON_BODY_BYTES,
    frameworkErrors: sendError,
    logger: options.logging ? { ...options.logging, serializers: LOG_SERIALIZERS } : false,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: options.trustedProxies ?? false,
  }).withTypeProvider<ZodTypeProvider>();
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(sendError);
  await server.register(helmet, SECURITY_HEADERS);
  if (options.corsOrigins) {
    await server.register(cors, {
      origin: options.corsOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['retry-after'],
    });
  }
  await registerOpenApi(server);
  return server;
}
