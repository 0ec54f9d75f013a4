import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../display/text';
import { useHasLargeText } from '../layout/use-large-text';
import { useTheme } from '../theme/theme';
import { HEIGHT, RADIUS } from '../theme/tokens';
import { Touchable } from './touchable';

export interface ChoiceProps<Value> {
  /** The group's accessible name. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

const TRACK_INSET = (HEIGHT.touchTarget - HEIGHT.segmented) / 2;

export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const { colors, shadow, isDark } = useTheme();
  const hasLargeText = useHasLargeText();
  const selectedStyle = { backgroundColor: isDark ? colors.line : colors.card, boxShadow: shadow };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, hasLargeText && styles.wrapped]}
    >
      <View style={[styles.track, { backgroundColor: colors.sunk }]} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <Text variant="label" color={isSelected ? 'ink' : 'muted'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', paddingHorizontal: 3 },
  wrapped: { flexWrap: 'wrap' },
  track: {
    position: 'absolute',
    top: TRACK_INSET,
    bottom: TRACK_INSET,
    left: 0,
    right: 0,
    borderRadius: RADIUS.card,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: HEIGHT.touchTarget,
    minHeight: HEIGHT.touchTarget,
    paddingVertical: TRACK_INSET + 3,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADIUS.card,
  },
});
