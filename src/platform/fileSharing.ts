export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface FileSharing {
  /** Opens the share sheet. Dismissing the sheet is not an error. */
  shareFile(file: TextFile): Promise<void>;
  /** Deletes the temporary copies that shareFile wrote. */
  deleteSharedFiles(): Promise<void>;
}
