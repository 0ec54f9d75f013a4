import { type BodyMeasurement, type BodyRecord, isLargeJump } from '@bht/domain/body';
import type { Profile } from '@bht/domain/profiles';
import { getDay } from '@bht/domain/time';
import { formatQuantity } from '@bht/domain/units';
import { type StoreReader, useCommand, useToday } from '../../data';
import { formatShortDay, showToast } from '../../ui';
import { useUnits } from '../profiles';
import { deleteReading, saveReading, updateReading } from './commands';
import { type JumpConfirmation, useJumpConfirmation } from './jump-confirmation';
import { t } from './strings';

type TypedReading = BodyMeasurement & Pick<BodyRecord, 'measuredAt'>;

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

  const undo = useCommand((services, recordId: string) =>
    // An absent impedance must be named, or the one that the edit added would stay.
    record
      ? updateReading(services, { impedanceOhm: undefined, ...record })
      : deleteReading(services, recordId),
  );
  const save = useCommand(
    async (services, reading: TypedReading) => {
      if (!record)
        return saveReading(services, { ...reading, profileId: profile.id, source: 'manual' });
      await updateReading(services, { ...reading, id: record.id });
      return record.id;
    },
    {
      onSuccess(recordId, reading) {
        showToast(t('weightSaved', { weight: formatWeight(reading), name: profile.name }), {
          onUndo: () => undo.run(recordId),
        });
        onSaved();
      },
    },
  );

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

  return useJumpConfirmation(describeJump, save.run);
}
