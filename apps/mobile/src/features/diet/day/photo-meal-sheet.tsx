import { getCurrentSlot, suggestMealTime } from '@bht/domain/diet';
import type { Day } from '@bht/domain/time';
import { useState, type ReactNode } from 'react';
import { useCommand, useServices } from '../../../data';
import { useNavigator } from '../../../navigation';
import { Sheet, Text } from '../../../ui';
import { useDaySubtitle } from '../../diary';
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
      <Text variant="caption" color="muted">
        {t('addPhotoMealHint')}
      </Text>
    </>
  );
}

export function PhotoMealSheet(props: PhotoMealSheetProps): ReactNode {
  const subtitle = useDaySubtitle(props.profileId, props.day);
  return (
    <Sheet title={t('addPhotoMeal')} subtitle={subtitle} tone="diet" onClose={props.onClose}>
      <PhotoMealForm {...props} />
    </Sheet>
  );
}
