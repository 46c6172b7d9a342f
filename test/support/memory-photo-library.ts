import type { PhotoLibrary } from "@/types/services/photo-library";

export interface MemoryPhotoLibrary extends PhotoLibrary {
  temporaryUris: Set<string>;
}

export const PICKED_PHOTO = {
  uri: "file:///cache/ImagePicker/photo.jpg",
  extension: "jpg",
} as const;
export const ENCODED_PHOTO_URI = "file:///cache/ImageManipulator/photo.jpg";

export function createMemoryPhotoLibrary(): MemoryPhotoLibrary {
  const temporaryUris = new Set<string>();
  return {
    temporaryUris,
    pickPhoto: () => {
      temporaryUris.add(PICKED_PHOTO.uri);
      return Promise.resolve({ status: "picked", photo: PICKED_PHOTO });
    },
    encodePhoto: () => {
      temporaryUris.add(ENCODED_PHOTO_URI);
      return Promise.resolve(ENCODED_PHOTO_URI);
    },
    deleteTemporaryFiles: () => {
      temporaryUris.clear();
      return Promise.resolve();
    },
  };
}
