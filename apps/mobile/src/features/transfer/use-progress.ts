import type { ProgressListener } from '@bht/domain/scheduling';
import { round } from 'es-toolkit/math';
import { useState } from 'react';

/** Rounds to whole percents, so a long task causes at most a hundred renders. */
export function useProgress(): { fraction: number; onProgress: ProgressListener } {
  const [fraction, setFraction] = useState(0);
  return { fraction, onProgress: (value) => setFraction(round(value, 2)) };
}
