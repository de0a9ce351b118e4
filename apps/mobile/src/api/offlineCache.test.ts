import * as v from 'valibot';

import { buildErrorBody } from '@/testing/factories';
import { createTestStore } from '@/testing/testStore';

import { baseApi } from './baseApi';
import { enableOfflineCache, enableOfflinePageCache } from './offlineCache';
import { MAX_CHARACTERS_PER_ENDPOINT, MAX_RESPONSES_PER_ENDPOINT } from './offlineCacheSlice';

const { getNote, getPages } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getNote: build.query({ query: (id) => `/notes/${id}` }),
    getPages: build.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: 1,
        getNextPageParam: (_page, _pages, number) => number + 1,
      },
      query: ({ pageParam }) => `/pages/${pageParam}`,
    }),
  }),
}).endpoints;
const noteSchema = v.object({ text: v.string() });
enableOfflineCache(getNote, noteSchema);
enableOfflinePageCache(getPages, noteSchema);

async function cacheNotes(notes) {
  const app = createTestStore();
  for (const [id, note] of notes.entries()) {
    app.server.onGet(`/notes/${id}`).replyOnce(200, note);
    await app.store.dispatch(getNote.initiate(id));
  }
  return app;
}

async function readNoteOffline({ server, restart }, id) {
  server.onAny().networkError();
  return (await restart()).dispatch(getNote.initiate(id));
}

test('returns the stored result before the response arrives', async () => {
  const { server, restart } = await cacheNotes([{ text: 'old' }]);
  const store = await restart();
  server.onGet('/notes/0').reply(200, { text: 'new' });

  const request = store.dispatch(getNote.initiate(0));
  expect(getNote.select(0)(store.getState())).toMatchObject({
    status: 'pending',
    data: { text: 'old' },
  });
  expect((await request).data).toEqual({ text: 'new' });
});

test('returns the stored result together with the offline error', async () => {
  const result = await readNoteOffline(await cacheNotes([{ text: 'old' }]), 0);
  expect(result).toMatchObject({ data: { text: 'old' }, error: { kind: 'offline' } });
});

test('ignores a stored result that does not match the schema', async () => {
  expect((await readNoteOffline(await cacheNotes([{ text: 5 }]), 0)).data).toBeUndefined();
});

test('evicts a result after a 404', async () => {
  const app = await cacheNotes([{ text: 'withdrawn' }]);
  app.server.onGet('/notes/0').replyOnce(404, buildErrorBody('not_found'));
  await app.store.dispatch(getNote.initiate(0, { forceRefetch: true }));
  expect((await readNoteOffline(app, 0)).data).toBeUndefined();
});

test.each([
  ['count', Array(MAX_RESPONSES_PER_ENDPOINT + 1).fill({ text: 'a' })],
  ['size', Array(2).fill({ text: 'a'.repeat(MAX_CHARACTERS_PER_ENDPOINT * 0.6) })],
])('evicts only the oldest result beyond the %s limit', async (_name, notes) => {
  const app = await cacheNotes(notes);
  expect((await readNoteOffline(app, 0)).data).toBeUndefined();
  expect((await readNoteOffline(app, 1)).data).toBeDefined();
});

test('stores only the first page of an infinite query', async () => {
  const { store, server, restart } = createTestStore();
  server.onGet('/pages/1').replyOnce(200, { text: 'first' });
  server.onGet('/pages/2').replyOnce(200, { text: 'second' });
  await store.dispatch(getPages.initiate());
  await store.dispatch(getPages.initiate(undefined, { direction: 'forward' }));

  server.onAny().networkError();
  const { data } = await (await restart()).dispatch(getPages.initiate());
  expect(data.pages).toEqual([{ text: 'first' }]);
});
