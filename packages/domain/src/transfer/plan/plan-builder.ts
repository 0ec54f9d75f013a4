import { getEntityDefinition, type EntityKind } from '../../entities';
import type { CustomExercise } from '../../exercise';
import type { Habit } from '../../habits';
import type { RecordData } from '../../sync';
import { createTimestamp, getDay, toEpochMs, type Day, type Timestamp } from '../../time';
import { deriveId, type NumberRange } from '../../validation';
import {
  createNotice,
  type AdjustmentReason,
  type ImportRow,
  type RowNotices,
  type SkipReason,
} from '../import/import-row';
import type { MoodMeaning } from './mood-meanings';

export interface PlannedRecord {
  kind: EntityKind;
  entity: RecordData & { id: string };
  /** The habit or custom exercise that `entity` refers to, to be created if it is absent. */
  definition?: PlannedRecord;
}

export interface DatedRecord extends PlannedRecord {
  profileId: string;
  day: Day;
}

export interface ImportPlan extends RowNotices {
  records: DatedRecord[];
}

/** The profile that a person's rows go to, and what the account already holds. */
export interface PlanContext {
  profileId: string;
  nowMs: number;
  habits: Habit[];
  customExercises: CustomExercise[];
  moodMeanings: ReadonlyMap<string, MoodMeaning>;
  findBodyWeightKg: (day: Day) => Promise<number | undefined>;
}

/** Adds one profile's valid records to `plan`, and a notice for each row that gives none. */
export class PlanBuilder {
  private readonly recordIds = new Set<string>();
  private readonly occurrenceCounts = new Map<string, number>();

  constructor(
    private readonly plan: ImportPlan,
    readonly context: PlanContext,
  ) {}

  /** Content decides an id, so importing a file again finds its records already there. */
  deriveId(...parts: (string | number | undefined)[]): string {
    return deriveId('fileImport', this.context.profileId, ...parts.map((part) => part ?? ''));
  }

  /** Starts with the digits of `day`, so that a large import writes to adjacent pages of the id index. */
  deriveDatedId(day: Day, ...parts: (string | number | undefined)[]): string {
    const prefix = day.replaceAll('-', '');
    return prefix + this.deriveId(day, ...parts).slice(prefix.length);
  }

  /** Equal items, such as two identical sets, are told apart by their occurrence. */
  deriveItemId(...parts: (string | number | undefined)[]): string {
    const key = parts.join();
    const occurrence = this.occurrenceCounts.get(key) ?? 0;
    this.occurrenceCounts.set(key, occurrence + 1);
    return this.deriveId(key, occurrence);
  }

  /** A default time of day can lie ahead on today's date. */
  limitToNow(timestamp: Timestamp): Timestamp {
    const { nowMs } = this.context;
    return toEpochMs(timestamp) > nowMs ? createTimestamp(nowMs) : timestamp;
  }

  shortenText(row: ImportRow, text: string, { max }: NumberRange): string {
    const shortened = text.length > max ? Array.from(text).slice(0, max).join('') : text;
    if (shortened !== text) this.adjustRow(row, 'textShortened', String(max));
    return shortened;
  }

  adjustRow(row: ImportRow, reason: AdjustmentReason, detail: string): void {
    this.plan.adjusted.push(createNotice(row, reason, detail));
  }

  skipRow(row: ImportRow, reason: SkipReason, detail?: string): void {
    this.plan.skipped.push(createNotice(row, reason, detail));
  }

  addRecord(rows: ImportRow[], record: PlannedRecord): void {
    const { profileId } = this.context;
    const entity = { ...record.entity, profileId };
    const invalidField =
      findInvalidField({ ...record, entity }) ??
      (record.definition && findInvalidField(record.definition));
    if (invalidField)
      return rows.forEach((row) => this.skipRow(row, 'invalidRecord', invalidField));
    if (this.recordIds.has(entity.id)) return rows.forEach((row) => this.skipRow(row, 'duplicate'));

    this.recordIds.add(entity.id);
    const time = record.entity[getEntityDefinition(record.kind).timeField ?? ''] as Timestamp | Day;
    this.plan.records.push({ ...record, entity, profileId, day: getDay(time) });
  }
}

function findInvalidField({ kind, entity }: PlannedRecord): string | undefined {
  return getEntityDefinition(kind).schema.safeParse(entity).error?.issues[0]?.path.join('.');
}
