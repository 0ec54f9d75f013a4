import { sumItems } from '@bht/domain/diet';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../navigation';
import { Button, EmptyState, IconButton, joinCaption, ListCard, ListRow, Row } from '../../../ui';
import { formatItemNames, formatKcal } from '../format-diet';
import { t } from '../strings';
import { PickButton } from './pick-button';
import { usePicker } from './picker-context';

export function MyMealList(): ReactNode {
  const { open } = useNavigator();
  const { myMeals, picks, toggleMyMeal } = usePicker().selection;
  const createButton = (
    <Button variant="tint" icon={Plus} label={t('newMyMeal')} onPress={() => open('MyMeal')} />
  );
  if (myMeals.length === 0) {
    return (
      <EmptyState icon={CookingPot} title={t('noMyMealsTitle')} message={t('noMyMealsMessage')}>
        {createButton}
      </EmptyState>
    );
  }

  return (
    <>
      <ListCard role="group" aria-label={t('myMeals')}>
        {myMeals.map(({ id, name, items }) => (
          <ListRow
            key={id}
            title={name}
            caption={joinCaption(formatKcal(sumItems(items).kcal), formatItemNames(items))}
            onPress={() => toggleMyMeal(id)}
            action={
              <Row>
                <IconButton
                  icon={Pencil}
                  size={32}
                  label={t('editNamed', { name })}
                  onPress={() => open('MyMeal', { myMealId: id })}
                />
                <PickButton
                  name={name}
                  isPicked={picks.myMealIds.includes(id)}
                  onPress={() => toggleMyMeal(id)}
                />
              </Row>
            }
          />
        ))}
      </ListCard>
      {createButton}
    </>
  );
}
