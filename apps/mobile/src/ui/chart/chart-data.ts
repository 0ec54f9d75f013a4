import type { Settings } from '@bht/domain/profiles';
import type { NumberRange } from '@bht/domain/validation';
import type { Tone } from '../theme/tokens';

export interface ChartPoint {
  x: number;
  /** In display units. Null leaves a gap. */
  y: number | null;
}

export interface PlottedPoint extends ChartPoint {
  y: number;
}

export interface ChartSeries {
  label: string;
  shape: 'line' | 'bar' | 'dots';
  /** In ascending order of `x`. */
  points: ChartPoint[];
  /** Defaults to the inherited tone. */
  tone?: Tone;
}

export interface ChartTick {
  x: number;
  label: string;
}

export interface PointDescription {
  title: string;
  caption: string;
}

export interface ChartData {
  main: ChartSeries;
  /** Drawn behind `main`, and named in a legend. */
  secondary?: ChartSeries[];
  /** The visible range of `x`. */
  viewport: NumberRange;
  graphStyle: Settings['graphStyle'];
  goal?: { y: number; label: string };
  /** The distance in `x` between adjacent bars. Defaults to 1. */
  barInterval?: number;
}

export interface ChartPan {
  /** How far the viewport may move back (`min`) and forward (`max`). */
  limits: NumberRange;
  /** Called when a drag ends, with the whole number by which to move the viewport. */
  onShift: (shift: number) => void;
}
