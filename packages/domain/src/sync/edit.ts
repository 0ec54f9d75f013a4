import { omitBy } from 'es-toolkit/object';
import { isEqual, isNil } from 'es-toolkit/predicate';
import { getEntityDefinition, type EntityKind } from '../entities';
import { decodeEntity, encodeList, getCollectionFields } from './entity-codec';
import { flattenData, unflattenData } from './field-paths';
import type { RecordData, SyncRecord } from './sync-record';

export interface EntityEdit {
  kind: EntityKind;
  id: string;
  /** Each field present replaces the stored one; null or undefined clears it. */
  patch: RecordData;
  nowMs: number;
}

type EncodeListParameters = Parameters<typeof encodeList>;

/** Validates `fields` and returns the values that this version's schema declares, by path. */
function encodeKnownValues(
  kind: EntityKind,
  fields: RecordData,
  storedData: RecordData,
): Map<string, unknown> {
  const data = getEntityDefinition(kind).schema.parse(omitBy(fields, isNil));
  for (const field of getCollectionFields(kind).lists) {
    data[field] = encodeList(
      data[field] as EncodeListParameters[0],
      storedData[field] as EncodeListParameters[1],
    );
  }
  // The JSON round trip drops undefined properties, as storage does.
  return flattenData(JSON.parse(JSON.stringify(data)) as RecordData);
}

/** Copies into an edited list item the properties that only a newer app version declares. */
function keepUnknownProperties(edited: unknown, known: unknown, stored: unknown): unknown {
  const isItem = (value: unknown): value is RecordData =>
    typeof value === 'object' && value !== null && !Array.isArray(value);
  if (!isItem(edited) || !isItem(known) || !isItem(stored)) return edited;
  return { ...omitBy(stored, (_, name) => name in known), ...edited };
}

/** A stored record can be invalid here if a newer app version or a merge produced it. */
function readKnownValues(
  kind: EntityKind,
  entity: RecordData,
  storedData: RecordData,
): Map<string, unknown> {
  const isValid = getEntityDefinition(kind).schema.safeParse(entity).success;
  return isValid ? encodeKnownValues(kind, entity, storedData) : flattenData(storedData);
}

function createRecord({ kind, id, patch, nowMs }: EntityEdit, generation: number): SyncRecord {
  const values = encodeKnownValues(kind, patch, {});
  const stamps = Object.fromEntries(Array.from(values.keys(), (path) => [path, nowMs]));
  return { kind, id, generation, data: unflattenData(values), stamps };
}

/**
 * Creates, updates or restores a record, stamping only the values that change. Fields that the
 * schema does not declare are preserved. Throws a ZodError if the resulting entity is invalid.
 */
export function applyEdit(stored: SyncRecord | undefined, edit: EntityEdit): SyncRecord {
  if (!stored?.data) return createRecord(edit, stored ? stored.generation + 1 : 0);

  const entity = decodeEntity(edit.kind, edit.id, stored.data);
  const before = readKnownValues(edit.kind, entity, stored.data);
  const after = encodeKnownValues(edit.kind, { ...entity, ...edit.patch }, stored.data);

  // The edit must outrank everything its author saw, however wrong this device's clock is.
  const stamp = Math.max(edit.nowMs, ...Object.values(stored.stamps).map((seen) => seen + 1));
  const values = flattenData(stored.data);
  const stamps = { ...stored.stamps };
  for (const path of new Set([...before.keys(), ...after.keys()])) {
    if (isEqual(before.get(path), after.get(path))) continue;
    values.set(path, keepUnknownProperties(after.get(path), before.get(path), values.get(path)));
    stamps[path] = stamp;
  }
  return { ...stored, data: unflattenData(values), stamps };
}
