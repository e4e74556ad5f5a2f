import { expect, test, vi } from 'vitest';
import { createEarbudHrSource } from './earbudHrSource.ios';
import { watchLink } from './watchLink.ios';

const { connectivity, earbudModule, platform } = vi.hoisted(() => ({
  connectivity: {
    getIsPaired: vi.fn(),
    getIsWatchAppInstalled: vi.fn(),
    watchEvents: { on: vi.fn() },
  },
  earbudModule: {
    startSession: vi.fn(),
    stopSession: vi.fn(),
    addListener: () => ({ remove() {} }),
  },
  platform: { Version: '26.1' },
}));

vi.mock('@kingstinct/react-native-healthkit', () => ({
  CategoryValueSleepAnalysis: {},
  WorkoutEventType: {},
}));
vi.mock('expo', () => ({ requireNativeModule: () => earbudModule }));
vi.mock('react-native', () => ({ Platform: platform }));
vi.mock('react-native-watch-connectivity', () => connectivity);

test.each([
  [false, true, 'unpaired'],
  [true, false, 'notInstalled'],
  [true, true, 'installed'],
])(
  'isPaired %s and isInstalled %s give %s',
  async (isPaired, isInstalled, expectedInstallation) => {
    connectivity.getIsPaired.mockResolvedValue(isPaired);
    connectivity.getIsWatchAppInstalled.mockResolvedValue(isInstalled);
    expect(await watchLink.getInstallation()).toBe(expectedInstallation);
  },
);

test('onRequest unwraps a request and wraps its reply, and ignores other payloads', () => {
  watchLink.onRequest((json, sendReply) => sendReply(`[${json}]`));
  const [, emitMessage] = connectivity.watchEvents.on.mock.lastCall;
  const sendPayload = vi.fn();
  emitMessage({ id: 'first' }, sendPayload);
  emitMessage({ json: '1' }, null);
  emitMessage({ id: 'second', json: '2' }, sendPayload);
  expect(sendPayload.mock.calls).toEqual([[{ json: '[2]' }]]);
});

test('an earbud session that is stopped while it starts is closed after the start has settled', async () => {
  let rejectStart;
  earbudModule.startSession.mockReturnValue(new Promise((_, reject) => (rejectStart = reject)));
  const onFailure = vi.fn();
  const stopSession = createEarbudHrSource().startSession({
    isIndoor: true,
    onMeasurement() {},
    onFailure,
  });
  stopSession();
  await vi.waitFor(() => expect(earbudModule.startSession).toHaveBeenCalledWith(true));
  expect(earbudModule.stopSession).not.toHaveBeenCalled();
  rejectStart(new Error('Not authorized'));
  await vi.waitFor(() => expect(earbudModule.stopSession).toHaveBeenCalledOnce());
  expect(onFailure).toHaveBeenCalledOnce();
});

test('createEarbudHrSource returns null before iOS 26', () => {
  vi.spyOn(platform, 'Version', 'get').mockReturnValueOnce('18.6');
  expect(createEarbudHrSource()).toBeNull();
});
