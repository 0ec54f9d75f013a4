import {
  getCatalogExercise,
  JUMP_ROPE_ID,
  JUMPS_RANGE,
  jumpsSchema,
  type RopeMode,
} from '@bht/domain/exercise';
import type { Timestamp } from '@bht/domain/time';
import { requireValue } from '@bht/domain/validation';
import { zodResolver } from '@hookform/resolvers/zod';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button, CountField, Notice, Screen, useDiscardGuard, useFormField } from '../../../ui';
import { useSaveWithUndo } from '../../forms';
import { typedDurationSchema } from '../fields/form-schemas';
import { DurationField } from '../fields/number-fields';
import { t } from '../strings';
import { logRopeEntry } from './commands';
import type { RopeResult } from './use-rope-workout';

const formSchema = z.object({
  jumps: requireValue(jumpsSchema),
  durationSec: requireValue(typedDurationSchema),
});

interface RopeResultFormProps {
  header: ReactNode;
  profileId: string;
  startedAt: Timestamp;
  /** Both are absent for a count that is typed. */
  mode?: RopeMode;
  result?: RopeResult;
  /** Called when the user leaves the screen without saving. */
  onDiscard: () => void;
  onRestart: () => void;
}

export function RopeResultForm({
  header,
  result,
  onDiscard,
  onRestart,
  ...entryFields
}: RopeResultFormProps): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { jumps: result?.jumps ?? null, durationSec: result?.durationSec ?? null },
  });
  const jumps = useFormField(control, 'jumps');
  const duration = useFormField(control, 'durationSec');
  const { discardPrompt, closeScreen } = useDiscardGuard(
    formState.isDirty || Boolean(result?.jumps),
    onDiscard,
  );
  const log = useSaveWithUndo(logRopeEntry, {
    message: t('savedNamed', { name: t('jumpRope') }),
    onSaved: closeScreen,
  });
  const submitForm = handleSubmit((count) =>
    log.run({ ...entryFields, ...count, def: getCatalogExercise(JUMP_ROPE_ID), sets: [] }),
  );

  return (
    <Screen
      tone="exercise"
      header={header}
      footer={<Button grow label={t('save')} onPress={() => void submitForm()} />}
    >
      {result?.ending === 'targetReached' && (
        <Notice icon={Trophy} tone="exercise" message={t('targetReached')} />
      )}
      {result?.ending === 'dropped' && <Notice icon={BluetoothOff} message={t('ropeDropped')} />}
      {result?.ending === 'interrupted' && <Notice message={t('ropeInterrupted')} />}
      <CountField
        {...jumps}
        large
        label={t('jumps')}
        hint={result && t('correctCount')}
        range={JUMPS_RANGE}
      />
      <DurationField {...duration} large label={t('duration')} />
      {result && <Button variant="plain" label={t('discardCount')} onPress={onRestart} />}
      {discardPrompt}
    </Screen>
  );
}
