import { getEntityDefinition, type Entity } from '@bht/domain/entities';
import type { Profile } from '@bht/domain/profiles';
import type { DayRange } from '@bht/domain/time';
import { CSV_KINDS, writeCsv, type CsvKind } from '@bht/domain/transfer';
import { sql } from 'kysely';
import type { Services, StoreReader } from '../../../data';
import { forEachPage } from '../storage/read-pages';

const UNSAFE_FILE_NAME_PATTERN = /[\s"#%*./:<>?[\\\]^`{|}]+/g;

/** The number of records that each kind's file would hold. An undone habit check is not one. */
export function countCsvRecords(
  store: StoreReader,
  profileId: string,
  range: DayRange | undefined,
): Promise<{ kind: CsvKind; count: number }[]> {
  // By habit, so that the count reads the `records_done` index and no rows.
  const doneChecks = store.db
    .selectFrom('records')
    .where('kind', '=', 'habitCheck')
    .where('lookup_key', 'in', store.selectRows('habit', { profileId }).select('id'))
    .where(sql<boolean>`data ->> '$.done'`)
    .$if(range !== undefined, (query) =>
      query.where(sql<boolean>`day between ${range?.from} and ${range?.to}`),
    );
  return Promise.all(
    CSV_KINDS.map(async (kind) => {
      const rows =
        kind === 'habitCheck' ? doneChecks : store.selectRows(kind, { profileId, ...range });
      const { count } = await rows
        .select(sql<number>`count(*)`.as('count'))
        .executeTakeFirstOrThrow();
      return { kind, count };
    }),
  );
}

export async function exportCsv(
  { store, sharing }: Services,
  { kind, profile, range }: { kind: CsvKind; profile: Profile; range?: DayRange },
): Promise<void> {
  const profileId = profile.id;
  const entities: Entity<CsvKind>[] = [];
  await forEachPage(store, { kind, profileId, ...range }, (page) => {
    entities.push(...page.filter((entity) => !('done' in entity) || entity.done));
  });
  const [first, last] = [entities[0], entities.at(-1)];
  if (!first || !last) return;

  const habits = await store.list('habit', { profileId });
  const owner = profile.name.replace(UNSAFE_FILE_NAME_PATTERN, '-');
  await sharing.shareFile({
    name: `${getEntityDefinition(kind).path}-${owner}-${first.day}-to-${last.day}.csv`,
    mimeType: 'text/csv',
    bytes: await writeCsv({ kind, entities, profileName: profile.name, habits }),
  });
}
