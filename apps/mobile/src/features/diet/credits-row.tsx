import Apple from 'lucide-react-native/icons/apple';
import { useState, type ReactNode } from 'react';
import { ListCard, ListRow, Sheet } from '../../ui';
import { t } from './strings';

const SOURCES = ['usda', 'tempoLife', 'openFoodFacts'] as const;

export function CreditsRow(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow icon={Apple} tone="diet" title={t('credits')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('credits')} tone="diet" onClose={() => setIsOpen(false)}>
          <ListCard>
            {SOURCES.map((source) => (
              <ListRow key={source} title={t(source)} caption={t(`${source}Credit`)} />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
