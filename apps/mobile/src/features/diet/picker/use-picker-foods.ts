import type { MealSlot } from '@bht/domain/diet';
import { useServices, useStoreQuery } from '../../../data';
import { loadPickerFoods, type PickerFoods } from './picker-foods';

export function usePickerFoods(profileId: string, slot: MealSlot): PickerFoods {
  const services = useServices();
  return useStoreQuery({
    key: ['pickerFoods', profileId, slot],
    topics: ['food', 'meal'],
    load: () => loadPickerFoods(services, profileId, slot),
  });
}
