import type { Nutrients } from '@bht/domain/diet';
import type { Day, DayRange } from '@bht/domain/time';
import { sql, type NotNull, type RawBuilder } from 'kysely';
import type { StoreReader } from '../../../data';

export type DailyTotals = Nutrients & { day: Day };

// The SQL form of `sumItems`, so that a long range does not decode every meal.
function sumNutrient(nutrient: keyof Nutrients): RawBuilder<number | null> {
  const value = sql`item.value ->> ${sql.lit(`$.nutrients.${nutrient}`)}`;
  return sql`sum((${value}) * (coalesce(item.value ->> '$.grams', 100) / 100.0))`;
}

/** In ascending order. A day without food is left out, because it is unknown and not zero. */
export async function loadDailyTotals(
  store: StoreReader,
  profileId: string,
  range: DayRange,
): Promise<DailyTotals[]> {
  const rows = await store
    .selectRows('meal', { profileId, ...range })
    .crossJoin(sql`json_each(data, '$.items')`.as('item'))
    .select([
      'records.day',
      sumNutrient('kcal').as('kcal'),
      sumNutrient('carbsG').as('carbsG'),
      sumNutrient('proteinG').as('proteinG'),
      sumNutrient('fatG').as('fatG'),
    ])
    .$narrowType<{ day: NotNull; kcal: NotNull }>()
    .groupBy('records.day')
    .orderBy('records.day')
    .execute();
  return rows.map(({ day, kcal, carbsG, proteinG, fatG }) => ({
    day,
    kcal,
    carbsG: carbsG ?? undefined,
    proteinG: proteinG ?? undefined,
    fatG: fatG ?? undefined,
  }));
}
