import { mergeFields, mergeItems, mergeMaps } from '@bht/domain/edits';
import {
  getEntityDefinition,
  type Entity,
  type EntityFields,
  type EntityKind,
} from '@bht/domain/entities';
import { getCollectionFields, type RecordData } from '@bht/domain/sync';
import { mapValues } from 'es-toolkit/object';
import type { Services } from '../services';
import type { StoreWriter } from './writer';

/** What a form submits. */
export interface RecordEdit<Kind extends EntityKind> {
  /** The record as it was when the form opened. For a new record, its id and initial values. */
  original: EntityFields<Kind> & { id: string };
  edited: Partial<EntityFields<Kind>>;
}

/** The argument of `undoRecordChange`. */
export interface RecordChange {
  kind: EntityKind;
  id: string;
  /** Null if the change created the record. */
  previous: Entity<EntityKind> | null;
}

/** Writes only what differs from `original`, so that what synced while the form was open is kept. */
export async function writeRecordEdit<Kind extends EntityKind>(
  writer: StoreWriter,
  kind: Kind,
  { original, edited }: RecordEdit<Kind>,
): Promise<RecordChange> {
  const { id } = original;
  const previous = await writer.find<EntityKind>(kind, id);
  const stored = previous ?? original;
  const merged = mergeFields<RecordData>(original, edited, stored);
  for (const field of getCollectionFields(kind).lists) {
    const getItems = (fields: RecordData): { id: string }[] => fields[field] as { id: string }[];
    merged[field] = mergeItems(
      getItems(original),
      getItems({ ...original, ...edited }),
      getItems(stored),
    );
  }
  for (const field of getCollectionFields(kind).maps) {
    const getMap = (fields: RecordData): RecordData => fields[field] as RecordData;
    merged[field] = mergeMaps(getMap(original), getMap({ ...original, ...edited }), getMap(stored));
  }
  await writer.upsert<EntityKind>(kind, [merged as Entity<EntityKind>]);
  return { kind, id, previous };
}

export function undoRecordChange(
  { store }: Services,
  { kind, id, previous }: RecordChange,
): Promise<void> {
  return store.write(async (writer) => {
    if (!previous) return writer.delete(kind, [id]);
    // An optional field that the change added is absent from `previous`, and must be cleared.
    const clearedFields = mapValues(getEntityDefinition(kind).schema.shape, () => undefined);
    await writer.update(kind, id, { ...clearedFields, ...previous });
  });
}
