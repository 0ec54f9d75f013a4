import { getHabitCheckId } from '@bht/domain/habits';
import Sprout from 'lucide-react-native/icons/sprout';
import type { TimelineSource } from '../feature';
import { formatTitles } from './format-habits';
import { loadHabitsDone } from './load-habits';
import { t } from './strings';

export const habitsTimelineSource: TimelineSource = {
  kind: 'habitCheck',
  label: t('title'),
  tone: 'habit',
  icon: Sprout,
  appliesToPets: false,
  isMovable: false,
  topics: ['habit', 'habitCheck'],
  async loadEntries(store, { profile, range }) {
    const days = await loadHabitsDone(store, profile.id, range);
    return days.map(({ day, habits }) => ({
      recordIds: habits.map(({ id }) => getHabitCheckId(id, day)),
      day,
      title: t('title'),
      caption: formatTitles(habits),
      value: [{ text: String(habits.length), symbol: t('done') }],
      target: ['HabitDay', { profileId: profile.id, day }],
    }));
  },
};
