import { createTestServices } from '@cycling/test/support/testServices';
import { expect, test, vi } from 'vitest';
import { createSpeechQueue } from './speechQueue';

test('an utterance that never ends times out, only the latest waiting cue follows, and music is restored', async () => {
  const services = createTestServices();
  const speakText = vi
    .spyOn(services.speech, 'speakText')
    .mockReturnValueOnce(new Promise(() => {}));
  const queue = createSpeechQueue(services, () => true);
  queue.enqueueCue('interval', 'first');
  await services.clock.advance(1000);
  queue.enqueueCue('interval', 'second');
  queue.enqueueCue('interval', 'third');
  await services.clock.advance(1000);
  expect(speakText).toHaveBeenCalledTimes(1);
  expect(services.audioDucker.isDucked).toBe(true);
  await services.clock.advance(10_000);
  expect(speakText.mock.calls.flat()).toEqual(['first', 'third']);
  expect(services.audioDucker.isDucked).toBe(false);
});

test('music keeps its volume when ducking is off', async () => {
  const services = createTestServices();
  vi.spyOn(services.speech, 'speakText').mockReturnValue(new Promise(() => {}));
  createSpeechQueue(services, () => false).enqueueCue('hr', 'text');
  await services.clock.advance(1000);
  expect(services.speech.speakText).toHaveBeenCalled();
  expect(services.audioDucker.isDucked).toBe(false);
});
