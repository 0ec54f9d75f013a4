import type { SyncPosition } from '@bht/domain/sync';
import { definePreference } from '../store/preferences';

export interface SyncState extends SyncPosition {
  latestVersion: number;
  /** When a pull last reached the end. Null until the first one does. */
  completedAtMs: number | null;
}

export const SYNC_STATE = definePreference<SyncState>('syncState', {
  cursor: 0,
  latestVersion: 0,
  checkpoint: null,
  completedAtMs: null,
});

export function toSearchParams({ cursor, checkpoint }: SyncPosition): {
  since: number;
  checkpoint: string | undefined;
} {
  return { since: cursor, checkpoint: checkpoint ?? undefined };
}
