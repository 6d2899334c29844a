import { shallowEqual } from 'react-redux';
import type { Storage } from 'redux-persist';

import { MAX_STORED_BYTES } from '@/constants/limits';

import type { KeyValueStorage } from '../services/services';

import { decodeState, encodeState, type StoredFormat } from './stored-format';

export type ReadError = 'readFailed' | 'newerVersion' | 'corrupt';
export type WriteError = 'readOnly' | 'tooLarge' | 'writeFailed';

interface StorageListeners<State> {
  onReadError: (error: ReadError) => void;
  /** Called after every write attempt, with the last state successfully read or written. */
  onWriteSettled: (persistedState: State, error?: WriteError) => void;
}

/**
 * The storage adapter for redux-persist, which by default overwrites the stored value with the
 * initial state after a failed read, and ignores failed writes.
 */
export function createGuardedStorage<State extends object>(
  storage: KeyValueStorage,
  format: StoredFormat<State>,
  { onReadError, onWriteSettled }: StorageListeners<State>,
): Storage {
  let persistedState = format.initialState;
  let readError: ReadError | undefined;
  let writeQueue = Promise.resolve();

  async function readState(key: string): Promise<ReadError | undefined> {
    const json = await storage.getItem(key);
    if (json === null) return undefined;
    const { state, error } = decodeState(json, format);
    persistedState = state;
    // If this backup fails, the read is reported as 'readFailed' and the key becomes read-only.
    if (error === 'corrupt') await storage.setItem(`${key}:corrupt:${Date.now()}`, json);
    return error;
  }

  async function writeState(key: string, state: State): Promise<WriteError | undefined> {
    const isUpToDate = readError !== 'corrupt' && shallowEqual(state, persistedState);
    if (isUpToDate) return undefined;
    if (readError === 'readFailed' || readError === 'newerVersion') return 'readOnly';

    const json = encodeState(state);
    if (new TextEncoder().encode(json).length > MAX_STORED_BYTES) return 'tooLarge';
    await storage.setItem(key, json);
    persistedState = state;
    readError = undefined;
    return undefined;
  }

  return {
    async getItem(key: string): Promise<State> {
      readError = await readState(key).catch(() => 'readFailed' as const);
      if (readError) onReadError(readError);
      return persistedState;
    },
    // `_persist` is redux-persist's metadata, which the stored format excludes.
    setItem(key: string, { _persist, ...state }: State & { _persist: unknown }): Promise<void> {
      writeQueue = writeQueue.then(async () => {
        const error = await writeState(key, state as State).catch(() => 'writeFailed' as const);
        onWriteSettled(persistedState, error);
      });
      return writeQueue;
    },
    removeItem: (key: string) => Promise.reject(new Error(`removeItem("${key}") is not supported`)),
  };
}
