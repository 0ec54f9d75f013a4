import type { Food, Serving } from '@bht/domain/diet';
import type { SearchTerm } from '@bht/domain/search';
import { Kysely, sql, type Dialect, type RawBuilder } from 'kysely';
import { toSqlList } from '../data/database/record-table';
import type { FoodTable } from '../ports/food-lookup';
import { FOOD_TIERS, type FoodRow, type FoodTables } from './food-table-schema';

const BROAD_TERM_WORD_COUNT = 100;

function parseFoodRow(row: FoodRow): Food {
  const servings = JSON.parse(row.servings) as Serving[];
  return {
    id: row.id,
    name: row.name,
    emoji: row.emoji,
    kcalPer100g: row.kcal,
    carbsPer100g: row.carbs_g,
    proteinPer100g: row.protein_g ?? undefined,
    fatPer100g: row.fat_g ?? undefined,
    servingG: servings[0]?.grams,
    servings,
    source: 'database',
    favorite: false,
  };
}

/**
 * `coverage` is 1 when the query names the food in full. Such a match with an everyday name comes
 * first, so "cinnamon" finds the spice before the staple "Cinnamon roll". Other staples follow.
 */
const RANKING = sql`
  tier = ${FOOD_TIERS.niche},
  tier <= ${FOOD_TIERS.everyday} and is_whole and coverage = 1 desc,
  tier = ${FOOD_TIERS.staple} desc,
  is_whole desc, coverage desc, position
`;

function buildSearchSql(query: SearchTerm[], limit: number): RawBuilder<FoodRow> {
  const candidates = query.flatMap(({ wholeWords, completions }, termIndex) => [
    ...wholeWords.map((word) => [word, termIndex, 1]),
    ...completions.map((word) => [word, termIndex, 0]),
  ]);
  // A first letter matches thousands of foods, and everyday ones alone fill its results.
  const isBroad = query.every(({ completions }) => completions.length > BROAD_TERM_WORD_COUNT);
  return sql`
    with candidates as materialized (
      select value ->> 0 as word, value ->> 1 as term_index, value ->> 2 as is_whole
      from json_each(${JSON.stringify(candidates)})
    ), term_matches as (
      -- SQLite takes the bare columns from the row that holds the maximum.
      select position, tier, weight, is_whole, max(2 * is_whole + weight)
      from candidates cross join food_words using (word)
      where tier <= ${isBroad ? FOOD_TIERS.everyday : FOOD_TIERS.niche}
      group by position, term_index
    ), matches as (
      select position, tier, min(round(sum(weight), 2), 1) as coverage, min(is_whole) as is_whole
      from term_matches group by position having count(*) = ${query.length}
    ), best_matches as (
      select * from matches order by ${RANKING} limit ${limit}
    )
    select foods.* from best_matches cross join foods using (position, tier) order by ${RANKING}
  `;
}

export function createFoodTable(dialect: Dialect): FoodTable {
  const db = new Kysely<FoodTables>({ dialect });
  let words: string[] | undefined;

  async function selectWords(): Promise<string[]> {
    const rows = await db.selectFrom('food_words').select('word').distinct().execute();
    return rows.map(({ word }) => word);
  }

  return {
    listWords: async () => (words ??= await selectWords()),
    async search(query, limit) {
      const { rows } = await buildSearchSql(query, limit).execute(db);
      return rows.map(parseFoodRow);
    },
    async findByIds(ids) {
      if (ids.length === 0) return [];
      const rows = await db
        .selectFrom('foods')
        .selectAll()
        .where('id', 'in', toSqlList(ids))
        .execute();
      return rows.map(parseFoodRow);
    },
  };
}
