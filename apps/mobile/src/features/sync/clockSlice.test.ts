import { sendRequest } from '@/api/sendRequest';
import { createTestStore } from '@/testing/testStore';

import { getActionTime } from './clockSlice';

const SERVER_TIME = '2030-06-01T12:00:00.000Z';

afterEach(() => jest.useRealTimers());

test.each(['2001-01-01T00:00:00Z', '2099-01-01T00:00:00Z'])(
  "a device clock at %s is corrected to the server's, also after a restart",
  async (deviceTime) => {
    jest.useFakeTimers({ now: new Date(deviceTime) });
    const { store, server, restart } = createTestStore();
    server.onGet('/me').reply(200, {}, { date: new Date(SERVER_TIME).toUTCString() });
    await store.dispatch(sendRequest({ url: '/me' }));
    expect(getActionTime((await restart()).getState())).toBe(SERVER_TIME);
  },
);

test('an action is later than the record that it replaces', () => {
  jest.useFakeTimers({ now: new Date('2001-01-01T00:00:00Z') });
  expect(getActionTime({ clock: { offsetMs: 0 } }, SERVER_TIME)).toBe('2030-06-01T12:00:00.001Z');
});
