import { isLargeJump, type BodyRecord } from '@bht/domain/body';
import type { Profile } from '@bht/domain/profiles';
import { getDay } from '@bht/domain/time';
import { formatQuantity } from '@bht/domain/units';
import { useCommand, useToday, type StoreReader } from '../../data';
import { formatShortDay, showToast } from '../../ui';
import { useUnits } from '../profiles';
import { deleteReading, saveReading, updateReading, type TypedReading } from './commands';
import { useJumpConfirmation, type JumpConfirmation } from './jump-confirmation';
import { t } from './strings';

interface ReadingSubmitOptions {
  profile: Profile;
  /** The reading being edited. Without it a new one is added. */
  record?: BodyRecord;
  onSaved: () => void;
}

/** Saves a typed reading with Undo, after asking about a large jump. */
export function useReadingSubmit({
  profile,
  record,
  onSaved,
}: ReadingSubmitOptions): JumpConfirmation<TypedReading> {
  const today = useToday();
  const units = useUnits(profile);
  const formatWeight = ({ weightKg }: { weightKg: number }): string =>
    formatQuantity(weightKg, units.weight);

  function announceSave(reading: TypedReading, onUndo: () => void): void {
    showToast(t('weightSaved', { weight: formatWeight(reading), name: profile.name }), { onUndo });
    onSaved();
  }

  const undoAdd = useCommand(deleteReading);
  const undoEdit = useCommand(updateReading);
  const add = useCommand(saveReading, {
    onSuccess: (id, reading) => announceSave(reading, () => undoAdd.run(id)),
  });
  const edit = useCommand(updateReading, {
    onSuccess: (previous, reading) => announceSave(reading, () => undoEdit.run(previous)),
  });

  async function describeJump(
    store: StoreReader,
    reading: TypedReading,
  ): Promise<string | undefined> {
    if (reading.weightKg === record?.weightKg) return undefined;
    const day = getDay(reading.measuredAt);
    const earlier = await store.list('bodyRecord', {
      profileId: profile.id,
      to: day,
      order: 'desc',
      limit: 2,
    });
    const previous = earlier.find(({ id }) => id !== record?.id);
    if (
      !previous ||
      !isLargeJump(
        'weightKg',
        { day: previous.day, value: previous.weightKg },
        { day, value: reading.weightKg },
      )
    )
      return undefined;
    return t('weightJump', {
      name: profile.name,
      previous: formatWeight(previous),
      day: formatShortDay(previous.day, today),
      current: formatWeight(reading),
    });
  }

  return useJumpConfirmation(describeJump, (reading) =>
    record
      ? edit.run({ ...reading, id: record.id })
      : add.run({ ...reading, profileId: profile.id, source: 'manual' }),
  );
}
