import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 500;

async function waitForPage(appUrl: string): Promise<string> {
  for (;;) {
    const response = await fetch(appUrl).catch(() => null);
    if (response?.ok) return response.text();
    await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

/**
 * Metro compiles each lazy chunk on its first request, which would stall the app after sign-in and
 * during the first ride. One request without `lazy` fills its transform cache for all of them.
 */
export async function warmUpBundler(appUrl: string, onListening: () => void): Promise<void> {
  const html = await waitForPage(appUrl);
  onListening();
  const bundleUrl = new URL(/<script src="([^"]+\.bundle[^"]*)"/.exec(html)![1]!, appUrl);
  bundleUrl.searchParams.set('lazy', 'false');
  await (await fetch(bundleUrl)).arrayBuffer();
}
