import { z } from 'zod';

/** Where the server sends a phone's browser after OAuth. The scheme is in the app config. */
export const NATIVE_OAUTH_RETURN_URL = 'cyclingtracker-oauth://callback';

export const PLATFORMS = ['strava', 'intervals'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const PLATFORM_NAMES: Record<Platform, string> = {
  strava: 'Strava',
  intervals: 'intervals.icu',
};

export const platformParamsSchema = z.object({ platform: z.enum(PLATFORMS) });

const connectionSchema = platformParamsSchema.extend({
  authMethod: z.enum(['oauth', 'apiKey']),
  status: z.enum(['disconnected', 'connected', 'revoked']),
  athleteName: z.string().nullable(),
  autoUpload: z.boolean(),
});
export type Connection = z.infer<typeof connectionSchema>;

export const connectionListSchema = z.object({ connections: z.array(connectionSchema) });
export const connectionUpdateSchema = connectionSchema.pick({ autoUpload: true });

export const authorizationRequestSchema = z.object({ returnUrl: z.url().max(500) });
export const authorizationResponseSchema = z.object({ authorizationUrl: z.string() });

export const grantRequestSchema = z.object({
  code: z.string().min(1),
  state: z.string().min(1),
  scope: z.string().optional(),
});

export const apiKeyRequestSchema = z.object({
  apiKey: z
    .string()
    .trim()
    .regex(/^[!-~]{1,200}$/, 'Paste the whole API key, without spaces.'),
});
