import { canHaveDietTarget, MEAL_SLOTS } from '@bht/domain/diet';
import type { Profile } from '@bht/domain/profiles';
import type { Day } from '@bht/domain/time';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../ui';
import { useDayMeals, usePreviousDayItems, useRecentMeals } from '../meals/queries';
import { t } from '../strings';
import { useTargetKcal } from '../target/queries';
import { TargetSheet } from '../target/target-sheet';
import { DaySummary } from './day-summary';
import { SlotCard } from './slot-card';

export function DayView({ profile, day }: { profile: Profile; day: Day }): ReactNode {
  const meals = useDayMeals(profile.id, day);
  const recentMeals = useRecentMeals(profile.id, day);
  const previousDayItems = usePreviousDayItems(profile.id, day);
  const targetKcal = useTargetKcal(profile, day);
  const [isEditingTarget, setIsEditingTarget] = useState(false);

  return (
    <>
      <DaySummary meals={meals} targetKcal={targetKcal} />
      {MEAL_SLOTS.map((slot) => (
        <SlotCard
          key={slot}
          profileId={profile.id}
          day={day}
          slot={slot}
          meals={meals.filter((meal) => meal.slot === slot)}
          recentMeals={recentMeals}
          previousDayItems={previousDayItems[slot] ?? []}
        />
      ))}
      {canHaveDietTarget(profile, day) && (
        <Button
          compact
          variant="plain"
          icon={Target}
          label={t(targetKcal ? 'changeTarget' : 'setTarget')}
          onPress={() => setIsEditingTarget(true)}
        />
      )}
      {isEditingTarget && (
        <TargetSheet
          profile={profile}
          targetKcal={targetKcal}
          onClose={() => setIsEditingTarget(false)}
        />
      )}
    </>
  );
}
