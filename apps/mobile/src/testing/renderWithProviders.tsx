import { render, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { ServicesContext } from '@/services/services';

import { createTestStore } from './testStore';

/** Takes the result of `createTestStore`. */
export function createWrapper({ services, store }) {
  return function Wrapper({ children }) {
    return (
      <ServicesContext value={services}>
        <Provider store={store}>{children}</Provider>
      </ServicesContext>
    );
  };
}

export function renderWithProviders(element, app = createTestStore()) {
  return { ...app, ...render(element, { wrapper: createWrapper(app) }) };
}

export function renderHookWithProviders(useHook, app = createTestStore()) {
  return { ...app, ...renderHook(useHook, { wrapper: createWrapper(app) }) };
}
