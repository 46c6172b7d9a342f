/** Receives a fraction from 0 to 1. */
export type ProgressListener = (progress: number) => void;

/** Also yields to the event loop, because file access on a phone is synchronous and blocks rendering. */
export function reportProgress(listener: ProgressListener, progress: number): Promise<void> {
  listener(progress);
  return new Promise((resolve) => setTimeout(resolve, 0));
}
