import { computeBmiPercentile, computeCentileBmi, type Centile } from '@bht/domain/body';
import { getSubject, type Profile } from '@bht/domain/profiles';
import type { Day } from '@bht/domain/time';
import type { NumberRange } from '@bht/domain/validation';
import { uniqBy } from 'es-toolkit/array';
import { clamp, range as listIntegers } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { useSettings, useStoreQuery, useToday } from '../../data';
import { Boundary, Card, formatShortDay, joinCaption, Text, type Tone } from '../../ui';
import { Chart } from '../../ui/chart/chart';
import type { ChartSeries, ChartTick, PointDescription } from '../../ui/chart/chart-data';
import { loadGrowthPoints, type GrowthPoint } from './growth-points';
import { t } from './strings';

const CURVE_STEP_MONTHS = 3;
const MAX_TICK_COUNT = 6;
const CENTILE_TONES: [Centile, Tone][] = [
  [5, 'girth'],
  [50, 'neutral'],
  [85, 'habit'],
  [95, 'mood'],
];

/** Rounded down, so that a BMI just under the 85th centile does not read as 85 beside "Normal". */
function formatPercentile(percentile: number): string {
  return t('percentile', { value: clamp(Math.floor(percentile), 1, 99) });
}

function listCentileCurves({ sex }: Profile, years: NumberRange): ChartSeries[] {
  const agesMonths = listIntegers(years.min * 12, years.max * 12 + 1, CURVE_STEP_MONTHS);
  return CENTILE_TONES.map(([centile, tone]) => ({
    label: t('centile', { centile }),
    shape: 'line',
    tone,
    points: agesMonths.map((ageMonths) => ({
      x: ageMonths / 12,
      y: computeCentileBmi({ sex, ageMonths }, centile) ?? null,
    })),
  }));
}

function listAgeTicks({ min, max }: NumberRange): ChartTick[] {
  return listIntegers(min, max + 1, Math.ceil((max - min) / MAX_TICK_COUNT)).map((age) => ({
    x: age,
    label: t('ageTick', { age }),
  }));
}

function GrowthChart({
  profile,
  day,
  ageYears,
}: {
  profile: Profile;
  day: Day;
  ageYears: number;
}): ReactNode {
  const today = useToday();
  const { graphStyle } = useSettings();
  const points = useStoreQuery({
    key: ['growthPoints', profile, day],
    topics: ['bodyRecord'],
    load: (store) => loadGrowthPoints(store, profile, day),
  });
  const years = {
    min: Math.min(ageYears, ...points.map(({ ageMonths }) => Math.floor(ageMonths / 12))),
    max: ageYears + 1,
  };
  // The margin keeps the labels of the first and last year inside the plot.
  const margin = (years.max - years.min) * 0.06;
  const describePoint = (point: GrowthPoint): PointDescription => ({
    title: formatPercentile(point.percentile),
    caption: joinCaption(
      t('summaryBmi', { value: point.bmi.toFixed(1) }),
      formatShortDay(point.day, today),
    ),
  });
  const yearlyTexts = uniqBy(points.toReversed(), ({ ageMonths }) => Math.floor(ageMonths / 12))
    .map(describePoint)
    .map(({ title, caption }) => `${title}, ${caption}`);
  return (
    <Chart
      summary={[t('growthSummary', { name: profile.name, ...years }), ...yearlyTexts].join('. ')}
      main={{
        label: profile.name,
        shape: 'line',
        points: points.map(({ ageMonths, bmi }) => ({ x: ageMonths / 12, y: bmi })),
      }}
      secondary={listCentileCurves(profile, years)}
      viewport={{ min: years.min - margin, max: years.max + margin }}
      graphStyle={graphStyle}
      decimals={0}
      listTicks={() => listAgeTicks(years)}
      describePoint={(index) => points[index] && describePoint(points[index])}
    />
  );
}

/** A child's BMI percentile and curve. Renders nothing for anyone who has no percentile. */
export function GrowthCard({
  profile,
  day,
  bmi,
}: {
  profile: Profile;
  day: Day;
  bmi: number | undefined;
}): ReactNode {
  const subject = getSubject(profile, day);
  const percentile = bmi && computeBmiPercentile(bmi, subject);
  if (percentile === undefined || subject.ageYears === undefined) return null;
  return (
    <Card role="group" aria-label={t('bmiForAge')} gap={4}>
      <Text variant="smallLabel" color="strong">
        {t('bmiForAge')}
      </Text>
      <Text variant="title">{formatPercentile(percentile)}</Text>
      <Boundary>
        <GrowthChart profile={profile} day={day} ageYears={subject.ageYears} />
      </Boundary>
      <Text variant="caption" color="muted">
        {t('growthNote')}
      </Text>
    </Card>
  );
}
