import { CONTENT_CATALOG, SHOP_CATALOG, type Catalog } from '@bht/domain/catalog';
import { EXERCISE_CATALOG } from '@bht/domain/exercise';
import { HABIT_TEMPLATE_CATALOG } from '@bht/domain/habits';
import { REC_CARD_CATALOG } from '@bht/domain/insights';
import { readBundledArticles } from './bundled-articles';

export interface ServedCatalog extends Catalog {
  /** Whether staff can publish to it. */
  isEditable: boolean;
}

export async function loadCatalogs(articleDirectory: string): Promise<ServedCatalog[]> {
  return [
    {
      ...CONTENT_CATALOG,
      isEditable: true,
      bundledItems: await readBundledArticles(articleDirectory),
    },
    { ...SHOP_CATALOG, isEditable: true },
    { ...HABIT_TEMPLATE_CATALOG, isEditable: true },
    { ...REC_CARD_CATALOG, isEditable: true },
    { ...EXERCISE_CATALOG, isEditable: false },
  ];
}
