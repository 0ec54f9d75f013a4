import { MEAL_SLOTS, sumMeals, type Meal } from '@bht/domain/diet';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNavigator } from '../../navigation';
import { EmptyKindCard, joinCaption, KindCard, RADIUS, Row, Text, useTheme } from '../../ui';
import type { HomeCardProps } from '../feature';
import { formatCarbs } from './format-diet';
import { KcalStat } from './kcal-stat';
import { useDayMeals } from './meals/queries';
import { t } from './strings';

/** One segment for each slot, filled if it has a meal. */
function SlotSegments({ meals }: { meals: Meal[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap={4} style={{ marginTop: 'auto', paddingTop: 12 }}>
      {MEAL_SLOTS.map((slot) => {
        const backgroundColor = meals.some((meal) => meal.slot === slot)
          ? colors.glow
          : colors.sunk;
        return (
          <View
            key={slot}
            style={{ flex: 1, height: 8, borderRadius: RADIUS.full, backgroundColor }}
          />
        );
      })}
    </Row>
  );
}

export function DietCard({ profile, day }: HomeCardProps): ReactNode {
  const { open } = useNavigator();
  const meals = useDayMeals(profile.id, day);
  const card = {
    title: t('title'),
    icon: Utensils,
    tone: 'diet',
    onOpen: () => open('Diet'),
    onRecord: () => open('AddFood', { profileId: profile.id, day }),
  } as const;
  if (meals.length === 0) return <EmptyKindCard {...card} prompt={t('prompt')} />;

  const totals = sumMeals(meals);
  return (
    <KindCard {...card} recordLabel={t('addFood')}>
      <KcalStat variant="title" kcal={totals?.kcal} />
      <Text variant="caption" color="muted">
        {joinCaption(totals && formatCarbs(totals), t('mealCount', { count: meals.length }))}
      </Text>
      <SlotSegments meals={meals} />
    </KindCard>
  );
}
