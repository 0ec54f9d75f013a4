import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { getBundledFoodId, indexNames } from '@bht/domain/diet';
import Database from 'better-sqlite3';
import { FOOD_TABLE_DDL } from '../src/adapters/food-table-schema';
import { FOOD_TABLE_PATH } from './food-table-file';
import { promoteStaples } from './staples';
import { readTempoFoods } from './tempo-foods';
import { readUsdaFoods } from './usda-foods';

const foods = promoteStaples([...readTempoFoods(), ...readUsdaFoods()]);

const database = new Database(':memory:').exec(FOOD_TABLE_DDL);
const insertFood = database.prepare(
  'insert into foods values (@position, @id, @tier, @name, @emoji, @kcal, @carbsG, @proteinG, @fatG, @servings)',
);
const insertWord = database.prepare(
  'insert into food_words values (@word, @position, @tier, @weight)',
);

for (const [position, food] of foods.entries()) {
  const id = getBundledFoodId(food.sourceKey);
  insertFood.run({ ...food, position, id, servings: JSON.stringify(food.servings) });
  for (const [word, weight] of indexNames(food.searchNames))
    insertWord.run({ word, position, tier: food.tier, weight });
}

mkdirSync(dirname(FOOD_TABLE_PATH), { recursive: true });
writeFileSync(FOOD_TABLE_PATH, database.exec('vacuum').serialize());
