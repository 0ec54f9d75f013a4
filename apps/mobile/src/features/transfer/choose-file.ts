import {
  FileRefusedError,
  isBackup,
  MAX_ZIP_BYTES,
  openImport,
  readBackup,
  type ImportSource,
} from '@bht/domain/transfer';
import type { Services } from '../../data';
import { SYNC_STATE } from '../../data/sync/sync-state';
import { previewRestore, type RestorePreview } from './backup/restore-backup';
import { describeRefusal } from './import/messages';
import { t } from './strings';

export type ChosenFile =
  | { status: 'none' }
  | { status: 'refused'; message: string }
  | { status: 'backup'; preview: RestorePreview }
  | { status: 'tables'; fileName: string; source: ImportSource };

/** Lets the user pick a file, and reads it. It writes nothing. */
export async function chooseFile(
  { pickFile, store }: Services,
  { acceptsTables }: { acceptsTables: boolean },
): Promise<ChosenFile> {
  const file = await pickFile(MAX_ZIP_BYTES);
  if (file.status === 'canceled') return { status: 'none' };
  try {
    if (file.status === 'tooLarge') throw new FileRefusedError('tooLarge');
    if (acceptsTables && !isBackup(file.bytes))
      return { status: 'tables', fileName: file.name, source: await openImport(file) };
    // A record that has not been pulled yet would look absent, and lose its newer edits.
    if ((await store.getPreference(SYNC_STATE)).completedAtMs === null)
      return { status: 'refused', message: t('firstSyncRunning') };
    return { status: 'backup', preview: await previewRestore(store, await readBackup(file.bytes)) };
  } catch (error) {
    if (!(error instanceof FileRefusedError)) throw error;
    return { status: 'refused', message: describeRefusal(error) };
  }
}
