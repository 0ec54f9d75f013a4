import { flattenData, unflattenData } from './field-paths';
import type { SyncRecord } from './sync-record';

/** Breaks a tie between equal stamps identically on every device. */
function selectGreaterValue(left: unknown, right: unknown): unknown {
  return JSON.stringify(left ?? null) >= JSON.stringify(right ?? null) ? left : right;
}

function mergeFields(left: SyncRecord, right: SyncRecord): SyncRecord {
  const values = flattenData(left.data ?? {});
  const stamps = new Map(Object.entries(left.stamps));
  const rightValues = flattenData(right.data ?? {});

  for (const [path, rightStamp] of Object.entries(right.stamps)) {
    const leftStamp = stamps.get(path) ?? -1;
    if (rightStamp > leftStamp) {
      stamps.set(path, rightStamp);
      values.set(path, rightValues.get(path));
    } else if (rightStamp === leftStamp) {
      values.set(path, selectGreaterValue(values.get(path), rightValues.get(path)));
    }
  }
  return { ...left, data: unflattenData(values), stamps: Object.fromEntries(stamps) };
}

/** An explicit delete outranks everything. A cascade delete outranks all but a later move. */
function getDeletionRank({ data, stamps }: SyncRecord): number {
  if (data) return stamps.profileId ?? 0;
  return stamps.profileId === undefined ? Infinity : stamps.profileId + 0.5;
}

/** Merges two versions of one record. Neither their order nor a repeat changes the result. */
export function mergeRecords(left: SyncRecord, right: SyncRecord): SyncRecord {
  if (left.generation !== right.generation)
    return left.generation > right.generation ? left : right;
  if (left.data && right.data) return mergeFields(left, right);
  return getDeletionRank(left) >= getDeletionRank(right) ? left : right;
}
