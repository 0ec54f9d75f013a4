import { useState, type ReactNode } from 'react';
import { Button, Card, Screen, ScreenHeader, Text } from '../../ui';
import { SessionExpiredNotice } from '../sync';
import { SaveBackupCard } from '../transfer';
import { DeletionSheet } from './deletion-sheet';
import { t } from './strings';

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
      <SessionExpiredNotice />
      <SaveBackupCard variant="tint" />
      <Card>
        <Text variant="heading">{t('deletionTitle')}</Text>
        <Text color="muted">{t('deletionScope')}</Text>
        <Text color="muted">{t('deletionTiming')}</Text>
        <Text color="muted">{t('deletionExceptions')}</Text>
      </Card>
      {isConfirming && <DeletionSheet onClose={() => setIsConfirming(false)} />}
    </Screen>
  );
}
