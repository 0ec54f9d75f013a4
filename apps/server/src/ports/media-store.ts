export interface MediaKey {
  accountId: string;
  mediaId: string;
}

/** Stores JPEG files as `<accountId>/<mediaId>.jpg`. Deleting what does not exist succeeds. */
export interface MediaStore {
  write(key: MediaKey, bytes: Uint8Array): Promise<void>;
  read(key: MediaKey): Promise<Uint8Array | null>;
  delete(key: MediaKey): Promise<void>;
  deleteAccount(accountId: string): Promise<void>;
}
