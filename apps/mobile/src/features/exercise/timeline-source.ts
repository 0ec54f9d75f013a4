import { hasDoneSteps, splitActiveTime, type ExerciseEntry } from '@bht/domain/exercise';
import type { DisplayUnit } from '@bht/domain/units';
import { groupBy } from 'es-toolkit/array';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { joinCaption } from '../../ui/display/join-caption';
import type { TimelineEntry, TimelineSource } from '../feature';
import { refreshBodyWeights } from './entries/body-weight';
import { getStartTimestamp } from './entries/start-time';
import { formatEnergy, formatWork } from './format-exercise';
import { t } from './strings';

/** `entries` is one entry, or all those of one routine on one day. */
function toTimelineEntry(entries: ExerciseEntry[], unit: DisplayUnit): TimelineEntry | undefined {
  const [first] = entries;
  if (!first) return undefined;
  const { profileId, day, routineName } = first;
  const isStarted = entries.some(hasDoneSteps);
  return {
    recordIds: entries.map(({ id }) => id),
    day,
    timestamp: first.startTime ? getStartTimestamp(first) : undefined,
    title: routineName ?? first.name,
    caption: joinCaption(
      routineName ? t('exerciseCount', { count: entries.length }) : formatWork(first, unit),
      isStarted ? formatEnergy(entries) : t('planned'),
    ),
    value: isStarted ? splitActiveTime(entries) : [],
    target: routineName
      ? ['Workout', { profileId, day }]
      : ['ExerciseEntry', { entryId: first.id }],
  };
}

export const exerciseTimelineSource: TimelineSource = {
  kind: 'exerciseEntry',
  label: t('title'),
  tone: 'exercise',
  icon: Dumbbell,
  appliesToPets: false,
  topics: ['exerciseEntry'],
  onMoved: refreshBodyWeights,
  async loadEntries(store, { profile, range, units }) {
    const entries = await store.list('exerciseEntry', { profileId: profile.id, ...range });
    const rows = groupBy(entries, ({ id, day, routineName }) =>
      routineName ? `${day} ${routineName}` : id,
    );
    return Object.values(rows).flatMap((row) => toTimelineEntry(row, units.mass) ?? []);
  },
};
