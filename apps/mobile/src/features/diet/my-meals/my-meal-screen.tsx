import {
  MAX_MEAL_ITEM_COUNT,
  MY_MEAL_NAME_LENGTH,
  myMealSchema,
  sumItems,
  type MealItem,
} from '@bht/domain/diet';
import { zodResolver } from '@hookform/resolvers/zod';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useCommand, useServices } from '../../../data';
import type { Routes } from '../../../navigation';
import {
  Button,
  Column,
  ErrorText,
  IconButton,
  Screen,
  ScreenHeader,
  showToast,
  Text,
  TextField,
  useDiscardGuard,
  useFormField,
} from '../../../ui';
import { useDeleteWithUndo } from '../../records';
import { formatCarbs } from '../format-diet';
import { ItemList } from '../items/item-list';
import { KcalStat } from '../kcal-stat';
import { t } from '../strings';
import { saveMyMeal } from './commands';
import { IngredientPicker } from './ingredient-picker';
import { useMyMeals } from './queries';

const formSchema = myMealSchema.extend({ items: myMealSchema.shape.items.min(1) });

export function MyMealScreen({ myMealId, initialItems = [] }: Routes['MyMeal']): ReactNode {
  const stored = useMyMeals().find(({ id }) => id === myMealId);
  const { generateId } = useServices();
  const [original] = useState(() => stored ?? { id: generateId(), name: '', items: initialItems });
  const [isPicking, setIsPicking] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: original.name, items: original.items },
  });
  const name = useFormField(control, 'name', t('nameError', MY_MEAL_NAME_LENGTH));
  const items = useFormField(control, 'items', t('myMealItemsError', { max: MAX_MEAL_ITEM_COUNT }));
  const totals = sumItems(items.value);

  const { discardPrompt, closeScreen } = useDiscardGuard(formState.isDirty || isPicking);
  const deleteMyMeal = useDeleteWithUndo(closeScreen);
  const save = useCommand(saveMyMeal, {
    onSuccess(_result, { edited }) {
      showToast(t('myMealSaved', { name: edited.name }));
      closeScreen();
    },
  });
  const submitForm = (): void => void handleSubmit((edited) => save.run({ original, edited }))();

  function addItems(pickedItems: MealItem[]): void {
    items.onChange([...items.value, ...pickedItems]);
    setIsPicking(false);
  }

  if (isPicking) {
    return (
      <>
        <IngredientPicker onDone={addItems} />
        {discardPrompt}
      </>
    );
  }

  return (
    <Screen
      tone="diet"
      header={
        <ScreenHeader
          dismiss="close"
          title={t(myMealId ? 'editMyMeal' : 'newMyMeal')}
          subtitle={t('myMeals')}
          actions={
            stored && (
              <IconButton
                icon={Trash}
                label={t('delete')}
                onPress={() =>
                  deleteMyMeal({ kind: 'myMeal', recordIds: [stored.id], title: stored.name })
                }
              />
            )
          }
        />
      }
      footer={
        <>
          <Column grow>
            <KcalStat variant="heading" kcal={totals.kcal} />
            <Text variant="caption" color="muted">
              {formatCarbs(totals)}
            </Text>
          </Column>
          <Button label={t('saveMyMeal')} onPress={submitForm} />
        </>
      }
    >
      <TextField {...name} label={t('name')} />
      <ItemList
        items={items.value}
        onChange={(edited) =>
          items.onChange(items.value.map((item) => (item.id === edited.id ? edited : item)))
        }
        onRemove={(removed) => items.onChange(items.value.filter(({ id }) => id !== removed.id))}
      />
      <ErrorText message={items.error} />
      <Button variant="tint" icon={Plus} label={t('addFood')} onPress={() => setIsPicking(true)} />
      {discardPrompt}
    </Screen>
  );
}
