import { expect, test, vi } from 'vitest';
import { createEarbudHrSource } from './earbudHrSource.ios';
import { watchLink } from './watchLink.ios';

const { watchModule, earbudModule, platform } = vi.hoisted(() => ({
  watchModule: { addListener: vi.fn(), sendReply: vi.fn(async () => {}) },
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
vi.mock('expo', () => ({
  requireNativeModule: (name) => (name === 'WatchLink' ? watchModule : earbudModule),
}));
vi.mock('react-native', () => ({ Platform: platform }));

test('onRequest sends each reply with the requestId of its request, until unsubscribed', () => {
  const remove = vi.fn();
  watchModule.addListener.mockReturnValue({ remove });
  const pendingReplies = [];
  const unsubscribe = watchLink.onRequest((json, sendReply) =>
    pendingReplies.unshift(() => sendReply(`[${json}]`)),
  );
  const [, emitRequest] = watchModule.addListener.mock.lastCall;
  emitRequest({ requestId: 'first', json: '1' });
  emitRequest({ requestId: 'second', json: '2' });
  pendingReplies.forEach((sendReply) => sendReply());
  expect(watchModule.sendReply.mock.calls).toEqual([
    ['second', '[2]'],
    ['first', '[1]'],
  ]);
  unsubscribe();
  expect(remove).toHaveBeenCalledOnce();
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
