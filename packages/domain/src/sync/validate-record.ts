import { z } from 'zod';
import { getEntityDefinition, isEntityKind } from '../entities';
import { describeIssues, idSchema } from '../validation';
import { decodeEntity } from './entity-codec';
import { flattenData } from './field-paths';
import type { SyncRecord } from './sync-record';

export const MAX_RECORD_LENGTH = 128 * 1024;
const MAX_STAMP = 2 ** 50;
const FIELD_PATH_PATTERN = /^[a-z]\w*(\.[a-z\d][\w:-]*)?$/i;
// How JSON.stringify writes a NUL or a lone surrogate. PostgreSQL would refuse the whole batch.
const UNSTORABLE_ESCAPE_PATTERN = /(?<!\\)(?:\\\\)*\\u(?:0000|d[89a-f])/;

const syncRecordSchema = z.object({
  kind: z.string(),
  id: idSchema,
  generation: z.int32().nonnegative(),
  data: z.record(z.string(), z.unknown()).nullable(),
  stamps: z.record(z.string().regex(FIELD_PATH_PATTERN), z.int().min(0).max(MAX_STAMP)),
});

export type RecordValidation =
  { valid: true; record: SyncRecord } | { valid: false; reason: string };

function findContentError(record: SyncRecord): string | undefined {
  const { kind, id, data, stamps } = record;
  if (!isEntityKind(kind)) return 'kind: Not supported by this server version';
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
