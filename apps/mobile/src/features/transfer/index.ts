import type { Day } from '@bht/domain/time';
import { lazy } from 'react';
import type { NoParams } from '../../navigation';
import type { Feature } from '../feature';
import { BackupRow, ExportRow, ImportRow, ShareDayButton, ShareRow } from './entry-rows';

export { ShareIconButton } from './entry-rows';

// Lazy, so that the CSV and ZIP libraries and the importers are not evaluated at start.
const ShareScreen = lazy(async () => ({
  default: (await import('./share/share-screen')).ShareScreen,
}));
const ExportScreen = lazy(async () => ({
  default: (await import('./export/export-screen')).ExportScreen,
}));
const BackupScreen = lazy(async () => ({
  default: (await import('./backup/backup-screen')).BackupScreen,
}));
const ImportScreen = lazy(async () => ({
  default: (await import('./import/import-screen')).ImportScreen,
}));
export const SaveBackupCard = lazy(async () => ({
  default: (await import('./backup/save-backup-card')).SaveBackupCard,
}));
export const RestoreButton = lazy(async () => ({
  default: (await import('./backup/restore-button')).RestoreButton,
}));

declare module '../../navigation' {
  interface Routes {
    Share: { profileId: string; day: Day };
    Export: NoParams;
    Backup: NoParams;
    Import: NoParams;
  }
}

export const transferFeature: Feature = {
  name: 'transfer',
  screens: { Share: ShareScreen, Export: ExportScreen, Backup: BackupScreen, Import: ImportScreen },
  homeCards: [{ id: 'share', section: 'bottom', appliesToPets: true, Component: ShareDayButton }],
  settingsRows: [
    { id: 'share', section: 'data', Component: ShareRow },
    { id: 'export', section: 'data', Component: ExportRow },
    { id: 'backup', section: 'data', Component: BackupRow },
    { id: 'import', section: 'data', Component: ImportRow },
  ],
};
