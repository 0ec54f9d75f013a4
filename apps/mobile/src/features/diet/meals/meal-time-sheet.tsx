import type { MealSlot, MealTime } from '@bht/domain/diet';
import type { Timestamp } from '@bht/domain/time';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../../data';
import { Button, Sheet, TimestampField } from '../../../ui';
import { t } from '../strings';
import { SlotField } from './slot-field';

interface MealTimeSheetProps {
  value: MealTime;
  /** If set, the time follows the slot until the user edits it. */
  suggestTime?: (slot: MealSlot) => Timestamp;
  onChange: (value: MealTime) => void;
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
  const [{ slot, eatenAt: defaultTime }, setDefaults] = useState(value);
  // Undefined until the user edits the time, and null while it is invalid.
  const [editedTime, setEditedTime] = useState<Timestamp | null>();

  function changeSlot(nextSlot: MealSlot): void {
    const suggestedTime = editedTime === undefined ? suggestTime?.(nextSlot) : undefined;
    setDefaults({ slot: nextSlot, eatenAt: suggestedTime ?? defaultTime });
  }

  function submitTime(): void {
    onChange({ slot, eatenAt: editedTime ?? defaultTime });
    onClose();
  }

  return (
    <Sheet
      title={t('mealAndTime')}
      tone="diet"
      onClose={onClose}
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
    </Sheet>
  );
}
