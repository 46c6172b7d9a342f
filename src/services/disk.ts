import { Paths } from "expo-file-system";

import type { Disk } from "@/types/services/disk";

export const disk: Disk = {
  getAvailableBytes: () => Paths.availableDiskSpace,
};
