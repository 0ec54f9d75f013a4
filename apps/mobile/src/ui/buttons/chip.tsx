import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../display/text';
import { useTheme } from '../theme/theme';
import { HEIGHT, RADIUS, type Tone } from '../theme/tokens';
import type { ChoiceProps } from './segmented';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  role?: 'radio' | 'checkbox' | 'button';
  tone?: Tone;
  leading?: ReactNode;
}

export function Chip({
  label,
  onPress,
  selected = false,
  role = 'radio',
  tone,
  leading,
}: ChipProps): ReactNode {
  const { colors } = useTheme(tone);
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: selected ? colors.strong : colors.card }]}>
        {leading}
        <Text variant="label" color={selected ? 'on' : 'ink'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A single choice among chips that wrap onto further lines. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  target: {
    minWidth: HEIGHT.touchTarget,
    maxWidth: '100%',
    minHeight: HEIGHT.touchTarget,
    justifyContent: 'center',
    paddingVertical: 3,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: HEIGHT.chip,
    paddingHorizontal: 14,
    borderRadius: RADIUS.full,
  },
});
