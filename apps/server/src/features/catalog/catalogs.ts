import { CONTENT_CATALOG, SHOP_CATALOG, type Catalog, type CatalogItem } from '@bht/domain/catalog';
import { EXERCISE_CATALOG } from '@bht/domain/exercise';
import { HABIT_ICONS, HABIT_TEMPLATE_CATALOG, type HabitTemplate } from '@bht/domain/habits';
import { REC_CARD_CATALOG, type RecCard } from '@bht/domain/insights';
import type { Database } from '../../database/schema';
import { readBundledArticles } from './bundled-articles';
import { hasCatalogItem } from './catalog-table';

export interface ServedCatalog extends Catalog {
  /** Staff cannot publish to it. */
  isReadOnly?: boolean;
  /** A check for publishing that the schema cannot make. Returns the reason for refusing `item`. */
  findError?(item: CatalogItem, db: Database): Promise<string | undefined>;
}

// The schema accepts any icon, so that an old app can read a newer template.
async function findTemplateError({ icon }: HabitTemplate): Promise<string | undefined> {
  return HABIT_ICONS.some((name) => name === icon)
    ? undefined
    : `icon: Expected one of ${HABIT_ICONS.join(', ')}`;
}

export async function loadCatalogs(articleDirectory: string): Promise<ServedCatalog[]> {
  const articles = {
    ...CONTENT_CATALOG,
    bundledItems: await readBundledArticles(articleDirectory),
  };
  const cardTargets = {
    article: articles,
    exercise: EXERCISE_CATALOG,
    habit: HABIT_TEMPLATE_CATALOG,
  };

  async function findCardError(
    { targetType, targetId }: RecCard,
    db: Database,
  ): Promise<string | undefined> {
    const catalog = cardTargets[targetType];
    return (await hasCatalogItem(db, catalog, targetId))
      ? undefined
      : `targetId: Not in ${catalog.path}`;
  }

  return [
    articles,
    SHOP_CATALOG,
    { ...HABIT_TEMPLATE_CATALOG, findError: findTemplateError },
    { ...REC_CARD_CATALOG, findError: findCardError },
    { ...EXERCISE_CATALOG, isReadOnly: true },
  ];
}
