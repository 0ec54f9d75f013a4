import { canHaveDietTarget, MEAL_SLOTS } from '@bht/domain/diet';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../ui';
import type { HomeCardProps } from '../../feature';
import { useDayMeals, usePreviousDayMeals, useRecentMeals } from '../meals/queries';
import { t } from '../strings';
import { useTargetKcal } from '../target/queries';
import { TargetSheet } from '../target/target-sheet';
import { DaySummary } from './day-summary';
import { SlotCard } from './slot-card';

export function DayView({ profile, day }: HomeCardProps): ReactNode {
  const meals = useDayMeals(profile.id, day);
  const recentMeals = useRecentMeals(profile.id, day);
  const previousDayMeals = usePreviousDayMeals(profile.id, day);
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
          previousDayItems={previousDayMeals.flatMap((meal) =>
            meal.slot === slot ? meal.items : [],
          )}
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
