import Flame from 'lucide-react-native/icons/flame';
import { useState, type ReactNode } from 'react';
import { ListRow, Sheet, Text } from '../../ui';
import { t } from './strings';

export function CreditsRow(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow icon={Flame} tone="exercise" title={t('credits')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('credits')} tone="exercise" onClose={() => setIsOpen(false)}>
          <Text>{t('creditsMethod')}</Text>
          <Text color="muted">{t('creditsSource')}</Text>
        </Sheet>
      )}
    </>
  );
}
