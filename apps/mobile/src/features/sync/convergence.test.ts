// Two simulated devices against the real dev server.
import { setTimeout as sleep } from 'node:timers/promises';
import { runInThisContext } from 'node:vm';

import { clearAllListeners } from '@reduxjs/toolkit';
import { AxiosError } from 'axios';
import { toast } from 'sonner-native';

import { sessionExpired } from '@/features/session/sessionSlice';
import { startSession } from '@/features/session/sessionThunks';
import { createTestStore } from '@/testing/testStore';

import { createAccount } from '../../../../../e2e/support/account';
import { ApiServer } from '../../../../../e2e/support/apiServer';
import { getApiPort } from '../../../../../e2e/support/settings';
import { deleteHighlight, saveHighlight, updateHighlightNote } from './highlightThunks';
import { recordProgress, setInteraction } from './interactionThunks';
import { selectPendingCount } from './outboxSlice';
import { pullRequested } from './replicaSlice';
import { selectHighlights, selectInteraction, selectIsActive } from './selectors';
import { synchronize } from './synchronize';

const SEEDS = Array.from({ length: 20 }, (_, index) => index + 1);
const STEP_COUNT = 80;
const YEAR_MS = 365 * 24 * 3_600_000;

let apiServer;

beforeAll(async () => {
  // jest-expo replaces the global with expo/fetch, whose native module is a mock.
  globalThis.fetch = runInThisContext('fetch');
  apiServer = await ApiServer.start(getApiPort(0));
}, 180_000);
afterAll(() => apiServer.stop());
afterEach(() => jest.restoreAllMocks());

/** A linear congruential generator. */
function createRandom(seed) {
  let state = Math.imul(seed, 0x9e3779b1);
  const next = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  return { next, pick: (values) => values[Math.floor(next() * values.length)] };
}

/** `getFault` returns 'lostRequest', 'lostResponse' or null for each request. */
async function createDevice(account, getFault = () => null) {
  const app = createTestStore({ user: null });
  app.server.onAny().reply(async ({ method, url, params, headers, data }) => {
    const fault = getFault();
    if (fault === 'lostRequest') throw new AxiosError('Network Error');
    const query = new URLSearchParams(Object.entries(params ?? {}).filter(([, value]) => value));
    const response = await fetch(`${apiServer.url}${url}?${query}`, {
      method,
      headers: { ...headers },
      body: data,
    });
    const body = await response.json();
    if (fault === 'lostResponse') throw new AxiosError('Network Error');
    return [response.status, body, { date: response.headers.get('date') }];
  });

  const device = {
    store: app.store,
    // The test decides when to synchronize, so the background loop is removed.
    stopBackgroundSync: () => device.store.dispatch(clearAllListeners()),
    signIn: () => device.store.dispatch(startSession(account)),
    async restart() {
      device.store = await app.restart();
      device.stopBackgroundSync();
    },
    synchronize() {
      device.store.dispatch(pullRequested());
      return device.store.dispatch(synchronize());
    },
  };
  device.stopBackgroundSync();
  await device.signIn();
  return device;
}

function readLibrary({ store }, cards) {
  const state = store.getState();
  const library = {};
  for (const { id } of cards) {
    library[`like:${id}`] = selectIsActive(state, id, 'like') || undefined;
    library[`save:${id}`] = selectIsActive(state, id, 'save') || undefined;
    library[`view:${id}`] = selectInteraction(state, id, 'view')?.progress;
  }
  for (const { id, text, note } of selectHighlights(state)) library[id] = { text, note };
  return library;
}

/** Performs a random action and returns the `readLibrary` key that it wrote, if any. */
function performAction({ store }, cards, random, step) {
  const card = random.pick(cards);
  const highlight = random.pick(selectHighlights(store.getState()));
  const action = random.pick(['like', 'save', 'view', 'highlight', 'note', 'delete']);
  switch (action) {
    case 'highlight':
      return store.dispatch(saveHighlight(card, { text: `Passage ${step}` })).id;
    case 'note':
      store.dispatch(updateHighlightNote(highlight?.id, `Note ${step}`));
      return highlight?.id;
    case 'delete':
      store.dispatch(deleteHighlight(highlight?.id));
      return highlight?.id;
    case 'view':
      store.dispatch(recordProgress(card, { progress: random.next() }));
      return `view:${card.id}`;
    default:
      store.dispatch(setInteraction(card, action, random.pick([true, false])));
      return `${action}:${card.id}`;
  }
}

test.each(SEEDS)('two devices converge on the last action per record (seed %i)', async (seed) => {
  const random = createRandom(seed);
  const account = await createAccount(apiServer);
  const cards = (await account.listCards()).slice(0, 3);
  let faults = ['lostRequest', 'lostResponse', 'lostResponse', null, null, null, null, null];
  const getFault = () => random.pick(faults);
  const devices = [await createDevice(account, getFault), await createDevice(account, getFault)];

  const expectedLibrary = {};
  for (let step = 0; step < STEP_COUNT; step += 1) {
    const device = random.pick(devices);
    const key = performAction(device, cards, random, step);
    if (key) expectedLibrary[key] = readLibrary(device, cards)[key];
    // Action times have millisecond resolution.
    await sleep(2);

    const event = random.pick(['sync', 'sync', 'sync', 'restart', 'expiry', null, null, null]);
    if (event === 'sync') await device.synchronize();
    if (event === 'restart') await device.restart();
    if (event === 'expiry') {
      device.store.dispatch(sessionExpired());
      await device.signIn();
    }
  }

  faults = [null];
  const freshDevice = await createDevice(account);
  for (const device of [...devices, devices[0], freshDevice]) await device.synchronize();
  for (const device of [...devices, freshDevice]) {
    expect(selectPendingCount(device.store.getState())).toBe(0);
    expect(readLibrary(device, cards)).toEqual(expectedLibrary);
  }
  expect(toast.error).not.toHaveBeenCalled();
});

test.each([
  ['ahead', YEAR_MS, 0],
  ['behind', 0, -YEAR_MS],
])('a later action wins when a device clock is a year %s', async (_name, firstSkew, secondSkew) => {
  const account = await createAccount(apiServer);
  const [card] = await account.listCards();
  const [first, second] = [await createDevice(account), await createDevice(account)];
  const getRealTime = Date.now;
  const setClockSkew = (skew) =>
    jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + skew);

  setClockSkew(firstSkew);
  first.store.dispatch(setInteraction(card, 'save', true));
  await first.synchronize();
  setClockSkew(secondSkew);
  await second.synchronize();
  second.store.dispatch(setInteraction(card, 'save', false));
  await second.synchronize();

  const { interactions } = await account.sendRequest('GET', '/library/changes');
  expect(interactions).toMatchObject([{ kind: 'save', active: false }]);
});
