import { averageNutrients } from '@bht/domain/diet';
import { DAYS_PER_WEEK, getTrailingRange } from '@bht/domain/time';
import { KCAL_UNIT } from '@bht/domain/units';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactNode } from 'react';
import { useStoreQuery } from '../../../data';
import { useNavigator } from '../../../navigation';
import { joinCaption, ListCard, ListRow, Text, WeekCard } from '../../../ui';
import type { DiaryViewProps } from '../../diary';
import { useSelection } from '../../profiles';
import { formatKcal } from '../format-diet';
import { MacroRow } from '../items/macro-row';
import { KcalStat } from '../kcal-stat';
import { loadDailyTotals } from '../meals/daily-totals';
import { t } from '../strings';
import { useTargetKcal } from '../target/queries';
import { CARBS_METRIC, KCAL_METRIC } from '../trend-metrics';
import { FillingMeals } from './filling-meals';

/** The seven days that end on the selected day. */
export function WeekView({ profile, day, showDay }: DiaryViewProps): ReactNode {
  const { open } = useNavigator();
  const { today, selectDay } = useSelection();
  const range = getTrailingRange(day, DAYS_PER_WEEK);
  const targetKcal = useTargetKcal(profile, day);
  const dailyTotals = useStoreQuery({
    key: ['dailyTotals', profile.id, range],
    topics: ['meal'],
    load: (store) => loadDailyTotals(store, profile.id, range),
  });
  // Today is unfinished and would lower the mean, so it counts only if it is the one logged day.
  const countedTotals = dailyTotals.filter(
    (totals) => totals.day !== today || dailyTotals.length === 1,
  );
  const average = countedTotals.length > 0 ? averageNutrients(countedTotals) : undefined;
  const averageCaption = joinCaption(
    t('loggedDays', { count: countedTotals.length }),
    countedTotals.length < dailyTotals.length && t('withoutToday'),
  );

  return (
    <>
      <WeekCard
        range={range}
        today={today}
        getValue={(barDay) => dailyTotals.find((totals) => totals.day === barDay)?.kcal}
        unit={KCAL_UNIT}
        emptyLabel={t('nothingYet')}
        target={targetKcal}
        caption={
          targetKcal === undefined ? undefined : t('targetLine', { target: formatKcal(targetKcal) })
        }
        onSelect={showDay}
        onChangeWeek={selectDay}
      >
        <Text variant="caption" color="muted">
          {average ? averageCaption : t('emptyWeek')}
        </Text>
        <KcalStat variant="display" kcal={average?.kcal} />
        {average && <MacroRow nutrients={average} />}
      </WeekCard>
      <ListCard>
        <ListRow
          icon={ChartColumn}
          title={t('kcalTrend')}
          onPress={() => open('Trend', { metricId: KCAL_METRIC.id })}
        />
        <ListRow
          icon={Wheat}
          title={t('carbsTrend')}
          onPress={() => open('Trend', { metricId: CARBS_METRIC.id })}
        />
      </ListCard>
      <FillingMeals profileId={profile.id} day={day} />
    </>
  );
}
