import Smile from 'lucide-react-native/icons/smile';
import type { TimelineSource } from '../feature';
import { formatEmojis, formatTags } from './format-mood';
import { t } from './strings';

const EMOJI_COUNT = 2;

export const moodTimelineSource: TimelineSource = {
  kind: 'emotionEntry',
  label: t('title'),
  tone: 'mood',
  icon: Smile,
  appliesToPets: false,
  topics: ['emotionEntry'],
  async loadEntries(store, { profile, range }) {
    const entries = await store.list('emotionEntry', { profileId: profile.id, ...range });
    return entries.map(({ id, day, at, tags, intensity, memo }) => ({
      recordIds: [id],
      day,
      timestamp: at,
      title: formatTags(tags),
      caption: t(memo ? 'intensityWithMemo' : 'intensityLevel', { level: intensity }),
      value: [{ text: formatEmojis(tags.slice(0, EMOJI_COUNT)), symbol: '' }],
      target: ['EditMood', { entryId: id }],
    }));
  },
};
