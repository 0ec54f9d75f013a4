import { countDaysIn } from '@bht/domain/time';
import { PERIOD_DAY_COUNTS, toAxisRange, type TrendPoint } from '@bht/domain/trends';
import { formatQuantity, type DisplayUnit } from '@bht/domain/units';
import { compact } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useSettings, useToday } from '../../data';
import { formatDayRange, useWindowLayout } from '../../ui';
import { Chart } from '../../ui/chart/chart';
import type { ChartPoint, ChartSeries } from '../../ui/chart/chart-data';
import { listDayTicks } from '../../ui/chart/time-axis';
import type { TrendMetric } from '../trend-metric';
import { formatPointCaption } from './format-trend';
import { t } from './strings';
import { listPointsInView, type TrendSeries } from './trend-series';
import type { TrendView } from './use-trend-view';

interface TrendChartProps {
  metric: TrendMetric;
  series: TrendSeries;
  view: TrendView;
  unit: DisplayUnit;
  /** In stored units. */
  goal: number | undefined;
}

export function TrendChart({ metric, series, view, unit, goal }: TrendChartProps): ReactNode {
  const today = useToday();
  const { graphStyle } = useSettings();
  const { isTwoPane } = useWindowLayout();
  const { factor = 1 } = unit;
  const toChartPoints = (points: TrendPoint[] = []): ChartPoint[] =>
    points.map(({ x, value }) => ({ x, y: value && value / factor }));
  const secondary = compact<ChartSeries | undefined>([
    ...(metric.secondary ?? []).map((part, index) => ({
      ...part,
      points: toChartPoints(series.secondary[index]),
    })),
    series.records && { label: t('records'), shape: 'dots', points: toChartPoints(series.records) },
    series.smoothed && {
      label: t('smoothed'),
      shape: 'line',
      tone: 'exercise',
      points: toChartPoints(series.smoothed),
    },
  ]);

  return (
    <Chart
      summary={t('summary', {
        metric: metric.label,
        style: t(`style.${graphStyle}`),
        range: formatDayRange(view.range, today),
        count: listPointsInView(series.main, view).length,
      })}
      main={{
        label: view.period ? t('average') : metric.label,
        shape: metric.shape,
        points: toChartPoints(series.main),
      }}
      secondary={secondary}
      goal={
        goal === undefined
          ? undefined
          : { y: goal / factor, label: t('goal', { value: formatQuantity(goal, unit) }) }
      }
      viewport={toAxisRange(view.range)}
      graphStyle={graphStyle}
      decimals={unit.decimals}
      barInterval={PERIOD_DAY_COUNTS[view.period ?? 'day']}
      height={isTwoPane ? 260 : undefined}
      pan={{ limits: view.shiftLimits, onShift: view.shiftBy }}
      listTicks={(range) => listDayTicks(range, countDaysIn(view.range))}
      describePoint={(index) => {
        const point = series.main[index];
        if (!point || point.value === null) return undefined;
        return {
          title: formatQuantity(point.value, unit),
          caption: formatPointCaption(point, today, view.period !== null),
        };
      }}
    />
  );
}
