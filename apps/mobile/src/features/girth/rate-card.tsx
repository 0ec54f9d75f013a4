import { assessAbdominalRate, type Girths } from '@bht/domain/body';
import type { Subject } from '@bht/domain/profiles';
import type { ReactNode } from 'react';
import { BandTag, Card, Row, Text } from '../../ui';
import { t } from './strings';

/** Renders nothing until `girths` has both waist and hip. */
export function RateCard({ girths, subject }: { girths: Girths; subject: Subject }): ReactNode {
  const rate = assessAbdominalRate(girths, subject);
  if (!rate) return null;
  return (
    <Card role="group" aria-label={t('rate')} aria-live="polite" gap={4}>
      <Row wrap gap={8}>
        <Text variant="label" style={{ flexGrow: 1 }}>
          {t('rate')}
        </Text>
        <Text variant="heading">{rate.text}</Text>
        <BandTag level={rate.band?.level} />
      </Row>
      <Text variant="caption" color="muted">
        {rate.band ? t('rateLimit', { limit: rate.band.high.toFixed(2) }) : t('rateUnflagged')}
      </Text>
    </Card>
  );
}
