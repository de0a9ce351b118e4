import { createMemoryStorage } from '@/testing/memoryStorage';

import { MAX_CHUNK_LENGTH, readFields, writeFields } from './recordStorage';

const RECORD_KEY = 'record/';
const LONG_TEXT = 'a'.repeat(MAX_CHUNK_LENGTH * 3);

test("keeps every row of a large value below Android's 2 MB limit", async () => {
  const storage = createMemoryStorage();
  const fields = { text: '語'.repeat(2_000_000) };
  await writeFields(storage, RECORD_KEY, fields, {});

  const rowSizes = [...storage.values.values()].map((row) => Buffer.byteLength(row));
  expect(Math.max(...rowSizes)).toBeLessThan(2_000_000);
  expect(await readFields(storage, RECORD_KEY)).toEqual(fields);
});

test('does not split a surrogate pair between rows', async () => {
  const storage = createMemoryStorage();
  await writeFields(storage, RECORD_KEY, { text: '😀'.repeat(MAX_CHUNK_LENGTH) }, {});
  expect([...storage.values.values()].filter((row) => !row.isWellFormed())).toHaveLength(0);
});

test('ignores the chunks left from a longer value', async () => {
  const storage = createMemoryStorage();
  await writeFields(storage, RECORD_KEY, { text: LONG_TEXT }, {});
  await writeFields(storage, RECORD_KEY, { text: 'short' }, { text: LONG_TEXT });
  expect(await readFields(storage, RECORD_KEY)).toEqual({ text: 'short' });
});

test('writes only the changed fields', async () => {
  const storage = createMemoryStorage();
  await writeFields(storage, RECORD_KEY, { same: 1, changed: 2 }, { same: 1, changed: 1 });
  expect(await readFields(storage, RECORD_KEY)).toEqual({ changed: 2 });
});

test('removes every chunk of an absent field', async () => {
  const storage = createMemoryStorage();
  const fields = { 'getItem("a/0")': LONG_TEXT };
  await writeFields(storage, RECORD_KEY, fields, {});
  await writeFields(storage, RECORD_KEY, {}, fields);
  expect(storage.values.size).toBe(0);
});

test('omits a field with a missing chunk and keeps the others', async () => {
  const storage = createMemoryStorage();
  await writeFields(storage, RECORD_KEY, { text: LONG_TEXT, count: 1 }, {});
  storage.values.delete(`${RECORD_KEY}text/1`);
  expect(await readFields(storage, RECORD_KEY)).toEqual({ count: 1 });
});
