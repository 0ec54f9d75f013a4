import type { RopeGoal } from '@bht/domain/devices';
import { getRopeProgress, type RopeCount } from '@bht/domain/exercise';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../../data';
import { useRope } from '../../devices';
import { useNowMs } from '../use-now';

export interface RopeResult extends RopeCount {
  ending: 'finished' | 'targetReached' | 'dropped' | 'interrupted';
}

interface RopeWorkout extends Pick<
  ReturnType<typeof useRope>,
  'isConnected' | 'failure' | 'retry'
> {
  count: RopeCount;
}

export interface RopeListeners {
  /** Called after each jump that the rope reports. */
  onCount: (count: RopeCount) => void;
  /** Called at the target, or when the link drops after the first jump. */
  onEnd: (result: RopeResult) => void;
}

export function useRopeWorkout(goal: RopeGoal, { onCount, onEnd }: RopeListeners): RopeWorkout {
  const { haptics } = useServices();
  const { jumps, durationSec, firstJumpMs, isConnected, failure, retry } = useRope(goal);
  const nowMs = useNowMs();
  const elapsedSec = Math.max(0, Math.floor((nowMs - (firstJumpMs ?? nowMs)) / 1000));
  // The app can be suspended past the end of a timer, at which the rope has stopped counting.
  const phoneTimedSec = goal.mode === 'timer' ? Math.min(elapsedSec, goal.target) : elapsedSec;
  const count = { jumps, durationSec: Math.round(durationSec ?? phoneTimedSec) };
  const isTargetReached = getRopeProgress(goal, count) >= 1;
  const hasEnded = isTargetReached || (failure !== undefined && jumps > 0);

  const reportCount = useEffectEvent(() => onCount(count));
  useEffect(() => {
    if (jumps > 0) reportCount();
  }, [jumps]);

  const handleEnd = useEffectEvent(() => {
    if (isTargetReached) haptics.playSuccess();
    onEnd({ ...count, ending: isTargetReached ? 'targetReached' : 'dropped' });
  });
  useEffect(() => {
    if (hasEnded) handleEnd();
  }, [hasEnded]);

  return { count, isConnected, failure, retry };
}
