import {
  copyFoodFields,
  isValidItem,
  MAX_MEAL_ITEM_COUNT,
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

export interface FoodPicks {
  foodsById: Record<string, PickedFood>;
  myMealIds: string[];
  quickNutrients?: Nutrients;
}

const NO_PICKS: FoodPicks = { foodsById: {}, myMealIds: [] };

/** What the user has picked and not yet saved. */
export interface FoodSelection {
  picks: FoodPicks;
  /** In the order of picking. */
  pickedFoods: PickedFood[];
  /** The food whose amount is open for editing. */
  expandedFoodId: string | undefined;
  myMeals: MyMeal[];
  quickItem: MealItem | undefined;
  /** Everything picked. The ids are provisional, and are replaced on saving. */
  items: MealItem[];
  canSubmit: boolean;
  /** Adds or updates a food, and expands it. */
  pickFood: (picked: PickedFood) => void;
  unpickFood: (foodId: string) => void;
  toggleMyMeal: (myMealId: string) => void;
  setQuickNutrients: (nutrients: Nutrients | undefined) => void;
  clearPicks: () => void;
}

export function toMealItem({ food, amount }: PickedFood): MealItem {
  return { id: food.id, ...copyFoodFields(food), ...amount };
}

export function useFoodSelection(initialPicks = NO_PICKS): FoodSelection {
  const myMeals = useMyMeals();
  const [picks, setPicks] = useState(initialPicks);
  const [expandedFoodId, setExpandedFoodId] = useState<string>();

  const { foodsById, myMealIds, quickNutrients } = picks;
  const pickedFoods = Object.values(foodsById);
  const quickItem = quickNutrients && {
    id: 'quick',
    name: t('quickKcal'),
    nutrients: quickNutrients,
  };
  const items = [
    ...myMeals.flatMap((myMeal) => (myMealIds.includes(myMeal.id) ? myMeal.items : [])),
    ...pickedFoods.map(toMealItem),
    ...(quickItem ? [quickItem] : []),
  ];

  return {
    picks,
    pickedFoods,
    expandedFoodId,
    myMeals,
    quickItem,
    items,
    canSubmit: items.length > 0 && items.length <= MAX_MEAL_ITEM_COUNT && items.every(isValidItem),
    pickFood(picked) {
      setPicks({ ...picks, foodsById: { ...foodsById, [picked.food.id]: picked } });
      setExpandedFoodId(picked.food.id);
    },
    unpickFood: (foodId) => setPicks({ ...picks, foodsById: omit(foodsById, [foodId]) }),
    toggleMyMeal: (myMealId) => setPicks({ ...picks, myMealIds: xor(myMealIds, [myMealId]) }),
    setQuickNutrients: (nutrients) => setPicks({ ...picks, quickNutrients: nutrients }),
    clearPicks: () => setPicks(NO_PICKS),
  };
}
