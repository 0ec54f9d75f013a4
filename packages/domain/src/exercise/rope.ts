import type { RopeGoal } from '../devices/reading';
import { COMPENDIUM_METS } from './catalog/compendium-mets';
import { SEC_PER_MINUTE } from './totals';

export const JUMP_ROPE_ID = 'jump-rope';

const MODERATE_PACE = { min: 100, max: 120 };

export interface RopeCount {
  jumps: number;
  durationSec: number;
}

export function getJumpsPerMinute({ jumps, durationSec }: RopeCount): number {
  return durationSec > 0 ? (jumps * SEC_PER_MINUTE) / durationSec : 0;
}

/** The MET to store. For the jump rope it depends on the pace, if that is known. */
export function resolveMet(entry: {
  defId: string;
  met: number;
  jumps?: number | null;
  durationSec?: number | null;
}): number {
  const { defId, met, jumps, durationSec } = entry;
  if (defId !== JUMP_ROPE_ID) return met;
  if (!jumps || !durationSec) return COMPENDIUM_METS['02068'];
  const pace = getJumpsPerMinute({ jumps, durationSec });
  if (pace < MODERATE_PACE.min) return COMPENDIUM_METS['15552'];
  return COMPENDIUM_METS[pace <= MODERATE_PACE.max ? '15551' : '15550'];
}

/** The fraction of the target that is reached. A free workout has no target, and stays at 0. */
export function getRopeProgress(goal: RopeGoal, { jumps, durationSec }: RopeCount): number {
  if (goal.mode === 'free') return 0;
  return (goal.mode === 'countdown' ? jumps : durationSec) / goal.target;
}
