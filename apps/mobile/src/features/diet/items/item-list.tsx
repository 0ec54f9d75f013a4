import { getItemTotals, listServings, type MealItem } from '@bht/domain/diet';
import { pickChangedValues } from '@bht/domain/edits';
import { useState, type ReactNode } from 'react';
import { joinCaption, ListCard, ListRow } from '../../../ui';
import { useItemFoods } from '../foods/queries';
import { formatAmount, formatCarbs } from '../format-diet';
import { KcalStat } from '../kcal-stat';
import { FoodEmoji } from './food-emoji';
import { ItemSheet } from './item-sheet';
import { useFoodUnit } from './use-food-unit';

interface ItemListProps {
  items: MealItem[];
  onChange: (itemId: string, patch: Partial<MealItem>) => void;
  onRemove: (item: MealItem) => void;
}

/** The foods of a meal. Pressing one opens its amount. */
export function ItemList({ items, onChange, onRemove }: ItemListProps): ReactNode {
  const unit = useFoodUnit();
  const findFood = useItemFoods(items);
  const [editedItem, setEditedItem] = useState<MealItem>();
  const editedFood = editedItem && findFood(editedItem);
  if (items.length === 0) return null;

  return (
    <>
      <ListCard>
        {items.map((item) => {
          const { grams, serving } = item;
          const totals = getItemTotals(item);
          return (
            <ListRow
              key={item.id}
              leading={<FoodEmoji emoji={findFood(item)?.emoji} />}
              title={item.name}
              caption={joinCaption(
                grams !== undefined && formatAmount({ grams, serving }, unit),
                formatCarbs(totals),
              )}
              value={<KcalStat kcal={totals.kcal} />}
              onPress={() => setEditedItem(item)}
            />
          );
        })}
      </ListCard>
      {editedItem && (
        <ItemSheet
          item={editedItem}
          servings={editedFood ? listServings(editedFood) : []}
          onSave={(item) => onChange(item.id, pickChangedValues(editedItem, item))}
          onRemove={onRemove}
          onClose={() => setEditedItem(undefined)}
        />
      )}
    </>
  );
}
