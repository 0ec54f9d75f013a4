import type { Checkpoint } from '@bht/domain/sync';
import { definePreference } from '../store/preferences';

export interface SyncState {
  /** The version up to which this phone has pulled. */
  cursor: number;
  latestVersion: number;
  /** From the last push or pull, so it can be ahead of `cursor`. */
  checkpoint: Checkpoint | null;
  /** When a pull last reached the end. Null until the first one does. */
  completedAtMs: number | null;
}

export const SYNC_STATE = definePreference<SyncState>('syncState', {
  cursor: 0,
  latestVersion: 0,
  checkpoint: null,
  completedAtMs: null,
});
