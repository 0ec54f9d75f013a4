import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Column } from '../layout/stack';
import { useTheme } from '../theme/theme';

interface ProgressRingProps {
  fraction: number;
  /** The accessible name, which stands for `children` too. */
  label: string;
  size: number;
  strokeWidth: number;
  trackColor: string;
  fillColor?: string;
  /** Centered inside the ring. */
  children: ReactNode;
}

export function ProgressRing({
  fraction,
  label,
  size,
  strokeWidth,
  trackColor,
  fillColor = 'none',
  children,
}: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const center = size / 2;
  const ring = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth };
  const circumference = 2 * Math.PI * ring.r;
  return (
    <Column
      accessible
      role="img"
      aria-label={label}
      align="center"
      justify="center"
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...ring} fill={fillColor} stroke={trackColor} />
        {fraction > 0 && (
          <Circle
            {...ring}
            fill="none"
            stroke={colors.glow}
            strokeLinecap="round"
            strokeDasharray={[Math.min(fraction, 1) * circumference, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {children}
    </Column>
  );
}
