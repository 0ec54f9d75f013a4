import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Icon, RADIUS, Row, Text, useTheme } from '../../../ui';

export function WeighInSteps({
  labels,
  completedCount,
}: {
  labels: string[];
  completedCount: number;
}): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <Row align="flex-start">
      {labels.map((label, index) => {
        const color = index <= completedCount ? colors.glow : colors.line;
        return (
          <Column key={label} gap={6} align="center" style={styles.step}>
            {index > 0 && <View style={[styles.connector, { backgroundColor: color }]} />}
            <View
              style={[
                styles.circle,
                { borderColor: color },
                index < completedCount && { backgroundColor: color },
              ]}
            >
              {index < completedCount && <Icon icon={Check} size={16} color="on" />}
              {index === completedCount && (
                <View style={[styles.dot, { backgroundColor: tones.habit.glow }]} />
              )}
            </View>
            <Text
              variant="caption"
              color={index === completedCount ? 'ink' : 'muted'}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { width: 96 },
  connector: { position: 'absolute', top: 13, left: -26, width: 52, height: 2 },
  circle: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.full,
  },
  dot: { width: 12, height: 12, borderRadius: RADIUS.full },
});
