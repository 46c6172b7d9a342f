import { StorageFullError } from "@/lib/errors/errors";
import type { Disk } from "@/types/services/disk";

/** File writes report no disk-full error code, so callers check the free space first. */
export function assertDiskSpace(disk: Disk, requiredBytes: number): void {
  const availableBytes = disk.getAvailableBytes();
  if (availableBytes < requiredBytes) {
    throw new StorageFullError(
      `requiredBytes ${requiredBytes} exceeds availableBytes ${availableBytes}`,
    );
  }
}
