import { expect, test } from 'vitest';
import { assertNoStandIns } from './bundleCheck';

test('assertNoStandIns rejects modules of dev/ and test/, and paths with another root', () => {
  const modulePaths = ['apps/mobile/index.tsx', 'node_modules/xstate/dev/index.js'];
  expect(() => assertNoStandIns('web', modulePaths)).not.toThrow();
  expect(() => assertNoStandIns('web', [...modulePaths, 'test/fakes/clock.ts'])).toThrow(
    'test/fakes/clock.ts',
  );
  expect(() => assertNoStandIns('web', ['../../dev/index.tsx'])).toThrow('no path under apps/');
});
