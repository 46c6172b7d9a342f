import { errorText } from "@/i18n/en/errors";
import { NewerDatabaseError, StorageFullError, UnreadableDataError } from "@/lib/errors/errors";

// SQLite errors are matched by text, because Android garbles the numeric code.
const DISK_FULL_PATTERN = /database or disk is full/;
const CORRUPT_DATABASE_PATTERN = /file is not a database|database disk image is malformed/;

/** Maps any thrown value to the text that the user sees. */
export function getErrorMessage(error: unknown): string {
  const message = String(error);
  if (error instanceof StorageFullError || DISK_FULL_PATTERN.test(message)) {
    return errorText.storageFull;
  }
  if (error instanceof NewerDatabaseError) {
    return errorText.newerDatabase;
  }
  if (error instanceof UnreadableDataError || CORRUPT_DATABASE_PATTERN.test(message)) {
    return errorText.unreadableData;
  }
  return errorText.unexpected;
}
