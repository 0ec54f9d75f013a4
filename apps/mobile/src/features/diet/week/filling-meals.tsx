import { rankFillingMeals } from '@bht/domain/diet';
import { getTrailingRange, type Day } from '@bht/domain/time';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../navigation';
import { joinCaption, ListCard, ListRow, SectionHeading, Stat, Text } from '../../../ui';
import { formatItemNames, formatKcal } from '../format-diet';
import { useMeals } from '../meals/queries';
import { t } from '../strings';

const RATED_DAY_COUNT = 90;
const LISTED_MEAL_COUNT = 5;

export function FillingMeals({ profileId, day }: { profileId: string; day: Day }): ReactNode {
  const { open } = useNavigator();
  const meals = useMeals({ profileId, ...getTrailingRange(day, RATED_DAY_COUNT), order: 'desc' });
  const fillingMeals = rankFillingMeals(meals).slice(0, LISTED_MEAL_COUNT);
  return (
    <>
      <SectionHeading title={t('mostFilling')} />
      <Text color="muted" style={{ marginTop: -8, paddingHorizontal: 4 }}>
        {fillingMeals.length > 0
          ? t('mostFillingHint', { count: RATED_DAY_COUNT })
          : t('mostFillingEmpty')}
      </Text>
      {fillingMeals.length > 0 && (
        <ListCard role="group" aria-label={t('mostFilling')}>
          {fillingMeals.map(({ latest, meanKcal, meanSatiety, ratingCount }) => (
            <ListRow
              key={latest.id}
              title={formatItemNames(latest.items)}
              caption={joinCaption(
                t(`slot.${latest.slot}`),
                formatKcal(meanKcal),
                t('ratingCount', { count: ratingCount }),
              )}
              value={
                <Stat
                  variant="row"
                  parts={[{ text: meanSatiety.toFixed(1), symbol: t('outOfFive') }]}
                />
              }
              onPress={() => open('Meal', { mealId: latest.id })}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
