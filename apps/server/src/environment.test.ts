import { REQUIRED_VARIABLES } from '@cycling/test/support/serverProcess';
import { expect, test } from 'vitest';
import { createServices } from './createServices';
import { parseEnvironment } from './environment';

test.each([
  [{ DATABASE_URL: '' }, 'DATABASE_URL: is required'],
  [{ DATABASE_URL: 'mysql://localhost/cycling' }, 'DATABASE_URL: must be'],
  [{ SMTP_URL: 'mail.example.com' }, 'SMTP_URL: must be'],
  [{ MAIL_FROM: 'a@example.com\nBcc: b@example.com' }, 'MAIL_FROM: must be'],
  [{ SERVER_SECRET: 'x'.repeat(31) }, 'SERVER_SECRET: must have at least 32 characters'],
  [{ PORT: 'http' }, 'PORT:'],
  [{ TRUSTED_PROXIES: '127.0.0.1, true' }, 'TRUSTED_PROXIES: must be an IP or CIDR'],
  [{ PUBLIC_URL: 'https://example.com/cycling' }, 'PUBLIC_URL: must be an origin'],
  [{ CORS_ORIGINS: 'app.example.com' }, 'CORS_ORIGINS: Invalid URL'],
  [{ STRAVA_CLIENT_ID: '1' }, 'STRAVA_CLIENT_SECRET: is required with STRAVA_CLIENT_ID'],
  [{ STRAVA_CLIENT_ID: '1', STRAVA_CLIENT_SECRET: '2' }, 'PUBLIC_URL: is required'],
  [{ APPLE_PRIVATE_KEY: 'AuthKey.p8' }, 'APPLE_PRIVATE_KEY: must be a private key'],
])('parseEnvironment refuses %j', (variables, expectedMessage) => {
  expect(() => parseEnvironment({ ...REQUIRED_VARIABLES, ...variables })).toThrow(expectedMessage);
});

test('parseEnvironment normalizes CORS_ORIGINS to the form of the Origin header', () => {
  const CORS_ORIGINS = 'https://App.example.com/, https://example.com:443';
  expect(parseEnvironment({ ...REQUIRED_VARIABLES, CORS_ORIGINS }).CORS_ORIGINS).toEqual([
    'https://app.example.com',
    'https://example.com',
  ]);
});

test('createServices offers only intervals.icu by API key when no keys are set', () => {
  const { uploaders, purchaseVerifiers } = createServices(parseEnvironment(REQUIRED_VARIABLES));
  expect(Object.keys(uploaders)).toEqual(['intervals']);
  expect(uploaders.intervals.authenticator.method).toBe('apiKey');
  expect(purchaseVerifiers).toEqual({});
});
