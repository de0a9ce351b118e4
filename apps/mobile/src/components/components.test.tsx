import { fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { buildCard } from '@/testing/factories';

import { ContentRow } from './ContentRow';
import { LinearProgress } from './LinearProgress';
import { RaisedButton } from './RaisedButton';
import { Sheet } from './Sheet';

afterEach(() => jest.restoreAllMocks());

test('a withdrawn item cannot be opened and offers Remove', () => {
  const onRemove = jest.fn();
  render(
    <ContentRow item={buildCard({ available: false })} onPress={jest.fn()} onRemove={onRemove} />,
  );
  fireEvent.press(screen.getByRole('button'));
  expect(screen.getByText('No longer available')).toBeOnTheScreen();
  expect(onRemove).toHaveBeenCalled();
});

test('a loading button ignores presses', () => {
  const onPress = jest.fn();
  render(<RaisedButton label="Save" isLoading onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(onPress).not.toHaveBeenCalled();
});

test.each([
  [NaN, 0],
  [0.64, 64],
  [3, 100],
])('a progress of %d is announced as %d percent', (progress, now) => {
  render(<LinearProgress label="Download" progress={progress} />);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now });
});

test("Android's back button closes a sheet and not the screen", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  render(
    <Sheet isOpen onClose={onClose} title="Options">
      {null}
    </Sheet>,
  );
  const handleBackPress = addListener.mock.lastCall[1];
  expect(handleBackPress()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});
