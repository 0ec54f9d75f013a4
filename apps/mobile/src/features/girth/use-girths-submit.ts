import { isLargeJump } from '@bht/domain/body';
import type { Profile } from '@bht/domain/profiles';
import { getDay } from '@bht/domain/time';
import { formatQuantity } from '@bht/domain/units';
import { useToday, type StoreReader } from '../../data';
import type { RecordEdit } from '../../data/store/record-edits';
import { formatShortDay } from '../../ui';
import { useJumpConfirmation, type JumpConfirmation } from '../body';
import { useSaveWithUndo } from '../forms';
import { useUnits } from '../profiles';
import { saveGirths } from './commands';
import type { TypedGirths } from './girths-form';
import { loadLatestGirths } from './latest-girths';
import { t } from './strings';

interface GirthsSubmitOptions {
  profile: Profile;
  original: RecordEdit<'measureRecord'>['original'];
  onSaved: () => void;
}

/** Saves the girths with Undo, after asking about any large jump. */
export function useGirthsSubmit({
  profile,
  original,
  onSaved,
}: GirthsSubmitOptions): JumpConfirmation<TypedGirths> {
  const today = useToday();
  const { girth: unit } = useUnits(profile);

  const save = useSaveWithUndo(saveGirths, {
    message: t('saved', { name: profile.name }),
    onSaved,
  });

  async function describeJumps(
    store: StoreReader,
    { measuredAt, parts }: TypedGirths,
  ): Promise<string | undefined> {
    const day = getDay(measuredAt);
    const latest = await loadLatestGirths(store, {
      profileId: profile.id,
      to: day,
      exceptRecordId: original.id,
    });
    const sentences = latest.flatMap((previous) => {
      const value = parts[previous.part];
      if (value === undefined || value === original.parts[previous.part]) return [];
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

  return useJumpConfirmation(describeJumps, (edited) => save.run({ original, edited }));
}
