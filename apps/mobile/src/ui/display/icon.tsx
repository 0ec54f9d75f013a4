import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/theme';
import { RADIUS, type Tone } from '../theme/tokens';
import type { TextColor } from './text';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: TextColor;
  tone?: Tone;
}

/** Memoized, because an SVG is costly to render again each time its row changes. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'ink',
  tone,
}: IconProps): ReactNode {
  const { colors } = useTheme(tone);
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
});

interface IconBadgeProps extends Omit<IconProps, 'color'> {
  fill?: 'tint' | 'strong';
  shape?: 'circle' | 'square';
}

export function IconBadge({
  icon,
  tone,
  size = 40,
  fill = 'tint',
  shape = 'square',
}: IconBadgeProps): ReactNode {
  const { colors } = useTheme(tone);
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: shape === 'circle' ? RADIUS.full : RADIUS.icon,
        backgroundColor: colors[fill],
      }}
    >
      <Icon
        icon={icon}
        tone={tone}
        size={Math.round(size * 0.52)}
        color={fill === 'tint' ? 'strong' : 'on'}
      />
    </View>
  );
}
