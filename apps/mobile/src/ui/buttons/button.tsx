import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from '../display/icon';
import { Text } from '../display/text';
import { useTheme } from '../theme/theme';
import { HEIGHT, RADIUS, type Tone } from '../theme/tokens';
import { Touchable } from './touchable';

// Two full-size buttons must fit side by side in a footer.
const MAX_FONT_SCALE = 1.5;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one `strong` button. */
  variant?: 'strong' | 'tint' | 'outline' | 'plain';
  tone?: Tone;
  icon?: LucideIcon;
  compact?: boolean;
  /** Fills the remaining width of a Row. */
  grow?: boolean;
  disabled?: boolean;
  /** For network calls. Local saves are instant and show no spinner. */
  busy?: boolean;
  accessibleName?: string;
}

export function Button({
  label,
  onPress,
  variant = 'strong',
  tone,
  icon,
  compact,
  grow,
  disabled,
  busy,
  accessibleName,
}: ButtonProps): ReactNode {
  const { colors } = useTheme(tone);
  const color = variant === 'strong' ? 'on' : 'strong';
  const variantStyles = {
    strong: { backgroundColor: colors.strong },
    tint: { backgroundColor: colors.tint },
    outline: { borderWidth: 1, borderColor: colors.line },
    plain: undefined,
  };
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[
        styles.button,
        compact && styles.compact,
        grow && styles.grow,
        variantStyles[variant],
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} size={compact ? 16 : 20} color={color} tone={tone} />
      )}
      <Text
        variant={compact ? 'label' : 'row'}
        color={color}
        tone={tone}
        align="center"
        maxFontSizeMultiplier={compact ? undefined : MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    flexShrink: 1,
    minHeight: HEIGHT.button,
    paddingHorizontal: 20,
    paddingVertical: 6,
    borderRadius: RADIUS.full,
  },
  compact: { gap: 6, minHeight: HEIGHT.touchTarget, paddingHorizontal: 14 },
  grow: { flexGrow: 1, flexBasis: 0, minWidth: 104 },
});
