import { z } from 'zod';

const listSchema = z.string().transform((text) => text.split(',').map((item) => item.trim()));

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgresql:// URL'),
  SMTP_URL: z.string().check(z.url({ protocol: /^smtps?$/, error: 'must be an smtp(s):// URL' })),
  MAIL_FROM: z.string().regex(/^.*\S@\S.*$/, 'must be one line that holds an e-mail address'),
  SERVER_SECRET: z.string().min(32, 'must have at least 32 characters'),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  TRUSTED_PROXIES: listSchema
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must be an IP or CIDR')))
    .optional(),
  CORS_ORIGINS: listSchema.pipe(z.array(z.url())).optional(),
});

export type Environment = z.infer<typeof environmentSchema>;

/** Empty variables count as unset. The error names each invalid variable, and never its value. */
export function parseEnvironment(variables: Record<string, string | undefined>): Environment {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value)),
    { error: (issue) => (issue.input === undefined ? 'is required' : undefined) },
  );
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`);
  throw new Error(['Invalid environment variables:', ...lines].join('\n'));
}
