import {
  copyFoodFields,
  getDietTargetId,
  MANUAL_KCAL_PER_100G,
  MAX_MEAL_ITEM_COUNT,
  mealItemSchema,
  sumItems,
  type Food,
  type MealItem,
} from '@bht/domain/diet';
import { z } from 'zod';
import type { AccountScope } from '../../../database/account-scope';
import { ApiError } from '../../../http/api-error';
import type { Fields, Representations } from '../representation';
import { selectEntities } from '../select-entities';

/** Either `{ foodId, grams }`, or an item that brings its own `name` and `nutrients`. */
const requestItemSchema = mealItemSchema.partial({ name: true, nutrients: true });

type RequestItem = z.infer<typeof requestItemSchema>;

type ItemSource = ReturnType<typeof copyFoodFields>;

interface ItemOwner {
  items: MealItem[];
}

function completeItem(item: RequestItem, index: number, sources: ItemSource[]): MealItem {
  const { foodId, grams, name, nutrients } = item;
  if (name !== undefined && nutrients) return { ...item, name, nutrients };
  if (foodId === undefined || grams === undefined) {
    const message = `items.${index}: Expected foodId and grams, or name and nutrients`;
    throw new ApiError(400, 'invalid_request', message);
  }
  const source = sources.find((candidate) => candidate.foodId === foodId);
  if (!source)
    throw new ApiError(404, 'not_found', `items.${index}.foodId: No such food in this account`);
  return { name: source.name, nutrients: source.nutrients, ...item };
}

async function completeItems(
  scope: AccountScope,
  fields: Fields,
  current: ItemOwner | undefined,
): Promise<Fields> {
  const requestItems = fields.items as RequestItem[] | undefined;
  if (!requestItems) return fields;
  const foods = await selectEntities(scope, 'food', {
    ids: requestItems.flatMap(({ foodId }) => foodId ?? []),
  });
  // The meal's own copies come first, so that patching an amount never rewrites history.
  const currentCopies = current?.items.filter(({ grams }) => grams !== undefined) ?? [];
  const sources = [...currentCopies, ...foods.map(copyFoodFields)];
  const items = requestItems.map((item, index) => completeItem(item, index, sources));
  return { ...fields, items };
}

function checkManualKcal(
  _scope: AccountScope,
  fields: Fields,
  current: Food | undefined,
): Promise<Fields> {
  const { source, kcalPer100g } = { ...current, ...fields } as Food;
  if (source !== 'database' && kcalPer100g > MANUAL_KCAL_PER_100G.max)
    throw new ApiError(
      400,
      'invalid_request',
      `kcalPer100g: Expected at most ${MANUAL_KCAL_PER_100G.max}`,
    );
  return Promise.resolve(fields);
}

const totalGramsSchema = z.number().optional();

const itemListRepresentation = {
  inputShape: { items: z.array(requestItemSchema).max(MAX_MEAL_ITEM_COUNT) },
  prepareWrite: completeItems,
  derivedShape: {
    kcal: z.number(),
    carbsG: totalGramsSchema,
    proteinG: totalGramsSchema,
    fatG: totalGramsSchema,
  },
  deriveFields: (_scope: AccountScope, owners: ItemOwner[]): Promise<Fields[]> =>
    Promise.resolve(owners.map(({ items }) => sumItems(items))),
};

export const DIET_REPRESENTATIONS: Representations = {
  food: { defaults: { source: 'manual', favorite: false }, prepareWrite: checkManualKcal },
  meal: itemListRepresentation,
  myMeal: itemListRepresentation,
  dietTarget: { deriveId: ({ profileId }) => getDietTargetId(profileId as string) },
};
