import type { RopeGoal } from '@bht/domain/devices';
import { getRopeProgress, type RopeCount } from '@bht/domain/exercise';
import type { Timestamp } from '@bht/domain/time';
import { useEffect, useEffectEvent, useState } from 'react';
import { useCommand, useServices, type Services } from '../../../data';
import { saveDraft } from '../../../data/store/drafts';
import { useRope } from '../../devices';
import { useNowMs } from '../use-now';
import { getRopeDraft } from './drafts';

export interface RopeResult extends RopeCount {
  ending: 'finished' | 'targetReached' | 'dropped' | 'interrupted';
}

interface RopeWorkout extends Pick<
  ReturnType<typeof useRope>,
  'isConnected' | 'failure' | 'retry'
> {
  /** Holds only jumps that are stored, so a killed app never loses one that it has shown. */
  count: RopeCount;
  finishWorkout: () => void;
}

export interface RopeWorkoutOptions {
  profileId: string;
  startedAt: Timestamp;
  goal: RopeGoal;
  /** Called on finishing, at the target, or when the link drops after the first jump. */
  onEnd: (result: RopeResult) => void;
}

export function useRopeWorkout({
  profileId,
  startedAt,
  goal,
  onEnd,
}: RopeWorkoutOptions): RopeWorkout {
  const { haptics } = useServices();
  const { jumps, durationSec, firstJumpMs, isConnected, failure, retry } = useRope(goal);
  const nowMs = useNowMs();
  const elapsedSec = Math.max(0, Math.floor((nowMs - (firstJumpMs ?? nowMs)) / 1000));
  // The app can be suspended past the end of a timer, at which the rope has stopped counting.
  const phoneTimedSec = goal.mode === 'timer' ? Math.min(elapsedSec, goal.target) : elapsedSec;
  const count = { jumps, durationSec: Math.round(durationSec ?? phoneTimedSec) };
  const isTargetReached = getRopeProgress(goal, count) >= 1;
  const hasEnded = isTargetReached || (failure !== undefined && jumps > 0);

  const [storedJumps, setStoredJumps] = useState(0);

  async function storeCount(services: Services, latest: RopeCount): Promise<void> {
    if (latest.jumps === 0) return;
    await saveDraft(services, getRopeDraft(profileId), {
      startedAt,
      mode: goal.mode,
      count: latest,
    });
    setStoredJumps(latest.jumps);
  }

  const store = useCommand(storeCount, { allowsConcurrentRuns: true });
  // The result is shown even if it could not be stored, because it can still be saved.
  const end = useCommand((services, { ending, ...finalCount }: RopeResult) =>
    storeCount(services, finalCount).finally(() => onEnd({ ...finalCount, ending })),
  );

  const handleJump = useEffectEvent(() => store.run(count));
  useEffect(() => {
    if (jumps > 0) handleJump();
  }, [jumps]);

  const handleEnd = useEffectEvent(() => {
    if (isTargetReached) haptics.playSuccess();
    end.run({ ...count, ending: isTargetReached ? 'targetReached' : 'dropped' });
  });
  useEffect(() => {
    if (hasEnded) handleEnd();
  }, [hasEnded]);

  return {
    count: { ...count, jumps: storedJumps },
    isConnected,
    failure,
    retry,
    finishWorkout: () => end.run({ ...count, ending: 'finished' }),
  };
}
