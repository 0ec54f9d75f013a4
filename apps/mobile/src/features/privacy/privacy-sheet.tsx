import type { ReactNode } from 'react';
import { Card, Sheet, Text } from '../../ui';
import { t } from './strings';

const SECTIONS = ['kept', 'health', 'access', 'others', 'deletion'] as const;

/** A sheet and not a route, because it must also open before sign-in. */
export function PrivacySheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Sheet title={t('title')} onClose={onClose}>
      {SECTIONS.map((section) => (
        <Card key={section} gap={4} tabIndex={0}>
          <Text role="heading" variant="row">
            {t(`${section}.title`)}
          </Text>
          <Text color="muted">{t(`${section}.text`)}</Text>
        </Card>
      ))}
    </Sheet>
  );
}
