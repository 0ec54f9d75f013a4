import type { RefObject } from 'react';

export type PickedFile =
  | { status: 'picked'; name: string; bytes: Uint8Array }
  | { status: 'tooLarge' }
  | { status: 'canceled' };

/** Opens the system's file picker. A file of more than `maxBytes` is not read. */
export type PickFile = (maxBytes: number) => Promise<PickedFile>;

/** Renders a mounted view as a PNG. */
export type CaptureView = (viewRef: RefObject<unknown>) => Promise<Uint8Array>;
