import { useId, type ReactNode } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { HERO_COLORS, HERO_GRADIENT, PALETTES } from '../theme/tokens';

export function AppMark({ size }: { size: number }): ReactNode {
  const gradientId = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={HERO_GRADIENT[0]} />
          <Stop offset="1" stopColor={HERO_GRADIENT[1]} />
        </LinearGradient>
      </Defs>
      <Rect width={96} height={96} rx={24} fill={`url(#${gradientId})`} />
      <Circle cx={48} cy={28} r={10} fill={PALETTES.light.tones.habit.glow} />
      <Path d="M46 78C29 76 19 62 19 42c17 1 27 14 27 36z" fill={HERO_COLORS.ink} />
      <Path d="M50 78c17-2 27-16 27-36-17 1-27 14-27 36z" fill={HERO_COLORS.glow} />
    </Svg>
  );
}
