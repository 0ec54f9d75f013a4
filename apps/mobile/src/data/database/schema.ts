import type { Day } from '@bht/domain/time';
import type { Kysely } from 'kysely';
import type { BestSetRow } from './best-set-table';

export interface RecordRow {
  kind: string;
  id: string;
  generation: number;
  /** JSON, or null in a tombstone. */
  data: string | null;
  stamps: string;
  profile_id: string | null;
  day: Day | null;
  time_ms: number | null;
  lookup_key: string | null;
  /** A JSON array, or null if the record refers to no photo. */
  media_ids: string | null;
  /** The number of local edits since the last acknowledgement. Rows above 0 are the outbox. */
  dirty_revision: number;
  /** Why the server refused the current revision. */
  rejection: string | null;
}

export interface PhotoRow {
  id: string;
  status: 'draft' | 'pending' | 'uploaded' | 'refused';
}

export interface Tables {
  best_sets: BestSetRow;
  /** The readings that this phone mirrors to its health platform. */
  health_exports: { record_id: string; fingerprint: string | null };
  /** The health platform's samples that this phone has imported, as it last read them. */
  health_imports: {
    sample_id: string;
    value_key: string;
    record_id: string;
    time_ms: number;
    value: number;
    is_deleted: number;
  };
  photos: PhotoRow;
  records: RecordRow;
  preferences: { key: string; value: string };
}

export type Database = Kysely<Tables>;
