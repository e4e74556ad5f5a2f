import { loadDemoRider } from '@cycling/dev/demo/loadDemoRider';
import { App } from '@cycling/mobile/src/shell/App';
import {
  act,
  configure,
  fireEventAsync,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { createFakeEntitlementSource } from '../fakes/entitlementSource';
import { createTestSession } from '../support/testSession';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
configure({ asyncUtilTimeout: 120_000 });

/** Text outside a Text component renders on the web and crashes a phone. */
function findBareText(node, isInsideText = false) {
  if (typeof node === 'string') return isInsideText ? [] : [node];
  return (node.children ?? []).flatMap((child) =>
    findBareText(child, isInsideText || /Text/.test(node.type)),
  );
}

/** The test renderer has no layout engine, and charts and maps draw only once they have a size. */
async function settleScreen() {
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
  const layoutEvent = {
    persist() {},
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 800 } },
  };
  const measuredViews = screen.UNSAFE_root.findAll(
    ({ type, props }) => type === 'View' && props.onLayout,
  );
  await act(async () => measuredViews.forEach(({ props }) => props.onLayout(layoutEvent)));
  expect(screen.queryAllByText(/Something went wrong/).length).toBe(0);
  expect([screen.toJSON()].flat().flatMap((node) => findBareText(node))).toEqual([]);
}

async function pressByRole(role, name) {
  await fireEventAsync.press((await screen.findAllByRole(role, { name }))[0]);
  await settleScreen();
}

test('the production entry renders sign-in with the real adapters', async () => {
  process.env.EXPO_PUBLIC_API_URL = 'http://127.0.0.1:9';
  await import('@cycling/mobile');
  const RootComponent = registerRootComponent.mock.calls[0][0];
  await renderAsync(<RootComponent />);
  expect(await screen.findByLabelText('E-mail address')).toBeTruthy();
});

test('every tab, a ride with its charts, a date picker and Live Ride render', async () => {
  const entitlementSource = createFakeEntitlementSource();
  entitlementSource.updateState({ status: 'active' });
  const session = await createTestSession({ entitlementSource });
  await loadDemoRider(session, { dayCount: 14 });
  await renderAsync(<App runtime={session.runtime} />);

  for (const tabName of ['History', 'Trends', 'Workouts', 'Body', 'Today']) {
    await pressByRole('tab', tabName);
    expect(screen.getByRole('tab', { name: tabName, selected: true })).toBeTruthy();
  }

  await pressByRole('button', /km/);
  expect(
    screen.getAllByTestId(/^chart-/)[0].findAll(({ type }) => type === 'RNSVGPath').length,
  ).toBeGreaterThan(0);
  for (const buttonName of [
    'Back',
    'Settings',
    /Thresholds and zones/,
    'Add FTP',
    'Close',
    'Back',
    'Back',
    'Start a ride',
    'Start',
  ]) {
    await pressByRole('button', buttonName);
  }
  expect(await screen.findByRole('button', { name: 'Hold to finish' })).toBeTruthy();
  await screen.unmountAsync();
  await session.stop();
});
