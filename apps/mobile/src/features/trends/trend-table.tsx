import { splitQuantity, type DisplayUnit } from '@bht/domain/units';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../data';
import {
  Button,
  Column,
  formatDayRange,
  ListCard,
  ListRow,
  Row,
  Sheet,
  Stat,
  Text,
} from '../../ui';
import type { TrendMetric } from '../trend-metric';
import { formatPointCaption } from './format-trend';
import { t } from './strings';
import type { FilledPoint } from './trend-series';
import type { TrendView } from './use-trend-view';

const PAGE_ROW_COUNT = 60;

interface TrendTableProps {
  metric: TrendMetric;
  points: FilledPoint[];
  view: TrendView;
  unit: DisplayUnit;
}

function TableSheet({
  metric,
  points,
  view,
  unit,
  onClose,
}: TrendTableProps & { onClose: () => void }): ReactNode {
  const today = useToday();
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  return (
    <Sheet
      title={metric.label}
      subtitle={formatDayRange(view.range, today)}
      tone={metric.tone}
      onClose={onClose}
    >
      <ListCard role="table" aria-label={metric.label}>
        {points
          .slice(-rowCount)
          .reverse()
          .map((point, index) => (
            <Row key={index} accessible role="row" gap={8} style={{ paddingVertical: 12 }}>
              <Text grow role="cell">
                {formatPointCaption(point, today, view.period !== null)}
              </Text>
              <Column role="cell">
                <Stat variant="row" parts={splitQuantity(point.value, unit)} />
              </Column>
            </Row>
          ))}
      </ListCard>
      {points.length > rowCount && (
        <Button
          variant="tint"
          label={t('showMore')}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </Sheet>
  );
}

/** A row that opens the points in view as text, newest first. */
export function TrendTableRow({
  recordCount,
  ...props
}: TrendTableProps & { recordCount: number }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t('viewTable')}
        caption={t('recordCount', { count: recordCount })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <TableSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
