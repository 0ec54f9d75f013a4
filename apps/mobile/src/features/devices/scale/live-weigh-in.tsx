import type { ScaleReading } from '@bht/domain/devices';
import type { Profile } from '@bht/domain/profiles';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../ui';
import { useUnits } from '../../profiles';
import { useReadingInbox } from '../history/use-reading-inbox';
import { t } from '../strings';
import type { Attempt } from '../use-attempt';
import { DivisorQuestion } from './divisor-question';
import { ScaleFailureState } from './scale-failure-state';
import { useSaveWeighIn } from './use-save-weigh-in';
import { useWeighIn } from './use-weigh-in';
import { WeighInProgress } from './weigh-in-progress';
import { WeighInSteps } from './weigh-in-steps';

const STEP_LABELS = [t('stepConnected'), t('stepWeight'), t('stepComposition')];
const COMPLETED_STEP_COUNTS = { waiting: 1, settling: 1, analyzing: 2, complete: 3 };

export function LiveWeighIn({
  profile,
  attempt,
}: {
  profile: Profile;
  attempt: Attempt;
}): ReactNode {
  const inbox = useReadingInbox();
  const unit = useUnits(profile).weight;
  const state = useWeighIn({ profileId: profile.id, shouldCreateUser: attempt.shouldCreateUser });
  const [confirmedReading, setConfirmedReading] = useState<ScaleReading>();
  const { weighIn, device, failure = 'disconnected' } = state;
  const result = confirmedReading ?? (weighIn.phase === 'complete' ? weighIn.reading : undefined);
  const saveAgain = useSaveWeighIn(
    result && device && !result.isDivisorAssumed
      ? () => inbox.receiveLive(result, device, profile.id)
      : undefined,
  );

  function renderAction(): ReactNode {
    if (saveAgain) return <Button label={t('saveAgain')} onPress={saveAgain} />;
    if (weighIn.phase !== 'analyzing') return undefined;
    return <Button variant="tint" label={t('skipComposition')} onPress={state.skipComposition} />;
  }

  if (weighIn.phase === 'dropped')
    return <ScaleFailureState {...state} failure={failure} profile={profile} attempt={attempt} />;
  if (device && result?.isDivisorAssumed)
    return (
      <DivisorQuestion
        device={device}
        reading={result}
        unit={unit}
        onConfirm={setConfirmedReading}
      />
    );
  return (
    <WeighInProgress
      state={state}
      unit={unit}
      title={t(`${weighIn.phase}.title`)}
      message={t(`${weighIn.phase}.message`)}
      action={renderAction()}
      steps={
        <WeighInSteps
          labels={STEP_LABELS}
          completedCount={device ? COMPLETED_STEP_COUNTS[weighIn.phase] : 0}
        />
      }
    />
  );
}
