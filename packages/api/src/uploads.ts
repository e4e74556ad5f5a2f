import { z } from 'zod';
import { platformParamsSchema } from './connections';

/** The body of an upload is a gzipped TCX file. */
export const UPLOAD_CONTENT_TYPE = 'application/octet-stream';
export const MAX_UPLOAD_BYTES = 10_000_000;
export const MAX_UPLOAD_TITLE_LENGTH = 200;

export const uploadParamsSchema = platformParamsSchema.extend({
  rideId: z.string().regex(/^[\w-]{1,64}$/),
});

export const uploadQuerySchema = z.object({
  title: z
    .string()
    .max(MAX_UPLOAD_TITLE_LENGTH)
    .refine((title) => !title.includes('\0'), 'must not contain U+0000'),
  isIndoor: z.stringbool(),
});

export const uploadSchema = uploadParamsSchema.extend({
  status: z.enum(['pending', 'delivered', 'failed']),
  activityUrl: z.string().nullable(),
  failureReason: z.string().nullable().describe("The platform's explanation, as plain text"),
});
export type Upload = z.infer<typeof uploadSchema>;

export const uploadListSchema = z.object({ uploads: z.array(uploadSchema) });
