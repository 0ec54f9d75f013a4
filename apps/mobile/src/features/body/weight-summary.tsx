import { splitBandedValue, type BodyRecord } from '@bht/domain/body';
import type { Profile } from '@bht/domain/profiles';
import { addDays, DAYS_PER_WEEK, toEpochMs } from '@bht/domain/time';
import { joinParts, splitQuantity } from '@bht/domain/units';
import type { ReactNode } from 'react';
import { useNavigator } from '../../navigation';
import { Column, joinCaption, Row, Sparkline, Stat, Text, Touchable } from '../../ui';
import { useUnits } from '../profiles';
import { getMetricUnit } from './metric-display';
import { useAssessment } from './queries';
import { t } from './strings';
import { WeightChange } from './weight-change';

interface WeightSummaryProps {
  profile: Profile;
  record: BodyRecord;
  /** Oldest first, ending with `record`. */
  recent: BodyRecord[];
}

export function WeightSummary({ profile, record, recent }: WeightSummaryProps): ReactNode {
  const { open } = useNavigator();
  const units = useUnits(profile);
  const baseline = recent.find(({ day }) => day >= addDays(record.day, -DAYS_PER_WEEK));
  const highlights = useAssessment(record, profile).flatMap((metric) => {
    const { key } = metric;
    if (key !== 'bmi' && key !== 'bodyFatPct') return [];
    const value = joinParts(splitBandedValue(metric, { ...getMetricUnit(key, units), symbol: '' }));
    return t(key === 'bmi' ? 'summaryBmi' : 'summaryFat', { value });
  });

  return (
    <Touchable onPress={() => open('Reading', { recordId: record.id })} style={{ gap: 6 }}>
      <Row gap={16}>
        <Stat variant="display" parts={splitQuantity(record.weightKg, units.weight)} />
        <Column grow>
          <Sparkline
            height={64}
            points={recent.map(({ measuredAt, weightKg }) => ({
              x: toEpochMs(measuredAt),
              y: weightKg,
            }))}
          />
        </Column>
      </Row>
      <Row wrap gap={4} justify="space-between">
        {baseline && baseline.id !== record.id && (
          <WeightChange from={baseline} to={record} unit={units.mass} />
        )}
        <Text variant="caption" color="muted">
          {joinCaption(...highlights)}
        </Text>
      </Row>
    </Touchable>
  );
}
