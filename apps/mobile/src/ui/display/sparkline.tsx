import { area, curveMonotoneX, line } from 'd3-shape';
import { useId, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from '../theme/theme';

const INSET = 8;

interface SparklineProps {
  /** In ascending order of `x`, which is on a true time scale. */
  points: { x: number; y: number }[];
  height: number;
}

/** Maps the extent of `values` onto 0 to 1. A constant series maps to the middle. */
function createNormalizer(values: number[]): (value: number) => number {
  const min = Math.min(...values);
  const span = Math.max(...values) - min;
  return (value) => (span === 0 ? 0.5 : (value - min) / span);
}

/** A decorative curve for cards. It needs two points, and does not load the chart library. */
export function Sparkline({ points, height }: SparklineProps): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const normalizeX = createNormalizer(points.map(({ x }) => x));
  const normalizeY = createNormalizer(points.map(({ y }) => y));
  const coordinates = points.map(({ x, y }): [number, number] => [
    1 + normalizeX(x) * (width - INSET - 1),
    INSET + (1 - normalizeY(y)) * (height - 2 * INSET),
  ]);
  const [lastX, lastY] = coordinates.at(-1) ?? [];

  return (
    <View
      aria-hidden
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && points.length > 1 && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.glow} stopOpacity={0.35} />
              <Stop offset="1" stopColor={colors.glow} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path
            d={area().y0(height).curve(curveMonotoneX)(coordinates) ?? ''}
            fill={`url(#${gradientId})`}
          />
          <Path
            d={line().curve(curveMonotoneX)(coordinates) ?? ''}
            fill="none"
            stroke={colors.glow}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
          <Circle cx={lastX} cy={lastY} r={INSET} fill={colors.strong} opacity={0.2} />
          <Circle cx={lastX} cy={lastY} r={4} fill={colors.strong} />
        </Svg>
      )}
    </View>
  );
}
