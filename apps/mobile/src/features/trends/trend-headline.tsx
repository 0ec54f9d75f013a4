import { formatQuantity, splitQuantity, type DisplayUnit } from '@bht/domain/units';
import type { ReactNode } from 'react';
import { useToday } from '../../data';
import { Column, Row, Stat, Tag, Text } from '../../ui';
import { formatPointTime } from './format-trend';
import { t } from './strings';
import { listPointsInView, type TrendSeries } from './trend-series';
import type { TrendView } from './use-trend-view';

/** The last point in view. */
export function TrendHeadline({
  series,
  view,
  unit,
}: {
  series: TrendSeries;
  view: TrendView;
  unit: DisplayUnit;
}): ReactNode {
  const today = useToday();
  const point = listPointsInView(series.main, view).at(-1);
  const smoothed = listPointsInView(series.smoothed ?? [], view).at(-1);
  const time = point ? formatPointTime(point, today) : t('noRecordsInRange');
  return (
    <Column>
      <Row wrap gap={8} justify="space-between" style={{ minHeight: 24 }}>
        <Text variant="caption" color="muted">
          {point && view.period ? t('averageOver', { range: time }) : time}
        </Text>
        {smoothed && (
          <Tag label={t('smoothedValue', { value: formatQuantity(smoothed.value, unit) })} />
        )}
      </Row>
      <Stat
        variant="display"
        parts={point ? splitQuantity(point.value, unit) : [{ text: '—', symbol: '' }]}
      />
    </Column>
  );
}
