import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { connectionChanged } from '@/features/connectivity/connectivitySlice';
import { selectUser, userReceived } from '@/features/session/sessionSlice';
import { signOut } from '@/features/session/sessionThunks';
import {
  buildTrialUser,
  createBillingApp,
  HOUR_MS,
  listSubmittedReceipts,
} from '@/testing/billingFixtures';
import { buildPremiumUser, buildUser } from '@/testing/factories';
import { renderHookWithProviders, renderWithProviders } from '@/testing/renderWithProviders';

import { TrialReminderSheet } from './TrialReminderSheet';
import { useEntitlementEffects } from './useEntitlementEffects';

const REMINDER_TITLE = 'Your trial ends within a day';

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const getTier = (app) => selectUser(app.store.getState()).entitlement.tier;

async function renderEffects(app) {
  renderHookWithProviders(useEntitlementEffects, app);
  await advanceTime(0);
  return app;
}

async function createSubscribedApp(options = {}) {
  const user = buildTrialUser();
  const app = createBillingApp({ user, ...options });
  await app.billing.startTrial('premium-yearly');
  app.server.onPost('/billing/receipts').reply(200, user);
  return app;
}

async function setAppState(state) {
  AppState.currentState = state;
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
  await advanceTime(0);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2030-03-01T12:00:00Z') });
  AppState.currentState = 'active';
});
afterEach(() => jest.useRealTimers());

describe('store sync', () => {
  test('submits nothing without a subscription', async () => {
    expect(listSubmittedReceipts(await renderEffects(createBillingApp()))).toEqual([]);
  });

  test('submits the receipt at launch and on return to the foreground', async () => {
    const app = await renderEffects(await createSubscribedApp());
    await setAppState('background');
    await setAppState('active');
    expect(listSubmittedReceipts(app)).toHaveLength(2);
  });

  test('submits a change that the store reports', async () => {
    const app = await renderEffects(await createSubscribedApp());
    app.billing.cancelSubscription();
    await advanceTime(0);
    expect(listSubmittedReceipts(app).at(-1)).toMatchObject({ willRenew: false });
  });

  test('delivers an interrupted purchase on reconnection', async () => {
    const connectivity = { isConnected: false, isServerReachable: true };
    const app = await createSubscribedApp({ user: buildUser(), state: { connectivity } });
    await renderEffects(app);
    expect(getTier(app)).toBe('free');
    act(() => void app.store.dispatch(connectionChanged(true)));
    await advanceTime(0);
    expect(getTier(app)).toBe('trial');
  });

  test('picks up the renewal when the period ends', async () => {
    const app = await renderEffects(await createSubscribedApp());
    app.server.onPost('/billing/receipts').reply(200, buildPremiumUser());
    jest.setSystemTime(Date.now() + 72 * HOUR_MS);
    await advanceTime(60_000);
    await advanceTime(0);
    expect(listSubmittedReceipts(app).at(-1)).toMatchObject({ isTrial: false });
    expect(getTier(app)).toBe('premium');
  });

  test('does not repeat while the server still reports an ended period', async () => {
    const user = buildTrialUser(-1);
    const app = await createSubscribedApp({ user });
    app.server.onPost('/billing/receipts').reply(200, user);
    await renderEffects(app);
    await advanceTime(1_000);
    expect(listSubmittedReceipts(app)).toHaveLength(1);
  });
});

describe('expiry', () => {
  test('turns the tier free at the instant of expiry, offline', async () => {
    const app = createBillingApp({ user: buildTrialUser(90_000), isOnline: false });
    await renderEffects(app);
    await advanceTime(89_999);
    expect(getTier(app)).toBe('trial');
    await advanceTime(1);
    expect(selectUser(app.store.getState())).toMatchObject({
      entitlement: { tier: 'free' },
      earlyAccessFeatures: [],
    });
  });

  test('applies an expiry that passed while the app was suspended', async () => {
    const app = await renderEffects(createBillingApp({ user: buildTrialUser(), isOnline: false }));
    jest.setSystemTime(Date.now() + 72 * HOUR_MS);
    await setAppState('active');
    expect(getTier(app)).toBe('free');
  });

  test("follows the server's clock when the device's is ahead", async () => {
    const state = { clock: { offsetMs: -2 * HOUR_MS } };
    const app = await renderEffects(createBillingApp({ user: buildTrialUser(-HOUR_MS), state }));
    expect(getTier(app)).toBe('trial');
  });
});

describe('trial notification', () => {
  test('is scheduled a day before the end', async () => {
    const { services } = await renderEffects(createBillingApp({ user: buildTrialUser() }));
    expect(services.notifications.schedule).toHaveBeenLastCalledWith(
      expect.objectContaining({ deliveryTime: Date.now() + 48 * HOUR_MS, route: '/settings' }),
    );
  });

  test('announces no charge after a cancellation', async () => {
    const app = await renderEffects(createBillingApp({ user: buildTrialUser() }));
    const cancelledUser = buildTrialUser(72 * HOUR_MS, { willRenew: false });
    act(() => void app.store.dispatch(userReceived(cancelledUser)));
    expect(app.services.notifications.schedule.mock.lastCall[0].body).toMatch(/won't be charged/);
  });

  test('is cancelled when the trial is over', async () => {
    const app = await renderEffects(createBillingApp({ user: buildTrialUser() }));
    act(() => void app.store.dispatch(userReceived(buildPremiumUser())));
    expect(app.services.notifications.cancel).toHaveBeenCalledWith('trial-reminder');
  });

  test('is not scheduled again on the last day', async () => {
    const { services } = await renderEffects(createBillingApp({ user: buildTrialUser(HOUR_MS) }));
    expect(services.notifications.schedule).not.toHaveBeenCalled();
  });

  test('is removed on sign-out', async () => {
    const app = createBillingApp({ user: buildTrialUser() });
    await app.store.dispatch(signOut());
    expect(app.services.notifications.clearAll).toHaveBeenCalledTimes(1);
  });
});

describe('in-app trial reminder', () => {
  test('opens when a day is left', async () => {
    const app = createBillingApp({ user: buildTrialUser(24 * HOUR_MS + 1_000) });
    renderWithProviders(<TrialReminderSheet />, app);
    expect(screen.queryByText(REMINDER_TITLE)).toBeNull();
    await advanceTime(1_000);
    expect(screen.getByText(REMINDER_TITLE)).toBeOnTheScreen();
  });

  test('stays dismissed after a restart', async () => {
    const app = createBillingApp({ user: buildTrialUser(HOUR_MS) });
    renderWithProviders(<TrialReminderSheet />, app);
    fireEvent.press(screen.getByRole('button', { name: 'Got it' }));
    renderWithProviders(<TrialReminderSheet />, { ...app, store: await app.restart() });
    expect(screen.queryByText(REMINDER_TITLE)).toBeNull();
  });

  test('does not open on the last day of a paid period', () => {
    const user = buildTrialUser(HOUR_MS, { tier: 'premium' });
    renderWithProviders(<TrialReminderSheet />, createBillingApp({ user }));
    expect(screen.queryByText(REMINDER_TITLE)).toBeNull();
  });
});
