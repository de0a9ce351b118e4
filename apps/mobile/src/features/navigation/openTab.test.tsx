import { router, Stack, Tabs } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';

import { openTab } from './openTab';

const EmptyScreen = () => null;

beforeEach(() => {
  renderRouter({
    _layout: () => <Stack />,
    '(tabs)/_layout': () => <Tabs />,
    '(tabs)/index': EmptyScreen,
    '(tabs)/library': EmptyScreen,
    week: EmptyScreen,
  });
});

test('from another tab it switches tabs', () => {
  act(() => openTab('/library?tab=downloads'));
  expect(screen).toHavePathnameWithParams('/library?tab=downloads');
});

test('from a screen above the tabs it returns to them', () => {
  act(() => router.push('/week'));
  act(() => openTab('/library?tab=downloads'));
  expect(screen).toHavePathnameWithParams('/library?tab=downloads');
  expect(router.canDismiss()).toBe(false);
});
