import { clamp } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Column, Text, useTheme } from '../../../ui';
import { t } from '../strings';

const SIZE = 272;
const STROKE_WIDTH = 14;
const CENTER = SIZE / 2;
const RING = { cx: CENTER, cy: CENTER, r: CENTER - STROKE_WIDTH / 2, strokeWidth: STROKE_WIDTH };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function RopeDial({ jumps, fraction }: { jumps: number; fraction: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Column
      accessible
      role="img"
      aria-label={t('jumpCount', { count: jumps })}
      align="center"
      justify="center"
      style={{ width: SIZE, height: SIZE }}
    >
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...RING} fill={colors.card} stroke={colors.sunk} />
        <Circle
          {...RING}
          fill="none"
          stroke={colors.glow}
          strokeLinecap="round"
          strokeDasharray={[clamp(fraction, 0, 1) * CIRCUMFERENCE, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <Text variant="live" style={{ fontVariant: ['tabular-nums'] }}>
        {jumps}
      </Text>
      <Text variant="heading" color="muted">
        {t('jumpsUnit')}
      </Text>
    </Column>
  );
}
