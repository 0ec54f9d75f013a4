import { sumMeals, type Meal } from '@bht/domain/diet';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Clock from 'lucide-react-native/icons/clock';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useNavigator } from '../../../navigation';
import { Card, ListCard, ListRow } from '../../../ui';
import { useOtherPeople } from '../../diary';
import { Photo, PhotoField } from '../../photos';
import { ItemList } from '../items/item-list';
import { MacroRow } from '../items/macro-row';
import { KcalStat } from '../kcal-stat';
import { t } from '../strings';
import { MealTimeSheet } from './meal-time-sheet';
import { SatietyCard } from './satiety';
import { ShareSheet } from './share-sheet';
import { useMealActions } from './use-meal-actions';

export function MealDetails({ meal }: { meal: Meal }): ReactNode {
  const { open } = useNavigator();
  const actions = useMealActions(meal);
  const otherPeople = useOtherPeople(meal.profileId);
  const [sheet, setSheet] = useState<'time' | 'share'>();
  const closeSheet = (): void => setSheet(undefined);
  const totals = sumMeals([meal]);
  const hasItems = meal.items.length > 0;

  return (
    <>
      <Card gap={12}>
        {meal.photoPath && (
          <Photo mediaId={meal.photoPath} label={t('photo')} width="100%" height={200} />
        )}
        <KcalStat variant="display" kcal={totals?.kcal} />
        {totals && <MacroRow nutrients={totals} />}
      </Card>
      <ItemList items={meal.items} onChange={actions.updateItem} onRemove={actions.removeItem} />
      <SatietyCard value={meal.satiety} onChange={(satiety) => actions.updateMeal({ satiety })} />
      <Card>
        <PhotoField
          label={t('photo')}
          value={meal.photoPath ? [meal.photoPath] : []}
          onChange={([photoPath]) =>
            photoPath ? actions.updateMeal({ photoPath }) : actions.removePhoto()
          }
        />
      </Card>
      <ListCard>
        <ListRow icon={Clock} title={t('changeMealAndTime')} onPress={() => setSheet('time')} />
        {hasItems && otherPeople.length > 0 && (
          <ListRow icon={Users} title={t('alsoFor')} onPress={() => setSheet('share')} />
        )}
        {hasItems && (
          <ListRow
            icon={BookmarkPlus}
            title={t('saveAsMyMeal')}
            onPress={() => open('MyMeal', { initialItems: meal.items })}
          />
        )}
      </ListCard>
      {sheet === 'time' && (
        <MealTimeSheet value={meal} onChange={actions.updateMeal} onClose={closeSheet} />
      )}
      {sheet === 'share' && (
        <ShareSheet
          people={otherPeople}
          items={meal.items}
          onShare={actions.shareMeal}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
