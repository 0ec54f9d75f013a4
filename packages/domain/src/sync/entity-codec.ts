import { memoize } from 'es-toolkit/function';
import { z } from 'zod';
import {
  getEntityDefinition,
  isEntityKind,
  type Entity,
  type EntityDefinition,
  type EntityKind,
} from '../entities';
import { getDay, toEpochMs, type Day, type Timestamp } from '../time';
import type { RecordData, SyncRecord } from './sync-record';

interface ListItem {
  id: string;
}

/** A list of items is stored as a map by item id, so that it merges per item. */
type StoredList = Record<string, { position: number }>;

interface CollectionFields {
  /** Arrays of objects with an `id`. An array of primitives is a single value. */
  lists: string[];
  maps: string[];
}

export interface IndexedValues {
  profileId: string | null;
  day: Day | null;
  timeMs: number | null;
  lookupKey: string | null;
  mediaIds: string[];
}

export const getCollectionFields = memoize((kind: EntityKind): CollectionFields => {
  const fields = Object.entries<unknown>(getEntityDefinition(kind).schema.shape);
  const selectNames = (predicate: (schema: unknown) => boolean): string[] =>
    fields.filter(([, schema]) => predicate(schema)).map(([name]) => name);
  return {
    lists: selectNames(
      (schema) => schema instanceof z.ZodArray && schema.element instanceof z.ZodObject,
    ),
    maps: selectNames((schema) => schema instanceof z.ZodRecord || schema instanceof z.ZodObject),
  };
});

/** Keeps each stored position where the order allows, so that untouched items are not restamped. */
export function encodeList(items: ListItem[], storedList: StoredList = {}): StoredList {
  const list: StoredList = {};
  let position = -1;
  for (const { id, ...item } of items) {
    position = Math.max(position + 1, storedList[id]?.position ?? 0);
    list[id] = { ...item, position };
  }
  return list;
}

function decodeList(storedList: StoredList = {}): ListItem[] {
  return Object.entries(storedList)
    .map(([id, item]) => ({ ...item, id }))
    .sort((left, right) => left.position - right.position || (left.id < right.id ? -1 : 1))
    .map(({ position: _position, ...item }) => item);
}

export function decodeEntity<Kind extends EntityKind>(
  kind: Kind,
  id: string,
  data: RecordData,
): Entity<Kind> {
  const { timeField } = getEntityDefinition(kind);
  const { lists, maps } = getCollectionFields(kind);
  // Not a spread: in V8, adding properties to a spread copy is several times slower.
  const entity: RecordData = Object.assign({}, data, { id });
  for (const field of lists) entity[field] = decodeList(data[field] as StoredList | undefined);
  for (const field of maps) entity[field] ??= {};
  const time = timeField && data[timeField];
  if (typeof time === 'string') entity.day = getDay(time as Timestamp);
  return entity as Entity<Kind>;
}

function findDefinition({ kind }: SyncRecord): EntityDefinition | undefined {
  return isEntityKind(kind) ? getEntityDefinition(kind) : undefined;
}

function readString({ data }: SyncRecord, field: string | undefined): string | null {
  const value = field && data?.[field];
  return typeof value === 'string' ? value : null;
}

function readMediaIds(record: SyncRecord): string[] {
  const field = findDefinition(record)?.mediaField;
  return field ? [record.data?.[field]].flat().filter((id) => typeof id === 'string') : [];
}

/** Null for a tombstone, and for a record that the account owns. */
export function getOwnerProfileId(record: SyncRecord): string | null {
  return findDefinition(record)?.owner === 'account' ? null : readString(record, 'profileId');
}

/** The values that both databases index. They are null for a tombstone. */
export function getIndexedValues(record: SyncRecord): IndexedValues {
  const definition = findDefinition(record);
  const time = readString(record, definition?.timeField) as Timestamp | null;
  return {
    profileId: getOwnerProfileId(record),
    day: time && getDay(time),
    timeMs: time && toEpochMs(time),
    lookupKey: readString(record, definition?.lookupField),
    mediaIds: readMediaIds(record),
  };
}

export function listMediaIds(records: SyncRecord[]): string[] {
  return records.flatMap(readMediaIds);
}
