import { readFile } from 'node:fs/promises';
import { createOnboardingInput } from '../../support/testRider';

const DEMO_DAY_COUNT = 21;

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export async function signIn(page, serverUrl, email) {
  await page.evaluate(async (address) => {
    await simulator.runtime.signOut();
    await simulator.runtime.requestSignInCode(address);
  }, email);
  const { code } = await (await fetch(`${serverUrl}/dev/mail?email=${email}`)).json();
  await page.evaluate((values) => simulator.runtime.signIn(...values), [email, code]);
}

export function onboardRider(page) {
  return page.evaluate(
    async (input) =>
      simulator.useCases.completeOnboarding(await simulator.runtime.getSession(), input),
    createOnboardingInput(),
  );
}

/** Gives the signed-in account the demo rider's history, and backs it up. */
export async function createDemoRider(page, seed) {
  await onboardRider(page);
  const userId = await page.evaluate(
    async (options) => {
      const session = await simulator.runtime.getSession();
      await simulator.useCases.loadDemoRider(session, options);
      return session.store.userId;
    },
    { seed, dayCount: DEMO_DAY_COUNT },
  );
  await page.evaluate(() => history.pushState(null, '', '/backup'));
  await page.evaluate(() => dispatchEvent(new PopStateEvent('popstate')));
  await pressButton(page, 'Back up now');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Save backup'),
  ]);
  return { userId, backupBytes: await readFile(await download.path()) };
}
