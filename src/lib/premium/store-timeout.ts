const STORE_TIMEOUT_MS = 30_000;

/** Stops waiting for `request` after STORE_TIMEOUT_MS. The request itself continues. */
export function applyStoreTimeout<Result>(request: Promise<Result>): Promise<Result | "timed_out"> {
  let timeoutId: ReturnType<typeof setTimeout>;
  const timeout = new Promise<"timed_out">((resolve) => {
    timeoutId = setTimeout(() => resolve("timed_out"), STORE_TIMEOUT_MS);
  });
  return Promise.race([request, timeout]).finally(() => clearTimeout(timeoutId));
}
