import type { Profile } from '@bht/domain/profiles';
import { createTimestampOnDay, type Day, timestampSchema } from '@bht/domain/time';
import { formatQuantity } from '@bht/domain/units';
import { requireValue, WEIGHT_RANGE_KG, weightKgSchema } from '@bht/domain/validation';
import { zodResolver } from '@hookform/resolvers/zod';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useCommand, useServices } from '../../data';
import { Button, NumberField, Sheet, showToast, TimestampField, useFormField } from '../../ui';
import { useUnits } from '../profiles';
import { deleteReading, saveReading } from './commands';
import { useLatestReading } from './queries';
import { t } from './strings';

const formSchema = z.object({
  weightKg: requireValue(weightKgSchema),
  measuredAt: requireValue(timestampSchema),
});

interface WeightEntrySheetProps {
  profile: Profile;
  day: Day;
  onClose: () => void;
  onSaved?: () => void;
  /** Offers the scale as an alternative to typing. */
  onUseScale?: () => void;
}

export function WeightEntrySheet({
  profile,
  day,
  onClose,
  onSaved,
  onUseScale,
}: WeightEntrySheetProps): ReactNode {
  const { clock } = useServices();
  const units = useUnits(profile);
  const [openedAt] = useState(() => createTimestampOnDay(day, clock.now()));
  const lastWeightKg = useLatestReading(profile.id, day)?.weightKg ?? null;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { weightKg: lastWeightKg, measuredAt: openedAt },
  });
  const weight = useFormField(control, 'weightKg');
  const measuredAt = useFormField(control, 'measuredAt');

  const undo = useCommand(deleteReading);
  const save = useCommand(saveReading, {
    onSuccess(recordId, { weightKg }) {
      const message = t('weightSaved', {
        weight: formatQuantity(weightKg, units.weight),
        name: profile.name,
      });
      showToast(message, { onUndo: () => undo.run(recordId) });
      onClose();
      onSaved?.();
    },
  });
  const submitForm = (): void =>
    void handleSubmit((values) =>
      save.run({ ...values, profileId: profile.id, source: 'manual', metrics: {} }),
    )();

  return (
    <Sheet
      title={t('addWeight')}
      subtitle={profile.name}
      onClose={onClose}
      footer={<Button grow label={t('save')} onPress={submitForm} />}
    >
      {onUseScale && (
        <Button
          variant="tint"
          icon={Bluetooth}
          label={t('measureWithScale')}
          onPress={() => {
            onClose();
            onUseScale();
          }}
        />
      )}
      <NumberField
        {...weight}
        large
        autoFocus
        label={t('weight')}
        unit={units.weight}
        range={WEIGHT_RANGE_KG}
        onSubmitEditing={submitForm}
      />
      <TimestampField
        label={t('when')}
        initialValue={openedAt}
        clock={clock}
        onChange={measuredAt.onChange}
      />
    </Sheet>
  );
}
