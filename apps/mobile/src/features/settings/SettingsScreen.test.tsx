import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { selectUser } from '@/features/session/sessionSlice';
import { buildPremiumUser, buildUser } from '@/testing/factories';
import { renderWithProviders } from '@/testing/renderWithProviders';
import { createTestStore } from '@/testing/testStore';

import { SettingsScreen } from './SettingsScreen';
import { selectAppearance, selectDefaultPlaybackRate } from './settingsSlice';

jest.mock('expo-router', () => ({ router: { push: jest.fn(), navigate: jest.fn() } }));

const renderSettings = (options = {}) =>
  renderWithProviders(<SettingsScreen />, createTestStore(options));

/** A sheet renders after its row, so the last match is the sheet's button. */
const pressButton = (name) => fireEvent.press(screen.getAllByRole('button', { name }).at(-1));

function enterDisplayName(text) {
  pressButton(/Display name/);
  fireEvent.changeText(screen.getByLabelText('What should we call you?'), text);
  pressButton('Save');
}

function enterDeletionText(text) {
  pressButton('Delete account');
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), text);
}

test('appearance and default speed survive a restart', async () => {
  const app = renderSettings();
  pressButton(/Appearance/);
  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  pressButton(/Default speed/);
  fireEvent.press(screen.getByRole('radio', { name: '1.5×' }));
  const state = (await app.restart()).getState();
  expect([selectAppearance(state), selectDefaultPlaybackRate(state)]).toEqual(['dark', 1.5]);
});

test('a learner has no admin console row', () => {
  renderSettings();
  expect(screen.queryByText('Admin console')).toBeNull();
});

test('an editor can open the admin console', () => {
  renderSettings({ user: buildUser({ role: 'editor' }) });
  pressButton(/Admin console/);
  expect(router.push).toHaveBeenCalledWith('/admin');
});

test("an operator's grant lists early access and has no store button", () => {
  renderSettings({ user: buildPremiumUser({ earlyAccessFeatures: ['daily_review'] }) });
  pressButton('Manage');
  expect(screen.getByText('Daily review')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /in the store|Change or cancel/ })).toBeNull();
});

describe('display name', () => {
  test('is trimmed and saved', async () => {
    const app = renderSettings();
    app.server
      .onPatch('/me', { displayName: 'Reader' })
      .reply(200, buildUser({ displayName: 'Reader' }));
    enterDisplayName('  Reader ');
    expect(await screen.findByRole('button', { name: /Reader/ })).toBeOnTheScreen();
  });

  test('cannot be blank', () => {
    const app = renderSettings();
    enterDisplayName('   ');
    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(app.server.history.patch).toEqual([]);
  });

  test('is kept after a failed save and a dismissal', async () => {
    renderSettings({ isOnline: false });
    enterDisplayName('Reader');
    await screen.findByText("You're offline");
    pressButton('Close');
    pressButton(/Display name/);
    expect(screen.getByDisplayValue('Reader')).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  test.each(['', 'delete', 'DELET'])('is disabled for "%s"', (text) => {
    renderSettings();
    enterDeletionText(text);
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test('asks for the confirmation again after a dismissal', () => {
    renderSettings();
    enterDeletionText('DELETE');
    pressButton('Keep my account');
    pressButton('Delete account');
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test("removes the user's token from the device", async () => {
    const app = renderSettings();
    app.server.onDelete('/me').reply(204);
    enterDeletionText('DELETE');
    pressButton('Delete my account');
    await waitFor(async () => expect(await app.services.tokenStore.getToken('user-1')).toBeNull());
  });

  test('keeps the account when the request fails', async () => {
    const app = renderSettings({ isOnline: false });
    enterDeletionText('DELETE');
    pressButton('Delete my account');
    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(selectUser(app.store.getState())).not.toBeNull();
  });
});
