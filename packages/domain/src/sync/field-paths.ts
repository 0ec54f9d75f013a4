import { isPlainObject } from 'es-toolkit/predicate';
import type { RecordData } from './sync-record';

/** Lists each independently merged value of `data` by its path: `field` or `field.key`. */
export function flattenData(data: RecordData): Map<string, unknown> {
  const values = new Map<string, unknown>();
  for (const [field, value] of Object.entries(data)) {
    if (isPlainObject(value)) {
      for (const [key, entry] of Object.entries(value)) values.set(`${field}.${key}`, entry);
    } else {
      values.set(field, value);
    }
  }
  return values;
}

/** The inverse of `flattenData`. Null and undefined values are omitted. */
export function unflattenData(values: Map<string, unknown>): RecordData {
  const fields = new Map<string, unknown>();
  const mapEntries = new Map<string, [string, unknown][]>();
  for (const [path, value] of values) {
    if (value === undefined || value === null) continue;
    const [field = path, key] = path.split('.');
    if (key === undefined) {
      fields.set(field, value);
    } else {
      const entries = mapEntries.get(field) ?? [];
      entries.push([key, value]);
      mapEntries.set(field, entries);
    }
  }
  for (const [field, entries] of mapEntries) fields.set(field, Object.fromEntries(entries));
  return Object.fromEntries(fields);
}
