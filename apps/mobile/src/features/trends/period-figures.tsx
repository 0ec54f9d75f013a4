import { computePeriodFigures, type TrendSample } from '@bht/domain/trends';
import { splitDifference, splitQuantity, type DisplayUnit } from '@bht/domain/units';
import type { ReactNode } from 'react';
import { Column, Row, Stat, Text } from '../../ui';
import { t } from './strings';

const FIGURE_NAMES = ['change', 'average', 'lowest', 'highest'] as const;

export function PeriodFigures({
  samples,
  unit,
}: {
  samples: TrendSample[];
  unit: DisplayUnit;
}): ReactNode {
  const figures = computePeriodFigures(samples);
  if (!figures) return null;
  return (
    <Row wrap gap={8} style={{ paddingVertical: 12 }}>
      {FIGURE_NAMES.map((name) => (
        <Column key={name} role="group" aria-label={t(name)} style={{ flexGrow: 1 }}>
          <Text variant="caption" color="muted">
            {t(name)}
          </Text>
          <Stat
            variant="row"
            parts={(name === 'change' ? splitDifference : splitQuantity)(figures[name], unit)}
          />
        </Column>
      ))}
    </Row>
  );
}
