import type { EntityInput, EntityKind } from '@bht/domain/entities';
import {
  applyEdit,
  createCascadeTombstone,
  createTombstone,
  type RecordData,
  type SyncRecord,
} from '@bht/domain/sync';
import { isEqual } from 'es-toolkit/predicate';
import type { Ports } from '../../ports';
import {
  parseRecordRow,
  RECORD_COLUMNS,
  saveLocalRecords,
  selectRecords,
  toSqlList,
} from '../database/record-table';
import type { Database } from '../database/schema';
import { upsertPreference, type Preference } from './preferences';
import { createReader, type StoreReader } from './reader';

/** What a commit changed. Queries declare the topics that they depend on. */
export type Topic = EntityKind | 'outbox' | 'photoQueue' | 'localEdit' | Preference<unknown>['key'];

/** Reads and writes within one transaction. A write of an invalid entity throws a ZodError. */
export interface StoreWriter extends StoreReader {
  /** Returns the new id. */
  create<Kind extends EntityKind>(kind: Kind, fields: EntityInput<Kind>): Promise<string>;
  /** Does nothing if the record is deleted, because a delete outranks an edit. */
  update<Kind extends EntityKind>(
    kind: Kind,
    id: string,
    patch: Partial<EntityInput<Kind>>,
  ): Promise<void>;
  /** Creates, updates or restores each entity under its own id. Undo of a delete uses this. */
  upsert<Kind extends EntityKind>(
    kind: Kind,
    entities: (EntityInput<Kind> & { id: string })[],
  ): Promise<void>;
  /** Deleting a profile deletes its records too. */
  delete(kind: EntityKind, ids: string[]): Promise<void>;
  setPreference<Value>(preference: Preference<Value>, value: Value): Promise<void>;
  /** For writes made directly through `db`. */
  markChanged(topic: Topic): void;
}

export function createWriter(
  db: Database,
  ports: Pick<Ports, 'clock' | 'generateId'>,
  markChanged: (topic: Topic) => void,
): StoreWriter {
  async function saveRecords(records: SyncRecord[]): Promise<void> {
    if (records.length === 0) return;
    await saveLocalRecords(db, records);
    for (const { kind } of records) markChanged(kind as EntityKind);
    markChanged('outbox');
    markChanged('localEdit');
  }

  async function saveEdits(
    kind: EntityKind,
    stored: SyncRecord[],
    patches: (RecordData & { id: string })[],
  ): Promise<void> {
    const nowMs = ports.clock.now();
    const storedById = new Map(stored.map((record) => [record.id, record]));
    const edited = patches.map((patch) =>
      applyEdit(storedById.get(patch.id), { kind, id: patch.id, patch, nowMs }),
    );
    await saveRecords(edited.filter((record) => !isEqual(record, storedById.get(record.id))));
  }

  async function deleteProfileRecords(profileIds: string[]): Promise<void> {
    const rows = await db
      .selectFrom('records')
      .select(RECORD_COLUMNS)
      .where('profile_id', 'in', toSqlList(profileIds))
      .execute();
    await saveRecords(rows.map(parseRecordRow).map(createCascadeTombstone));
  }

  return {
    ...createReader(db),
    markChanged,
    async create(kind, fields) {
      const id = ports.generateId();
      await saveEdits(kind, [], [{ ...fields, id }]);
      return id;
    },
    async update(kind, id, patch) {
      const stored = await selectRecords(db, kind, [id]);
      if (stored[0]?.data) await saveEdits(kind, stored, [{ ...patch, id }]);
    },
    async upsert(kind, entities) {
      const ids = entities.map(({ id }) => id);
      await saveEdits(kind, await selectRecords(db, kind, ids), entities);
    },
    async delete(kind, ids) {
      const stored = await selectRecords(db, kind, ids);
      await saveRecords(stored.filter(({ data }) => data).map(createTombstone));
      if (kind === 'profile') await deleteProfileRecords(ids);
    },
    async setPreference(preference, value) {
      await upsertPreference(db, preference, value);
      markChanged(preference.key);
    },
  };
}
