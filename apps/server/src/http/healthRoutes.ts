import { z } from 'zod';
import type { Server, ServerContext } from '../context';
import { ERROR_RESPONSES, HttpError } from './errors';

export function registerHealthRoutes(server: Server, { pool }: ServerContext): void {
  server.get(
    '/health',
    {
      logLevel: 'warn',
      schema: {
        summary: 'Check that PostgreSQL answers',
        security: [],
        response: { 200: z.object({ status: z.string() }), ...ERROR_RESPONSES },
      },
    },
    async (request) => {
      await pool.query('select 1').catch((err: unknown) => {
        request.log.error({ err }, 'health check failed');
        throw new HttpError('unavailable', 'PostgreSQL is unreachable');
      });
      return { status: 'ok' };
    },
  );
}
