import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { Button, ErrorText } from '../../../ui';
import { t } from '../strings';
import { useChosenFile } from '../use-chosen-file';
import { RestoreSheet } from './restore-sheet';

/** Needs no navigator or profile, so an empty account can use it. */
export function RestoreButton(): ReactNode {
  const { file, isReading, openPicker, clearFile } = useChosenFile({ acceptsTables: false });
  return (
    <>
      <Button
        variant="tint"
        icon={ArchiveRestore}
        label={t('restoreBackup')}
        busy={isReading}
        onPress={openPicker}
      />
      {file.status === 'refused' && <ErrorText message={file.message} />}
      {file.status === 'backup' && <RestoreSheet preview={file.preview} onClose={clearFile} />}
    </>
  );
}
