import type { DisplayUnit } from '@bht/domain/units';
import { createContext, use } from 'react';
import type { FoodFormSubject } from '../foods/food-form-sheet';
import type { PickerFoods } from './picker-foods';
import type { FoodSelection } from './use-food-selection';

/** What every list and row of the food picker shares. */
interface Picker {
  foods: PickerFoods;
  selection: FoodSelection;
  unit: DisplayUnit;
  openFoodForm: (subject: FoodFormSubject) => void;
}

export const PickerContext = createContext<Picker | null>(null);

export function usePicker(): Picker {
  const picker = use(PickerContext);
  if (!picker) throw new Error('usePicker requires a FoodPicker ancestor');
  return picker;
}
