/** The longest edge of an uploaded photo, in pixels. */
export const MAX_PHOTO_EDGE = 2048;

interface Size {
  width: number;
  height: number;
}

/** Scales `size` down to MAX_PHOTO_EDGE, preserving the aspect ratio. */
export function calculateUploadSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_PHOTO_EDGE / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** A downscaled photo without EXIF metadata, ready for upload. */
export interface Photo {
  previewUri: string;
  /** The multipart file part in the form that the runtime's FormData accepts. */
  uploadPart: Blob | { uri: string; name: string; type: string };
  /** Deletes the temporary file. Never rejects. */
  discard(): Promise<void>;
}

export interface PhotoLibrary {
  /** Resolves with null when the user cancels. */
  pickPhoto(): Promise<Photo | null>;
}
