import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { Button, ListRow } from '../../ui';
import { PrivacySheet } from './privacy-sheet';
import { t } from './strings';

// modules/health-privacy turns Health Connect's privacy-policy intent into this link.
const PRIVACY_URL = 'bodyhealthtracker://privacy';

function usePrivacySheet(): { sheet: ReactNode; setIsOpen: (isOpen: boolean) => void } {
  const [isOpen, setIsOpen] = useState(false);
  return { sheet: isOpen && <PrivacySheet onClose={() => setIsOpen(false)} />, setIsOpen };
}

export function PrivacyRow(): ReactNode {
  const { sheet, setIsOpen } = usePrivacySheet();
  return (
    <>
      <ListRow
        icon={ShieldCheck}
        title={t('title')}
        caption={t('rowCaption')}
        onPress={() => setIsOpen(true)}
      />
      {sheet}
    </>
  );
}

export function PrivacyButton(): ReactNode {
  const { sheet, setIsOpen } = usePrivacySheet();
  return (
    <>
      <Button compact variant="plain" label={t('title')} onPress={() => setIsOpen(true)} />
      {sheet}
    </>
  );
}

export function PrivacyLinkHandler(): ReactNode {
  const { sheet, setIsOpen } = usePrivacySheet();
  useEffect(() => {
    function handleUrl(url: string | null): void {
      if (url === PRIVACY_URL) setIsOpen(true);
    }
    void Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, [setIsOpen]);
  return sheet;
}
