import { compareWeeks } from '@bht/domain/insights';
import { DAYS_PER_WEEK } from '@bht/domain/time';
import { formatDifference, splitQuantity } from '@bht/domain/units';
import type { ReactNode } from 'react';
import { useToday } from '../../../data';
import {
  Column,
  ListCard,
  ListRow,
  SectionHeading,
  Stat,
  Text,
  useHasLargeText,
  useWindowLayout,
} from '../../../ui';
import type { HomeCardProps } from '../../feature';
import { useUnits } from '../../profiles';
import { useDailyRecords } from '../queries';
import { getSeriesUnit, SERIES_STYLES } from '../series-display';
import { t } from '../strings';

export function ChangesSection({ profile, day }: HomeCardProps): ReactNode {
  const today = useToday();
  const units = useUnits(profile);
  const { shouldStackCards } = useWindowLayout();
  const hasLargeText = useHasLargeText();
  const records = useDailyRecords(profile.id, day, 2 * DAYS_PER_WEEK);
  // Today's food is incomplete, and would lower the average.
  const kcal = new Map([...records.kcal].filter(([loggedDay]) => loggedDay !== today));
  const changes = compareWeeks({ ...records, kcal }, day);

  return (
    <>
      <SectionHeading title={t('changes')} />
      <ListCard role="group" aria-label={t('changes')}>
        {changes.map(({ series, value, difference }) => {
          const unit = getSeriesUnit(series, units);
          return (
            <ListRow
              key={series}
              icon={shouldStackCards ? undefined : SERIES_STYLES[series].icon}
              tone={SERIES_STYLES[series].tone}
              title={t(series)}
              caption={t(`aggregate.${series}`)}
              value={
                <Column
                  style={hasLargeText ? { flex: 1 } : { alignItems: 'flex-end', maxWidth: '50%' }}
                >
                  <Stat variant="row" parts={splitQuantity(value, unit)} />
                  {difference !== undefined && (
                    <Text variant="micro" color="muted" align={hasLargeText ? undefined : 'right'}>
                      {t('weekDifference', { difference: formatDifference(difference, unit) })}
                    </Text>
                  )}
                </Column>
              }
            />
          );
        })}
        {changes.length === 0 && (
          <ListRow title={t('noWeekRecords')} caption={t('noWeekRecordsCaption')} />
        )}
      </ListCard>
    </>
  );
}
