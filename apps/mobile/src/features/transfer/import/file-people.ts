import { isSameName, type Profile } from '@bht/domain/profiles';
import { groupBySliced } from '@bht/domain/scheduling';
import { type ImportRow } from '@bht/domain/transfer';
import type { StoreReader } from '../../../data';

const PET_ROW_TYPES = ['body', 'girths', 'bodyRecord', 'measureRecord'];

export interface FilePerson {
  /** As the file names them. Empty if it does not. */
  name: string;
  rowCount: number;
  candidates: Profile[];
  /** Null if left out, and undefined until the user chooses. */
  profileId: string | null | undefined;
}

function appliesToPets(row: ImportRow): boolean {
  return PET_ROW_TYPES.includes(row.type === 'entity' ? row.kind : row.type);
}

/** Preselects a profile only if its name matches, or if there is one person and one candidate. */
export async function listFilePeople(
  store: StoreReader,
  rows: ImportRow[],
  chosenIds: ReadonlyMap<string, string | null> = new Map(),
): Promise<FilePerson[]> {
  const profiles = (await store.list('profile')).filter(({ archived }) => !archived);
  const rowsByPerson = await groupBySliced(rows, ({ person = '' }) => person);
  return Array.from(rowsByPerson, ([name, personRows]) => {
    const allowsPets = personRows.every(appliesToPets);
    const candidates = profiles.filter(({ type }) => allowsPets || type !== 'pet');
    const preselected =
      rowsByPerson.size === 1 && candidates.length === 1
        ? candidates[0]
        : candidates.find((profile) => isSameName(profile.name, name));
    const profileId = chosenIds.has(name) ? chosenIds.get(name) : preselected?.id;
    return { name, rowCount: personRows.length, candidates, profileId };
  });
}
