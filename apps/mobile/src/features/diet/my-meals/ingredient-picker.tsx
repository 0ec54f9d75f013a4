import { getCurrentSlot, type MealItem } from '@bht/domain/diet';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../../data';
import { IconButton, Screen, TabHeader, useSheetDiscardGuard } from '../../../ui';
import { useSelection } from '../../profiles';
import { FoodPicker } from '../picker/food-picker';
import { PickerFooter } from '../picker/picker-footer';
import { useFoodSelection } from '../picker/use-food-selection';
import { t } from '../strings';

/** The food picker as a step of the My meal editor. Cancelling calls `onDone` with no items. */
export function IngredientPicker({ onDone }: { onDone: (items: MealItem[]) => void }): ReactNode {
  const { clock, generateId } = useServices();
  const { profile } = useSelection();
  const [slot] = useState(() => getCurrentSlot(clock.now()));
  const selection = useFoodSelection();
  const { discardPrompt, requestClose } = useSheetDiscardGuard(selection.items.length > 0, () =>
    onDone([]),
  );
  const submitItems = (): void =>
    onDone(selection.items.map((item) => ({ ...item, id: generateId() })));
  return (
    <Screen
      tone="diet"
      header={
        <TabHeader
          title={t('addFood')}
          actions={<IconButton icon={X} label={t('cancel')} onPress={requestClose} />}
        />
      }
      footer={
        <PickerFooter selection={selection} submitLabel={t('addToMyMeal')} onSubmit={submitItems} />
      }
    >
      <FoodPicker profileId={profile.id} slot={slot} selection={selection} />
      {discardPrompt}
    </Screen>
  );
}
