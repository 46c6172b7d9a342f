import { useEffect } from "react";

import { ignoreError } from "@/lib/errors/ignore-error";

/** Deletes the temporary files of `service` on unmount. After a failure, the next launch deletes them. */
export function useTemporaryFileCleanup(service: {
  deleteTemporaryFiles: () => Promise<void>;
}): void {
  useEffect(
    () => () => {
      service.deleteTemporaryFiles().catch(ignoreError);
    },
    [service],
  );
}
