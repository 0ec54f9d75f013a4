import type { MealSlot, MealTime } from '@bht/domain/diet';
import { pickChangedValues } from '@bht/domain/edits';
import type { Timestamp } from '@bht/domain/time';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../../data';
import { Button, Sheet, TimestampField, useSheetDiscardGuard } from '../../../ui';
import { t } from '../strings';
import { SlotField } from './slot-field';

interface MealTimeSheetProps {
  value: MealTime;
  /** If set, the time follows the slot until the user edits it. */
  suggestTime?: (slot: MealSlot) => Timestamp;
  /** Receives only what the user changed. */
  onChange: (patch: Partial<MealTime>) => void;
  /** Also called after `onChange`. */
  onClose: () => void;
}

export function MealTimeSheet({
  value,
  suggestTime,
  onChange,
  onClose,
}: MealTimeSheetProps): ReactNode {
  const { clock } = useServices();
  const [original] = useState(value);
  const [{ slot, eatenAt: defaultTime }, setDefaults] = useState(value);
  // Undefined until the user edits the time, and null while it is invalid.
  const [editedTime, setEditedTime] = useState<Timestamp | null>();

  const patch = pickChangedValues(original, { slot, eatenAt: editedTime ?? defaultTime });
  const { discardPrompt, requestClose } = useSheetDiscardGuard(
    Object.keys(patch).length > 0,
    onClose,
  );

  function changeSlot(nextSlot: MealSlot): void {
    const suggestedTime = editedTime === undefined ? suggestTime?.(nextSlot) : undefined;
    setDefaults({ slot: nextSlot, eatenAt: suggestedTime ?? defaultTime });
  }

  function submitTime(): void {
    onChange(patch);
    onClose();
  }

  return (
    <Sheet
      title={t('mealAndTime')}
      tone="diet"
      onClose={requestClose}
      footer={<Button grow label={t('done')} disabled={editedTime === null} onPress={submitTime} />}
    >
      <SlotField value={slot} onChange={changeSlot} />
      <TimestampField
        key={defaultTime}
        label={t('when')}
        initialValue={defaultTime}
        clock={clock}
        onChange={setEditedTime}
      />
      {discardPrompt}
    </Sheet>
  );
}
