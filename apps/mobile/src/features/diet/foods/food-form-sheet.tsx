import {
  applyFoodFacts,
  FOOD_NAME_LENGTH,
  manualFoodSchema,
  toManualFoodEntry,
  type Food,
  type FoodFacts,
} from '@bht/domain/diet';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useCommand } from '../../../data';
import type { OnlineProduct } from '../../../ports/food-lookup';
import { Button, Notice, Sheet, TextField, useFormField, useSheetDiscardGuard } from '../../../ui';
import { DeleteButton } from '../../diary';
import { t } from '../strings';
import { createFood, editFood } from './commands';
import { NutrientFields } from './nutrient-fields';
import { OnlineLookup } from './online-lookup';

/** A food to edit, or what is known of a new one. */
export type FoodFormSubject = Food | Partial<Pick<FoodFacts, 'name' | 'barcode'>>;

interface FoodFormSheetProps {
  subject: FoodFormSubject;
  onSaved: (food: Food) => void;
  onDeleted: (foodId: string) => void;
  onClose: () => void;
}

export function FoodFormSheet({
  subject,
  onSaved,
  onDeleted,
  onClose,
}: FoodFormSheetProps): ReactNode {
  const editedFood = 'id' in subject ? subject : undefined;
  const [incompleteProduct, setIncompleteProduct] = useState<OnlineProduct>();
  const barcode = subject.barcode ?? incompleteProduct?.barcode;
  const { control, formState, getValues, handleSubmit, reset } = useForm({
    resolver: zodResolver(manualFoodSchema),
    defaultValues: toManualFoodEntry(subject),
  });
  const name = useFormField(control, 'name', t('nameError', FOOD_NAME_LENGTH));
  const { discardPrompt, requestClose } = useSheetDiscardGuard(formState.isDirty, onClose);
  const create = useCommand(createFood, { onSuccess: onSaved });
  const edit = useCommand(editFood, { onSuccess: onSaved });
  const submitForm = handleSubmit((facts) =>
    editedFood
      ? edit.run({ original: editedFood, edited: facts })
      : create.run({ facts: { ...facts, barcode }, source: 'manual' }),
  );

  function acceptProduct(product: OnlineProduct): void {
    const facts = manualFoodSchema.safeParse(toManualFoodEntry(product)).data;
    if (facts) {
      create.run({ facts: { ...facts, barcode: product.barcode }, source: 'openFoodFacts' });
    } else {
      setIncompleteProduct(product);
      reset(applyFoodFacts(getValues(), product), { keepDefaultValues: true });
    }
  }

  return (
    <Sheet
      title={t(editedFood ? 'editFood' : 'newFood')}
      subtitle={barcode && t('barcodeSubtitle', { barcode })}
      tone="diet"
      onClose={requestClose}
      footer={
        <>
          {editedFood && (
            <DeleteButton
              kind="food"
              recordId={editedFood.id}
              title={editedFood.name}
              onDeleted={() => onDeleted(editedFood.id)}
            />
          )}
          <Button grow label={t('saveFood')} onPress={() => void submitForm()} />
        </>
      }
    >
      <TextField {...name} label={t('name')} hint={editedFood && t('editFoodHint')} />
      {!editedFood && (
        <OnlineLookup barcode={subject.barcode} name={name.value.trim()} onSelect={acceptProduct} />
      )}
      {incompleteProduct && <Notice message={t('onlineIncomplete')} />}
      <NutrientFields control={control} />
      {discardPrompt}
    </Sheet>
  );
}
