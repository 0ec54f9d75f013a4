import {
  AMOUNT_RANGE_G,
  MACRO_G_PER_100G,
  MANUAL_KCAL_PER_100G,
  type FoodFacts,
  type ManualFoodEntry,
} from '@bht/domain/diet';
import { formatRangeLimits, KCAL_UNIT } from '@bht/domain/units';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { Column, NumberField, Row, Segmented, useFormField } from '../../../ui';
import { MACRO_UNIT } from '../format-diet';
import { useFoodUnit } from '../items/use-food-unit';
import { t } from '../strings';

const BASIS_OPTIONS = (['per100g', 'perServing'] as const).map((value) => ({
  value,
  label: t(value),
}));

const MACRO_FIELD = { unit: { ...MACRO_UNIT, decimals: 1 }, range: MACRO_G_PER_100G };
const FIELDS = {
  kcal: { unit: KCAL_UNIT, range: MANUAL_KCAL_PER_100G },
  carbsG: MACRO_FIELD,
  proteinG: { ...MACRO_FIELD, placeholder: t('optional') },
  fatG: { ...MACRO_FIELD, placeholder: t('optional') },
};

interface FormProps {
  control: Control<ManualFoodEntry, unknown, FoodFacts>;
}

function NutrientField({ control, name }: FormProps & { name: keyof typeof FIELDS }): ReactNode {
  const { range, unit } = FIELDS[name];
  const isPerServing = useWatch({ control, name: 'basis' }) === 'perServing';
  const errorText = isPerServing
    ? t('convertedRangeError', formatRangeLimits(range, unit))
    : undefined;
  const field = useFormField(control, name, errorText);
  return (
    <Column grow>
      <NumberField {...field} {...FIELDS[name]} label={t(name)} />
    </Column>
  );
}

export function NutrientFields({ control }: FormProps): ReactNode {
  const unit = useFoodUnit();
  const basis = useFormField(control, 'basis');
  const serving = useFormField(control, 'servingG');
  return (
    <>
      <Segmented
        label={t('basis')}
        options={BASIS_OPTIONS}
        value={basis.value}
        onChange={basis.onChange}
      />
      <Row gap={8} align="flex-start">
        <NutrientField control={control} name="kcal" />
        <NutrientField control={control} name="carbsG" />
      </Row>
      <Row gap={8} align="flex-start">
        <NutrientField control={control} name="proteinG" />
        <NutrientField control={control} name="fatG" />
      </Row>
      <NumberField
        {...serving}
        label={t('servingSize')}
        placeholder={basis.value === 'per100g' ? t('optional') : undefined}
        unit={unit}
        range={AMOUNT_RANGE_G}
      />
    </>
  );
}
