export interface ImageSize {
  width: number;
  height: number;
}

export interface PickedPhoto {
  uri: string;
  /** The format to encode to. PNG stays PNG, which keeps the text of a screenshot sharp. */
  extension: "png" | "jpg";
}

export type PhotoPickResult =
  { status: "picked"; photo: PickedPhoto } | { status: "canceled" | "denied" };

export interface PhotoLibrary {
  pickPhoto: () => Promise<PhotoPickResult>;
  /** Re-encodes `photo` without its EXIF data, and resolves to the URI of a temporary file. */
  encodePhoto: (
    photo: PickedPhoto,
    calculateSize: (original: ImageSize) => ImageSize,
  ) => Promise<string>;
  /** Deletes the copies that pickPhoto and encodePhoto leave in the cache. */
  deleteTemporaryFiles: () => Promise<void>;
}
