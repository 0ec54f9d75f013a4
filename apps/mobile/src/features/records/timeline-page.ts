import type { DisplayUnits, Profile } from '@bht/domain/profiles';
import { addDays, toEpochMs, type Day } from '@bht/domain/time';
import { groupBy, orderBy, uniq } from 'es-toolkit/array';
import type { NotNull } from 'kysely';
import type { StoreReader } from '../../data';
import type { TimelineEntry, TimelineSource } from '../feature';

const PAGE_DAY_COUNT = 7;

export interface TimelineItem extends TimelineEntry {
  kind: TimelineSource['kind'];
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

export interface TimelinePage {
  /** Newest first. */
  items: TimelineItem[];
  /** The `to` of the next page, or null on the last one. */
  nextDay: Day | null;
}

interface TimelineQuery {
  sources: TimelineSource[];
  profile: Profile;
  units: DisplayUnits;
  /** Undefined starts at the latest record. */
  to: Day | undefined;
}

/** Counts only days that have records, so a gap of years costs no empty pages. */
async function listPageDays(
  store: StoreReader,
  { sources, profile, to }: TimelineQuery,
): Promise<Day[]> {
  const rows = await Promise.all(
    sources.map(({ kind }) =>
      store
        .selectRows(kind, { profileId: profile.id, to })
        .select('day')
        .$narrowType<{ day: NotNull }>()
        .distinct()
        .orderBy('day', 'desc')
        .limit(PAGE_DAY_COUNT)
        .execute(),
    ),
  );
  return uniq(rows.flat().map(({ day }) => day))
    .sort()
    .slice(-PAGE_DAY_COUNT);
}

export async function loadTimelinePage(
  store: StoreReader,
  query: TimelineQuery,
): Promise<TimelinePage> {
  const days = await listPageDays(store, query);
  const [from] = days;
  const to = days.at(-1);
  if (!from || !to) return { items: [], nextDay: null };

  const { sources, profile, units } = query;
  const entries = await Promise.all(
    sources.map(async (source) =>
      (await source.loadEntries(store, { profile, units, range: { from, to } })).map((entry) => ({
        ...entry,
        kind: source.kind,
      })),
    ),
  );
  const sorted = orderBy(
    entries.flat(),
    ['day', ({ timestamp }) => (timestamp ? toEpochMs(timestamp) : 0)],
    ['desc', 'desc'],
  );
  const items = Object.values(groupBy(sorted, ({ day }): string => day)).flatMap((dayEntries) =>
    dayEntries.map((entry, index) => ({
      ...entry,
      isFirstOfDay: index === 0,
      isLastOfDay: index === dayEntries.length - 1,
    })),
  );
  return { items, nextDay: days.length < PAGE_DAY_COUNT ? null : addDays(from, -1) };
}
