import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';

const listSchema = z.string().transform((text) => text.split(',').map((item) => item.trim()));

const httpUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));

/** Normalized as browsers send it: lowercase, without a default port or a trailing slash. */
const originSchema = httpUrlSchema
  .transform((url) => new URL(url))
  .refine(({ pathname }) => pathname === '/', 'must be an origin, without a path')
  .transform(({ origin }) => origin);

/** Accepts the `\n` escapes of a key that was copied from a JSON file. */
const privateKeySchema = z.string().transform((pem, context) => {
  try {
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue('must be a private key in PEM format');
    return z.NEVER;
  }
});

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
  CORS_ORIGINS: listSchema.pipe(z.array(originSchema)).optional(),
  PUBLIC_URL: originSchema.optional(),
  STRAVA_CLIENT_ID: z.string().optional(),
  STRAVA_CLIENT_SECRET: z.string().optional(),
  STRAVA_URL: httpUrlSchema.default('https://www.strava.com'),
  STRAVA_API_URL: httpUrlSchema.default('https://www.strava.com/api/v3'),
  INTERVALS_CLIENT_ID: z.string().optional(),
  INTERVALS_CLIENT_SECRET: z.string().optional(),
  INTERVALS_URL: httpUrlSchema.default('https://intervals.icu'),
  APPLE_BUNDLE_ID: z.string().optional(),
  APPLE_ISSUER_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: privateKeySchema.optional(),
  APPLE_API_URL: httpUrlSchema.default('https://api.storekit.apple.com'),
  GOOGLE_PACKAGE_NAME: z.string().optional(),
  GOOGLE_CLIENT_EMAIL: z.email().optional(),
  GOOGLE_PRIVATE_KEY: privateKeySchema.optional(),
});

export type Environment = z.infer<typeof environmentSchema>;

/** Setting any of a group's `names` requires all of them, and its `dependencies`. */
const VARIABLE_GROUPS: { names: (keyof Environment)[]; dependencies?: (keyof Environment)[] }[] = [
  { names: ['STRAVA_CLIENT_ID', 'STRAVA_CLIENT_SECRET'], dependencies: ['PUBLIC_URL'] },
  { names: ['INTERVALS_CLIENT_ID', 'INTERVALS_CLIENT_SECRET'], dependencies: ['PUBLIC_URL'] },
  { names: ['APPLE_BUNDLE_ID', 'APPLE_ISSUER_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'] },
  { names: ['GOOGLE_PACKAGE_NAME', 'GOOGLE_CLIENT_EMAIL', 'GOOGLE_PRIVATE_KEY'] },
];

type Variables = Record<string, string | undefined>;

function findGroupErrors(variables: Variables): string[] {
  return VARIABLE_GROUPS.flatMap(({ names, dependencies = [] }) => {
    const presentName = names.find((name) => variables[name]);
    return [...names, ...dependencies]
      .filter((name) => presentName && !variables[name])
      .map((name) => `${name}: is required with ${presentName}`);
  });
}

/** Empty variables count as unset. The error names each invalid variable, and never its value. */
export function parseEnvironment(variables: Variables): Environment {
  const { data, error } = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value)),
    { error: (issue) => (issue.input === undefined ? 'is required' : undefined) },
  );
  const errorLines = [
    ...(error?.issues ?? []).map(({ path, message }) => `${String(path[0])}: ${message}`),
    ...findGroupErrors(variables),
  ];
  if (data && errorLines.length === 0) return data;
  throw new Error(['Invalid environment variables:', ...errorLines].join('\n  '));
}
