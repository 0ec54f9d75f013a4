import {
  applyDivisor,
  WEIGHT_DIVISORS,
  type ScaleReading,
  type WeightDivisor,
} from '@bht/domain/devices';
import { formatQuantity, type DisplayUnit } from '@bht/domain/units';
import { isInRange, WEIGHT_RANGE_KG } from '@bht/domain/validation';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { Button, EmptyState } from '../../../ui';
import { t } from '../strings';

interface DivisorQuestionProps {
  reading: ScaleReading;
  unit: DisplayUnit;
  onAnswer: (divisor: WeightDivisor) => void;
}

/** Asked once, for a scale whose frames do not say where the decimal point is. */
export function DivisorQuestion({ reading, unit, onAnswer }: DivisorQuestionProps): ReactNode {
  const answers = WEIGHT_DIVISORS.map((divisor) => ({
    divisor,
    weightKg: applyDivisor(reading, divisor).weightKg,
  }));
  return (
    <EmptyState icon={Eye} title={t('divisor.title')} message={t('divisor.message')}>
      {answers
        .filter(({ weightKg }) => isInRange(weightKg, WEIGHT_RANGE_KG))
        .map(({ divisor, weightKg }) => (
          <Button
            key={divisor}
            variant="tint"
            label={formatQuantity(weightKg, unit)}
            onPress={() => onAnswer(divisor)}
          />
        ))}
    </EmptyState>
  );
}
