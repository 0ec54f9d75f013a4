import { MEAL_SLOTS, type MealSlot } from '@bht/domain/diet';
import type { ReactNode } from 'react';
import { Field, Segmented } from '../../../ui';
import { t } from '../strings';

const SLOT_OPTIONS = MEAL_SLOTS.map((slot) => ({ value: slot, label: t(`slot.${slot}`) }));

export function SlotField(props: {
  value: MealSlot;
  onChange: (slot: MealSlot) => void;
}): ReactNode {
  return (
    <Field label={t('meal')}>
      <Segmented {...props} label={t('meal')} options={SLOT_OPTIONS} />
    </Field>
  );
}
