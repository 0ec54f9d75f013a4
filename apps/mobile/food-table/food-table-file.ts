import { fileURLToPath } from 'node:url';
import Database from 'better-sqlite3';
import { SqliteDialect } from 'kysely';
import { createFoodTable } from '../src/adapters/sqlite-food-table';
import type { FoodTable } from '../src/ports/food-lookup';

export const FOOD_TABLE_PATH = fileURLToPath(
  new URL('../assets/generated/foods.db', import.meta.url),
);

/** Opens the generated table in Node, through the adapter that the app uses. */
export function openFoodTableFile(): FoodTable {
  const database = new Database(FOOD_TABLE_PATH, { readonly: true });
  return createFoodTable(new SqliteDialect({ database }));
}
