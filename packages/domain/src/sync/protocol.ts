import type { SyncRecord } from './sync-record';

export const MAX_PUSH_RECORDS = 1000;
export const MAX_PUSH_BYTES = 16 * 1024 * 1024;
export const MAX_PULL_RECORDS = 5000;

/** The error code for a checkpoint that the server does not have: it was restored from a backup. */
export const UNKNOWN_CHECKPOINT = 'unknown_checkpoint';

/** `<version>.<token>` of the newest server commit that a phone has seen. */
export type Checkpoint = string;

/** Every request carries this as `?since=&checkpoint=`, and every response has the next one. */
export interface SyncPosition {
  /** The version up to which the phone has pulled. */
  cursor: number;
  /** From the last push or pull, so it can be ahead of `cursor`. */
  checkpoint: Checkpoint | null;
}

/** `cursor` is advanced past this push if pulling it would return only what the phone sent. */
export interface PushResponse extends SyncPosition {
  /** `index` is the record's index in the request. */
  rejections: { index: number; reason: string }[];
  /** The photos that the pushed records refer to and the server lacks. */
  missingMediaIds: string[];
}

export interface PullResponse extends SyncPosition {
  records: SyncRecord[];
  /** The account's newest version. More pages remain while `cursor` is below it. */
  latestVersion: number;
}
