import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Icon } from '../display/icon';
import { Text } from '../display/text';
import { Row } from '../layout/stack';
import { useTheme } from '../theme/theme';
import { FONTS, HEIGHT, RADIUS, TEXT_STYLES } from '../theme/tokens';
import { Field, type FieldProps } from './field';

// A box does not wrap, so larger text would hide part of a number.
const MAX_FONT_SCALE = 1.6;

export interface InputProps extends Omit<TextInputProps, 'onChange' | 'onChangeText' | 'style'> {
  /** The accessible name. */
  label: string;
  value: string;
  onChange: (text: string) => void;
  icon?: LucideIcon;
  suffix?: string;
  invalid?: boolean;
  /** For the main value of a sheet. */
  large?: boolean;
  ref?: Ref<TextInput>;
}

/** A text box without a visible label. */
export function Input({
  label,
  onChange,
  icon,
  suffix,
  invalid,
  large,
  ...props
}: InputProps): ReactNode {
  const { colors, tones, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const accentColor = invalid ? tones.danger.strong : colors.strong;
  return (
    <Row
      gap={8}
      style={[
        styles.box,
        {
          backgroundColor: colors.card,
          borderColor: invalid || isFocused ? accentColor : colors.line,
        },
      ]}
    >
      {icon && <Icon icon={icon} color="muted" />}
      <TextInput
        aria-label={label}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.muted}
        {...props}
        onChangeText={onChange}
        onFocus={(event) => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
        style={[
          styles.input,
          large && styles.large,
          props.multiline && styles.multiline,
          { color: colors.ink },
        ]}
      />
      {suffix ? (
        <Text color="muted" maxFontSizeMultiplier={1.2} style={styles.suffix}>
          {suffix}
        </Text>
      ) : null}
    </Row>
  );
}

export function TextField({ hint, error, ...input }: InputProps & FieldProps): ReactNode {
  return (
    <Field label={input.label} hint={hint} error={error}>
      <Input {...input} invalid={error !== undefined} />
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 14, borderWidth: 1.5, borderRadius: RADIUS.tile },
  // The box's border shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: HEIGHT.button - 3,
    fontFamily: FONTS.medium,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  large: { minHeight: 64, fontFamily: FONTS.bold, fontSize: TEXT_STYLES.title.fontSize },
  // A box that grew with its text would extend under the keyboard on iOS.
  multiline: { height: 132, paddingVertical: 12, textAlignVertical: 'top' },
  suffix: { flexShrink: 0 },
});
