import { splitQuantity, type DisplayUnit } from '@bht/domain/units';
import { range } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { Column, Text, useTheme } from '../../../ui';
import { t } from '../strings';

const SIZE = 288;
const CENTER = SIZE / 2;
const TICK_COUNT = 61;
const SWEEP_DEGREES = 270;
const DIAL_STEP_KG = 100;

export function WeightDial({
  weightKg,
  unit,
}: {
  weightKg: number | undefined;
  unit: DisplayUnit;
}): ReactNode {
  const { colors, tones } = useTheme();
  const parts = splitQuantity(weightKg ?? 0, unit);
  const fullScaleKg = Math.ceil((weightKg ?? 1) / DIAL_STEP_KG) * DIAL_STEP_KG;
  const needleIndex = Math.round(((weightKg ?? 0) / fullScaleKg) * (TICK_COUNT - 1));

  return (
    <Column align="center" justify="center" style={{ width: SIZE, height: SIZE }}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill} aria-hidden>
        <Circle cx={CENTER} cy={CENTER} r={CENTER - 38} fill={colors.tint} opacity={0.5} />
        {range(TICK_COUNT).map((index) => {
          const isNeedle = index === needleIndex;
          const tickLength = index % 5 === 0 ? 20 : 13;
          return (
            <Line
              key={index}
              x1={CENTER}
              x2={CENTER}
              y1={4}
              y2={4 + (isNeedle ? 30 : tickLength)}
              stroke={isNeedle ? tones.habit.glow : colors.glow}
              strokeWidth={isNeedle ? 5 : 2.5}
              strokeLinecap="round"
              opacity={index > needleIndex ? 0.3 : 1}
              transform={`rotate(${(index / (TICK_COUNT - 1) - 0.5) * SWEEP_DEGREES} ${CENTER} ${CENTER})`}
            />
          );
        })}
      </Svg>
      <Text color="muted">{t('live')}</Text>
      <Text
        variant={parts.length > 1 ? 'display' : 'live'}
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {weightKg === undefined ? '– –' : parts.map(({ text }) => text).join(' : ')}
      </Text>
      <Text variant="heading" color="muted">
        {parts.map(({ symbol }) => symbol).join(' : ')}
      </Text>
    </Column>
  );
}
