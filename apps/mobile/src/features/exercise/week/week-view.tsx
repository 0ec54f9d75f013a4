import { hasDoneSteps, MINUTES_UNIT, sumActiveSecByDay, sumByBodyPart } from '@bht/domain/exercise';
import { DAYS_PER_WEEK, getTrailingRange } from '@bht/domain/time';
import { uniqBy } from 'es-toolkit/array';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../navigation';
import { Card, ListCard, ListRow, SectionHeading, Text, WeekCard } from '../../../ui';
import type { DiaryViewProps } from '../../diary';
import { useSelection } from '../../profiles';
import { HeatBar } from '../day/heat-bar';
import { TotalsRow } from '../day/totals-row';
import { useWeekEntries } from '../entries/queries';
import { formatBodyParts, formatTotals } from '../format-exercise';
import { GROUP_ICONS } from '../group-icons';
import { t } from '../strings';
import { MINUTES_METRIC } from '../trend-metrics';

/** The seven days that end on the selected day. */
export function WeekView({ profile, day, showDay }: DiaryViewProps): ReactNode {
  const { open } = useNavigator();
  const { today, selectDay } = useSelection();
  const profileId = profile.id;
  const range = getTrailingRange(day, DAYS_PER_WEEK);
  const entries = useWeekEntries({ profileId, day }).filter(hasDoneSteps);
  const activeSecByDay = sumActiveSecByDay(entries);
  const missedParts = sumByBodyPart(entries)
    .filter(({ activeSec }) => activeSec === 0)
    .map(({ bodyPart }) => bodyPart);

  return (
    <>
      <WeekCard
        range={range}
        today={today}
        getValue={(barDay) => activeSecByDay[barDay]}
        unit={MINUTES_UNIT}
        emptyLabel={t('noExercise')}
        onSelect={showDay}
        onChangeWeek={selectDay}
      >
        <Text variant="caption" color="muted">
          {t('activeDays', { count: Object.keys(activeSecByDay).length })}
        </Text>
        <TotalsRow entries={entries} />
      </WeekCard>
      <Card gap={12}>
        <Text variant="row">{t('minutesByPart')}</Text>
        <HeatBar entries={entries} />
        <Text color="muted">
          {missedParts.length > 0
            ? t('missedParts', { parts: formatBodyParts(missedParts) })
            : t('noMissedParts')}
        </Text>
      </Card>
      <ListCard>
        <ListRow
          icon={ChartColumn}
          title={t('longerTrend')}
          onPress={() => open('Trend', { metricId: MINUTES_METRIC.id })}
        />
      </ListCard>
      {entries.length > 0 && (
        <>
          <SectionHeading title={t('weekExercises')} />
          <ListCard role="group" aria-label={t('weekExercises')}>
            {uniqBy(entries, ({ defId }) => defId).map(({ defId, name, group }) => (
              <ListRow
                key={defId}
                icon={GROUP_ICONS[group]}
                title={name}
                caption={formatTotals(entries.filter((entry) => entry.defId === defId))}
                onPress={() => open('ExerciseProgress', { profileId, defId })}
              />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
