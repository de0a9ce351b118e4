import type { Store } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import * as v from 'valibot';

import type { RootState } from '../types';
import {
  listKeys,
  readFields,
  removeKeys,
  writeFields,
  type Fields,
  type KeyValueStorage,
} from './recordStorage';

export interface PersistedSlice {
  slice: { name: keyof RootState; getInitialState(): object };
  /** Validates stored state. An object schema also selects the fields that are stored. */
  schema: v.GenericSchema<unknown, object> & { entries?: v.ObjectEntries };
  /** State stored under another version is discarded. */
  version: number;
  /** 'user' state is stored per account and removed on sign-out; 'device' state is kept. */
  scope: 'user' | 'device';
}

const DEVICE_PREFIX = 'device/';

const getUserPrefix = (userId: string) => `user/${userId}/`;

function getRecordKey(prefix: string, { slice, version }: PersistedSlice): string {
  return `${prefix}${slice.name}/v${version}/`;
}

function selectFields(state: object, { schema: { entries } }: PersistedSlice): Fields {
  return Object.fromEntries(Object.entries(state).filter(([name]) => !entries || name in entries));
}

/** Mirrors slices to storage. Each slice is a separate record, so a corrupt one affects no other. */
export class Persistor {
  private readonly storedFieldsByRecordKey = new Map<string, Fields>();
  private attemptedFieldsByRecordKey = new Map<string, Fields>();
  private lastWrite = Promise.resolve();
  private isWriteScheduled = false;
  private store?: Store<RootState>;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly persistedSlices: PersistedSlice[],
    private readonly onWriteError: (error: unknown) => void,
  ) {}

  loadDeviceState(): Promise<Partial<RootState>> {
    return this.loadState('device', DEVICE_PREFIX);
  }

  loadUserState(userId: string): Promise<Partial<RootState>> {
    return this.loadState('user', getUserPrefix(userId));
  }

  observe(store: Store<RootState>): void {
    this.store = store;
    store.subscribe(() => void this.flush());
  }

  /** Resolves when the current state has been written. Uses no timer: Android suspends timers. */
  flush(): Promise<void> {
    if (!this.isWriteScheduled) {
      this.isWriteScheduled = true;
      this.lastWrite = this.lastWrite.then(() => {
        this.isWriteScheduled = false;
        return this.store && this.writeState(this.store.getState());
      });
    }
    return this.lastWrite;
  }

  /** Removes the stored state of a user who is no longer the store's current user. */
  async removeUserState(userId: string): Promise<void> {
    await this.flush();
    const prefix = getUserPrefix(userId);
    for (const persistedSlice of this.persistedSlices) {
      this.storedFieldsByRecordKey.delete(getRecordKey(prefix, persistedSlice));
    }
    await removeKeys(this.storage, await listKeys(this.storage, prefix));
  }

  private async loadState(
    scope: PersistedSlice['scope'],
    prefix: string,
  ): Promise<Partial<RootState>> {
    const slices = this.persistedSlices.filter((persistedSlice) => persistedSlice.scope === scope);
    const recordKeys = slices.map((persistedSlice) => getRecordKey(prefix, persistedSlice));
    await this.removeObsoleteKeys(prefix, recordKeys).catch(this.onWriteError);

    const entries = await Promise.all(
      slices.map(async (persistedSlice) => [
        persistedSlice.slice.name,
        await this.loadSlice(getRecordKey(prefix, persistedSlice), persistedSlice),
      ]),
    );
    return Object.fromEntries(entries);
  }

  private async removeObsoleteKeys(prefix: string, recordKeys: string[]): Promise<void> {
    const keys = await listKeys(this.storage, prefix);
    await removeKeys(
      this.storage,
      keys.filter((key) => !recordKeys.some((recordKey) => key.startsWith(recordKey))),
    );
  }

  private async loadSlice(recordKey: string, { slice, schema }: PersistedSlice): Promise<object> {
    const storedFields = await readFields(this.storage, recordKey).catch((error: unknown) => {
      console.warn(`Reading ${recordKey} failed; the slice starts from its initial state.`, error);
      return {};
    });
    const result = v.safeParse(schema, storedFields);
    // Invalid fields differ from the initial state, so the next write replaces them.
    this.storedFieldsByRecordKey.set(
      recordKey,
      result.success ? { ...result.output } : storedFields,
    );
    return { ...slice.getInitialState(), ...(result.success && result.output) };
  }

  private listRecords(state: RootState): { recordKey: string; fields: Fields }[] {
    const userId = state.session.user?.id;
    const prefixes = { device: DEVICE_PREFIX, user: userId && getUserPrefix(userId) };
    return this.persistedSlices.flatMap((persistedSlice) => {
      const prefix = prefixes[persistedSlice.scope];
      if (!prefix) return [];
      const fields = selectFields(state[persistedSlice.slice.name], persistedSlice);
      return { recordKey: getRecordKey(prefix, persistedSlice), fields };
    });
  }

  private async writeState(state: RootState): Promise<void> {
    const records = this.listRecords(state);
    // With a full disk, retrying on unrelated actions would serialize on every playback tick.
    const isUnchanged = records.every(({ recordKey, fields }) =>
      shallowEqual(fields, this.attemptedFieldsByRecordKey.get(recordKey)),
    );
    if (isUnchanged) return;
    this.attemptedFieldsByRecordKey = new Map(
      records.map(({ recordKey, fields }) => [recordKey, fields]),
    );

    for (const { recordKey, fields } of records) {
      try {
        await writeFields(
          this.storage,
          recordKey,
          fields,
          this.storedFieldsByRecordKey.get(recordKey) ?? {},
        );
        this.storedFieldsByRecordKey.set(recordKey, fields);
      } catch (error) {
        // The fields still differ from the stored ones, so the next write retries them.
        this.onWriteError(error);
      }
    }
  }
}
