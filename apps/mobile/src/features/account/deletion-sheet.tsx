import type { ReactNode } from 'react';
import { useCommand } from '../../data';
import { Button, ErrorText, Sheet, showToast, Text } from '../../ui';
import { deleteAccount } from './commands';
import { describeError } from './describe-error';
import { t } from './strings';

export function DeletionSheet({ onClose }: { onClose: () => void }): ReactNode {
  const deletion = useCommand(deleteAccount, {
    showsErrorInline: true,
    onSuccess: () => showToast(t('accountDeleted')),
  });
  return (
    <Sheet title={t('confirmDeletionTitle')} onClose={onClose}>
      <Text color="muted">{t('confirmDeletionMessage')}</Text>
      <ErrorText message={describeError(deletion.error)} />
      <Button
        tone="danger"
        label={t('deleteEverything')}
        busy={deletion.isPending}
        onPress={deletion.run}
      />
      <Button variant="tint" tone="neutral" label={t('keepAccount')} onPress={onClose} />
    </Sheet>
  );
}
