import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { RADIUS, useHasLargeText, useTheme } from '../../../ui';

export function FoodEmoji({ emoji = '🍽️' }: { emoji?: string }): ReactNode {
  const { colors } = useTheme();
  // It is decoration, and its width would break a long name mid-word.
  if (useHasLargeText()) return null;
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors.tint }]}>
      <Text allowFontScaling={false} style={styles.emoji}>
        {emoji}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.icon,
  },
  // Android's default text colour is translucent, which would fade the emoji.
  emoji: { fontSize: 22, color: 'black' },
});
