import { once } from 'node:events';
import { chromium } from '@playwright/test';
import { getChromiumOptions } from '../../support/chromium';
import { TEST_TIME_ZONE } from '../../support/testRider';

const TIMEOUT_MS = 60_000;
const BLOCKED_MESSAGE = 'Blocked at ';

/** Runs in SQLite's worker. Counts the calls that change a file, and blocks before the one at `writeIndex`. */
function interceptWrites({ writeIndex, message, timeoutMs }) {
  const { prototype } = FileSystemSyncAccessHandle;
  globalThis.originalMethods ??= { write: prototype.write, truncate: prototype.truncate };
  globalThis.writeCount = 0;
  for (const [name, method] of Object.entries(globalThis.originalMethods)) {
    prototype[name] = function (...parameters) {
      if (globalThis.writeCount++ === writeIndex) {
        const blockedAtMs = Date.now();
        console.log(message + blockedAtMs);
        while (Date.now() < blockedAtMs + timeoutMs);
      }
      return method.apply(this, parameters);
    };
  }
}

/** Opens the dev entry in a Chromium of its own, whose storage is in `profileDirectory`. */
export async function launchDevice(profileDirectory, url) {
  const context = await chromium.launchPersistentContext(profileDirectory, {
    ...getChromiumOptions(),
    viewport: { width: 390, height: 844 },
    timezoneId: TEST_TIME_ZONE,
  });
  context.setDefaultTimeout(TIMEOUT_MS);
  const cdpSession = await context.browser().newBrowserCDPSession();
  const { processInfo } = await cdpSession.send('SystemInfo.getProcessInfo');
  const processId = processInfo.find(({ type }) => type === 'browser').id;
  const [page] = context.pages();
  await page.addInitScript(() => (localStorage['simulator.isPanelHidden'] = 'true'));
  const [worker] = await Promise.all([page.waitForEvent('worker'), page.goto(url)]);
  const blockAtWrite = (writeIndex) =>
    worker.evaluate(interceptWrites, {
      writeIndex,
      message: BLOCKED_MESSAGE,
      timeoutMs: TIMEOUT_MS,
    });

  return {
    page,
    close: () => context.close(),

    async countWrites(operation) {
      await blockAtWrite(-1);
      await operation(page);
      return worker.evaluate(() => globalThis.writeCount);
    },

    /** Sends SIGKILL before the write at `writeIndex`, or when `operation` ends if that is earlier. */
    async killDuring(operation, writeIndex) {
      await blockAtWrite(writeIndex);
      const kill = await Promise.race([
        page
          .waitForEvent('console', (message) => message.text().startsWith(BLOCKED_MESSAGE))
          .then((message) => ({
            isComplete: false,
            atMs: Number(message.text().slice(BLOCKED_MESSAGE.length)),
          })),
        operation(page).then(() => ({ isComplete: true, atMs: Date.now() })),
      ]);
      // Playwright starts the browser as the leader of a process group, which holds its child processes.
      process.kill(-processId, 'SIGKILL');
      await once(context, 'close');
      return kill;
    },
  };
}
