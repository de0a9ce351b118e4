import { fireEvent, render, screen } from '@testing-library/react-native';

import { FakeBilling } from './fakeBilling';
import { FakeBillingHost } from './FakeBillingHost';

function renderAndTap(billing, touchCount) {
  render(<FakeBillingHost billing={billing}>{null}</FakeBillingHost>);
  fireEvent(screen.getByTestId('fake-billing-host'), 'touchStart', {
    nativeEvent: { touches: Array(touchCount).fill({}) },
  });
}

test('a two-finger tap shows no switches', () => {
  renderAndTap(new FakeBilling(), 2);
  expect(screen.queryByText('Fake store')).toBeNull();
});

test('a three-finger tap opens the switches, which control the store', async () => {
  const billing = new FakeBilling();
  renderAndTap(billing, 3);
  fireEvent.press(screen.getByRole('tab', { name: 'Refuse' }));
  expect(await billing.purchase('premium-monthly')).toEqual({ status: 'refused' });
});
