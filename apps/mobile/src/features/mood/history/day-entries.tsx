import { computeDailyMoods } from '@bht/domain/mood';
import type { ReactNode } from 'react';
import { useEntities } from '../../../data';
import { formatFullDay, formatTime, Row, Tag, Text } from '../../../ui';
import { useSelection } from '../../profiles';
import { formatScore } from '../format-mood';
import { t } from '../strings';
import { EntryCard } from './entry-card';

export function DayEntries(): ReactNode {
  const { profile, day, today } = useSelection();
  const entries = useEntities('emotionEntry', {
    profileId: profile.id,
    from: day,
    to: day,
    order: 'desc',
  });
  const [mood] = computeDailyMoods(entries);
  return (
    <>
      <Row wrap gap={4} justify="space-between" style={{ paddingHorizontal: 4, paddingTop: 4 }}>
        <Text role="heading" variant="row">
          {formatFullDay(day, today)}
        </Text>
        {mood ? (
          <Tag label={t('scoreTag', { score: formatScore(mood.score) })} />
        ) : (
          <Text color="muted">{t('noEntriesOnDay')}</Text>
        )}
      </Row>
      {entries.map((entry) => (
        <EntryCard key={entry.id} entry={entry} timeText={formatTime(entry.at)} />
      ))}
    </>
  );
}
