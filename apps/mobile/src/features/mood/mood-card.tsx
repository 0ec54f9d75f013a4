import { computeDailyMoods, countTags } from '@bht/domain/mood';
import { DAYS_PER_WEEK, getTrailingRange, toEpochDay } from '@bht/domain/time';
import Smile from 'lucide-react-native/icons/smile';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useEntities } from '../../data';
import { useNavigator } from '../../navigation';
import { EmptyKindCard, KindCard, Row, Sparkline, Stat, Text } from '../../ui';
import type { HomeCardProps } from '../feature';
import { formatEmojis, formatScore, formatTags } from './format-mood';
import { t } from './strings';

const EMOJI_COUNT = 2;

export function MoodCard({ profile, day }: HomeCardProps): ReactNode {
  const { open } = useNavigator();
  const entries = useEntities('emotionEntry', {
    profileId: profile.id,
    ...getTrailingRange(day, DAYS_PER_WEEK),
  });
  const moods = computeDailyMoods(entries);
  const mood = moods.find((candidate) => candidate.day === day);
  const card = {
    title: t('title'),
    icon: Smile,
    tone: 'mood',
    onOpen: () => open('Mood'),
    onRecord: () => open('NewMood', { profileId: profile.id, day }),
  } as const;
  if (!mood) return <EmptyKindCard {...card} prompt={t('prompt')} />;

  const tags = countTags(entries.filter((entry) => entry.day === day)).map(({ tag }) => tag);
  return (
    <KindCard {...card} recordLabel={t('addMood')}>
      <Row wrap justify="space-between">
        <Stat parts={[{ text: formatScore(mood.score), symbol: t('score') }]} />
        <Text aria-hidden variant="row">
          {formatEmojis(tags.slice(0, EMOJI_COUNT))}
        </Text>
      </Row>
      <Text variant="caption" color="muted" numberOfLines={2}>
        {formatTags(tags)}
      </Text>
      <View style={{ marginTop: 'auto' }}>
        <Sparkline
          height={34}
          points={moods.map((point) => ({ x: toEpochDay(point.day), y: point.score }))}
        />
      </View>
    </KindCard>
  );
}
