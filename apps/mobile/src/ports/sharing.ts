export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface Sharing {
  /** Opens the system share sheet. Resolves when it closes, whether or not anything was shared. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the temporary copies of shared files. */
  clearFiles(): void;
}
