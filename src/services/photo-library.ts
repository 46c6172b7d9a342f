import { Directory, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  PermissionStatus,
} from "expo-image-picker";

import { deleteIfExists } from "@/services/file-system";
import type { PhotoLibrary } from "@/types/services/photo-library";

const SAVE_OPTIONS = {
  png: { format: SaveFormat.PNG },
  jpg: { format: SaveFormat.JPEG, compress: 0.85 },
};

export const photoLibrary: PhotoLibrary = {
  // The system picker needs no permission, and requesting one first would fail on Android 12.
  pickPhoto: async () => {
    try {
      const asset = (await launchImageLibraryAsync({ mediaTypes: "images" })).assets?.[0];
      if (!asset) {
        return { status: "canceled" };
      }
      return {
        status: "picked",
        photo: { uri: asset.uri, extension: asset.mimeType === "image/png" ? "png" : "jpg" },
      };
    } catch (error) {
      if ((await getMediaLibraryPermissionsAsync()).status === PermissionStatus.DENIED) {
        return { status: "denied" };
      }
      throw error;
    }
  },

  encodePhoto: async ({ uri, extension }, calculateSize) => {
    const context = ImageManipulator.manipulate(uri);
    // The picker can report a size of 0, so the size comes from the decoded image.
    const original = await context.renderAsync();
    const resized = await context.resize(calculateSize(original)).renderAsync();
    try {
      return (await resized.saveAsync(SAVE_OPTIONS[extension])).uri;
    } finally {
      context.release();
      original.release();
      resized.release();
    }
  },

  deleteTemporaryFiles: async () => {
    await deleteIfExists(new Directory(Paths.cache, "ImagePicker"));
    await deleteIfExists(new Directory(Paths.cache, "ImageManipulator"));
  },
};
