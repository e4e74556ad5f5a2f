import {
  MAX_UPLOAD_BYTES,
  UPLOAD_CONTENT_TYPE,
  uploadListSchema,
  uploadParamsSchema,
  uploadQuerySchema,
  uploadSchema,
} from '@cycling/api/uploads';
import { z } from 'zod';
import type { Server, ServerContext } from '../context';
import { ERROR_RESPONSES, NO_CONTENT_RESPONSES } from '../http/errors';
import { cancelUpload, enqueueUpload, listUploads } from './uploads';

const gzipBodySchema = z
  .custom<Buffer<ArrayBuffer>>(
    (body) => Buffer.isBuffer(body) && body[0] === 0x1f && body[1] === 0x8b,
    'must be a gzip file',
  )
  .meta({ type: 'string', format: 'binary', description: 'A gzipped TCX file' });

export function registerUploadRoutes(server: Server, context: ServerContext): void {
  server.addContentTypeParser(UPLOAD_CONTENT_TYPE, { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  server.get(
    '/v1/uploads',
    {
      schema: {
        summary: "List the account's uploads",
        response: { 200: uploadListSchema, ...ERROR_RESPONSES },
      },
    },
    async ({ session: { userId } }) => ({
      uploads: await listUploads(context.database, { userId }),
    }),
  );

  server.put(
    '/v1/uploads/:platform/:rideId',
    {
      bodyLimit: MAX_UPLOAD_BYTES,
      schema: {
        summary: 'Queue a ride for a platform',
        consumes: [UPLOAD_CONTENT_TYPE],
        params: uploadParamsSchema,
        querystring: uploadQuerySchema,
        body: gzipBodySchema,
        response: { 202: uploadSchema, ...ERROR_RESPONSES },
      },
    },
    async ({ session: { userId }, params: { platform, rideId }, query, body }, reply) => {
      const file = { ...query, rideId, content: body };
      return reply.code(202).send(await enqueueUpload(context, { userId, platform }, file));
    },
  );

  server.delete(
    '/v1/uploads/:platform/:rideId',
    {
      schema: {
        summary: 'Cancel an upload that the platform has not yet accepted',
        params: uploadParamsSchema,
        response: NO_CONTENT_RESPONSES,
      },
    },
    async ({ session: { userId }, params }, reply) => {
      await cancelUpload(context.database, { ...params, userId });
      return reply.code(204).send();
    },
  );
}
