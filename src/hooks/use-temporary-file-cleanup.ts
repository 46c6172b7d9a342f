import { useEffect } from "react";

import { ignoreError } from "@/lib/errors/ignore-error";

/** Calls `deleteFiles` on unmount. After a failure, the cleanup at the next launch deletes them. */
export function useTemporaryFileCleanup(deleteFiles: () => Promise<void>): void {
  useEffect(
    () => () => {
      deleteFiles().catch(ignoreError);
    },
    [deleteFiles],
  );
}
