import {
  DURATION_RANGE_SEC,
  LOAD_RANGE_KG,
  MINUTES_UNIT,
  SEC_PER_MINUTE,
  SECONDS_UNIT,
} from '@bht/domain/exercise';
import { toDisplayValue, type DisplayUnit } from '@bht/domain/units';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { NumberField } from '../../../ui';
import { t } from '../strings';

type NumberFieldProps = ComponentProps<typeof NumberField>;

const DURATION_UNIT: DisplayUnit = {
  ...SECONDS_UNIT,
  major: { symbol: MINUTES_UNIT.symbol, size: SEC_PER_MINUTE },
};

export function DurationField(props: Omit<NumberFieldProps, 'unit' | 'range'>): ReactNode {
  const error = props.invalid ? t('durationError') : undefined;
  return <NumberField {...props} unit={DURATION_UNIT} range={DURATION_RANGE_SEC} error={error} />;
}

export function LoadField({ unit, ...props }: Omit<NumberFieldProps, 'range'>): ReactNode {
  // A load such as 61.25 gets a second decimal. It is decided once: a new unit resets typed text.
  const [decimals] = useState(() => {
    const weightKg = props.value ?? 0;
    const preciseValue = toDisplayValue(weightKg, { ...unit, decimals: 2 });
    return preciseValue === toDisplayValue(weightKg, unit) ? unit.decimals : 2;
  });
  return <NumberField {...props} unit={{ ...unit, decimals }} range={LOAD_RANGE_KG} />;
}
