import type { RopeGoal } from '@bht/domain/devices';
import { JUMPS_RANGE, jumpsSchema, ROPE_MODES } from '@bht/domain/exercise';
import { requireValue } from '@bht/domain/validation';
import { zodResolver } from '@hookform/resolvers/zod';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button, CountField, EmptyState, Screen, Segmented, useFormField } from '../../../ui';
import { hiddenFieldSchema, typedDurationSchema } from '../fields/form-schemas';
import { DurationField } from '../fields/number-fields';
import { t } from '../strings';
import { JumpRopeIcon } from './jump-rope-icon';

const MODE_OPTIONS = ROPE_MODES.map((value) => ({ value, label: t(`mode.${value}`) }));
const DEFAULT_TARGETS = { free: null, countdown: 200, timer: 120 };

const goalSchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.literal('free'), target: hiddenFieldSchema }),
  z.object({ mode: z.literal('countdown'), target: requireValue(jumpsSchema) }),
  z.object({ mode: z.literal('timer'), target: requireValue(typedDurationSchema) }),
]);

interface RopeSetupProps {
  header: ReactNode;
  onStart: (goal: RopeGoal) => void;
  onEnterByHand: () => void;
}

export function RopeSetup({ header, onStart, onEnterByHand }: RopeSetupProps): ReactNode {
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(goalSchema),
    defaultValues: { mode: 'free', target: null },
  });
  const { value: mode } = useFormField(control, 'mode');
  const target = useFormField(control, 'target');
  const submitForm = handleSubmit((goal) => onStart(goal));
  return (
    <Screen
      tone="exercise"
      header={header}
      footer={<Button grow icon={Play} label={t('start')} onPress={() => void submitForm()} />}
    >
      <Segmented
        label={t('mode')}
        options={MODE_OPTIONS}
        value={mode}
        onChange={(nextMode) => reset({ mode: nextMode, target: DEFAULT_TARGETS[nextMode] })}
      />
      {mode === 'countdown' && (
        <CountField {...target} large label={t('targetJumps')} range={JUMPS_RANGE} />
      )}
      {mode === 'timer' && <DurationField {...target} large label={t('targetTime')} />}
      <EmptyState icon={JumpRopeIcon} title={t(`mode.${mode}`)} message={t(`modeHint.${mode}`)} />
      <Button variant="plain" label={t('enterByHand')} onPress={onEnterByHand} />
    </Screen>
  );
}
