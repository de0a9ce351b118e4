import { Slot } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { sessionExpired, userReceived } from '@/features/session/sessionSlice';
import { startSession } from '@/features/session/sessionThunks';
import { buildUser } from '@/testing/factories';
import { createWrapper } from '@/testing/renderWithProviders';
import { createTestStore } from '@/testing/testStore';

import { ErrorScreen } from './ErrorScreen';
import { RootNavigator } from './RootNavigator';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'tangent' } },
}));

const EmptyScreen = () => null;

function renderApp({ user, initialUrl = '/', ItemScreen = EmptyScreen }) {
  const app = createTestStore({ user });
  const routes = {
    _layout: { default: RootNavigator, ErrorBoundary: ErrorScreen },
    'sign-in': EmptyScreen,
    verify: EmptyScreen,
    interests: EmptyScreen,
    '(app)/_layout': () => <Slot />,
    '(app)/index': EmptyScreen,
    '(app)/item/[id]': ItemScreen,
  };
  jest.spyOn(require('expo-linking'), 'useLinkingURL').mockReturnValue(`tangent:/${initialUrl}`);
  renderRouter(routes, { initialUrl, wrapper: createWrapper(app) });
  return app;
}

test.each([
  ['signed out', null, '/sign-in'],
  ['without interests', buildUser({ interests: [] }), '/interests'],
  ['with interests', buildUser(), '/item/42'],
])('a user %s who opens an item link sees the right screen', (_name, user, expectedPath) => {
  renderApp({ user, initialUrl: '/item/42' });
  expect(screen).toHavePathname(expectedPath);
});

test('a new user goes from sign-in through interests to the feed', async () => {
  const { store } = renderApp({ user: null });
  await act(() =>
    store.dispatch(startSession({ token: 'token', user: buildUser({ interests: [] }) })),
  );
  expect(screen).toHavePathname('/interests');
  act(() => void store.dispatch(userReceived(buildUser())));
  expect(screen).toHavePathname('/');
});

test('a link opens after sign-in', async () => {
  const { store } = renderApp({ user: null, initialUrl: '/item/42?startSec=90' });
  await act(() => store.dispatch(startSession({ token: 'token', user: buildUser() })));
  expect(screen).toHavePathnameWithParams('/item/42?startSec=90');
});

test('an expired session returns to sign-in', () => {
  const { store } = renderApp({ user: buildUser() });
  act(() => void store.dispatch(sessionExpired()));
  expect(screen).toHavePathname('/sign-in');
});

test('a screen that throws is replaced by the error screen until a retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const ItemScreen = jest.fn(() => {
    throw new Error('Render failed');
  });
  renderApp({ user: buildUser(), initialUrl: '/item/42', ItemScreen });

  ItemScreen.mockImplementation(EmptyScreen);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Try again' })));
  expect(screen.queryByText('Something went wrong')).toBeNull();
});
