import type { BarSeriesOption, LineSeriesOption } from 'echarts/charts';
import type { GridComponentOption } from 'echarts/components';
import type { ComposeOption } from 'echarts/core';
import { clamp } from 'es-toolkit/math';
import type { Theme } from '../theme/theme';
import type { ChartData, ChartSeries } from './chart-data';
import { listVisiblePoints, PLOT_INSET, type ChartLayout } from './chart-layout';

export type ChartOption = ComposeOption<BarSeriesOption | LineSeriesOption | GridComponentOption>;

type Palette = Pick<Theme, 'colors' | 'tones'>;

// Each marker or bar is a native view. Above this count they would also overlap.
const MAX_MARKER_COUNT = 200;
const MAX_BAR_WIDTH = 32;
const FAINT_ALPHA = '55';

function createLineOption(
  series: ChartSeries,
  data: ChartData,
  { colors, tones }: Palette,
): LineSeriesOption {
  const { strong, glow } = series.tone ? tones[series.tone] : colors;
  const { points } = series;
  const isClassic = data.graphStyle === 'classic';
  const isSparse = points.length <= MAX_MARKER_COUNT;
  // ECharts keeps a smooth curve's control points between adjacent values, so it cannot overshoot.
  const line = {
    type: 'line',
    sampling: 'lttb',
    smooth: isClassic ? false : 0.4,
    symbol: 'circle',
  } as const;

  if (series.shape === 'dots') {
    const lineStyle = { color: glow, width: 1, opacity: isSparse ? 0 : 0.45 };
    return {
      ...line,
      smooth: false,
      showSymbol: isSparse,
      symbolSize: 4,
      itemStyle: { color: glow, opacity: 0.6 },
      lineStyle,
    };
  }
  if (series !== data.main)
    return { ...line, showSymbol: false, lineStyle: { color: glow, width: 1.5 } };

  // A point between two gaps has no line, so it needs a marker in any style.
  const isIsolated = (index: number): boolean =>
    (points[index - 1]?.y ?? points[index + 1]?.y ?? null) === null;
  const marksEveryPoint =
    isSparse && (isClassic || listVisiblePoints(series, data.viewport).length <= 14);
  return {
    ...line,
    sampling: points.some(({ y }) => y === null) ? 'none' : 'lttb',
    symbol: (_value, { dataIndex }) =>
      marksEveryPoint || isIsolated(dataIndex) ? 'circle' : 'none',
    symbolSize: isClassic ? 7 : 6,
    itemStyle: isClassic
      ? { color: colors.card, borderColor: strong, borderWidth: 2 }
      : { color: strong },
    lineStyle: { color: strong, width: isSparse ? 2.5 : 1.25, join: 'round' },
    areaStyle: isClassic
      ? undefined
      : {
          color: {
            type: 'linear',
            x: 0,
            y: 0,
            x2: 0,
            y2: 1,
            colorStops: [
              { offset: 0, color: glow + FAINT_ALPHA },
              { offset: 1, color: `${glow}08` },
            ],
          },
        },
  };
}

function createBarOption(
  series: ChartSeries,
  data: ChartData,
  layout: ChartLayout,
  { colors, tones }: Palette,
): BarSeriesOption {
  const { strong, glow } = series.tone ? tones[series.tone] : colors;
  const isClassic = data.graphStyle === 'classic';
  const mainColor = isClassic ? strong : glow;
  return {
    type: 'bar',
    large: true,
    largeThreshold: MAX_MARKER_COUNT,
    progressive: 0,
    barGap: '-100%',
    barWidth: clamp(0.7 * (data.barInterval ?? 1) * layout.pixelsPerUnit, 1, MAX_BAR_WIDTH),
    itemStyle: {
      color: series === data.main ? mainColor : glow + FAINT_ALPHA,
      borderRadius: isClassic ? 0 : 4,
    },
  };
}

/** The series only. Labels are native text, which follows the system's font size. */
export function createChartOption(
  data: ChartData,
  layout: ChartLayout,
  palette: Palette,
): ChartOption {
  const { main, secondary = [] } = data;
  const { min, max } = layout.valueAxis;
  return {
    animation: false,
    grid: { left: 0, right: 0, top: PLOT_INSET, bottom: PLOT_INSET, outerBoundsMode: 'none' },
    xAxis: { type: 'value', show: false, containShape: false, ...layout.drawnRange },
    yAxis: { type: 'value', show: false, min, max },
    series: [...secondary, main].map((series, index) => ({
      ...(series.shape === 'bar'
        ? createBarOption(series, data, layout, palette)
        : createLineOption(series, data, palette)),
      z: index,
      silent: true,
      data: series.points.map(({ x, y }) => [x, y]),
    })),
  };
}
