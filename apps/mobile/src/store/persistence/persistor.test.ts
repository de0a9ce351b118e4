import { toast } from 'sonner-native';

import { saveHighlight } from '@/features/sync/highlightThunks';
import { selectPendingCount } from '@/features/sync/outboxSlice';
import { changesReceived } from '@/features/sync/replicaSlice';
import { selectHighlights } from '@/features/sync/selectors';
import { buildCard, buildChanges, buildHighlight } from '@/testing/factories';
import { createTestStore } from '@/testing/testStore';

const OUTBOX_KEY = 'user/user-1/outbox/v1/entries/0';
const HIGHLIGHTS_KEY = 'user/user-1/replica/v1/highlights/0';

async function createAppWithPendingHighlight() {
  const app = createTestStore({ isOnline: false });
  app.store.dispatch(changesReceived(buildChanges()));
  app.store.dispatch(saveHighlight(buildCard(), { text: 'Unsent' }));
  await app.persistor.flush();
  return app;
}

test('restores 5,000 highlights', async () => {
  const { store, restart } = createTestStore();
  const highlights = Array.from({ length: 5_000 }, (_, index) =>
    buildHighlight({ id: `id-${index}`, text: 'a'.repeat(1_000) }),
  );
  store.dispatch(changesReceived(buildChanges({ highlights })));
  expect(selectHighlights((await restart()).getState())).toHaveLength(5_000);
});

test('writes a queued change without a flush or a timer', async () => {
  const { store, storage } = createTestStore({ isOnline: false });
  store.dispatch(saveHighlight(buildCard(), { text: 'Unsent' }));
  await Promise.resolve();
  expect(storage.values.get(OUTBOX_KEY)).toContain('Unsent');
});

test.each([
  ['malformed', '.{"trunc'],
  ['invalid', '.{"id":5}'],
])('a %s replica restarts from no cursor and keeps the outbox', async (_name, row) => {
  const { storage, restart } = await createAppWithPendingHighlight();
  storage.values.set(HIGHLIGHTS_KEY, row);

  const state = (await restart()).getState();
  expect(state.replica.cursor).toBeNull();
  expect(selectHighlights(state)).toMatchObject([{ text: 'Unsent' }]);
});

test('an unreadable record is discarded alone', async () => {
  const { storage, restart } = await createAppWithPendingHighlight();
  const { multiGet } = storage;
  storage.multiGet = (keys) =>
    keys.includes(HIGHLIGHTS_KEY) ? Promise.reject(new Error('I/O error')) : multiGet(keys);
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  expect(selectPendingCount((await restart()).getState())).toBe(1);
});

test('an invalid outbox entry is dropped alone', async () => {
  const { storage, restart } = await createAppWithPendingHighlight();
  storage.values.set(OUTBOX_KEY, storage.values.get(OUTBOX_KEY).replace('[', '[{"id":5},'));
  expect(selectPendingCount((await restart()).getState())).toBe(1);
});

test('removes state stored under another version', async () => {
  const { storage, restart } = await createAppWithPendingHighlight();
  storage.values.set('user/user-1/replica/v0/cursor/0', '."old"');
  await restart();
  expect(storage.values.has('user/user-1/replica/v0/cursor/0')).toBe(false);
});

test('reports a failed write and retries it with the next change', async () => {
  const { store, storage, persistor } = createTestStore({ isOnline: false });
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(storage, 'multiSet').mockRejectedValueOnce(new Error('Disk full'));
  store.dispatch(saveHighlight(buildCard(), { text: 'Unsent' }));
  await persistor.flush();
  expect(toast.error).toHaveBeenCalledTimes(1);

  store.dispatch(changesReceived(buildChanges()));
  await persistor.flush();
  expect(storage.values.get(OUTBOX_KEY)).toContain('Unsent');
});
