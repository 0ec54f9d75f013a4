import { computeHeldWeightKg } from '@bht/domain/body';
import type { ScaleReading } from '@bht/domain/devices';
import type { Profile } from '@bht/domain/profiles';
import { createTimestamp } from '@bht/domain/time';
import { WEIGHT_RANGE_KG } from '@bht/domain/validation';
import { useState, type ReactNode } from 'react';
import { useCommand, type Services } from '../../../data';
import { Button } from '../../../ui';
import { saveReading } from '../../body';
import { useUnits } from '../../profiles';
import { DeviceFailureState } from '../device-failure-state';
import { useReadingInbox } from '../history/use-reading-inbox';
import { pairDevice } from '../pairing/commands';
import { t } from '../strings';
import { useAttempt } from '../use-attempt';
import { DivisorQuestion } from './divisor-question';
import { useSaveWeighIn } from './use-save-weigh-in';
import { useWeighIn } from './use-weigh-in';
import { WeighInProgress } from './weigh-in-progress';
import type { WeighInState } from './weigh-in-session';
import { WeighInSteps } from './weigh-in-steps';

const STEP_LABELS = [t('stepAlone'), t('stepTogether')];

interface StepProps {
  profile: Profile;
  onRetry: () => void;
}

interface StepProgressProps extends StepProps {
  step: 'alone' | 'together';
  state: WeighInState;
  action: ReactNode;
}

/** Composition is of no use here, so a settled weight is enough. */
function getSettledReading({ weighIn }: WeighInState): ScaleReading | undefined {
  return 'reading' in weighIn ? weighIn.reading : undefined;
}

function StepProgress({ profile, onRetry, step, state, action }: StepProgressProps): ReactNode {
  const unit = useUnits(profile).weight;
  if (state.failure) return <DeviceFailureState failure={state.failure} onRetry={onRetry} />;
  return (
    <WeighInProgress
      state={state}
      unit={unit}
      title={t(`${step}.title`, { name: profile.name })}
      message={t(`${step}.message`, { name: profile.name })}
      action={action}
      steps={<WeighInSteps labels={STEP_LABELS} completedCount={step === 'alone' ? 0 : 1} />}
    />
  );
}

function AloneStep({
  onNext,
  ...props
}: StepProps & { onNext: (aloneKg: number) => void }): ReactNode {
  const inbox = useReadingInbox();
  const unit = useUnits(props.profile).weight;
  const state = useWeighIn({});
  const { device } = state;
  const reading = getSettledReading(state);
  const next = useCommand((_, settled: ScaleReading) => inbox.markReceived(settled), {
    onSuccess: (_, { weightKg }) => onNext(weightKg),
  });
  if (device && reading?.isDivisorAssumed)
    return <DivisorQuestion device={device} reading={reading} unit={unit} onConfirm={next.run} />;
  const action = reading && <Button label={t('next')} onPress={() => next.run(reading)} />;
  return <StepProgress {...props} step="alone" state={state} action={action} />;
}

function TogetherStep({ aloneKg, ...props }: StepProps & { aloneKg: number }): ReactNode {
  const inbox = useReadingInbox();
  // The scale goes on repeating the first weight for a while.
  const state = useWeighIn({ minWeightKg: aloneKg + WEIGHT_RANGE_KG.min });
  const { device } = state;
  const reading = getSettledReading(state);
  const weightKg = reading && computeHeldWeightKg({ aloneKg, togetherKg: reading.weightKg });

  const saveAgain = useSaveWeighIn(
    reading && device && weightKg !== undefined
      ? async (services: Services) => {
          await inbox.markReceived(reading);
          return saveReading(services, {
            profileId: props.profile.id,
            deviceId: await pairDevice(services, device),
            measuredAt: createTimestamp(services.clock.now()),
            source: 'scale',
            weightKg,
            metrics: {},
          });
        }
      : undefined,
  );
  const action = saveAgain && <Button label={t('saveAgain')} onPress={saveAgain} />;
  return <StepProgress {...props} step="together" state={state} action={action} />;
}

/** Weighs a baby or pet as the difference between two weigh-ins of whoever holds it. */
export function InArmsWeighIn({ profile }: { profile: Profile }): ReactNode {
  const { index, retry } = useAttempt();
  const [aloneKg, setAloneKg] = useState<number>();
  return aloneKg === undefined ? (
    <AloneStep key={index} profile={profile} onRetry={retry} onNext={setAloneKg} />
  ) : (
    <TogetherStep key={index} profile={profile} onRetry={retry} aloneKg={aloneKg} />
  );
}
