import { z } from 'zod';

export const accountResponseSchema = z.object({ userId: z.string(), email: z.string() });
