import { isLargeJump } from '@bht/domain/body';
import type { Profile } from '@bht/domain/profiles';
import { getDay } from '@bht/domain/time';
import { formatQuantity } from '@bht/domain/units';
import { useToday, type StoreReader } from '../../data';
import { formatShortDay } from '../../ui';
import { useSaveWithUndo } from '../forms';
import { useUnits } from '../profiles';
import { saveTypedReading } from './commands';
import { useJumpConfirmation, type JumpConfirmation } from './jump-confirmation';
import type { InitialReading, TypedReading } from './reading-form';
import { t } from './strings';

interface ReadingSubmitOptions {
  profile: Profile;
  original: InitialReading;
  onSaved: () => void;
}

/** Saves a typed reading with Undo, after asking about a large jump. */
export function useReadingSubmit({
  profile,
  original,
  onSaved,
}: ReadingSubmitOptions): JumpConfirmation<TypedReading> {
  const today = useToday();
  const units = useUnits(profile);
  const formatWeight = ({ weightKg }: { weightKg: number }): string =>
    formatQuantity(weightKg, units.weight);

  const save = useSaveWithUndo(saveTypedReading, {
    message: ({ edited }) => t('weightSaved', { weight: formatWeight(edited), name: profile.name }),
    onSaved,
  });

  async function describeJump(
    store: StoreReader,
    reading: TypedReading,
  ): Promise<string | undefined> {
    const day = getDay(reading.measuredAt);
    const earlier = await store.list('bodyRecord', {
      profileId: profile.id,
      to: day,
      order: 'desc',
      limit: 2,
    });
    const previous = earlier.find(({ id }) => id !== original.id);
    if (
      !previous ||
      !isLargeJump(
        'weightKg',
        { day: previous.day, value: previous.weightKg },
        { day, value: reading.weightKg },
      )
    )
      return undefined;
    const stored = await store.find('bodyRecord', original.id);
    if (reading.weightKg === stored?.weightKg) return undefined;
    return t('weightJump', {
      name: profile.name,
      previous: formatWeight(previous),
      day: formatShortDay(previous.day, today),
      current: formatWeight(reading),
    });
  }

  return useJumpConfirmation(describeJump, (edited) => save.run({ original, edited }));
}
