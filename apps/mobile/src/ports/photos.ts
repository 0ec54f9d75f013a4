export type PhotoSource = 'camera' | 'gallery';

export interface PhotoPicker {
  listDeniedSources(): Promise<PhotoSource[]>;
  /** Resolves to a temporary URI, or to null if the user cancels or denies the permission. */
  pickPhoto(source: PhotoSource): Promise<string | null>;
}

/** Resolves to a JPEG of at most `MAX_PHOTO_EDGE_PX` without metadata, and deletes the file at `uri`. */
export type CompressPhoto = (uri: string) => Promise<Uint8Array>;

export interface PhotoFiles {
  write(mediaId: string, bytes: Uint8Array): Promise<void>;
  /** The file, in the form that this platform's FormData accepts. Null if it is missing. */
  open(mediaId: string): Promise<Blob | null>;
  getUri(mediaId: string): Promise<string | null>;
  delete(mediaId: string): Promise<void>;
  clear(): Promise<void>;
}
