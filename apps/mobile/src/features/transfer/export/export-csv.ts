import { getEntityDefinition, type Entity } from '@bht/domain/entities';
import type { Profile } from '@bht/domain/profiles';
import type { DayRange } from '@bht/domain/time';
import { writeCsv, type CsvKind } from '@bht/domain/transfer';
import type { Services } from '../../../data';
import { forEachPage } from '../storage/read-pages';
import { selectExportedRows } from './exported-rows';

const UNSAFE_FILE_NAME_PATTERN = /[\s"#%*./:<>?[\\\]^`{|}]+/g;

export async function exportCsv(
  { store, sharing }: Services,
  { kind, profile, range }: { kind: CsvKind; profile: Profile; range?: DayRange },
): Promise<void> {
  const profileId = profile.id;
  const entities: Entity<CsvKind>[] = [];
  const rows = selectExportedRows(store, kind, { profileId, ...range });
  await forEachPage(store, { kind, rows }, (page) => entities.push(...page));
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
