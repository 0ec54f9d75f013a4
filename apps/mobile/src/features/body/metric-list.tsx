import { type AssessedMetric, hasStandard } from '@bht/domain/body';
import type { DisplayUnits } from '@bht/domain/profiles';
import { splitQuantity, toDisplayValue } from '@bht/domain/units';
import { partition } from 'es-toolkit/array';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { BandBar, BandTag, Button, Column, ListCard, Row, Stat, Tag, Text } from '../../ui';
import { getMetricLabel, getMetricUnit } from './metric-display';
import { t } from './strings';

const COLLAPSED_ROW_COUNT = 4;

function MetricRow({ metric, units }: { metric: AssessedMetric; units: DisplayUnits }): ReactNode {
  const { key, value, origin, band } = metric;
  const unit = getMetricUnit(key, units);
  return (
    <Column
      role="group"
      aria-label={getMetricLabel(key)}
      gap={6}
      style={{ paddingTop: 12, paddingBottom: band ? 8 : 12 }}
    >
      <Row gap={8}>
        <Row grow wrap gap={6}>
          <Text variant="row">{getMetricLabel(key)}</Text>
          {origin === 'estimated' && <Tag dashed label={t('estimated')} />}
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

export function MetricList({
  metrics,
  units,
}: {
  metrics: AssessedMetric[];
  units: DisplayUnits;
}): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleMetrics = isExpanded ? metrics : metrics.slice(0, COLLAPSED_ROW_COUNT);
  const [withStandard, withoutStandard] = partition(visibleMetrics, ({ key }) => hasStandard(key));
  const renderRow = (metric: AssessedMetric): ReactNode => (
    <MetricRow key={metric.key} metric={metric} units={units} />
  );
  return (
    <>
      {withStandard.length > 0 && <ListCard>{withStandard.map(renderRow)}</ListCard>}
      {withoutStandard.length > 0 && (
        <>
          <Text role="heading" variant="label" color="muted" style={{ paddingLeft: 4 }}>
            {t('withoutStandard')}
          </Text>
          <ListCard>{withoutStandard.map(renderRow)}</ListCard>
        </>
      )}
      {metrics.length > COLLAPSED_ROW_COUNT && (
        <Button
          compact
          variant="tint"
          icon={isExpanded ? ChevronUp : ChevronDown}
          label={isExpanded ? t('showFewer') : t('showAll', { count: metrics.length })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}
