import * as v from 'valibot';

/** Android cannot read a row above 2 MB. A UTF-16 code unit takes at most 3 bytes in UTF-8. */
export const MAX_CHUNK_LENGTH = 250_000;

/** The part of AsyncStorage that persistence uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

export type Fields = Record<string, unknown>;

// A record is stored as `${recordKey}${encodedFieldName}/${chunkIndex}`. Every chunk starts with a
// marker that says whether another follows, so chunks left from a longer value are never read.
const MORE_CHUNKS_MARKER = '+';
const LAST_CHUNK_MARKER = '.';

const getFieldPrefix = (recordKey: string, name: string) =>
  `${recordKey}${encodeURIComponent(name)}/`;

function splitIntoChunks(text: string): string[] {
  const chunks = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair does not survive encoding to UTF-8.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end -= 1;
    chunks.push(
      (end < text.length ? MORE_CHUNKS_MARKER : LAST_CHUNK_MARKER) + text.slice(start, end),
    );
    start = end;
  }
  return chunks;
}

export function encodeFields(recordKey: string, fields: Fields): [string, string][] {
  return Object.entries(fields).flatMap(([name, value]) =>
    splitIntoChunks(JSON.stringify(value)).map((chunk, index): [string, string] => [
      getFieldPrefix(recordKey, name) + index,
      chunk,
    ]),
  );
}

function joinChunks(chunksByKey: Map<string, string | null>, fieldPrefix: string): string {
  let text = '';
  for (let index = 0; ; index += 1) {
    const chunk = chunksByKey.get(fieldPrefix + index) ?? '';
    text += chunk.slice(1);
    if (!chunk.startsWith(MORE_CHUNKS_MARKER)) return text;
  }
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

const jsonSchema = v.pipe(v.string(), v.parseJson());

/** Reads a record, omitting any field that is not valid JSON. */
export async function readFields(storage: KeyValueStorage, recordKey: string): Promise<Fields> {
  const keys = await listKeys(storage, recordKey);
  if (keys.length === 0) return {};
  const chunksByKey = new Map(await storage.multiGet(keys));
  const fields: Fields = {};
  for (const firstChunkKey of keys.filter((key) => key.endsWith('/0'))) {
    const name = decodeURIComponent(firstChunkKey.slice(recordKey.length, -'/0'.length));
    const result = v.safeParse(
      jsonSchema,
      joinChunks(chunksByKey, getFieldPrefix(recordKey, name)),
    );
    if (result.success) fields[name] = result.output;
  }
  return fields;
}

/** Writes the fields that differ from `previousFields` in one batch, and removes the absent ones. */
export async function writeFields(
  storage: KeyValueStorage,
  recordKey: string,
  fields: Fields,
  previousFields: Fields,
): Promise<void> {
  const changedFields = Object.entries(fields).filter(
    ([name, value]) => value !== undefined && value !== previousFields[name],
  );
  if (changedFields.length > 0) {
    await storage.multiSet(encodeFields(recordKey, Object.fromEntries(changedFields)));
  }
  for (const [name, value] of Object.entries(previousFields)) {
    if (value !== undefined && fields[name] === undefined) {
      await removeKeys(storage, await listKeys(storage, getFieldPrefix(recordKey, name)));
    }
  }
}

export async function removeKeys(storage: KeyValueStorage, keys: string[]): Promise<void> {
  // AsyncStorage rejects an empty batch.
  if (keys.length > 0) await storage.multiRemove(keys);
}
