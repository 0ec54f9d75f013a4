import { isInRange } from '@bht/domain/validation';
import { clamp } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Text } from '../display/text';
import { useTheme } from '../theme/theme';
import type { ChartTick } from './chart-data';
import {
  PLOT_INSET,
  toPixelX,
  toPixelY,
  VALUE_LABELS_WIDTH,
  type ChartLayout,
} from './chart-layout';

const TICK_WIDTH = 64;
const CHARACTER_WIDTH = 6.5;
const LABEL_HEIGHT = 18;
const LABEL_PROPS = {
  variant: 'micro',
  color: 'muted',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.2,
} as const;

export function ValueAxis({ layout }: { layout: ChartLayout }): ReactNode {
  const { colors } = useTheme();
  const { ticks, decimals } = layout.valueAxis;
  return ticks.map((tick) => (
    <View key={tick} style={[styles.valueTick, { top: toPixelY(layout, tick) - LABEL_HEIGHT / 2 }]}>
      <View
        style={[styles.valueLine, { backgroundColor: tick === 0 ? colors.muted : colors.line }]}
      />
      <Text {...LABEL_PROPS} adjustsFontSizeToFit align="right" style={styles.valueLabel}>
        {tick.toFixed(decimals)}
      </Text>
    </View>
  ));
}

/** Moves a label that an edge of the plot would cut wholly inside or outside it. */
function getLabelOffset(pixelX: number, label: string, plotWidth: number): number {
  const halfWidth = (label.length * CHARACTER_WIDTH) / 2;
  const inwards = pixelX < plotWidth / 2 ? 1 : -1;
  const depth = Math.min(pixelX, plotWidth - pixelX);
  if (Math.abs(depth) >= halfWidth) return 0;
  return inwards * ((depth > halfWidth / 2 ? halfWidth : -halfWidth) - depth);
}

export function TickAxis({
  layout,
  ticks,
  hasGrid,
}: {
  layout: ChartLayout;
  ticks: ChartTick[];
  hasGrid: boolean;
}): ReactNode {
  const { colors } = useTheme();
  const lineStyle = [
    styles.tickLine,
    { height: layout.height - 2 * PLOT_INSET },
    hasGrid && { backgroundColor: colors.line },
  ];
  return ticks.map(({ x, label }) => {
    const pixelX = toPixelX(layout, x);
    const translateX = getLabelOffset(pixelX, label, layout.width);
    return (
      <View key={x} style={[styles.tick, { left: pixelX - TICK_WIDTH / 2 }]}>
        <View style={lineStyle} />
        <Text {...LABEL_PROPS} style={{ transform: [{ translateX }] }}>
          {label}
        </Text>
      </View>
    );
  });
}

/** A goal beyond the value axis gets no line, only its label with an arrow. */
export function GoalLine({
  layout,
  y,
  label,
}: {
  layout: ChartLayout;
  y: number;
  label: string;
}): ReactNode {
  const { colors } = useTheme();
  const { valueAxis, width } = layout;
  const top = toPixelY(layout, clamp(y, valueAxis.min, valueAxis.max));
  const isVisible = isInRange(y, valueAxis);
  const arrow = y < valueAxis.min ? '↓' : '↑';
  return (
    <>
      {isVisible && (
        <Svg width={width} height={2} style={[styles.goal, { top: top - 1 }]}>
          <Line
            x1={0}
            x2={width}
            y1={1}
            y2={1}
            stroke={colors.strong}
            strokeWidth={1.5}
            strokeDasharray="4 4"
          />
        </Svg>
      )}
      <Text
        {...LABEL_PROPS}
        color="strong"
        style={[styles.goal, { top: top < LABEL_HEIGHT ? top + 2 : top - LABEL_HEIGHT }]}
      >
        {isVisible ? label : `${arrow} ${label}`}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  valueTick: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: LABEL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  valueLine: { flex: 1, height: StyleSheet.hairlineWidth },
  valueLabel: { width: VALUE_LABELS_WIDTH },
  tick: { position: 'absolute', width: TICK_WIDTH, alignItems: 'center' },
  tickLine: { width: StyleSheet.hairlineWidth, marginVertical: PLOT_INSET },
  goal: { position: 'absolute', left: 0 },
});
