import type { BodyRecord } from '@bht/domain/body';
import { countDaysBetween } from '@bht/domain/time';
import { formatQuantity, toDisplayValue, type DisplayUnit } from '@bht/domain/units';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Row, Text } from '../../ui';
import { t } from './strings';

interface WeightChangeProps {
  from: BodyRecord;
  to: BodyRecord;
  unit: DisplayUnit;
}

export function WeightChange({ from, to, unit }: WeightChangeProps): ReactNode {
  const changeKg = Math.abs(to.weightKg - from.weightKg);
  const hasChanged = toDisplayValue(changeKg, unit) > 0;
  const isGain = to.weightKg > from.weightKg;
  const count = countDaysBetween(from.day, to.day);
  const change = hasChanged ? formatQuantity(changeKg, unit) : t('noChange');
  return (
    <Row gap={4} style={{ flexShrink: 1 }}>
      {hasChanged && (
        <View accessible role="img" aria-label={t(isGain ? 'up' : 'down')}>
          <Icon icon={isGain ? ArrowUpRight : ArrowDownRight} size={16} />
        </View>
      )}
      <Text variant="label">
        {t(count === 0 ? 'changeToday' : 'changeInDays', { change, count })}
      </Text>
    </Row>
  );
}
