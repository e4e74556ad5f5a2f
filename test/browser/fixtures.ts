import { randomInt, randomUUID } from 'node:crypto';
import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { createOnboardingInput, TEST_NOW } from '../support/testRider';
import { startTestServer } from '../support/testServer';

function createApp(page, serverUrl) {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  const app = {
    email,

    async readSignInCode(address = email) {
      const response = await fetch(`${serverUrl}/dev/mail?email=${address}`);
      return (await response.json()).code;
    },

    /** Dev entry: calls a use case of dev/simulatorApi.ts with the session and JSON arguments. */
    runUseCase(name, ...useCaseArguments) {
      return page.evaluate(
        async ([key, values]) =>
          simulator.useCases[key](await simulator.runtime.getSession(), ...values),
        [name, useCaseArguments],
      );
    },

    /** Dev entry: opens Today as a signed-in rider. The clock stands at `now` until the test moves it. */
    async start({ rider, isPaid = false, now = TEST_NOW } = {}) {
      await app.presetStandIn('clock', { realMs: 0, simulatedMs: Date.parse(now), speed: 0 });
      await app.presetStandIn('store', { status: isPaid ? 'active' : 'free', isReachable: true });
      await page.goto('/');
      await page.evaluate((address) => simulator.runtime.requestSignInCode(address), email);
      await page.evaluate(
        (values) => simulator.runtime.signIn(...values),
        [email, await app.readSignInCode()],
      );
      await app.runUseCase('completeOnboarding', createOnboardingInput(rider));
      await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
    },

    /** Sets the initial value of a `createPersistentState`, before the page loads. */
    presetStandIn(name, value) {
      return page.addInitScript(
        ([key, json]) => {
          if (location.protocol === 'http:') localStorage[key] ??= json;
        },
        [`simulator.${name}`, JSON.stringify(value)],
      );
    },

    advanceClock: (durationSec) =>
      page.evaluate((durationMs) => simulator.clock.advance(durationMs), durationSec * 1000),

    async signInThroughForm(address = email) {
      await app.fill('E-mail address', address);
      await app.press('Send code');
      await expect(page.getByLabel('Six-digit code')).toBeVisible();
      await app.fill('Six-digit code', await app.readSignInCode(address));
      await app.press('Sign in');
    },

    async onboardThroughForm() {
      await app.choose('km');
      await app.fill('Birth year', '1988');
      await app.fill('Weight', '75');
      await app.press('Continue');
      await app.fill('FTP', '200');
      await app.press('Continue');
      await app.press('Finish');
      await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
    },

    /** A string matches the whole name. The last match is the one in the topmost sheet. */
    press: (name) => page.getByRole('button', { name, exact: true }).last().click(),
    choose: (name) => page.getByRole('radio', { name, exact: true }).last().click(),
    fill: (name, text) => page.getByRole('textbox', { name, exact: true }).last().fill(text),
    openTab: (name) => page.getByRole('tab', { name }).click(),
    /** Covered screens stay in the DOM, so these match visible elements only. */
    getText: (text) => page.getByText(text).filter({ visible: true }),
    getStat: (label) => page.getByTestId(`stat-${label}`).filter({ visible: true }),

    /**
     * Fails on a serious axe violation. With SCREENSHOT_DIRECTORY set, it checks both themes and saves
     * `<name>-light.png` and `<name>-dark.png`; SCREENSHOT_SIZE=390x1800 shows a long screen whole.
     */
    async checkScreen(name) {
      const { SCREENSHOT_DIRECTORY, SCREENSHOT_SIZE } = process.env;
      const viewport = page.viewportSize();
      const [width, height] = SCREENSHOT_SIZE?.split('x').map(Number) ?? [
        viewport.width,
        viewport.height,
      ];
      await page.setViewportSize({ width, height });
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
      await page.waitForFunction(() =>
        document
          .getAnimations()
          .every(
            ({ effect, playState }) =>
              playState !== 'running' || effect.getTiming().iterations === Infinity,
          ),
      );
      for (const colorScheme of SCREENSHOT_DIRECTORY ? ['dark', 'light'] : ['light']) {
        if (SCREENSHOT_DIRECTORY) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(300);
          await page.screenshot({ path: join(SCREENSHOT_DIRECTORY, `${name}-${colorScheme}.png`) });
        }
        const { violations } = await new AxeBuilder({ page })
          .options({ resultTypes: ['violations'] })
          .setLegacyMode()
          .analyze();
        const seriousViolations = violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
        expect.soft(seriousViolations, `axe violations on ${name} (${colorScheme})`).toEqual([]);
      }
      await page.setViewportSize(viewport);
    },
  };
  return app;
}

export const test = base.extend({
  webDirectory: ['', { option: true, scope: 'worker' }],

  server: [
    async ({ webDirectory }, provide) => {
      const server = await startTestServer({ webDirectory });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  /** Fails the test on an uncaught error in the page. */
  app: async ({ page, context, server }, provide) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    page.on('console', (message) => {
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
        console.error(message.text());
    });
    // Each test is its own client to the server's per-address rate limit.
    await context.setExtraHTTPHeaders({
      'X-Forwarded-For': `127.1.${randomInt(256)}.${randomInt(1, 255)}`,
    });
    await context.route('https://tile.openstreetmap.org/**', (route) =>
      route.fulfill({ status: 404 }),
    );
    const app = createApp(page, server.url);
    await app.presetStandIn('isPanelHidden', true);
    await provide(app);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
