import { clamp } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/theme';
import { RADIUS } from '../theme/tokens';

export function ProgressBar({ fraction, label }: { fraction: number; label: string }): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ alignSelf: 'stretch', borderRadius: RADIUS.full, backgroundColor: colors.tint }}
    >
      <View
        style={{
          width: `${percent}%`,
          height: 8,
          borderRadius: RADIUS.full,
          backgroundColor: colors.glow,
        }}
      />
    </View>
  );
}
