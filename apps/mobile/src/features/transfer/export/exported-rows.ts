import type { DayRange } from '@bht/domain/time';
import { CSV_KINDS, type CsvKind } from '@bht/domain/transfer';
import { sql } from 'kysely';
import type { StoreReader } from '../../../data';

export interface ExportFilter extends Partial<DayRange> {
  profileId: string;
}

/** The SQL form of `hasMealContent`. */
const HAS_MEAL_CONTENT = sql<boolean>`(media_ids is not null or exists (select 1 from json_each(data, '$.items')))`;

/** Leaves out what no screen shows: an emptied meal, an undone check, and a check without its habit. */
export function selectExportedRows(
  store: StoreReader,
  kind: CsvKind,
  filter: ExportFilter,
): ReturnType<StoreReader['selectRows']> {
  const rows = store.selectRows(kind, filter);
  if (kind === 'meal') return rows.where(HAS_MEAL_CONTENT);
  if (kind !== 'habitCheck') return rows;
  const habitIds = store.selectRows('habit', { profileId: filter.profileId }).select('id');
  return rows.where(sql<boolean>`data ->> '$.done' and data ->> '$.habitId' in ${habitIds}`);
}

/** The first and last day of each kind's file, or null if it has no rows. Counts would scan every year. */
export async function loadExportedRanges(
  store: StoreReader,
  filter: ExportFilter,
): Promise<{ kind: CsvKind; range: DayRange | null }[]> {
  const bounds = CSV_KINDS.flatMap((kind) =>
    (['asc', 'desc'] as const).map((order) =>
      selectExportedRows(store, kind, filter)
        .select('day')
        .orderBy('day', order)
        .limit(1)
        .as(`${kind}_${order}`),
    ),
  );
  const days = await store.db.selectNoFrom(bounds).executeTakeFirstOrThrow();
  return CSV_KINDS.map((kind) => {
    const [from, to] = [days[`${kind}_asc`], days[`${kind}_desc`]];
    return { kind, range: from && to && { from, to } };
  });
}
