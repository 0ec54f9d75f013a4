import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useToday } from '../../../data';
import { useNavigator, type Routes } from '../../../navigation';
import {
  Button,
  DeletedScreen,
  formatTimestamp,
  joinCaption,
  Screen,
  ScreenHeader,
} from '../../../ui';
import { useOwnedRecord } from '../../profiles';
import { RecordMenuButton } from '../../records';
import { t } from '../strings';
import { MealDetails } from './meal-details';

export function MealScreen({ mealId }: Routes['Meal']): ReactNode {
  const { open, goBack } = useNavigator();
  const today = useToday();
  const owned = useOwnedRecord('meal', mealId);
  if (!owned) return <DeletedScreen title={t('meal')} />;

  const { record: meal, profile } = owned;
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
