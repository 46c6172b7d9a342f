export interface WriteFaults {
  /** Makes one later write fail: the next one for a `writeIndex` of 0. */
  failWrite: (writeIndex: number) => void;
  /** Called by every stand-in before it writes. */
  handleWrite: () => void;
  hasFailed: () => boolean;
}

export function createWriteFaults(): WriteFaults {
  let remainingWriteCount = Infinity;
  return {
    failWrite: (writeIndex) => {
      remainingWriteCount = writeIndex;
    },
    handleWrite: () => {
      remainingWriteCount -= 1;
      if (remainingWriteCount === -1) {
        throw new Error("database or disk is full");
      }
    },
    hasFailed: () => remainingWriteCount < 0,
  };
}

/** Runs `attemptAction` for writeIndex 0, 1, 2 and so on, until the action ends before that write. */
export async function runWithEachWriteFailing(
  attemptAction: (writeIndex: number) => Promise<WriteFaults>,
): Promise<void> {
  let writeIndex = 0;
  while ((await attemptAction(writeIndex)).hasFailed()) {
    writeIndex += 1;
  }
  expect(writeIndex).toBeGreaterThan(0);
}
