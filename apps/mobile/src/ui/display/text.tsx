import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../theme/theme';
import { TEXT_STYLES, type Tone } from '../theme/tokens';

export type TextVariant = keyof typeof TEXT_STYLES;
export type TextColor = 'ink' | 'muted' | 'strong' | 'on';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  tone?: Tone;
  align?: 'center' | 'right';
  /** Fills the remaining width of a Row. */
  grow?: boolean;
}

// These are already large; at 200 % they would not fit a phone's width.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  live: 1,
  display: 1.2,
  title: 1.5,
  heading: 1.6,
};

export function Text({
  variant = 'text',
  color = 'ink',
  tone,
  align,
  grow,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme(tone);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align },
        grow ? { flex: 1 } : { flexShrink: 1 },
        style,
      ]}
    />
  );
}
