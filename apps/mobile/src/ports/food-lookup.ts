import type { Food, FoodFacts } from '@bht/domain/diet';
import type { SearchTerm } from '@bht/domain/search';

/** Finds foods. A result has at least `name`, `kcalPer100g` and `carbsPer100g` by default. */
export interface FoodLookup<Result = FoodFacts> {
  /** Resolves to null if the product is unknown. */
  byBarcode(code: string): Promise<Result | null>;
  /** The best match comes first. */
  search(text: string): Promise<Result[]>;
}

/** A crowd-sourced product, of which any value can be missing or implausible. */
export type OnlineProduct = Partial<FoodFacts>;

/** The foods that are bundled with the app. */
export interface FoodTable {
  listWords(): Promise<string[]>;
  /** The foods that match every term of `query`, best first. */
  search(query: SearchTerm[], limit: number): Promise<Food[]>;
  findByIds(ids: string[]): Promise<Food[]>;
}
