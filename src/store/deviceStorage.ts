import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StateStorage } from 'zustand/middleware';
import { showToast } from './toastStore';

type Write = () => unknown;

/** The latest write of each key until it succeeds, so that a retry never restores an older value. */
const unconfirmedWrites = new Map<string, Write>();

async function runWrite(key: string, write: Write): Promise<void> {
  unconfirmedWrites.set(key, write);
  try {
    await write();
    if (unconfirmedWrites.get(key) === write) {
      unconfirmedWrites.delete(key);
    }
  } catch {
    showToast("Couldn't save to this phone. Its storage may be full.", {
      label: 'Try again',
      onPress: retryWrites,
    });
  }
}

function retryWrites(): void {
  unconfirmedWrites.forEach((write, key) => runWrite(key, write));
}

/** Returns a storage whose writes never reject: a failure shows a toast that offers a retry. */
export function addWriteRetry(storage: StateStorage): StateStorage {
  return {
    getItem: key => storage.getItem(key),
    setItem: (key, value) => runWrite(key, () => storage.setItem(key, value)),
    removeItem: key => runWrite(key, () => storage.removeItem(key)),
  };
}

export const deviceStorage = addWriteRetry(AsyncStorage);
