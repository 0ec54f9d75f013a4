import { createTimestamp, type Timestamp } from '@bht/domain/time';
import { useState, type ReactNode } from 'react';
import { useCommand, useServices } from '../../../data';
import { Button, Sheet, showToast, TimestampField, useSheetDiscardGuard } from '../../../ui';
import { t } from '../strings';
import { addUndatedReading, removeUndatedReading, type UndatedReading } from './undated-readings';
import { useReadingInbox } from './use-reading-inbox';

interface DateReadingSheetProps {
  reading: UndatedReading;
  weightText: string;
  onClose: () => void;
}

export function DateReadingSheet({
  reading,
  weightText,
  onClose,
}: DateReadingSheetProps): ReactNode {
  const { clock } = useServices();
  const inbox = useReadingInbox();
  const [openedAt] = useState(() => createTimestamp(clock.now()));
  const [timestamp, setTimestamp] = useState<Timestamp | null>(openedAt);
  const save = useCommand(
    (_, measuredAt: Timestamp) => inbox.receiveDated({ ...reading, measuredAt }),
    { onSuccess: onClose },
  );
  const restore = useCommand(addUndatedReading);
  const discard = useCommand(removeUndatedReading, {
    onSuccess() {
      onClose();
      showToast(t('readingDiscarded'), { onUndo: () => restore.run(reading) });
    },
  });
  const { discardPrompt, requestClose } = useSheetDiscardGuard(timestamp !== openedAt, onClose);
  return (
    <Sheet
      title={t('whenWasThis')}
      subtitle={weightText}
      onClose={requestClose}
      footer={
        <>
          <Button
            variant="tint"
            tone="neutral"
            label={t('discard')}
            onPress={() => discard.run(reading)}
          />
          <Button
            grow
            label={t('save')}
            disabled={!timestamp}
            onPress={() => timestamp && save.run(timestamp)}
          />
        </>
      }
    >
      <TimestampField
        label={t('dateAndTime')}
        clock={clock}
        initialValue={openedAt}
        onChange={setTimestamp}
      />
      {discardPrompt}
    </Sheet>
  );
}
