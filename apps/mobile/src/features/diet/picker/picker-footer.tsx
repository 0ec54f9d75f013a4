import { isValidItem, MAX_MEAL_ITEM_COUNT, sumItems, type MealItem } from '@bht/domain/diet';
import type { ReactNode } from 'react';
import { Button, Column, joinCaption, Text, useWindowLayout } from '../../../ui';
import { formatCarbs } from '../format-diet';
import { KcalStat } from '../kcal-stat';
import { t } from '../strings';
import type { FoodSelection } from './use-food-selection';

interface PickerFooterProps {
  selection: FoodSelection;
  submitLabel: string;
  onSubmit: () => void;
  /** A further action, placed before the submit button. */
  children?: ReactNode;
}

function describeItems(items: MealItem[]): string {
  if (items.length === 0) return t('nothingPicked');
  if (items.length > MAX_MEAL_ITEM_COUNT) return t('itemCountError', { max: MAX_MEAL_ITEM_COUNT });
  const invalidItem = items.find((item) => !isValidItem(item));
  if (invalidItem) return t('checkAmount', { name: invalidItem.name });
  return joinCaption(t('foodCount', { count: items.length }), formatCarbs(sumItems(items)));
}

export function PickerFooter({
  selection: { items, canSubmit },
  submitLabel,
  onSubmit,
  children,
}: PickerFooterProps): ReactNode {
  const { shouldStackCards: isNarrow } = useWindowLayout();
  return (
    <>
      <Column grow aria-live="polite">
        <KcalStat
          variant="heading"
          kcal={items.every(isValidItem) ? sumItems(items).kcal : undefined}
        />
        <Text variant="caption" color="muted" numberOfLines={2}>
          {describeItems(items)}
        </Text>
      </Column>
      {children}
      <Button
        label={isNarrow ? t('add') : submitLabel}
        accessibleName={submitLabel}
        disabled={!canSubmit}
        onPress={onSubmit}
      />
    </>
  );
}
