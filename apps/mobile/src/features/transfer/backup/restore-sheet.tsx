import { getDay } from '@bht/domain/time';
import { noop } from 'es-toolkit/function';
import type { ReactNode } from 'react';
import { useCommand } from '../../../data';
import {
  Button,
  ErrorText,
  joinCaption,
  ListCard,
  ListRow,
  Notice,
  ProgressBar,
  Sheet,
  showToast,
  Text,
} from '../../../ui';
import { formatDate } from '../format-transfer';
import { t } from '../strings';
import { useProgress } from '../use-progress';
import { restoreBackup, type RestorePreview } from './restore-backup';

export function RestoreSheet({
  preview: { backup, newRecordCount, replacedNames },
  onClose,
}: {
  preview: RestorePreview;
  onClose: () => void;
}): ReactNode {
  const { records, photoIds, missingPhotoCount, invalidRecordCount } = backup;
  const { fraction, onProgress } = useProgress();
  const restore = useCommand(restoreBackup, {
    showsErrorInline: true,
    onSuccess(count) {
      onClose();
      showToast(t('restored', { count }));
    },
  });
  return (
    <Sheet
      title={t('restoreBackup')}
      subtitle={t('backupDate', { date: formatDate(getDay(backup.createdAt)) })}
      // Every other screen would wait for the restore's transaction.
      onClose={restore.isPending ? noop : onClose}
    >
      <ListCard>
        <ListRow
          title={t('backupHolds')}
          caption={joinCaption(
            t('recordCount', { count: records.length }),
            t('photoCount', { count: photoIds.length }),
          )}
        />
        <ListRow title={t('newToAccount')} caption={t('recordCount', { count: newRecordCount })} />
      </ListCard>
      <Text color="muted">{t('restoreMessage')}</Text>
      {replacedNames.map((name) => (
        <Notice key={name} message={t('replacesProfile', { name })} />
      ))}
      {missingPhotoCount > 0 && <Notice message={t('lacksPhotos', { count: missingPhotoCount })} />}
      {invalidRecordCount > 0 && (
        <Notice tone="danger" message={t('invalidRecords', { count: invalidRecordCount })} />
      )}
      {restore.isPending && (
        <>
          <Notice message={t('waitForEnd')} />
          <ProgressBar fraction={fraction} label={t('restoring')} />
        </>
      )}
      <ErrorText message={restore.error ? t('restoreFailed') : undefined} />
      <Button
        label={t('restore')}
        busy={restore.isPending}
        onPress={() => restore.run({ backup, onProgress })}
      />
    </Sheet>
  );
}
