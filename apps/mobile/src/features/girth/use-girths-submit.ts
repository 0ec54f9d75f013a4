import { isLargeJump, type MeasureRecord } from '@bht/domain/body';
import type { Profile } from '@bht/domain/profiles';
import { getDay } from '@bht/domain/time';
import { formatQuantity } from '@bht/domain/units';
import { useCommand, useToday, type StoreReader } from '../../data';
import { formatShortDay, showToast } from '../../ui';
import { useJumpConfirmation, type JumpConfirmation } from '../body';
import { useUnits } from '../profiles';
import { addGirths, deleteGirths, updateGirths, type TypedGirths } from './commands';
import { loadLatestGirths } from './latest-girths';
import { t } from './strings';

interface GirthsSubmitOptions {
  profile: Profile;
  /** The record being edited. Without it a new one is added. */
  record?: MeasureRecord;
  onSaved: () => void;
}

/** Saves the girths with Undo, after asking about any large jump. */
export function useGirthsSubmit({
  profile,
  record,
  onSaved,
}: GirthsSubmitOptions): JumpConfirmation<TypedGirths> {
  const today = useToday();
  const { girth: unit } = useUnits(profile);

  function announceSave(onUndo: () => void): void {
    showToast(t('saved', { name: profile.name }), { onUndo });
    onSaved();
  }

  const undoAdd = useCommand(deleteGirths);
  const undoEdit = useCommand(updateGirths);
  const add = useCommand(addGirths, { onSuccess: (id) => announceSave(() => undoAdd.run(id)) });
  const edit = useCommand(updateGirths, {
    onSuccess: (previous) => announceSave(() => undoEdit.run(previous)),
  });

  async function describeJumps(
    store: StoreReader,
    { measuredAt, parts }: TypedGirths,
  ): Promise<string | undefined> {
    const day = getDay(measuredAt);
    const latest = await loadLatestGirths(store, {
      profileId: profile.id,
      to: day,
      exceptRecordId: record?.id,
    });
    const sentences = latest.flatMap((previous) => {
      const value = parts[previous.part];
      if (value === undefined || value === record?.parts[previous.part]) return [];
      if (!isLargeJump('girthCm', previous, { day, value })) return [];
      return t('jump', {
        part: t(`part.${previous.part}`),
        previous: formatQuantity(previous.value, unit),
        day: formatShortDay(previous.day, today),
        current: formatQuantity(value, unit),
      });
    });
    return sentences.length > 0 ? sentences.join(' ') : undefined;
  }

  return useJumpConfirmation(describeJumps, (girths) =>
    record ? edit.run({ ...girths, id: record.id }) : add.run({ ...girths, profileId: profile.id }),
  );
}
