import type { BodyMeasurement } from './body-record';
import { computeComposition } from './composition';
import type { Metrics } from './metrics';

// Soft lean mass is about 93 % of fat-free mass, and skeletal muscle about half.
const MIN_SOFT_LEAN_SHARE = 0.75;

/** Makers call both quantities "muscle". Moves a value that must be skeletal muscle to those keys. */
export function relabelSkeletalMuscle(measurement: BodyMeasurement): Metrics {
  const { muscleKg, fatFreeKg } = computeComposition(measurement, { category: 'adult' });
  const { metrics } = measurement;
  if (!muscleKg || !fatFreeKg || muscleKg.value >= fatFreeKg.value * MIN_SOFT_LEAN_SHARE)
    return metrics;

  const { muscleKg: skeletalMuscleKg, musclePct: skeletalMusclePct, ...otherMetrics } = metrics;
  return { skeletalMuscleKg, skeletalMusclePct, ...otherMetrics };
}
