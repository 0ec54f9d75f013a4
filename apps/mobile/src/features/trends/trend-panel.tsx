import type { Profile } from '@bht/domain/profiles';
import type { DayRange } from '@bht/domain/time';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import type { ReactNode } from 'react';
import { Card, CARD_GAP, Column, EmptyState, ListCard, ToneContext } from '../../ui';
import { useUnits } from '../profiles';
import type { TrendMetric } from '../trend-metric';
import { DisplayControls } from './display-controls';
import { PeriodFigures } from './period-figures';
import { useHistoryRange, useTrendSamples } from './queries';
import { RangeStepper, SpanPicker } from './range-controls';
import { t } from './strings';
import { TrendChart } from './trend-chart';
import { TrendHeadline } from './trend-headline';
import { createTrendSeries, listPointsInView } from './trend-series';
import { TrendTableRow } from './trend-table';
import { useTrendView } from './use-trend-view';

interface TrendPanelProps {
  /** It need not be one of a feature's `trendMetrics`. */
  metric: TrendMetric;
  profile: Profile;
}

function TrendGraph({
  metric,
  profile,
  history,
}: TrendPanelProps & { history: DayRange }): ReactNode {
  const unit = metric.getUnit(useUnits(profile));
  const view = useTrendView(history);
  const samples = useTrendSamples(metric, profile, view.range);
  const series = createTrendSeries(metric, samples, view);
  const visibleSamples = samples.main.filter(
    ({ day }) => day >= view.range.from && day <= view.range.to,
  );
  return (
    <Column gap={CARD_GAP}>
      <SpanPicker view={view} />
      <Card>
        <TrendHeadline series={series} view={view} unit={unit} />
        <TrendChart
          metric={metric}
          series={series}
          view={view}
          unit={unit}
          goal={metric.getGoal?.(profile)}
        />
        <RangeStepper view={view} />
      </Card>
      <DisplayControls view={view} />
      {visibleSamples.length > 0 && (
        <ListCard>
          <PeriodFigures samples={visibleSamples} unit={unit} />
          <TrendTableRow
            metric={metric}
            points={listPointsInView(series.main, view)}
            view={view}
            unit={unit}
            recordCount={visibleSamples.length}
          />
        </ListCard>
      )}
    </Column>
  );
}

/** The pannable graph of one metric, with its range and display controls, figures and table. */
export function TrendPanel({ metric, profile }: TrendPanelProps): ReactNode {
  const history = useHistoryRange(metric, profile.id);
  return (
    <ToneContext value={metric.tone}>
      {history ? (
        <TrendGraph key={profile.id} metric={metric} profile={profile} history={history} />
      ) : (
        <EmptyState icon={ChartSpline} title={t('emptyTitle')} message={t('emptyMessage')} />
      )}
    </ToneContext>
  );
}
