import { z } from 'zod';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'That e-mail address is too long.')
  .check(z.email('Enter an e-mail address, such as name@example.com.'));

export const signInCodeSchema = z
  .string()
  .regex(/^\d{6}$/, 'Enter the six digits from the e-mail.');

export const codeRequestSchema = z.object({ email: emailSchema });
export const sessionRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });
export const sessionResponseSchema = z.object({ userId: z.string(), sessionToken: z.string() });
