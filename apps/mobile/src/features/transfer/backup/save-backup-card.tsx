import Archive from 'lucide-react-native/icons/archive';
import { useState, type ReactNode } from 'react';
import { SYNC_STATE, useCommand, usePreference } from '../../../data';
import { Button, Card, Notice, ProgressBar, Text } from '../../../ui';
import { t } from '../strings';
import { useProgress } from '../use-progress';
import { saveBackup, type BackupResult } from './save-backup';

export function SaveBackupCard({ variant }: { variant?: 'tint' }): ReactNode {
  const hasAllRecords = usePreference(SYNC_STATE).completedAtMs !== null;
  const { fraction, onProgress } = useProgress();
  const [{ missingPhotoCount, nextPart }, setResult] = useState<BackupResult>({
    missingPhotoCount: 0,
  });
  const save = useCommand(saveBackup, { onSuccess: (result) => setResult(result) });
  return (
    <Card gap={12}>
      <Text variant="heading">{t('saveTitle')}</Text>
      <Text color="muted">{t('saveMessage')}</Text>
      {!hasAllRecords && <Notice message={t('firstSyncRunning')} />}
      {missingPhotoCount > 0 && (
        <Notice tone="danger" message={t('missingPhotos', { count: missingPhotoCount })} />
      )}
      {nextPart && <Notice message={t('morePhotos')} />}
      {save.isPending && <ProgressBar fraction={fraction} label={t('savingBackup')} />}
      <Button
        variant={variant}
        icon={Archive}
        label={nextPart ? t('savePart', { number: nextPart.number }) : t('saveBackup')}
        disabled={!hasAllRecords}
        busy={save.isPending}
        onPress={() => save.run({ part: nextPart, onProgress })}
      />
    </Card>
  );
}
