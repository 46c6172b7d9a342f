import type { Directory, File } from "expo-file-system";

/** Runs a synchronous file-system call, so that an exception becomes a rejection. */
export function runAsPromise<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}

export function deleteIfExists(entry: Directory | File): Promise<void> {
  return runAsPromise(() => {
    if (entry.exists) {
      entry.delete();
    }
  });
}
