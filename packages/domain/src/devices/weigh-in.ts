import { round } from 'es-toolkit/math';
import {
  IMPEDANCE_RANGE_OHM,
  METRIC_KEYS,
  METRICS,
  type BodyMeasurement,
  type Metrics,
} from '../body';
import { isInRange, WEIGHT_RANGE_KG } from '../validation';
import type { WeightDivisor } from './device';
import type { ScaleReading, ScaleValues } from './reading';

/** Impedance follows the final weight by 2 to 12 seconds, and never arrives through socks. */
export const COMPOSITION_TIMEOUT_MS = 13_000;

export type WeighIn =
  | { phase: 'waiting' }
  | { phase: 'settling'; weightKg: number }
  | { phase: 'analyzing' | 'complete'; measurement: BodyMeasurement; reading: ScaleReading }
  | { phase: 'dropped' };

export const INITIAL_WEIGH_IN: WeighIn = { phase: 'waiting' };

/** Drops each value that is outside its range, so that one bad field cannot lose the weight. */
export function toMeasurement({
  weightKg,
  impedanceOhm = 0,
  isImpedanceUntrusted,
  metrics = {},
}: ScaleValues): BodyMeasurement {
  const validMetrics: Metrics = {};
  for (const key of METRIC_KEYS) {
    const value = metrics[key];
    if (value !== undefined && isInRange(value, METRICS[key].range))
      validMetrics[key] = round(value, 3);
  }
  const hasImpedance = !isImpedanceUntrusted && isInRange(impedanceOhm, IMPEDANCE_RANGE_OHM);
  return {
    weightKg: round(weightKg, 3),
    impedanceOhm: hasImpedance ? round(impedanceOhm, 1) : undefined,
    metrics: validMetrics,
  };
}

/** Corrects a reading that has `isDivisorAssumed`, once the owner has confirmed the divisor. */
export function applyDivisor(reading: ScaleReading, divisor: WeightDivisor): ScaleReading {
  const correctMass = (massKg: number): number => (massKg * 10) / divisor;
  // The scale reports protein as a percentage, which the driver converted with the assumed weight.
  const proteinKg = reading.metrics?.proteinKg;
  return {
    ...reading,
    weightKg: correctMass(reading.weightKg),
    metrics: { ...reading.metrics, proteinKg: proteinKg && correctMass(proteinKg) },
    isDivisorAssumed: false,
  };
}

/** Ends the weigh-in on a disconnect or timeout. A weight that had not settled is discarded. */
export function endWeighIn(weighIn: WeighIn): WeighIn {
  return 'measurement' in weighIn ? { ...weighIn, phase: 'complete' } : { phase: 'dropped' };
}

export function advanceWeighIn(weighIn: WeighIn, reading: ScaleReading): WeighIn {
  if (weighIn.phase === 'complete' || weighIn.phase === 'dropped') return weighIn;
  // A broadcast scale keeps advertising the previous person's result.
  if (weighIn.phase === 'waiting' && reading.steppedOff) return weighIn;
  if (!isInRange(reading.weightKg, WEIGHT_RANGE_KG)) return weighIn;

  if (reading.stable) {
    return {
      phase: reading.awaitsComposition ? 'analyzing' : 'complete',
      measurement: toMeasurement(reading),
      reading,
    };
  }
  // An unstable weight after the final one means that the person is stepping off.
  if (weighIn.phase === 'analyzing' || reading.steppedOff) return endWeighIn(weighIn);
  return { phase: 'settling', weightKg: reading.weightKg };
}
