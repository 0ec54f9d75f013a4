import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../display/icon';
import { useTheme } from '../theme/theme';
import { HEIGHT, RADIUS, type Tone } from '../theme/tokens';
import { Touchable } from './touchable';

const ICON_COLORS = { card: 'ink', tint: 'strong', strong: 'on' } as const;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  fill?: keyof typeof ICON_COLORS;
  tone?: Tone;
  /** The visible diameter. The touch target is never below 44. */
  size?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  fill = 'card',
  tone,
  size = HEIGHT.touchTarget,
  disabled,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme(tone);
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.centered, styles.target]}
    >
      <View style={[styles.centered, { width: size, height: size, backgroundColor: colors[fill] }]}>
        <Icon icon={icon} color={ICON_COLORS[fill]} tone={tone} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  target: { minWidth: HEIGHT.touchTarget, minHeight: HEIGHT.touchTarget },
});
