import { isPlainObject } from 'es-toolkit/predicate';
import { z } from 'zod';
import { getEntityDefinition, isEntityKind } from '../entities';
import { describeIssues, idSchema, isInRange } from '../validation';
import { decodeEntity, getCollectionFields } from './entity-codec';
import { flattenData } from './field-paths';
import type { SyncRecord } from './sync-record';

export const MAX_RECORD_LENGTH = 128 * 1024;
// Both leave room for the increments of later edits.
const STAMP_RANGE = { min: 0, max: 2 ** 50 };
const MAX_GENERATION = 2 ** 30;
const FIELD_PATH_PATTERN = /^[a-z]\w*(\.[a-z\d][\w:-]*)?$/i;
// How JSON.stringify writes a NUL or a lone surrogate. PostgreSQL would refuse the whole batch.
const UNSTORABLE_ESCAPE_PATTERN = /(?<!\\)(?:\\\\)*\\u(?:0000|d[89a-f])/;

// Not z.record, which copies each entry and took half of a record's validation time.
const objectSchema = z.custom<Record<string, never>>(isPlainObject, 'Expected an object');

const syncRecordSchema = z.object({
  kind: z.string(),
  id: idSchema,
  generation: z.int().min(0).max(MAX_GENERATION),
  data: objectSchema.nullable(),
  stamps: objectSchema,
});

export type RecordValidation =
  { valid: true; record: SyncRecord } | { valid: false; reason: string };

function isValidStamp([path, stamp]: [string, number]): boolean {
  return FIELD_PATH_PATTERN.test(path) && Number.isInteger(stamp) && isInRange(stamp, STAMP_RANGE);
}

function findContentError(record: SyncRecord): string | undefined {
  const { kind, id, data, stamps } = record;
  if (!isEntityKind(kind)) return 'kind: Not supported by this server version';
  if (!Object.entries(stamps).every(isValidStamp))
    return `stamps: Expected an integer from 0 to ${STAMP_RANGE.max} for each field path`;
  const json = JSON.stringify(record);
  if (UNSTORABLE_ESCAPE_PATTERN.test(json))
    return 'data: Expected well-formed Unicode without NUL characters';
  if (json.length > MAX_RECORD_LENGTH) {
    return `data: Expected at most ${MAX_RECORD_LENGTH} characters of JSON`;
  }
  if (!data) return undefined;

  for (const [path, value] of flattenData(data)) {
    if (value === null || !Object.hasOwn(stamps, path))
      return `${path}: Expected a stamped, non-null value`;
  }
  const malformedList = getCollectionFields(kind).lists.find(
    (field) => !isPlainObject(data[field] ?? {}),
  );
  if (malformedList) return `${malformedList}: Expected a map of items by id`;
  const { error } = getEntityDefinition(kind).schema.safeParse(decodeEntity(kind, id, data));
  return error && describeIssues(error);
}

/** Validates one pushed record on its own, so that an invalid one cannot block its batch. */
export function validateRecord(input: unknown): RecordValidation {
  const parsed = syncRecordSchema.safeParse(input);
  if (!parsed.success) return { valid: false, reason: describeIssues(parsed.error) };
  const reason = findContentError(parsed.data);
  return reason === undefined ? { valid: true, record: parsed.data } : { valid: false, reason };
}
