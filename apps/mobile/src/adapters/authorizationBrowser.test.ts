import { openAuthSessionAsync } from 'expo-web-browser';
import { expect, test, vi } from 'vitest';
import appConfig from '../../app.config';
import { authorizationBrowser } from './authorizationBrowser';

vi.mock('expo-web-browser', () => ({ openAuthSessionAsync: vi.fn() }));

const { returnUrl, requestAuthorization } = authorizationBrowser;
const createUrl = async () => 'https://platform.test/authorize';

test('the app config registers the scheme of returnUrl', () => {
  expect(appConfig.scheme).toContain(returnUrl.split(':')[0]);
});

test('requestAuthorization returns the query of the redirect', async () => {
  openAuthSessionAsync.mockResolvedValue({
    type: 'success',
    url: `${returnUrl}?code=a%2Bb&state=1`,
  });
  expect(Object.fromEntries(await requestAuthorization(createUrl))).toEqual({
    code: 'a+b',
    state: '1',
  });
  expect(openAuthSessionAsync).toHaveBeenCalledWith(await createUrl(), returnUrl);
});

test.each(['cancel', 'dismiss'])('requestAuthorization returns null after %s', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });
  expect(await requestAuthorization(createUrl)).toBeNull();
});
