import {
  copyFoodFields,
  isValidItem,
  type Amount,
  type Food,
  type MealItem,
  type MyMeal,
  type Nutrients,
} from '@bht/domain/diet';
import { xor } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';
import { useState } from 'react';
import { useMyMeals } from '../my-meals/queries';
import { t } from '../strings';

export interface PickedFood {
  food: Food;
  amount: Amount;
  /** It came from a search, a barcode or the form, and is listed above the tabs. */
  isPinned: boolean;
}

/** What the user has picked and not yet saved. */
export interface FoodSelection {
  pickedById: Partial<Record<string, PickedFood>>;
  /** In the order of picking. */
  pickedFoods: PickedFood[];
  /** The food whose amount is open for editing. */
  expandedFoodId: string | undefined;
  myMeals: MyMeal[];
  pickedMyMealIds: string[];
  quickItem: MealItem | undefined;
  /** Everything picked. The ids are provisional, and are replaced on saving. */
  items: MealItem[];
  canSubmit: boolean;
  /** Adds or updates a food, and expands it. */
  pickFood: (picked: PickedFood) => void;
  unpickFood: (foodId: string) => void;
  toggleMyMeal: (myMealId: string) => void;
  setQuickNutrients: (nutrients: Nutrients | undefined) => void;
}

export function toMealItem({ food, amount }: PickedFood): MealItem {
  return { id: food.id, ...copyFoodFields(food), ...amount };
}

export function useFoodSelection(): FoodSelection {
  const myMeals = useMyMeals();
  const [pickedById, setPickedById] = useState<Record<string, PickedFood>>({});
  const [expandedFoodId, setExpandedFoodId] = useState<string>();
  const [pickedMyMealIds, setPickedMyMealIds] = useState<string[]>([]);
  const [quickNutrients, setQuickNutrients] = useState<Nutrients>();

  const pickedFoods = Object.values(pickedById);
  const quickItem = quickNutrients && {
    id: 'quick',
    name: t('quickKcal'),
    nutrients: quickNutrients,
  };
  const items = [
    ...myMeals.flatMap((myMeal) => (pickedMyMealIds.includes(myMeal.id) ? myMeal.items : [])),
    ...pickedFoods.map(toMealItem),
    ...(quickItem ? [quickItem] : []),
  ];

  return {
    pickedById,
    pickedFoods,
    expandedFoodId,
    myMeals,
    pickedMyMealIds,
    quickItem,
    items,
    canSubmit: items.length > 0 && items.every(isValidItem),
    pickFood(picked) {
      setPickedById((current) => ({ ...current, [picked.food.id]: picked }));
      setExpandedFoodId(picked.food.id);
    },
    unpickFood: (foodId) => setPickedById((current) => omit(current, [foodId])),
    toggleMyMeal: (myMealId) => setPickedMyMealIds((current) => xor(current, [myMealId])),
    setQuickNutrients,
  };
}
