import { type AssessedMetric, type BodyRecord, hasStandard } from '@bht/domain/body';
import type { DisplayUnits } from '@bht/domain/profiles';
import { splitQuantity, toDisplayValue } from '@bht/domain/units';
import type { ReactNode } from 'react';
import { BandBar, BandTag, Column, Row, Stat, Tag, Text } from '../../ui';
import { getMetricLabel, getMetricUnit } from './metric-display';
import { t } from './strings';

interface MetricRowProps {
  metric: AssessedMetric;
  source: BodyRecord['source'];
  units: DisplayUnits;
}

export function MetricRow({
  metric: { key, value, origin, band },
  source,
  units,
}: MetricRowProps): ReactNode {
  const unit = getMetricUnit(key, units);
  return (
    <Column
      role="group"
      aria-label={getMetricLabel(key)}
      gap={6}
      style={{ paddingTop: 12, paddingBottom: band ? 8 : 12 }}
    >
      <Row gap={8}>
        <Row grow wrap style={{ columnGap: 6 }}>
          <Text variant="row">{getMetricLabel(key)}</Text>
          {origin === 'estimated' ? (
            <Tag dashed label={t('estimated')} />
          ) : (
            <Text variant="micro" color="muted">
              {t(origin === 'derived' ? 'derived' : `reported.${source}`)}
            </Text>
          )}
        </Row>
        <Stat variant="heading" parts={splitQuantity(value, unit)} />
        {hasStandard(key) && <BandTag level={band?.level} />}
      </Row>
      {band && (
        <BandBar
          value={value}
          band={band}
          formatLimit={(limit) => String(toDisplayValue(limit, unit))}
        />
      )}
    </Column>
  );
}
