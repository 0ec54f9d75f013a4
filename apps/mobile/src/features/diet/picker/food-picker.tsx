import type { Food, MealSlot } from '@bht/domain/diet';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useCommand } from '../../../data';
import { IconButton, SearchField } from '../../../ui';
import { findFoodByBarcode } from '../foods/commands';
import { FoodFormSheet, type FoodFormSubject } from '../foods/food-form-sheet';
import { useFoodUnit } from '../items/use-food-unit';
import { t } from '../strings';
import { PickerContext } from './picker-context';
import { PickerLists } from './picker-lists';
import { ScannerCard } from './scanner-card';
import type { FoodSelection } from './use-food-selection';
import { usePickerFoods } from './use-picker-foods';

interface FoodPickerProps {
  /** Whose usual foods come first, and for which slot. */
  profileId: string;
  slot: MealSlot;
  selection: FoodSelection;
  startsWithScanner?: boolean;
}

/** Every way of adding food to `selection`: search, barcode, lists, quick kcal and manual entry. */
export function FoodPicker({
  profileId,
  slot,
  selection,
  startsWithScanner = false,
}: FoodPickerProps): ReactNode {
  const foods = usePickerFoods(profileId, slot);
  const unit = useFoodUnit();
  const [searchText, setSearchText] = useState('');
  const [isScanning, setIsScanning] = useState(startsWithScanner);
  const [formSubject, setFormSubject] = useState<FoodFormSubject>();
  const picker = useMemo(
    () => ({ foods, selection, unit, openFoodForm: setFormSubject }),
    [foods, selection, unit],
  );

  const text = searchText.trim();
  const latestSearch = useMemo(
    () => (text === '' ? undefined : { text, results: foods.lookup.findMatches(text) }),
    [foods, text],
  );
  // Deferred, so that the previous results stay on screen until the next ones have loaded.
  const search = useDeferredValue(latestSearch);

  function pickAndReveal(food: Food): void {
    const amount = selection.picks.foodsById[food.id]?.amount ?? foods.getUsualAmount(food);
    selection.pickFood({ food, amount, isPinned: true });
    setFormSubject(undefined);
    setSearchText('');
  }

  const findBarcode = useCommand(findFoodByBarcode, {
    onSuccess(food, barcode) {
      setIsScanning(false);
      if (food) pickAndReveal(food);
      else setFormSubject({ barcode });
    },
  });

  return (
    <PickerContext value={picker}>
      {isScanning ? (
        <ScannerCard onBarcode={findBarcode.run} onClose={() => setIsScanning(false)} />
      ) : (
        <>
          <SearchField label={t('search')} value={searchText} onChange={setSearchText}>
            {searchText === '' && (
              <IconButton
                icon={ScanBarcode}
                fill="strong"
                size={48}
                label={t('scanBarcode')}
                onPress={() => setIsScanning(true)}
              />
            )}
          </SearchField>
          <PickerLists search={search} />
        </>
      )}
      {formSubject && (
        <FoodFormSheet
          subject={formSubject}
          onSaved={pickAndReveal}
          onDeleted={(foodId) => {
            selection.unpickFood(foodId);
            setFormSubject(undefined);
          }}
          onClose={() => setFormSubject(undefined)}
        />
      )}
    </PickerContext>
  );
}
