import { hasStandard, type AssessedMetric } from '@bht/domain/body';
import { partition } from 'es-toolkit/array';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, CARD_GAP, ListCard, Row, Text, Touchable, useWindowLayout } from '../../ui';
import { useUnits } from '../profiles';
import { MetricRow } from './metric-row';
import { MetricSheet, type MetricSheetProps } from './metric-sheet';
import { t } from './strings';

const COLLAPSED_ROW_COUNT = 4;

export function MetricList({
  metrics,
  record,
  profile,
}: { metrics: AssessedMetric[] } & Pick<MetricSheetProps, 'record' | 'profile'>): ReactNode {
  const { isTwoPane, shouldStackCards } = useWindowLayout();
  const showsTiles = isTwoPane && !shouldStackCards;
  const units = useUnits(profile);
  const [isExpanded, setIsExpanded] = useState(false);
  const [explained, setExplained] = useState<AssessedMetric>();
  const visibleMetrics = isExpanded ? metrics : metrics.slice(0, COLLAPSED_ROW_COUNT);
  const [withStandard, withoutStandard] = partition(visibleMetrics, ({ key }) => hasStandard(key));

  function renderGroup(group: AssessedMetric[]): ReactNode {
    const Item = showsTiles ? Card : Touchable;
    const items = group.map((metric) => (
      <Item
        key={metric.key}
        accessibilityHint={t('explainHint')}
        onPress={() => setExplained(metric)}
        style={showsTiles && styles.tile}
      >
        <MetricRow
          metric={metric}
          source={record.source}
          units={units}
          isStacked={isTwoPane || shouldStackCards}
        />
      </Item>
    ));
    return showsTiles ? (
      <Row wrap gap={CARD_GAP} align="stretch">
        {items}
      </Row>
    ) : (
      <ListCard>{items}</ListCard>
    );
  }

  return (
    <>
      {withStandard.length > 0 && renderGroup(withStandard)}
      {withoutStandard.length > 0 && (
        <>
          <Text role="heading" variant="label" color="muted" style={{ paddingLeft: 4 }}>
            {t('withoutStandard')}
          </Text>
          {renderGroup(withoutStandard)}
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
      {explained && (
        <MetricSheet
          metric={explained}
          record={record}
          profile={profile}
          onClose={() => setExplained(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 140,
    justifyContent: 'flex-end',
    paddingHorizontal: 12,
    paddingVertical: 0,
  },
});
