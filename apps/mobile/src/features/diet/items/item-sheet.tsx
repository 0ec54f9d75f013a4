import {
  getItemTotals,
  isValidItem,
  listInvalidFields,
  QUICK_CARBS_RANGE_G,
  QUICK_RANGE_KCAL,
  type MealItem,
  type Nutrients,
  type Serving,
} from '@bht/domain/diet';
import { KCAL_UNIT } from '@bht/domain/units';
import { useState, type ReactNode } from 'react';
import { Button, Card, NumberField, Sheet, useSheetDiscardGuard } from '../../../ui';
import { formatAmount, MACRO_UNIT } from '../format-diet';
import { KcalStat } from '../kcal-stat';
import { t } from '../strings';
import { AmountEditor } from './amount-editor';
import { MacroRow } from './macro-row';
import { useFoodUnit } from './use-food-unit';

function TotalsFields({
  item,
  onChange,
}: {
  item: MealItem;
  onChange: (nutrients: Nutrients) => void;
}): ReactNode {
  const { nutrients } = item;
  const invalidFields = listInvalidFields(item);
  return (
    <>
      <NumberField
        label={t('kcal')}
        unit={KCAL_UNIT}
        range={QUICK_RANGE_KCAL}
        invalid={invalidFields.includes('kcal')}
        value={nutrients.kcal}
        onChange={(kcal) => onChange({ ...nutrients, kcal: kcal ?? NaN })}
      />
      <NumberField
        label={t('quickCarbs')}
        unit={MACRO_UNIT}
        range={QUICK_CARBS_RANGE_G}
        invalid={invalidFields.includes('carbsG')}
        value={nutrients.carbsG ?? null}
        onChange={(carbsG) => onChange({ ...nutrients, carbsG: carbsG ?? undefined })}
      />
    </>
  );
}

interface ItemSheetProps {
  item: MealItem;
  servings: Serving[];
  onSave: (item: MealItem) => void;
  onRemove: (item: MealItem) => void;
  /** Also called before `onSave` and `onRemove`. */
  onClose: () => void;
}

export function ItemSheet({
  item,
  servings,
  onSave,
  onRemove,
  onClose,
}: ItemSheetProps): ReactNode {
  const unit = useFoodUnit();
  const [draft, setDraft] = useState(item);
  const { discardPrompt, requestClose } = useSheetDiscardGuard(draft !== item, onClose);
  const amount =
    draft.grams === undefined ? undefined : { grams: draft.grams, serving: draft.serving };
  const totals = isValidItem(draft) ? getItemTotals(draft) : undefined;
  const closeThen = (callback: (item: MealItem) => void) => (): void => {
    onClose();
    callback(draft);
  };

  return (
    <Sheet
      title={item.name}
      subtitle={totals && amount && formatAmount(amount, unit)}
      tone="diet"
      onClose={requestClose}
      footer={
        <>
          <Button variant="tint" tone="neutral" label={t('remove')} onPress={closeThen(onRemove)} />
          <Button grow label={t('save')} disabled={!totals} onPress={closeThen(onSave)} />
        </>
      }
    >
      <Card gap={4}>
        <KcalStat variant="title" kcal={totals?.kcal} />
        {totals && <MacroRow nutrients={totals} />}
      </Card>
      {amount ? (
        <AmountEditor
          amount={amount}
          servings={servings}
          onChange={({ grams, serving }) => setDraft({ ...draft, grams, serving })}
        />
      ) : (
        <TotalsFields item={draft} onChange={(nutrients) => setDraft({ ...draft, nutrients })} />
      )}
      {discardPrompt}
    </Sheet>
  );
}
