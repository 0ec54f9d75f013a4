import type { BodyRecord } from '@bht/domain/body';
import type { Profile } from '@bht/domain/profiles';
import { addDays, DAYS_PER_WEEK, getTrailingRange, toEpochMs } from '@bht/domain/time';
import { splitQuantity } from '@bht/domain/units';
import type { ReactNode } from 'react';
import { useEntities } from '../../data';
import { useNavigator } from '../../navigation';
import { Column, Row, Sparkline, Stat, Text, Touchable } from '../../ui';
import { useUnits } from '../profiles';
import { useAssessment } from './queries';
import { t } from './strings';
import { WeightChange } from './weight-change';

const SPARKLINE_DAY_COUNT = 14;

export function WeightSummary({
  profile,
  record,
}: {
  profile: Profile;
  record: BodyRecord;
}): ReactNode {
  const { open } = useNavigator();
  const units = useUnits(profile);
  const recent = useEntities('bodyRecord', {
    profileId: profile.id,
    ...getTrailingRange(record.day, SPARKLINE_DAY_COUNT),
  });
  const baseline = recent.find(({ day }) => day >= addDays(record.day, -DAYS_PER_WEEK));
  const highlights = useAssessment(record, profile).flatMap(({ key, value }) => {
    if (key === 'bmi') return t('summaryBmi', { value: value.toFixed(1) });
    return key === 'bodyFatPct' ? t('summaryFat', { value: value.toFixed(1) }) : [];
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
          {highlights.join(' · ')}
        </Text>
      </Row>
    </Touchable>
  );
}
