import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { useCommand } from '../../../data';
import {
  Button,
  ListRow,
  ListSection,
  Notice,
  Screen,
  ScreenHeader,
  showToast,
  Text,
} from '../../../ui';
import { RestoreSheet } from '../backup/restore-sheet';
import { getKindDisplay } from '../kind-display';
import { t } from '../strings';
import { useChosenFile } from '../use-chosen-file';
import { undoImport } from './commands';
import { ImportHistory } from './import-history';
import { SIZE_LIMITS_MB } from './messages';
import { PreviewScreen } from './preview-screen';
import { useTransactionGuard } from './use-transaction-guard';

const IMPORTED_KINDS = [
  'bodyRecord',
  'exerciseEntry',
  'meal',
  'emotionEntry',
  'habitCheck',
] as const;

export function ImportScreen(): ReactNode {
  const { file, isReading, openPicker, clearFile } = useChosenFile({ acceptsTables: true });
  const undo = useCommand(undoImport, {
    allowsConcurrentRuns: true,
    onSuccess: () => showToast(t('importUndone')),
  });

  useTransactionGuard(undo.isPending);

  /** The toast that offers this can outlast the screen and its notice. */
  function undoFromToast(batchId: string): void {
    showToast(t('undoing'));
    undo.run(batchId);
  }

  if (file.status === 'tables') {
    return (
      <PreviewScreen
        fileName={file.fileName}
        source={file.source}
        onClose={clearFile}
        onImported={({ id, recordCount }) =>
          showToast(t('imported', { count: recordCount }), { onUndo: () => undoFromToast(id) })
        }
      />
    );
  }
  return (
    <Screen
      header={<ScreenHeader title={t('importTitle')} />}
      footer={
        <Button
          grow
          icon={FolderOpen}
          label={t('chooseFile')}
          busy={isReading}
          onPress={openPicker}
        />
      }
    >
      {file.status === 'refused' && <Notice tone="danger" message={file.message} />}
      {undo.isPending && <Notice message={t('undoing')} />}
      <Text color="muted" style={{ paddingHorizontal: 4 }}>
        {t('importMessage')}
      </Text>
      <ImportHistory onUndo={undo.run} />
      <ListSection title={t('supportedApps')}>
        {IMPORTED_KINDS.map((kind) => (
          <ListRow key={kind} {...getKindDisplay(kind)} caption={t(`apps.${kind}`)} />
        ))}
      </ListSection>
      <Text variant="caption" color="muted" align="center">
        {t('importLimits', SIZE_LIMITS_MB)}
      </Text>
      {file.status === 'backup' && <RestoreSheet preview={file.preview} onClose={clearFile} />}
    </Screen>
  );
}
