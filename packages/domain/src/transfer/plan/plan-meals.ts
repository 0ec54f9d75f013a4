import { chunk } from 'es-toolkit/array';
import {
  FOOD_NAME_LENGTH,
  getCurrentSlot,
  MAX_MEAL_ITEM_COUNT,
  MEAL_SLOTS,
  mealItemSchema,
  scaleNutrients,
  suggestMealTime,
  type MealItem,
  type MealSlot,
} from '../../diet';
import { groupBySliced, yieldIfDue } from '../../scheduling';
import { toEpochMs } from '../../time';
import type { RowOf } from '../import/import-row';
import type { PlanBuilder } from './plan-builder';

type FoodRow = RowOf<'food'>;

/** A self-named meal goes to the slot for its time of day, or to snacks if it has no time. */
function chooseSlot(builder: PlanBuilder, row: FoodRow): MealSlot {
  const namedSlot = MEAL_SLOTS.find((slot) => row.meal.toLowerCase().includes(slot));
  if (namedSlot) return namedSlot;
  builder.adjustRow(row, 'mealRenamed', row.meal);
  return row.time ? getCurrentSlot(toEpochMs(row.timestamp)) : 'snack';
}

function buildItem(builder: PlanBuilder, row: FoodRow): MealItem | undefined {
  const { day, meal, food, grams, kcal } = row;
  const totalsItem = mealItemSchema.safeParse({
    id: builder.deriveItemId(row.type, day, meal, row.time, food, kcal),
    name: builder.shortenText(row, food, FOOD_NAME_LENGTH),
    nutrients: row,
  });
  if (!totalsItem.success) {
    builder.skipRow(row, 'invalidRecord', String(totalsItem.error.issues[0]?.path.at(-1)));
    return undefined;
  }
  if (grams === undefined) return totalsItem.data;
  const weighedItem = { ...totalsItem.data, grams, nutrients: scaleNutrients(row, 100 / grams) };
  return mealItemSchema.safeParse(weighedItem).data ?? totalsItem.data;
}

export async function planMeals(builder: PlanBuilder, rows: FoodRow[]): Promise<void> {
  const { nowMs } = builder.context;
  const meals = await groupBySliced(rows, ({ day, time, meal }) => [day, time, meal].join());
  for (const [key, mealRows] of meals) {
    const [firstRow] = mealRows;
    const slot = chooseSlot(builder, firstRow);
    const eatenAt = firstRow.time
      ? builder.limitToNow(firstRow.timestamp)
      : suggestMealTime([], { day: firstRow.day, slot, nowMs }).eatenAt;
    for (const [index, itemRows] of chunk(mealRows, MAX_MEAL_ITEM_COUNT).entries()) {
      const items = itemRows.flatMap((row) => buildItem(builder, row) ?? []);
      const entity = {
        id: builder.deriveDatedId(firstRow.day, 'meal', key, index),
        slot,
        eatenAt,
        items,
      };
      if (items.length > 0) builder.addRecord(itemRows, { kind: 'meal', entity });
      await yieldIfDue();
    }
  }
}
