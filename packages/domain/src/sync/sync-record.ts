export type RecordData = Record<string, unknown>;

export interface RecordKey {
  kind: string;
  id: string;
}

/** An entity as it is stored and transferred. The format is independent of the entity's schema. */
export interface SyncRecord extends RecordKey {
  /** Incremented to restore a deleted record. A higher generation replaces a lower one whole. */
  generation: number;
  /** Null in a tombstone. An object-valued field is a map, which merges per key. */
  data: RecordData | null;
  /** Keyed by `field` or `field.key`. A stamp without a value in `data` marks a removal. */
  stamps: Record<string, number>;
}

export function serializeRecordKey({ kind, id }: RecordKey): string {
  return `${kind}/${id}`;
}

export function createTombstone({ kind, id, generation }: SyncRecord): SyncRecord {
  return { kind, id, generation, data: null, stamps: {} };
}

/**
 * The tombstone of a record that is deleted with its profile. It keeps the stamp of `profileId`,
 * so that a later move to another profile takes precedence over it.
 */
export function createCascadeTombstone(record: SyncRecord): SyncRecord {
  return { ...createTombstone(record), stamps: { profileId: record.stamps.profileId ?? 0 } };
}
