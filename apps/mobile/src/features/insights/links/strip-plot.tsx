import { curveMonotoneX, line } from 'd3-shape';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../ui';

export const STRIP_HEIGHT = 36;
const INSET = 4;
const MAX_BAR_WIDTH = 18;

interface StripPlotProps {
  /** One per day. Undefined leaves a gap. */
  values: (number | undefined)[];
  shape: 'line' | 'bar';
  width: number;
}

/** Plain SVG, because Home must not load the chart library. */
export function StripPlot({ values, shape, width }: StripPlotProps): ReactNode {
  const { colors } = useTheme();
  const known = values.filter((value) => value !== undefined);
  const min = shape === 'bar' ? 0 : Math.min(...known);
  const span = Math.max(...known) - min;
  const slotWidth = width / values.length;
  const toX = (index: number): number => (index + 0.5) * slotWidth;
  const toY = (value: number): number =>
    INSET + (span === 0 ? 0.5 : 1 - (value - min) / span) * (STRIP_HEIGHT - 2 * INSET);
  // A mark is a short stroke: vertical for a bar, and of zero length with a round cap for a dot.
  const drawMarks = (stroke: string): string =>
    values
      .map((value, index) => (value === undefined ? '' : `M${toX(index)} ${toY(value)}${stroke}`))
      .join('');
  const drawCurve = line<number | undefined>(
    (_, index) => toX(index),
    (value = 0) => toY(value),
  )
    .defined((value) => value !== undefined)
    .curve(curveMonotoneX);

  return (
    <Svg width={width} height={STRIP_HEIGHT}>
      <Path d={`M0 ${STRIP_HEIGHT - 0.5}H${width}`} stroke={colors.line} />
      {shape === 'bar' ? (
        <Path
          d={drawMarks(`V${STRIP_HEIGHT}`)}
          stroke={colors.glow}
          strokeWidth={Math.min(slotWidth * 0.65, MAX_BAR_WIDTH)}
        />
      ) : (
        <>
          <Path d={drawCurve(values) ?? ''} fill="none" stroke={colors.glow} strokeWidth={2} />
          <Path
            d={drawMarks('h0.01')}
            stroke={colors.strong}
            strokeWidth={Math.min(slotWidth * 0.7, 7)}
            strokeLinecap="round"
          />
        </>
      )}
    </Svg>
  );
}
