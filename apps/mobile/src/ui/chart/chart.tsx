import type { NumberRange } from '@bht/domain/validation';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Boundary, LoadingState } from '../feedback/boundary';
import { Column } from '../layout/stack';
import { useTheme } from '../theme/theme';
import { GoalLine, TickAxis, ValueAxis } from './chart-axes';
import type { ChartData, ChartPan, ChartTick, PointDescription } from './chart-data';
import {
  createChartLayout,
  listVisiblePoints,
  TICK_LABELS_HEIGHT,
  VALUE_LABELS_WIDTH,
} from './chart-layout';
import { ChartLegend } from './chart-legend';
import { createChartOption } from './chart-option';
import { PointSelector } from './point-selector';
import { useChartCanvas } from './use-chart-canvas';

interface ChartProps extends ChartData {
  /** The chart in words, for screen readers. */
  summary: string;
  /** The most decimals that a label of the value axis may have. */
  decimals: number;
  listTicks: (range: NumberRange) => ChartTick[];
  /** `index` is into `main.points`. */
  describePoint: (index: number) => PointDescription | undefined;
  /** With this, the series should cover one more viewport on each side. */
  pan?: ChartPan;
  height?: number;
}

function Plot({
  decimals,
  listTicks,
  describePoint,
  pan,
  width,
  height,
  ...data
}: ChartProps & { width: number; height: number }): ReactNode {
  const { ChartCanvas } = useChartCanvas() ?? {};
  const theme = useTheme();
  if (!ChartCanvas) return <LoadingState />;

  const layout = createChartLayout(data, {
    width,
    height,
    decimals,
    isPannable: pan !== undefined,
  });
  return (
    <View style={StyleSheet.absoluteFill}>
      <ValueAxis layout={layout} />
      {data.goal && <GoalLine layout={layout} {...data.goal} />}
      <PointSelector
        layout={layout}
        pan={pan}
        points={listVisiblePoints(data.main, data.viewport)}
        describePoint={(point) => describePoint(data.main.points.indexOf(point))}
      >
        <TickAxis
          layout={layout}
          ticks={listTicks(layout.drawnRange)}
          hasGrid={data.graphStyle === 'classic'}
        />
        <View testID="chart-series" style={{ position: 'absolute', left: -layout.overscanWidth }}>
          <ChartCanvas
            option={createChartOption(data, layout, theme)}
            width={width + 2 * layout.overscanWidth}
            height={height}
          />
        </View>
      </PointSelector>
    </View>
  );
}

/** The one chart of the app. It fills the width of its parent. */
export function Chart({ height = 210, ...props }: ChartProps): ReactNode {
  const { main, secondary = [], summary } = props;
  const [width, setWidth] = useState(0);
  return (
    <Column gap={4}>
      <View
        accessible
        role="img"
        aria-label={summary}
        style={{ minHeight: height + TICK_LABELS_HEIGHT }}
        onLayout={(event) =>
          setWidth(Math.floor(event.nativeEvent.layout.width) - VALUE_LABELS_WIDTH)
        }
      >
        <Boundary>{width > 0 && <Plot {...props} width={width} height={height} />}</Boundary>
      </View>
      {secondary.length > 0 && <ChartLegend main={main} secondary={secondary} />}
    </Column>
  );
}
