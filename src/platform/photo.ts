/** A downscaled photo without EXIF metadata, ready for upload. */
export interface Photo {
  previewUri: string;
  /** The multipart file part in the form that the runtime's FormData accepts. */
  uploadPart: Blob | { uri: string; name: string; type: string };
  /** Deletes the temporary file. */
  discard(): Promise<void>;
}

export interface PhotoLibrary {
  /** Resolves with null when the user cancels. */
  pickPhoto(): Promise<Photo | null>;
}
