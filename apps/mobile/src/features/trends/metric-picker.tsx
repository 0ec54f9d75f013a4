import { groupBy, union } from 'es-toolkit/array';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Chip, Field, IconButton, Row, Sheet } from '../../ui';
import type { TrendMetric } from '../trend-metric';
import { t } from './strings';

interface MetricPickerProps {
  metrics: TrendMetric[];
  selected: TrendMetric;
  onSelect: (metricId: string) => void;
}

export function MetricPicker({ metrics, selected, onSelect }: MetricPickerProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const featured = metrics.filter(({ isFeatured }) => isFeatured);
  const renderChip = (metric: TrendMetric): ReactNode => (
    <Chip
      key={metric.id}
      label={metric.label}
      tone={metric.tone}
      selected={metric === selected}
      onPress={() => {
        setIsSheetOpen(false);
        onSelect(metric.id);
      }}
    />
  );
  return (
    <Row gap={4}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Row role="radiogroup" aria-label={t('metric')} gap={6}>
          {(selected.isFeatured ? featured : union([selected], featured)).map(renderChip)}
        </Row>
      </ScrollView>
      <IconButton
        icon={Ellipsis}
        label={t('moreMetrics')}
        size={36}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('moreMetrics')} onClose={() => setIsSheetOpen(false)}>
          {Object.entries(groupBy(metrics, ({ group }) => group)).map(([group, members]) => (
            <Field key={group} label={group}>
              <Row wrap role="radiogroup" aria-label={group} style={{ columnGap: 6 }}>
                {members.map(renderChip)}
              </Row>
            </Field>
          ))}
        </Sheet>
      )}
    </Row>
  );
}
