import { fireEvent, screen, waitFor, within } from 'expo-router/testing-library';

import { Button } from '@/components/ui/Button';
import { useProGate } from '@/lib/hooks/account/useProGate';

import { PURCHASE_DELAY_MS } from '../../dev/fakeBilling';
import { createErrorResponse, PRO_ENTITLEMENT, TEST_EMAIL } from '../fakeBackend';
import { completeSignIn } from '../support/accountActions';
import type { InitialState } from '../support/initialState';
import { advanceTime, renderApp } from '../support/renderApp';
import { connectApp } from '../support/renderConnectedApp';
import { confirmSheet, openRoute, pressButton, selectOption } from '../support/screenActions';
import { createVehicle } from '../support/vehicleFixtures';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Starts on a route whose "Clear" button passes `runAction` through the Pro gate. */
async function renderGatedAction(initialState: InitialState = {}) {
  const runAction = jest.fn();
  function GatedRoute() {
    const runWithPro = useProGate();
    return <Button label="Clear" onPress={() => runWithPro('clearCodes', runAction)} />;
  }
  const app = await renderApp({ url: '/gated', routes: { gated: GatedRoute }, ...initialState });
  return { ...app, runAction };
}

/** Restarts the app offline, with the clock moved by `dayCount` days. */
async function restartOffline(app: Awaited<ReturnType<typeof renderApp>>, dayCount: number) {
  app.setScenario({ isOnline: false });
  jest.setSystemTime(Date.now() + dayCount * DAY_MS);
  await app.restartApp('/gated');
}

describe('paywall', () => {
  test("acceptance 10: the trial badge needs the maker's adapter and the yearly plan", async () => {
    const app = await renderApp({ account: 'free' });
    await connectApp(app, 'genuine');
    await openRoute('/paywall');
    expect(await screen.findAllByRole('radio')).toHaveLength(3);
    expect(screen.queryByText('1 month free')).toBeNull();

    await pressButton('Close');
    await connectApp(app, 'telltaleLink');
    await openRoute('/paywall');
    expect(await screen.findAllByText('1 month free')).toHaveLength(1);
    const yearlyPlan = screen.getByRole('radio', { name: /Yearly/ });
    expect(within(yearlyPlan).getByText('1 month free')).toBeOnTheScreen();
  });

  test('the renewal terms follow the selected plan', async () => {
    await renderApp({ account: 'free', url: '/paywall' });
    await selectOption(/3 months/);
    expect(screen.getByText(/£24.99 today, then every 3 months/)).toBeOnTheScreen();
  });

  test('a generic OBD-II car is promised no settings or procedures', async () => {
    await renderApp({
      url: '/paywall',
      vehicles: [createVehicle({ make: 'other', model: 'Kia Rio' })],
    });
    expect(await screen.findByText('Clear engine and emission faults')).toBeOnTheScreen();
    expect(screen.queryByText(/setting|procedure/)).toBeNull();
  });

  test('plans that failed to load can be retried', async () => {
    const { backend } = await renderApp({ account: 'free' });
    backend.setNextResponse('GET /plans', createErrorResponse('serviceUnavailable'));
    await openRoute('/paywall');
    await pressButton('Try again');
    expect(await screen.findAllByRole('radio')).toHaveLength(3);
  });

  test('going offline disables the purchase', async () => {
    const app = await renderApp({ account: 'free', url: '/paywall' });
    const subscribeButton = await screen.findByRole('button', { name: 'Subscribe' });
    app.setScenario({ isOnline: false });
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(subscribeButton).toBeDisabled();
  });
});

describe('Pro gate', () => {
  test('with Pro the action runs without the paywall', async () => {
    const { runAction } = await renderGatedAction({ account: 'pro' });
    fireEvent.press(screen.getByRole('button', { name: 'Clear' }));
    expect(runAction).toHaveBeenCalledTimes(1);
  });

  test('a pending purchase resumes the action once, with the new entitlement', async () => {
    const app = await renderGatedAction({
      account: 'free',
      scenario: { purchaseOutcome: 'delay' },
    });
    await pressButton('Clear');
    await pressButton('Subscribe');
    expect(screen.getByText('Waiting for the store')).toBeOnTheScreen();
    await advanceTime(PURCHASE_DELAY_MS);
    await waitFor(() => expect(app.getPathname()).toBe('/gated'));
    expect(app.runAction.mock.calls).toMatchObject([[{ pro: true, plan: 'year' }]]);
  });

  test('the action resumes across a sign-in and a purchase', async () => {
    const { backend, runAction } = await renderGatedAction();
    await pressButton('Clear');
    await pressButton('Sign in');
    await completeSignIn(backend);
    await pressButton('Subscribe');
    await waitFor(() => expect(runAction).toHaveBeenCalledTimes(1));
  });

  test('signing in to an account with Pro resumes the action without a purchase', async () => {
    const { backend, runAction, getPathname } = await renderGatedAction();
    backend.createSession(TEST_EMAIL, PRO_ENTITLEMENT);
    await pressButton('Clear');
    await pressButton('Sign in');
    await completeSignIn(backend);
    await waitFor(() => expect(runAction).toHaveBeenCalledTimes(1));
    expect(getPathname()).toBe('/gated');
  });

  test('Restore resumes the action when the account has gained Pro', async () => {
    const { backend, runAction } = await renderGatedAction({ account: 'free' });
    await pressButton('Clear');
    backend.createSession().account.entitlement = PRO_ENTITLEMENT;
    await pressButton('Restore');
    await waitFor(() => expect(runAction).toHaveBeenCalledTimes(1));
  });

  test('closing the paywall drops the action, also for a later purchase', async () => {
    const { runAction, getPathname } = await renderGatedAction({ account: 'free' });
    await pressButton('Clear');
    await pressButton('Close');
    await openRoute('/paywall');
    await pressButton('Subscribe');
    await waitFor(() => expect(getPathname()).toBe('/gated'));
    expect(runAction).not.toHaveBeenCalled();
  });

  test.each([
    ['cancel', /^Purchase cancelled/],
    ['refuse', /^The purchase was refused/],
  ] as const)('the outcome "%s" keeps the action blocked', async (purchaseOutcome, message) => {
    const app = await renderGatedAction({ account: 'free', scenario: { purchaseOutcome } });
    await pressButton('Clear');
    await pressButton('Subscribe');
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(app.runAction).not.toHaveBeenCalled();
  });

  test("one account's Pro does not carry over to the next", async () => {
    const app = await renderGatedAction({ account: 'pro' });
    await openRoute('/settings/account');
    await pressButton('Sign out');
    await confirmSheet('Sign out');
    await pressButton('Clear');
    await pressButton('Sign in');
    await completeSignIn(app.backend, 'other@example.com');
    expect(await screen.findByText('Subscribe')).toBeOnTheScreen();
    expect(app.runAction).not.toHaveBeenCalled();
  });
});

describe('entitlement cache', () => {
  test('Pro works offline after a restart on day 6', async () => {
    const app = await renderGatedAction({ account: 'pro' });
    await restartOffline(app, 6);
    await pressButton('Clear');
    expect(app.runAction).toHaveBeenCalledTimes(1);
  });

  test('Pro is locked on day 8 until a refresh succeeds', async () => {
    const app = await renderGatedAction({ account: 'pro' });
    await restartOffline(app, 4);
    await restartOffline(app, 4);
    await pressButton('Clear');
    expect(await screen.findByText('Go online to keep using Pro')).toBeOnTheScreen();
    expect(app.runAction).not.toHaveBeenCalled();
    app.setScenario({ isOnline: true });
    await waitFor(() => expect(app.runAction).toHaveBeenCalledTimes(1));
  });

  test('setting the clock back between restarts does not extend Pro', async () => {
    const app = await renderGatedAction({ account: 'pro' });
    await restartOffline(app, 6);
    await restartOffline(app, -5);
    await pressButton('Clear');
    expect(await screen.findByText('Go online to keep using Pro')).toBeOnTheScreen();
  });
});
