import { getCurrentSlot, suggestMealTime } from '@bht/domain/diet';
import type { Day } from '@bht/domain/time';
import { useState, type ReactNode } from 'react';
import { useCommand, useServices } from '../../../data';
import { useNavigator } from '../../../navigation';
import { Sheet } from '../../../ui';
import { PhotoField } from '../../photos';
import { logPhoto } from '../meals/log-commands';
import { useRecentMeals } from '../meals/queries';
import { SlotField } from '../meals/slot-field';
import { t } from '../strings';

interface PhotoMealSheetProps {
  profileId: string;
  day: Day;
  onClose: () => void;
}

function PhotoMealForm({ profileId, day, onClose }: PhotoMealSheetProps): ReactNode {
  const { clock } = useServices();
  const { open } = useNavigator();
  const recentMeals = useRecentMeals(profileId, day);
  const [slot, setSlot] = useState(() => getCurrentSlot(clock.now()));
  const save = useCommand(logPhoto, {
    onSuccess(mealId) {
      onClose();
      open('Meal', { mealId });
    },
  });

  function savePhoto([photoPath]: string[]): void {
    const time = suggestMealTime(recentMeals, { day, slot, nowMs: clock.now() });
    if (photoPath) save.run({ profileId, time, photoPath });
  }

  return (
    <>
      <SlotField value={slot} onChange={setSlot} />
      <PhotoField label={t('photo')} value={[]} onChange={savePhoto} />
    </>
  );
}

export function PhotoMealSheet(props: PhotoMealSheetProps): ReactNode {
  return (
    <Sheet
      title={t('addPhotoMeal')}
      subtitle={t('addPhotoMealHint')}
      tone="diet"
      onClose={props.onClose}
    >
      <PhotoMealForm {...props} />
    </Sheet>
  );
}
