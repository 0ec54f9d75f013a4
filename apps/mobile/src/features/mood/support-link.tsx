import Globe from 'lucide-react-native/icons/globe';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactNode } from 'react';
import { useCommand } from '../../data';
import { Button, ErrorText, ListCard, ListRow, Sheet, Text } from '../../ui';
import { t } from './strings';

const SUPPORT_LINES = [
  {
    name: 'directory',
    icon: Globe,
    address: 'findahelpline.com',
    url: 'https://findahelpline.com',
  },
  { name: 'northAmerica', icon: Phone, address: '988', url: 'tel:988' },
  { name: 'britainAndIreland', icon: Phone, address: '116 123', url: 'tel:116123' },
] as const;

export function SupportLink(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const openUrl = useCommand(({ linking }, url: string) => linking.openURL(url), {
    showsErrorInline: true,
  });
  return (
    <>
      <Button
        compact
        variant="plain"
        icon={HeartHandshake}
        label={t('supportLink')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('supportLink')} tone="mood" onClose={() => setIsOpen(false)}>
          <Text color="muted">{t('supportMessage')}</Text>
          <ListCard>
            {SUPPORT_LINES.map(({ name, icon, address, url }) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`support.${name}`)}
                caption={address}
                onPress={() => openUrl.run(url)}
              />
            ))}
          </ListCard>
          {openUrl.error && <ErrorText message={t('supportError')} />}
        </Sheet>
      )}
    </>
  );
}
