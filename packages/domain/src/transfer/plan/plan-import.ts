import { forEachSliced } from '../../scheduling';
import type { ImportRow } from '../import/import-row';
import { PlanBuilder, type ImportPlan, type PlanContext } from './plan-builder';
import { planMeals } from './plan-meals';
import { planOwnRecords } from './plan-own-records';
import { planGirths, planHabitCheck, planMood, planWeighIn } from './plan-single-rows';
import { planWorkouts } from './plan-workouts';

/** Turns each profile's rows into valid records. It writes nothing. */
export async function planImport(
  assignments: { context: PlanContext; rows: ImportRow[] }[],
): Promise<ImportPlan> {
  const plan: ImportPlan = { records: [], skipped: [], adjusted: [] };
  for (const { context, rows } of assignments) {
    const builder = new PlanBuilder(plan, context);
    await forEachSliced(rows, (row) => {
      if (row.type === 'body') planWeighIn(builder, row);
      if (row.type === 'girths') planGirths(builder, row);
      if (row.type === 'mood') planMood(builder, row);
      if (row.type === 'habit') planHabitCheck(builder, row);
    });
    const foodRows = rows.filter((row) => row.type === 'food');
    const setRows = rows.filter((row) => row.type === 'set');
    const entityRows = rows.filter((row) => row.type === 'entity');
    await planMeals(builder, foodRows);
    await planWorkouts(builder, setRows);
    await planOwnRecords(builder, entityRows);
  }
  return plan;
}
