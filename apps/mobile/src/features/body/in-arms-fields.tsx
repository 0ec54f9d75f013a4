import { computeHeldWeightKg } from '@bht/domain/body';
import { getDisplayUnits } from '@bht/domain/profiles';
import { WEIGHT_RANGE_KG } from '@bht/domain/validation';
import { useState, type ReactNode } from 'react';
import { useSettings } from '../../data';
import { NumberField } from '../../ui';
import { t } from './strings';

type Weights = Record<'togetherKg' | 'aloneKg', number | null>;

/** Two typed weights whose difference is passed to `onChange`. */
export function InArmsFields({
  name,
  onChange,
}: {
  name: string;
  onChange: (weightKg: number | null) => void;
}): ReactNode {
  const { weight: unit } = getDisplayUnits(useSettings());
  const [weights, setWeights] = useState<Weights>({ togetherKg: null, aloneKg: null });

  function changeWeights({ togetherKg, aloneKg }: Weights): void {
    setWeights({ togetherKg, aloneKg });
    onChange(togetherKg && aloneKg ? (computeHeldWeightKg({ togetherKg, aloneKg }) ?? null) : null);
  }

  return (['togetherKg', 'aloneKg'] as const).map((field) => (
    <NumberField
      key={field}
      label={t(`inArms.${field}`, { name })}
      unit={unit}
      range={WEIGHT_RANGE_KG}
      invalid={Number.isNaN(weights[field])}
      value={weights[field]}
      onChange={(weightKg) => changeWeights({ ...weights, [field]: weightKg })}
    />
  ));
}
