import type { Serving } from '@bht/domain/diet';

/** A food as read from one of the data packages. Nutrients are per 100 g. */
export interface SourceFood {
  /** The USDA number or the TempoLife name. */
  sourceKey: string;
  tier: number;
  name: string;
  /** The names by which a search finds it. */
  searchNames: string[];
  emoji: string;
  kcal: number;
  carbsG: number;
  proteinG: number | null;
  fatG: number | null;
  servings: Serving[];
}

export const DEFAULT_EMOJI = '🍽️';
