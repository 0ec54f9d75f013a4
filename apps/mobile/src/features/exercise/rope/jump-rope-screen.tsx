import type { RopeGoal } from '@bht/domain/devices';
import type { RopeMode } from '@bht/domain/exercise';
import { createTimestamp, getDay, type Timestamp } from '@bht/domain/time';
import { useState, type ReactNode } from 'react';
import { useDraft, useServices, useToday } from '../../../data';
import type { Routes } from '../../../navigation';
import { ScreenHeader } from '../../../ui';
import { useDaySubtitle } from '../../diary';
import { t } from '../strings';
import { getRopeDraft } from './drafts';
import { LiveRope } from './live-rope';
import { RopeResultForm } from './rope-result-form';
import { RopeSetup } from './rope-setup';
import type { RopeResult } from './use-rope-workout';

type RopeStep =
  | { name: 'setup' }
  | { name: 'live'; startedAt: Timestamp; goal: RopeGoal }
  | { name: 'result'; startedAt: Timestamp; mode?: RopeMode; result?: RopeResult };

export function JumpRopeScreen({ profileId }: Routes['JumpRope']): ReactNode {
  const { clock } = useServices();
  const today = useToday();
  const { restored, discard } = useDraft(getRopeDraft(profileId));
  const [step, setStep] = useState<RopeStep>(
    restored
      ? { ...restored, name: 'result', result: { ...restored.count, ending: 'interrupted' } }
      : { name: 'setup' },
  );
  const subtitle = useDaySubtitle(
    profileId,
    step.name === 'setup' ? today : getDay(step.startedAt),
  );
  const header = <ScreenHeader dismiss="close" title={t('jumpRope')} subtitle={subtitle} />;
  const getNow = (): Timestamp => createTimestamp(clock.now());
  const enterByHand = (): void => setStep({ name: 'result', startedAt: getNow() });

  switch (step.name) {
    case 'setup':
      return (
        <RopeSetup
          header={header}
          onStart={(goal) => setStep({ name: 'live', startedAt: getNow(), goal })}
          onEnterByHand={enterByHand}
        />
      );
    case 'live':
      return (
        <LiveRope
          header={header}
          goal={step.goal}
          profileId={profileId}
          startedAt={step.startedAt}
          onEnd={(result) =>
            setStep({ name: 'result', startedAt: step.startedAt, mode: step.goal.mode, result })
          }
          onEnterByHand={enterByHand}
        />
      );
    case 'result':
      return (
        <RopeResultForm
          header={header}
          profileId={profileId}
          startedAt={step.startedAt}
          mode={step.mode}
          result={step.result}
          onDiscard={discard}
          onRestart={() => {
            discard();
            setStep({ name: 'setup' });
          }}
        />
      );
  }
}
