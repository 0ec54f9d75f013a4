import { createValueAxis, type ValueAxis } from '@bht/domain/trends';
import { isInRange, type NumberRange } from '@bht/domain/validation';
import type { ChartData, ChartSeries, PlottedPoint } from './chart-data';

export const VALUE_LABELS_WIDTH = 38;
export const TICK_LABELS_HEIGHT = 20;
/** Leaves room for a marker at either limit of the value axis. */
export const PLOT_INSET = 10;

// How many times longer the value axis may become to hold what a drag reveals, and the goal.
const MAX_OVERSCAN_STRETCH = 2;
const MAX_GOAL_STRETCH = 2.5;

export interface ChartLayout {
  /** The size of the visible plot. */
  width: number;
  height: number;
  /** A pannable chart also draws one viewport on each side, so that a drag only translates it. */
  overscanWidth: number;
  drawnRange: NumberRange;
  pixelsPerUnit: number;
  valueAxis: ValueAxis;
}

export function listVisiblePoints({ points }: ChartSeries, viewport: NumberRange): PlottedPoint[] {
  return points.filter(
    (point): point is PlottedPoint => point.y !== null && isInRange(point.x, viewport),
  );
}

function fitValueAxis(
  { main, secondary = [], viewport, goal }: ChartData,
  decimals: number,
): ValueAxis {
  const allSeries = [main, ...secondary];
  const visibleValues = allSeries.flatMap((series) =>
    listVisiblePoints(series, viewport).map(({ y }) => y),
  );
  const drawnValues = main.points.flatMap(({ y }) => y ?? []);
  const hasBaseline = drawnValues.length > 0 && allSeries.some(({ shape }) => shape === 'bar');

  function measureAxis(values: number[]): number {
    const { min, max } = createValueAxis(values, decimals);
    return max - min;
  }

  /** Adds `optional` to `values` unless that would flatten the shape that `values` have. */
  function includeIfNear(values: number[], optional: number[], maxStretch: number): number[] {
    const combined = [...values, ...optional];
    const isFlat = values.every((value) => value === values[0]);
    return isFlat || measureAxis(combined) <= measureAxis(values) * maxStretch ? combined : values;
  }

  const required = hasBaseline ? [...visibleValues, 0] : visibleValues;
  const withOverscan = includeIfNear(required, drawnValues, MAX_OVERSCAN_STRETCH);
  return createValueAxis(
    includeIfNear(withOverscan, goal ? [goal.y] : [], MAX_GOAL_STRETCH),
    decimals,
  );
}

export function createChartLayout(
  data: ChartData,
  {
    width,
    height,
    decimals,
    isPannable,
  }: { width: number; height: number; decimals: number; isPannable: boolean },
): ChartLayout {
  const { min, max } = data.viewport;
  const overscan = isPannable ? max - min : 0;
  return {
    width,
    height,
    overscanWidth: isPannable ? width : 0,
    drawnRange: { min: min - overscan, max: max + overscan },
    pixelsPerUnit: width / (max - min),
    valueAxis: fitValueAxis(data, decimals),
  };
}

/** Relative to the left edge of the visible plot. */
export function toPixelX(
  { drawnRange, pixelsPerUnit, overscanWidth }: ChartLayout,
  x: number,
): number {
  return (x - drawnRange.min) * pixelsPerUnit - overscanWidth;
}

export function toPixelY({ valueAxis: { min, max }, height }: ChartLayout, y: number): number {
  return PLOT_INSET + ((max - y) / (max - min)) * (height - 2 * PLOT_INSET);
}
