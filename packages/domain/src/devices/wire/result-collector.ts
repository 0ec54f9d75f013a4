import type { DriverEffect } from '../driver';
import type { ScaleValues } from '../reading';
import { CLOCK_TOLERANCE_MS, isBelievableTime } from '../stored-reading';
import { reportLive, reportStored } from './effects';

interface ResultCollector {
  /** Merges `part` into the result named `key`. `isComplete` says that no other part will follow. */
  addPart(key: string, part: Partial<ScaleValues>, isComplete: boolean): DriverEffect[];
  /** Reports every incomplete result as it stands. */
  flushResults(): DriverEffect[];
}

/** For a scale that sends live and stored results in the same frames, told apart only by time. */
export function createResultCollector(nowMs: number): ResultCollector {
  const incompleteResults = new Map<string, Partial<ScaleValues>>();

  function reportResult(result: Partial<ScaleValues>, isComplete: boolean): DriverEffect[] {
    const { weightKg, deviceTimeMs = nowMs } = result;
    if (weightKg === undefined) return [];
    const isStored =
      isBelievableTime(deviceTimeMs, nowMs) && deviceTimeMs < nowMs - CLOCK_TOLERANCE_MS;
    if (isStored) return isComplete ? reportStored({ ...result, weightKg, deviceTimeMs }) : [];
    return reportLive({ ...result, weightKg, stable: true, awaitsComposition: !isComplete });
  }

  return {
    addPart(key, part, isComplete) {
      const previous = incompleteResults.get(key);
      const result = { ...previous, ...part, metrics: { ...previous?.metrics, ...part.metrics } };
      if (isComplete) incompleteResults.delete(key);
      else incompleteResults.set(key, result);
      return reportResult(result, isComplete);
    },
    flushResults() {
      const results = [...incompleteResults.values()];
      incompleteResults.clear();
      return results.flatMap((result) => reportResult(result, true));
    },
  };
}
