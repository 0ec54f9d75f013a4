import { hasDoneSteps, sumByBodyPart } from '@bht/domain/exercise';
import { DAYS_PER_WEEK, getTrailingRange, type Day } from '@bht/domain/time';
import { uniqBy } from 'es-toolkit/array';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { useEntities } from '../../../data';
import { useNavigator } from '../../../navigation';
import { Card, ListCard, ListRow, SectionHeading, Text, WeekCard } from '../../../ui';
import { useSelection } from '../../profiles';
import { HeatBar } from '../day/heat-bar';
import { TotalsRow } from '../day/totals-row';
import { useActiveSecByDay } from '../entries/queries';
import { formatBodyParts, formatTotals, MINUTES_UNIT } from '../format-exercise';
import { GROUP_ICONS } from '../group-icons';
import { t } from '../strings';
import { MINUTES_METRIC } from '../trend-metrics';

/** The seven days that end on the selected day. */
export function WeekView({ onOpenDay }: { onOpenDay: (day: Day) => void }): ReactNode {
  const { open } = useNavigator();
  const { profile, day, today, selectDay } = useSelection();
  const profileId = profile.id;
  const range = getTrailingRange(day, DAYS_PER_WEEK);
  const entries = useEntities('exerciseEntry', { profileId, ...range }).filter(hasDoneSteps);
  const activeSecByDay = useActiveSecByDay(profileId, range);
  const missedParts = sumByBodyPart(entries)
    .filter(({ activeSec }) => activeSec === 0)
    .map(({ bodyPart }) => bodyPart);

  return (
    <>
      <WeekCard
        range={range}
        today={today}
        getValue={(barDay) => activeSecByDay.get(barDay)}
        unit={MINUTES_UNIT}
        emptyLabel={t('noExercise')}
        onSelect={onOpenDay}
        onChangeWeek={selectDay}
      >
        <Text variant="caption" color="muted">
          {t('activeDays', { count: activeSecByDay.size })}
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
