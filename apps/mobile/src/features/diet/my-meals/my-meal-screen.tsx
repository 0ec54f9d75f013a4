import {
  MAX_MEAL_ITEM_COUNT,
  MY_MEAL_NAME_LENGTH,
  myMealSchema,
  sumItems,
  type MealItem,
} from '@bht/domain/diet';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../../data';
import type { Routes } from '../../../navigation';
import {
  Button,
  Column,
  ErrorText,
  Screen,
  ScreenHeader,
  Text,
  TextField,
  useFormField,
} from '../../../ui';
import { DeleteButton } from '../../diary';
import { useDraftForm, useSaveWithUndo } from '../../forms';
import { useSelection } from '../../profiles';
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
  const { profile } = useSelection();
  const [isPicking, setIsPicking] = useState(false);
  const { form, original, draftNotice, discardPrompt, closeScreen } = useDraftForm({
    ownerId: myMealId ?? profile.id,
    name: 'myMeal',
    getOriginal: () => stored ?? { id: generateId(), name: '', items: initialItems },
    toFormValues: ({ name, items }) => ({ name, items }),
    schema: formSchema,
    hasOtherInput: isPicking,
  });
  const { control } = form;
  const name = useFormField(control, 'name', t('nameError', MY_MEAL_NAME_LENGTH));
  const items = useFormField(control, 'items', t('itemCountError', { max: MAX_MEAL_ITEM_COUNT }));
  const totals = sumItems(items.value);

  const save = useSaveWithUndo(saveMyMeal, {
    message: t('myMealSaved', { name: name.value.trim() }),
    onSaved: closeScreen,
  });
  const submitForm = form.handleSubmit((edited) => save.run({ original, edited }));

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
              <DeleteButton
                kind="myMeal"
                recordId={stored.id}
                title={stored.name}
                onDeleted={closeScreen}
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
          <Button label={t('saveMyMeal')} onPress={() => void submitForm()} />
        </>
      }
    >
      {draftNotice}
      <TextField {...name} label={t('name')} />
      <ItemList
        items={items.value}
        onChange={(itemId, patch) =>
          items.onChange(
            items.value.map((item) => (item.id === itemId ? { ...item, ...patch } : item)),
          )
        }
        onRemove={(removed) => items.onChange(items.value.filter(({ id }) => id !== removed.id))}
      />
      <ErrorText message={items.error} />
      <Button variant="tint" icon={Plus} label={t('addFood')} onPress={() => setIsPicking(true)} />
      {discardPrompt}
    </Screen>
  );
}
