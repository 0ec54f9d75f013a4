import { uniqBy } from 'es-toolkit/array';
import { getHabitCheckId, type Habit } from '../../habits';
import { isSameName } from '../../profiles';
import { forEachSliced, groupBySliced } from '../../scheduling';
import { getCollectionFields, type RecordData } from '../../sync';
import { idSchema } from '../../validation';
import type { RowOf } from '../import/import-row';
import type { PlanBuilder, PlannedRecord } from './plan-builder';

type EntityRow = RowOf<'entity'>;

/** A record keeps its id in the profile that it came from. In any other it is a copy. */
function resolveId(builder: PlanBuilder, { fields }: EntityRow, id: unknown): string {
  const isSameProfile = fields.profileId === builder.context.profileId;
  return (isSameProfile && idSchema.safeParse(id).data) || builder.deriveId(String(id));
}

function attachHabit(builder: PlanBuilder, row: EntityRow, check: PlannedRecord): PlannedRecord {
  const { profileId, habits } = builder.context;
  const fields = row.fields.habit as Partial<Habit>;
  const habitId = resolveId(builder, row, row.fields.habitId);
  const habit = habits.find(({ id }) => id === habitId) ??
    habits.find(({ title }) => isSameName(title, fields.title ?? '')) ?? {
      ...fields,
      id: habitId,
      profileId,
    };
  return {
    ...check,
    entity: { ...check.entity, id: getHabitCheckId(habit.id, row.day), habitId: habit.id },
    definition: { kind: 'habit', entity: habit },
  };
}

/** An entry holds a copy of its exercise's fields. Only a custom exercise has a UUID. */
function attachCustomExercise(entry: PlannedRecord): PlannedRecord {
  const id = idSchema.safeParse(entry.entity.defId).data;
  if (!id) return entry;
  return { ...entry, definition: { kind: 'customExercise', entity: { ...entry.entity, id } } };
}

function buildRecord(builder: PlanBuilder, rows: [EntityRow, ...EntityRow[]]): PlannedRecord {
  const [row] = rows;
  const { kind, fields } = row;
  const entity: PlannedRecord['entity'] = { ...fields, id: resolveId(builder, row, fields.id) };
  for (const field of getCollectionFields(kind).lists) {
    const items = rows.flatMap((itemRow) => itemRow.fields[field] as RecordData[]);
    entity[field] = uniqBy(items, ({ id }) => id);
  }
  if (kind === 'habitCheck') return attachHabit(builder, row, { kind, entity });
  return kind === 'exerciseEntry' ? attachCustomExercise({ kind, entity }) : { kind, entity };
}

/** Joins the rows of this app's own CSV files back into records. */
export async function planOwnRecords(builder: PlanBuilder, rows: EntityRow[]): Promise<void> {
  const records = await groupBySliced(rows, (row) =>
    getCollectionFields(row.kind).lists.length > 0 ? row.fields.id : row,
  );
  await forEachSliced(records.values(), (recordRows) =>
    builder.addRecord(recordRows, buildRecord(builder, recordRows)),
  );
}
