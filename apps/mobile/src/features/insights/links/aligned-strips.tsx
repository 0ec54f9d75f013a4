import { REVIEWED_SERIES, type DailyRecords, type ReviewedSeries } from '@bht/domain/insights';
import type { DisplayUnits } from '@bht/domain/profiles';
import { DAYS_PER_WEEK, type Day } from '@bht/domain/time';
import { formatQuantity } from '@bht/domain/units';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Column, formatDay, Row, Text, ToneContext } from '../../../ui';
import { getSeriesUnit, SERIES_STYLES } from '../series-display';
import { t } from '../strings';
import { STRIP_HEIGHT, StripPlot } from './strip-plot';

const LABEL_WIDTH = 64;

function describeStrip(series: ReviewedSeries, values: number[], units: DisplayUnits): string {
  if (values.length === 0) return t('stripEmpty', { label: t(series) });
  const unit = getSeriesUnit(series, units);
  return t('stripSummary', {
    label: t(series),
    count: values.length,
    min: formatQuantity(Math.min(...values), unit),
    max: formatQuantity(Math.max(...values), unit),
  });
}

function DayAxis({ days }: { days: Day[] }): ReactNode {
  const isWeek = days.length <= DAYS_PER_WEEK;
  const labelledDays = days.filter(
    (_, index) => isWeek || index === 0 || index === days.length - 1,
  );
  return (
    <Row justify={isWeek ? 'space-around' : 'space-between'} style={{ marginLeft: LABEL_WIDTH }}>
      {labelledDays.map((day) => (
        <Text
          key={day}
          variant="micro"
          color="muted"
          align="center"
          grow={isWeek}
          maxFontSizeMultiplier={1.1}
        >
          {formatDay(day, isWeek ? 'EEE' : 'd MMM')}
        </Text>
      ))}
    </Row>
  );
}

interface AlignedStripsProps {
  records: DailyRecords;
  days: Day[];
  units: DisplayUnits;
}

export function AlignedStrips({ records, days, units }: AlignedStripsProps): ReactNode {
  const [plotWidth, setPlotWidth] = useState(0);
  return (
    <Column
      gap={8}
      onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width - LABEL_WIDTH)}
    >
      {REVIEWED_SERIES.map((series) => (
        <ToneContext key={series} value={SERIES_STYLES[series].tone}>
          <Row
            accessible
            role="img"
            aria-label={describeStrip(series, [...records[series].values()], units)}
            style={{ height: STRIP_HEIGHT }}
          >
            <View style={{ width: LABEL_WIDTH }}>
              <Text variant="smallLabel" color="strong" maxFontSizeMultiplier={1.2}>
                {t(series)}
              </Text>
            </View>
            {plotWidth > 0 && (
              <StripPlot
                width={plotWidth}
                shape={SERIES_STYLES[series].shape}
                values={days.map((day) => records[series].get(day))}
              />
            )}
          </Row>
        </ToneContext>
      ))}
      <DayAxis days={days} />
    </Column>
  );
}
