import type { Meal, MealItem } from '@bht/domain/diet';
import { useCommand } from '../../../data';
import { useNavigator } from '../../../navigation';
import { showToast } from '../../../ui';
import { t } from '../strings';
import {
  removeItem,
  restoreMealContent,
  updateItem,
  updateMeal,
  type MealEditResult,
  type MealPatch,
} from './edit-commands';
import { shareMeal, undoAdditions, type Portion } from './log-commands';

interface MealActions {
  updateMeal: (patch: MealPatch) => void;
  updateItem: (itemId: string, patch: Partial<MealItem>) => void;
  removeItem: (item: MealItem) => void;
  removePhoto: () => void;
  shareMeal: (portions: Portion[]) => void;
}

/** Each action saves at once. The screen closes if a removal leaves the meal empty. */
export function useMealActions(meal: Meal): MealActions {
  const mealId = meal.id;
  const { goBack } = useNavigator();
  const restore = useCommand(restoreMealContent);
  const undoShare = useCommand(undoAdditions);

  function confirmRemoval(result: MealEditResult, name: string): void {
    if (!result) return;
    showToast(t('removed', { name }), { onUndo: () => restore.run(result.previous) });
    if (result.isEmpty) goBack();
  }

  const mealUpdate = useCommand(updateMeal, { allowsConcurrentRuns: true });
  const itemUpdate = useCommand(updateItem);
  const itemRemoval = useCommand(removeItem, {
    onSuccess: (result, { item }) => confirmRemoval(result, item.name),
  });
  const photoRemoval = useCommand(updateMeal, {
    onSuccess: (result) => confirmRemoval(result, t('photo')),
  });
  const share = useCommand(shareMeal, {
    onSuccess: (additions) =>
      showToast(t('shared', { count: additions.length }), {
        onUndo: () => undoShare.run(additions),
      }),
  });

  return {
    updateMeal: (patch) => mealUpdate.run({ mealId, patch }),
    updateItem: (itemId, patch) => itemUpdate.run({ mealId, itemId, patch }),
    removeItem: (item) => itemRemoval.run({ mealId, item }),
    removePhoto: () => photoRemoval.run({ mealId, patch: { photoPath: undefined } }),
    shareMeal: (portions) => share.run({ meal, portions }),
  };
}
