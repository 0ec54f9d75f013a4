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
import { useCommand } from '../../../data';
import { Button, EmptyState } from '../../../ui';
import { pairDevice } from '../pairing/commands';
import type { FoundDevice } from '../pairing/identify-device';
import { t } from '../strings';

interface DivisorQuestionProps {
  device: FoundDevice;
  reading: ScaleReading;
  unit: DisplayUnit;
  /** Receives `reading` corrected, once the answer is stored with `device`. */
  onConfirm: (reading: ScaleReading) => void;
}

/** Asked once, for a scale whose frames do not say where the decimal point is. */
export function DivisorQuestion({
  device,
  reading,
  unit,
  onConfirm,
}: DivisorQuestionProps): ReactNode {
  const save = useCommand(
    (services, weightDivisor: WeightDivisor) => pairDevice(services, device, { weightDivisor }),
    { onSuccess: (_, divisor) => onConfirm(applyDivisor(reading, divisor)) },
  );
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
            onPress={() => save.run(divisor)}
          />
        ))}
    </EmptyState>
  );
}
