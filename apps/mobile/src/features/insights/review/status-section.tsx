import { assessAbdominalRate, getRateGirths, splitBandedValue } from '@bht/domain/body';
import { listNotableMetrics, RECENT_READING_DAYS } from '@bht/domain/insights';
import { getSubject } from '@bht/domain/profiles';
import { getTrailingRange } from '@bht/domain/time';
import { joinParts } from '@bht/domain/units';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { useEntities } from '../../../data';
import { BandTag, ListCard, ListRow, SectionHeading, Text } from '../../../ui';
import { getMetricLabel, getMetricUnit } from '../../body';
import type { HomeCardProps } from '../../feature';
import { useUnits } from '../../profiles';
import { useRecentMetrics } from '../queries';
import { t } from '../strings';

export function StatusSection({ profile, day }: HomeCardProps): ReactNode {
  const units = useUnits(profile);
  const metrics = useRecentMetrics(profile, day);
  const girths = useEntities('measureRecord', {
    profileId: profile.id,
    ...getTrailingRange(day, RECENT_READING_DAYS),
  });
  const rate = girths
    .map((record) =>
      assessAbdominalRate(getRateGirths(record, girths), getSubject(profile, record.day)),
    )
    .findLast(Boolean);
  const notableMetrics = listNotableMetrics(metrics);
  const isRateHigh = rate?.band?.level === 'high';
  const hasBands = metrics.some(({ band }) => band) || rate?.band !== undefined;

  return (
    <>
      <SectionHeading title={t('status')} />
      <ListCard role="group" aria-label={t('status')}>
        {notableMetrics.map(({ key, value, band }) => (
          <ListRow
            key={key}
            title={getMetricLabel(key)}
            caption={joinParts(splitBandedValue({ value, band }, getMetricUnit(key, units)))}
            value={<BandTag level={band?.level} />}
          />
        ))}
        {isRateHigh && (
          <ListRow
            title={t('abdominalRate')}
            caption={rate.text}
            value={<BandTag level="high" />}
          />
        )}
        {hasBands && !isRateHigh && notableMetrics.length === 0 && (
          <ListRow icon={CircleCheck} title={t('allInBand')} />
        )}
        {!hasBands && <ListRow icon={Weight} title={t('noBands')} caption={t('noBandsCaption')} />}
      </ListCard>
      <Text variant="caption" color="muted" align="center">
        {t(getSubject(profile, day).category === 'child' ? 'childStatusNote' : 'statusNote')}
      </Text>
    </>
  );
}
