import { getItemTotals, isValidItem, type Food } from '@bht/domain/diet';
import { isEqual } from 'es-toolkit/predicate';
import { memo, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { joinCaption, ListRow, useWindowLayout } from '../../../ui';
import { formatAmount, formatKcal, splitFoodName } from '../format-diet';
import { FoodEmoji } from '../items/food-emoji';
import { KcalStat } from '../kcal-stat';
import { t } from '../strings';
import { PickButton } from './pick-button';
import { PickedFoodPanel } from './picked-food-panel';
import { usePicker } from './picker-context';
import { toMealItem } from './use-food-selection';

/** Memoized by value, because each search returns new objects for mostly the same foods. */
export const FoodRow = memo(function FoodRow({
  food,
  isPinned,
}: {
  food: Food;
  isPinned: boolean;
}): ReactNode {
  const { foods, selection, unit } = usePicker();
  const { shouldStackCards: isNarrow } = useWindowLayout();
  const picked = selection.picks.foodsById[food.id];
  const candidate = { food, isPinned, amount: picked?.amount ?? foods.getUsualAmount(food) };
  const item = toMealItem(candidate);
  const kcal = isValidItem(item) ? getItemTotals(item).kcal : undefined;
  const { title, details } = splitFoodName(food.name);
  // `food` can be a snapshot from when it was picked.
  const isFavorite = foods.favorites.some(({ id }) => id === food.id);
  // A pinned favourite has two rows, of which only the one last pressed expands.
  const isExpanded = picked?.isPinned === isPinned && selection.expandedFoodId === food.id;

  function pickFood(): void {
    // The search keyboard would cover the amount. Refocusing selects the text for the next search.
    Keyboard.dismiss();
    selection.pickFood(candidate);
  }

  return (
    <>
      <ListRow
        leading={<FoodEmoji emoji={food.emoji} />}
        title={title}
        caption={joinCaption(
          isFavorite && '★',
          details,
          kcal !== undefined &&
            joinCaption(formatAmount(candidate.amount, unit), isNarrow && formatKcal(kcal)),
          food.source === 'openFoodFacts' && t('openFoodFacts'),
        )}
        value={!isNarrow && <KcalStat kcal={kcal} />}
        onPress={pickFood}
        action={
          <PickButton
            name={food.name}
            isPicked={picked !== undefined}
            onPress={picked ? () => selection.unpickFood(food.id) : pickFood}
          />
        }
      />
      {isExpanded && <PickedFoodPanel key={food.id} picked={candidate} isFavorite={isFavorite} />}
    </>
  );
}, isEqual);
