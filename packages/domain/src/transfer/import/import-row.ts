import type { Girths, Metrics } from '../../body';
import type { Nutrients } from '../../diet';
import type { EntityKind } from '../../entities';
import type { RecordData } from '../../sync';
import type { Day, Timestamp } from '../../time';

export interface RowTime {
  day: Day;
  /** `HH:MM:SS`, if the file gives one. */
  time?: string;
  /** Noon stands in for a missing `time`. */
  timestamp: Timestamp;
}

type RowValues =
  | { type: 'body'; weightKg: number; metrics: Metrics; impedanceOhm?: number }
  | { type: 'girths'; parts: Girths }
  | {
      type: 'set';
      exercise: string;
      reps?: number;
      weightKg?: number;
      durationSec?: number;
      workout: string;
      category: string;
    }
  | ({ type: 'food'; meal: string; food: string; grams?: number } & Nutrients)
  | { type: 'mood'; mood: string; memo: string }
  | { type: 'habit'; habit: string; isArchived: boolean }
  | { type: 'entity'; kind: EntityKind; fields: RecordData };

/** What a format reads from a table row. `person` tells apart the people of a shared file. */
export type MappedRow = RowValues & RowTime & { person?: string };

export interface RowLocation {
  fileName: string;
  rowNumber: number;
}

/** One weigh-in, set, food line, mood entry or done habit day, before it has a profile. */
export type ImportRow = MappedRow & RowLocation;
export type RowOf<Type extends ImportRow['type']> = Extract<ImportRow, { type: Type }>;

export type SkipReason =
  | 'invalidDate'
  | 'futureDate'
  | 'invalidNumber'
  | 'unknownUnit'
  | 'missingValue'
  | 'outOfRange'
  | 'splitNumber'
  | 'repeatedWeight'
  | 'notASet'
  | 'emptySet'
  | 'invalidRecord'
  | 'duplicate';

export type AdjustmentReason =
  | 'valueDropped'
  | 'textShortened'
  | 'assistanceDropped'
  | 'amountAsDone'
  | 'targetMissed'
  | 'mealRenamed';

/** A row that was skipped, or imported with a change. */
export interface RowNotice<Reason = SkipReason | AdjustmentReason> extends RowLocation {
  reason: Reason;
  /** The cell or column concerned. */
  detail: string;
}

export interface RowNotices {
  skipped: RowNotice<SkipReason>[];
  adjusted: RowNotice<AdjustmentReason>[];
}

export function createNotice<Reason extends SkipReason | AdjustmentReason>(
  { fileName, rowNumber }: RowLocation,
  reason: Reason,
  detail = '',
): RowNotice<Reason> {
  return { fileName, rowNumber, reason, detail };
}

/** Ends the mapping of one row. `detail` stays out of the message, because it can be a health value. */
export class SkippedRowError extends Error {
  constructor(
    readonly reason: SkipReason,
    readonly detail = '',
  ) {
    super(`Row skipped: ${reason}`);
  }
}
