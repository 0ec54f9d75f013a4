import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { useCommand } from '../../data';
import { useNavigator } from '../../navigation';
import {
  Button,
  Card,
  ErrorText,
  ListRow,
  Screen,
  ScreenHeader,
  Sheet,
  showToast,
  Text,
} from '../../ui';
import { SaveBackupCard } from '../transfer';
import { deleteAccount } from './commands';
import { describeError } from './describe-error';
import { t } from './strings';

export function DeleteAccountRow(): ReactNode {
  const { open } = useNavigator();
  return (
    <ListRow
      icon={Trash}
      tone="danger"
      title={t('deleteAccount')}
      onPress={() => open('DeleteAccount')}
    />
  );
}

function ConfirmationSheet({ onClose }: { onClose: () => void }): ReactNode {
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

export function DeleteAccountScreen(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen
      header={<ScreenHeader title={t('deleteAccount')} />}
      footer={
        <Button
          grow
          tone="danger"
          label={t('deleteMyAccount')}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <SaveBackupCard variant="tint" />
      <Card>
        <Text variant="heading">{t('deletionTitle')}</Text>
        <Text color="muted">{t('deletionScope')}</Text>
        <Text color="muted">{t('deletionTiming')}</Text>
        <Text color="muted">{t('deletionExceptions')}</Text>
      </Card>
      {isConfirming && <ConfirmationSheet onClose={() => setIsConfirming(false)} />}
    </Screen>
  );
}
