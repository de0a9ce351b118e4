import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { router } from 'expo-router';

import { buildErrorBody, buildUser } from '@/testing/factories';
import { renderWithProviders } from '@/testing/renderWithProviders';
import { createTestStore } from '@/testing/testStore';

import { InterestsScreen } from './InterestsScreen';
import { VerifyScreen } from './VerifyScreen';
import { WelcomeScreen } from './WelcomeScreen';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-router', () => ({
  router: { push: jest.fn(), back: jest.fn(), canGoBack: () => true },
  useIsFocused: () => true,
  useLocalSearchParams: () => ({ email: 'reader@example.com' }),
}));

const renderSignedOut = (element) => renderWithProviders(element, createTestStore({ user: null }));
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

describe('Welcome', () => {
  function submitEmail(email) {
    fireEvent.changeText(screen.getByLabelText('Email address'), email);
    pressButton('Send me a code');
  }

  test('refuses a malformed address without a request', () => {
    const { server } = renderSignedOut(<WelcomeScreen />);
    submitEmail('reader@example');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a valid email address.');
    expect(server.history.post).toEqual([]);
  });

  test('opens code entry for the trimmed address', async () => {
    renderSignedOut(<WelcomeScreen />)
      .server.onPost('/auth/code/request')
      .reply(204, '');
    submitEmail(' reader@example.com ');
    await waitFor(() =>
      expect(router.push).toHaveBeenCalledWith({
        pathname: '/verify',
        params: { email: 'reader@example.com' },
      }),
    );
  });

  test('keeps the address when offline', async () => {
    renderSignedOut(<WelcomeScreen />)
      .server.onPost()
      .networkError();
    submitEmail('reader@example.com');
    expect(await screen.findByRole('alert')).toHaveTextContent(/You're offline/);
    expect(screen.getByDisplayValue('reader@example.com')).toBeOnTheScreen();
  });

  test("opens the operator's privacy policy", async () => {
    const privacyUrl = 'https://example.com/privacy';
    renderSignedOut(<WelcomeScreen />)
      .server.onGet('/config')
      .reply(200, { privacyUrl });
    fireEvent.press(screen.getByText('Privacy Policy'));
    await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith(privacyUrl));
  });
});

describe('Email code', () => {
  test('verifies at the sixth digit and shows a refusal inline', async () => {
    const { server } = renderSignedOut(<VerifyScreen />);
    server.onPost('/auth/code/verify').reply(401, buildErrorBody('invalid_code', 'Wrong code.'));
    fireEvent.changeText(screen.getByLabelText('6-digit code'), '48291');
    fireEvent.changeText(screen.getByLabelText('6-digit code'), '482917');
    expect(await screen.findByRole('alert')).toHaveTextContent('Wrong code.');
    expect(server.history.post.map(({ data }) => JSON.parse(data).code)).toEqual(['482917']);
  });

  test('shows why a new code was refused', async () => {
    const { server } = renderSignedOut(<VerifyScreen />);
    server.onPost('/auth/code/request').reply(429, buildErrorBody('rate_limited', 'Too many.'));
    pressButton('Send a new code');
    expect(await screen.findByRole('alert')).toHaveTextContent('Too many.');
  });
});

describe('Interests', () => {
  async function renderWithArtAdded() {
    const app = createTestStore();
    app.server.onGet('/topics').reply(200, { items: [{ id: 'art', name: 'Art' }] });
    renderWithProviders(<InterestsScreen />, app);
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Art' }));
    return app;
  }

  test('saves an edit and goes back', async () => {
    const { server } = await renderWithArtAdded();
    server.onPatch('/me').reply(200, buildUser());
    pressButton('Save');
    await waitFor(() => expect(router.back).toHaveBeenCalled());
    expect(JSON.parse(server.history.patch[0].data).interests).toEqual([
      ...buildUser().interests,
      'art',
    ]);
  });

  test('keeps the selection when saving fails', async () => {
    const { server } = await renderWithArtAdded();
    server.onPatch('/me').networkError();
    pressButton('Save');
    await screen.findByRole('alert');
    expect(screen.getByRole('checkbox', { name: 'Art' })).toBeChecked();
    expect(router.back).not.toHaveBeenCalled();
  });
});
