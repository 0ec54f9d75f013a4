import {
  hasStandard,
  splitBandedValue,
  type AssessedMetric,
  type BodyRecord,
} from '@bht/domain/body';
import type { DisplayUnits } from '@bht/domain/profiles';
import { toDisplayValue } from '@bht/domain/units';
import type { ReactNode } from 'react';
import { BandBar, BandTag, Column, Row, Stat, Tag, Text } from '../../ui';
import { getMetricLabel, getMetricUnit } from './metric-display';
import { t } from './strings';

interface MetricRowProps {
  metric: AssessedMetric;
  source: BodyRecord['source'];
  units: DisplayUnits;
  /** Puts the value under the label, for a narrow tile or large text. */
  isStacked?: boolean;
}

export function MetricRow({
  metric: { key, value, origin, band },
  source,
  units,
  isStacked,
}: MetricRowProps): ReactNode {
  const unit = getMetricUnit(key, units);
  const label = (
    <Row grow={!isStacked} wrap style={{ columnGap: isStacked ? 4 : 6 }}>
      <Text variant={isStacked ? 'smallLabel' : 'row'}>{getMetricLabel(key)}</Text>
      {origin === 'estimated' ? (
        <Tag dashed label={t('estimated')} />
      ) : (
        <Text variant="micro" color="muted">
          {t(origin === 'derived' ? 'derived' : `reported.${source}`)}
        </Text>
      )}
    </Row>
  );
  const Stack = isStacked ? Column : Row;
  return (
    <Column
      role="group"
      aria-label={getMetricLabel(key)}
      gap={6}
      style={{ paddingTop: 12, paddingBottom: band ? 8 : 12 }}
    >
      <Stack gap={isStacked ? 2 : 8}>
        {label}
        <Stat
          variant={isStacked ? 'title' : 'heading'}
          parts={splitBandedValue({ value, band }, unit)}
        />
        {hasStandard(key) && (
          <Row>
            <BandTag level={band?.level} />
          </Row>
        )}
      </Stack>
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
