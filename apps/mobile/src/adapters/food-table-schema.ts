/** A lower tier ranks first. */
export const FOOD_TIERS = {
  /** Listed in `staples.csv`. */
  staple: 0,
  /** Has a short everyday name. */
  everyday: 1,
  reference: 2,
  /** A brand, a baby food, a regional speciality or a duplicate of a staple. */
  niche: 3,
} as const;

export interface FoodRow {
  /** The order among foods that match a query equally well. */
  position: number;
  id: string;
  tier: number;
  name: string;
  emoji: string;
  /** Nutrients are per 100 g. */
  kcal: number;
  carbs_g: number;
  protein_g: number | null;
  fat_g: number | null;
  /** A JSON array of `Serving`. */
  servings: string;
}

export interface FoodTables {
  foods: FoodRow;
  /** A word table, because the browser build of SQLite has no full-text search. */
  food_words: { word: string; position: number; tier: number; weight: number };
}

export const FOOD_TABLE_DDL = `
  create table foods (
    position integer primary key,
    id text not null unique,
    tier integer not null,
    name text not null,
    emoji text not null,
    kcal real not null,
    carbs_g real not null,
    protein_g real,
    fat_g real,
    servings text not null
  );
  create table food_words (
    word text not null,
    position integer not null,
    tier integer not null,
    weight real not null,
    primary key (word, position)
  ) without rowid;
`;
