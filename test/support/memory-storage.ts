import { runAsPromise } from "@/services/file-system";
import type { KeyValueStorage } from "@/types/services/key-value-storage";

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
}

export function createMemoryStorage(onWrite: () => void): MemoryStorage {
  const values = new Map<string, string>();
  return {
    values,
    getItem: (key) => Promise.resolve(values.get(key) ?? null),
    setItem: async (key, value) => {
      await runAsPromise(onWrite);
      values.set(key, value);
    },
    removeItem: async (key) => {
      await runAsPromise(onWrite);
      values.delete(key);
    },
  };
}
