import {
  indexNames,
  listSearchQueries,
  normalizeBarcode,
  UNLISTED_FOOD_WORDS,
  type Food,
} from '@bht/domain/diet';
import { createQueryMatcher, type SearchTerm } from '@bht/domain/search';
import { union, unionBy } from 'es-toolkit/array';
import type { FoodLookup, FoodTable } from '../../../ports/food-lookup';

const MAX_BUNDLED_RESULT_COUNT = 60;

export interface FoodMatches {
  foods: Food[];
  /** The foods match a similar spelling, and not the typed text. */
  isCorrected: boolean;
}

/** Finds the user's foods and the bundled ones, without a network. */
export class LocalFoodLookup implements FoodLookup<Food> {
  private constructor(
    private readonly foodTable: FoodTable,
    private readonly personalEntries: { food: Food; words: string[] }[],
    private readonly vocabulary: string[],
  ) {}

  /** `personalFoods` are the recent, favourite and own foods. They rank first, in the given order. */
  static async create(foodTable: FoodTable, personalFoods: Food[]): Promise<LocalFoodLookup> {
    const entries = personalFoods.map((food) => ({
      food,
      words: [...indexNames([food.name]).keys()],
    }));
    const personalWords = entries.flatMap(({ words }) => words);
    return new LocalFoodLookup(
      foodTable,
      entries,
      union(await foodTable.listWords(), [...personalWords, ...UNLISTED_FOOD_WORDS]),
    );
  }

  /** Only the user's foods can match, because the bundled ones have no barcodes. */
  byBarcode(code: string): Promise<Food | null> {
    const key = normalizeBarcode(code);
    const entry = this.personalEntries.find(
      ({ food }) => food.barcode !== undefined && normalizeBarcode(food.barcode) === key,
    );
    return Promise.resolve(entry?.food ?? null);
  }

  async search(text: string): Promise<Food[]> {
    return (await this.findMatches(text)).foods;
  }

  async findMatches(text: string): Promise<FoodMatches> {
    for (const query of listSearchQueries(text, this.vocabulary)) {
      const foods = await this.runQuery(query);
      if (foods.length > 0)
        return { foods, isCorrected: query.some(({ isCorrected }) => isCorrected) };
    }
    return { foods: [], isCorrected: false };
  }

  private async runQuery(query: SearchTerm[]): Promise<Food[]> {
    const bundledFoods = await this.foodTable.search(query, MAX_BUNDLED_RESULT_COUNT);
    const matchesQuery = createQueryMatcher(query);
    // The table also matches by alias, so "coke" finds a recent "Cola".
    const bundledIds = new Set(bundledFoods.map(({ id }) => id));
    const personalFoods = this.personalEntries
      .filter(({ food, words }) => bundledIds.has(food.id) || matchesQuery(words))
      .map(({ food }) => food);
    return unionBy(personalFoods, bundledFoods, ({ id }) => id);
  }
}
