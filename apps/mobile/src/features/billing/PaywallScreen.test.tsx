import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { router, useLocalSearchParams } from 'expo-router';

import { selectIsPremium } from '@/features/session/sessionSlice';
import { buildTrialUser, createBillingApp, listSubmittedReceipts } from '@/testing/billingFixtures';
import { buildErrorBody, buildUser } from '@/testing/factories';
import { renderWithProviders } from '@/testing/renderWithProviders';
import { createTestStore } from '@/testing/testStore';

import { PaywallScreen } from './PaywallScreen';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-router', () => ({
  router: { canGoBack: () => true, back: jest.fn() },
  useIsFocused: () => true,
  useLocalSearchParams: jest.fn(() => ({})),
}));

const TRIAL_BUTTON = 'Start my 3-day free trial';

function renderPaywall(switches = {}, app = createBillingApp()) {
  app.billing?.setSwitches(switches);
  app.server.onGet('/me').reply(200, app.store.getState().session.user);
  app.server.onPost('/billing/receipts').reply(200, buildTrialUser());
  renderWithProviders(<PaywallScreen />, app);
  return app;
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

const waitUntilClosed = () => waitFor(() => expect(router.back).toHaveBeenCalledTimes(1));

afterEach(() => useLocalSearchParams.mockReturnValue({}));

test.each([
  ['question_limit', 'Ask more questions.'],
  ['constructor', 'Every idea, in full.'],
])('the reason %s has the headline "%s"', async (reason, headline) => {
  useLocalSearchParams.mockReturnValue({ reason });
  renderPaywall();
  await screen.findByText(TRIAL_BUTTON);
  expect(screen.getByText(headline)).toBeOnTheScreen();
});

test('the terms and the first charge follow the selected plan', async () => {
  renderPaywall();
  fireEvent.press(await screen.findByRole('radio', { name: /Monthly/ }));
  expect(screen.getByText(/then \$9\.99 a month\. Renews until cancelled/)).toBeOnTheScreen();
  expect(screen.getByText(/First charge: \$9\.99/)).toBeOnTheScreen();
});

test('starting the trial submits its receipt and closes the Paywall', async () => {
  const app = renderPaywall();
  await pressButton(TRIAL_BUTTON);
  await waitUntilClosed();
  expect(listSubmittedReceipts(app)).toMatchObject([{ isTrial: true, billingPeriod: 'year' }]);
});

test('starting the trial asks for notification permission and schedules the reminder', async () => {
  const { services } = renderPaywall();
  await pressButton(TRIAL_BUTTON);
  await waitUntilClosed();
  expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1);
  expect(services.notifications.schedule).toHaveBeenCalledTimes(1);
});

test('a second tap during a purchase is ignored', async () => {
  const app = renderPaywall();
  await pressButton(TRIAL_BUTTON);
  fireEvent.press(screen.getByRole('button', { name: 'Restore' }));
  await waitUntilClosed();
  expect(listSubmittedReceipts(app)).toHaveLength(1);
});

test('Subscribe replaces the trial once it is used', async () => {
  const app = renderPaywall({ isTrialAvailable: false });
  await pressButton('Subscribe');
  await waitUntilClosed();
  expect(listSubmittedReceipts(app)).toMatchObject([{ isTrial: false }]);
});

test.each([
  [{ purchaseStatus: 'cancelled' }, /Purchase cancelled/],
  [{ purchaseStatus: 'refused' }, /The store declined/],
  [{ isReachable: false }, /couldn't reach the store/],
])('a purchase with %j stays free and shows a message', async (switches, message) => {
  const app = renderPaywall();
  await screen.findByText(TRIAL_BUTTON);
  app.billing.setSwitches(switches);
  await pressButton(TRIAL_BUTTON);
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(selectIsPremium(app.store.getState())).toBe(false);
});

test('a trial that the server refuses shows its message and offers Subscribe', async () => {
  const app = renderPaywall();
  app.server.onPost('/billing/receipts').reply(409, buildErrorBody('trial_used', 'Trial used.'));
  await pressButton(TRIAL_BUTTON);
  expect(await screen.findByText('Trial used.')).toBeOnTheScreen();
  expect(await screen.findByText('Subscribe')).toBeOnTheScreen();
});

test('an unconfirmed purchase is confirmed with the same receipt', async () => {
  const app = renderPaywall();
  app.server.onPost('/billing/receipts').reply(500);
  await pressButton(TRIAL_BUTTON);
  await screen.findByText('Almost there');
  app.server.onPost('/billing/receipts').reply(200, buildTrialUser());
  await pressButton('Confirm my purchase');
  await waitUntilClosed();
  const [firstReceipt, secondReceipt] = listSubmittedReceipts(app);
  expect(secondReceipt).toEqual(firstReceipt);
});

test('restoring an ended subscription reports that none is active', async () => {
  const app = renderPaywall();
  app.billing.addRestorablePurchase();
  app.server.onPost('/billing/receipts').reply(200, buildUser());
  await pressButton('Restore');
  expect(await screen.findByText(/didn't find an active subscription/)).toBeOnTheScreen();
});

test('nothing is offered until the server answers a retry', async () => {
  const app = createBillingApp();
  app.server.onGet('/me').networkErrorOnce();
  renderPaywall({}, app);
  await screen.findByText("You're offline");
  expect(screen.queryByText(TRIAL_BUTTON)).toBeNull();
  await pressButton('Retry');
  expect(await screen.findByText(TRIAL_BUTTON)).toBeOnTheScreen();
});

test('a build without a store says that Premium is not on sale', async () => {
  renderPaywall({}, createTestStore());
  expect(await screen.findByText("Premium isn't on sale yet")).toBeOnTheScreen();
});

test('a subscriber is offered nothing', async () => {
  const app = renderPaywall({}, createBillingApp({ user: buildTrialUser() }));
  await waitFor(() => expect(app.server.history.get).toHaveLength(1));
  expect(await screen.findByText('You have Premium')).toBeOnTheScreen();
  expect(screen.queryByText(TRIAL_BUTTON)).toBeNull();
});

test.each([
  ['Terms', 'https://example.com/terms'],
  ['Privacy', 'https://example.com/privacy'],
])("%s opens the operator's page", async (label, url) => {
  const app = renderPaywall();
  app.server.onGet('/config').reply(200, {
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
  });
  await pressButton(label);
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith(url));
});
