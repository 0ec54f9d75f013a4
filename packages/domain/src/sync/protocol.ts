import type { SyncRecord } from './sync-record';

export const MAX_PUSH_RECORDS = 1000;
export const MAX_PUSH_BYTES = 16 * 1024 * 1024;
export const MAX_PULL_RECORDS = 5000;

/** The error code for a checkpoint that the server does not have: it was restored from a backup. */
export const UNKNOWN_CHECKPOINT = 'unknown_checkpoint';

/** `<version>.<token>` of the newest server commit that a phone has seen. */
export type Checkpoint = string;

export interface PushRequest {
  checkpoint: Checkpoint | null;
  /** The version up to which the phone has pulled. */
  cursor: number;
  records: SyncRecord[];
}

export interface PushResponse {
  /** Advanced past this push if pulling it would return only what the phone sent. */
  cursor: number;
  checkpoint: Checkpoint | null;
  /** `index` is the record's index in the request. */
  rejections: { index: number; reason: string }[];
}

export interface PullResponse {
  checkpoint: Checkpoint | null;
  records: SyncRecord[];
  /** The `since` value for the next request. */
  cursor: number;
  /** The account's newest version. More pages remain while `cursor` is below it. */
  latestVersion: number;
}
