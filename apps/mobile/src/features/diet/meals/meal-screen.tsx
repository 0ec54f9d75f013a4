import Utensils from 'lucide-react-native/icons/utensils';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useEntities, useEntity, useToday } from '../../../data';
import { type Routes, useNavigator } from '../../../navigation';
import { Button, EmptyState, formatTimestamp, Screen, ScreenHeader } from '../../../ui';
import { RecordMenuButton } from '../../records';
import { joinCaption } from '../format-diet';
import { t } from '../strings';
import { MealDetails } from './meal-details';

export function MealScreen({ mealId }: Routes['Meal']): ReactNode {
  const { open, goBack } = useNavigator();
  const today = useToday();
  const meal = useEntity('meal', mealId);
  const profile = useEntities('profile').find(({ id }) => id === meal?.profileId);
  if (!meal || !profile) {
    return (
      <Screen tone="diet" header={<ScreenHeader title={t('meal')} />}>
        <EmptyState icon={Utensils} title={t('mealGoneTitle')} message={t('mealGoneMessage')} />
      </Screen>
    );
  }

  const { profileId, day, slot, eatenAt } = meal;
  const title = t(`slot.${slot}`);
  return (
    <Screen
      tone="diet"
      header={
        <ScreenHeader
          title={title}
          subtitle={joinCaption(profile.name, formatTimestamp(eatenAt, today))}
          actions={
            <RecordMenuButton
              kind="meal"
              recordIds={[mealId]}
              profileId={profileId}
              title={title}
              onDone={goBack}
            />
          }
        />
      }
      footer={
        <Button
          grow
          icon={Plus}
          label={t('addFood')}
          onPress={() => open('AddFood', { profileId, day, slot, eatenAt })}
        />
      }
    >
      <MealDetails meal={meal} />
    </Screen>
  );
}
