import { getEntityDefinition, type Entity } from '@bht/domain/entities';
import type { Profile } from '@bht/domain/profiles';
import type { DayRange } from '@bht/domain/time';
import { CSV_KINDS, writeCsv, type CsvKind } from '@bht/domain/transfer';
import { sql } from 'kysely';
import type { RecordFilter, Services, StoreReader } from '../../../data';
import { forEachPage } from '../storage/read-pages';

const UNSAFE_FILE_NAME_PATTERN = /[\s"#%*./:<>?[\\\]^`{|}]+/g;

/** The number of records that each kind's file would hold. An undone habit check is not one. */
export function countCsvRecords(
  store: StoreReader,
  filter: RecordFilter,
): Promise<{ kind: CsvKind; count: number }[]> {
  return Promise.all(
    CSV_KINDS.map(async (kind) => {
      const { count } = await store
        .selectRows(kind, filter)
        .$if(kind === 'habitCheck', (query) => query.where(sql<boolean>`data ->> '$.done'`))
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
