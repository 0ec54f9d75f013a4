import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme';
import { RADIUS, type Tone } from '../theme/tokens';
import { Text } from './text';

interface TagProps {
  label: string;
  tone?: Tone;
  /** Marks an estimate. */
  dashed?: boolean;
}

export function Tag({ label, tone, dashed }: TagProps): ReactNode {
  const { colors } = useTheme(tone);
  return dashed ? (
    <View style={[styles.dashed, { borderColor: colors.muted }]}>
      <Text variant="micro" color="muted">
        {label}
      </Text>
    </View>
  ) : (
    <View style={[styles.filled, { backgroundColor: colors.tint }]}>
      <Text variant="smallLabel" color="strong" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  filled: { paddingHorizontal: 10, paddingVertical: 4, borderRadius: RADIUS.full },
  dashed: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
