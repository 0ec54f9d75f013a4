import { chunk } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import {
  BODY_PARTS,
  copyExerciseFields,
  createExerciseIndex,
  DEFAULT_METS,
  EXERCISE_CATALOG,
  EXERCISE_NAME_LENGTH,
  exerciseSetSchema,
  ROUTINE_NAME_LENGTH,
  SET_COUNT_RANGE,
  toExerciseDef,
  type BodyPart,
  type ExerciseDef,
  type ExerciseSet,
} from '../../exercise';
import { groupBySliced, yieldIfDue } from '../../scheduling';
import { getUtcOffset } from '../../time';
import type { RowOf } from '../import/import-row';
import type { PlanBuilder } from './plan-builder';

type SetRow = RowOf<'set'>;
type SetRows = [SetRow, ...SetRow[]];

const CATEGORY_PATTERNS: Record<BodyPart, RegExp> = {
  chest: /chest/i,
  back: /back/i,
  shoulders: /shoulder/i,
  arms: /biceps|triceps|\b(fore)?arms?\b/i,
  abdomen: /\babs\b|core/i,
  legs: /\blegs?\b|calves|glutes/i,
};

function createCustomDef(builder: PlanBuilder, rows: SetRows): ExerciseDef {
  const [{ exercise, category }] = rows;
  const hasReps = rows.some(({ reps }) => reps);
  const group = hasReps || !/cardio/i.test(category) ? 'strength' : 'aerobic';
  const setTracking = rows.some(({ weightKg }) => weightKg) ? 'weight' : 'reps';
  return toExerciseDef({
    id: builder.deriveId('exercise', exercise),
    name: builder.shortenText(rows[0], exercise, EXERCISE_NAME_LENGTH),
    group,
    tracking: hasReps ? setTracking : 'duration',
    bodyParts: BODY_PARTS.filter((part) => CATEGORY_PATTERNS[part].test(category)),
    met: DEFAULT_METS[group],
  });
}

function buildSet(builder: PlanBuilder, entryId: string, row: SetRow): ExerciseSet | undefined {
  const { reps, weightKg } = row;
  const id = builder.deriveItemId(entryId);
  const { data, error } = exerciseSetSchema.safeParse({ id, reps, weightKg });
  if (error) builder.skipRow(row, 'invalidRecord', error.issues[0]?.path.join('.'));
  return data;
}

/** The workout's own length is not used, so a forgotten timer cannot inflate its calories. */
async function planEntries(builder: PlanBuilder, def: ExerciseDef, rows: SetRows): Promise<void> {
  const [{ day, time, timestamp, exercise, workout, reps }] = rows;
  const startTime = time?.slice(0, 5);
  const sharedFields = {
    date: day,
    startTime,
    utcOffset: time && getUtcOffset(timestamp),
    ...copyExerciseFields(def),
    bodyWeightKg: await builder.context.findBodyWeightKg(day),
    routineName: builder.shortenText(rows[0], workout, ROUTINE_NAME_LENGTH) || undefined,
  };
  const definition = def.custom ? { kind: 'customExercise' as const, entity: def } : undefined;
  for (const [index, setRows] of chunk(rows, SET_COUNT_RANGE.max).entries()) {
    const id = builder.deriveDatedId(day, reps ? 'sets' : 'timed', startTime, exercise, index);
    const sets = reps ? setRows.flatMap((row) => buildSet(builder, id, row) ?? []) : [];
    const durationSec = reps ? undefined : sumBy(setRows, (row) => row.durationSec ?? 0);
    const entity = { ...sharedFields, id, sets, durationSec };
    if (sets.length > 0 || durationSec !== undefined)
      builder.addRecord(setRows, { kind: 'exerciseEntry', entity, definition });
    await yieldIfDue();
  }
}

export async function planWorkouts(builder: PlanBuilder, rows: SetRow[]): Promise<void> {
  if (rows.length === 0) return;
  const index = createExerciseIndex([
    ...EXERCISE_CATALOG.bundledItems,
    ...builder.context.customExercises.map(toExerciseDef),
  ]);
  const isEmpty = ({ reps, durationSec }: SetRow): boolean => !reps && !durationSec;
  for (const row of rows.filter(isEmpty)) builder.skipRow(row, 'emptySet', row.exercise);

  const filledRows = rows.filter((row) => !isEmpty(row));
  for (const [name, exerciseRows] of await groupBySliced(filledRows, (row) => row.exercise)) {
    const def = index.findByName(name) ?? createCustomDef(builder, exerciseRows);
    const entries = await groupBySliced(exerciseRows, ({ day, time, reps }) =>
      [day, time?.slice(0, 5), reps === undefined].join(),
    );
    for (const entryRows of entries.values()) await planEntries(builder, def, entryRows);
  }
}
