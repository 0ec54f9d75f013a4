import { SATIETY_LEVELS, type Satiety } from '@bht/domain/diet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LevelPicker, RADIUS, Row, Text, useTheme } from '../../../ui';
import { t } from '../strings';

function describeSatiety(value: Satiety | undefined): string {
  return value ? t(`satiety.${value}`) : t('notRated');
}

export function SatietyDots({ value }: { value: Satiety | undefined }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap={6}>
      <Text variant="caption" color="muted">
        {t('satiety')}
      </Text>
      <Row gap={2}>
        {SATIETY_LEVELS.map((level) => (
          <View
            key={level}
            style={[
              styles.dot,
              level <= (value ?? 0)
                ? { backgroundColor: colors.strong }
                : { borderWidth: 1, borderColor: colors.glow },
            ]}
          />
        ))}
      </Row>
      <Text variant="smallLabel" color={value ? 'ink' : 'muted'}>
        {describeSatiety(value)}
      </Text>
    </Row>
  );
}

interface SatietyCardProps {
  value: Satiety | undefined;
  /** Receives undefined when the selected level is pressed again. */
  onChange: (value: Satiety | undefined) => void;
}

export function SatietyCard({ value, onChange }: SatietyCardProps): ReactNode {
  return (
    <LevelPicker
      label={t('satiety')}
      levels={SATIETY_LEVELS}
      value={value}
      placeholder={t('notRated')}
      describeLevel={describeSatiety}
      getAccessibleName={(level) => `${level}, ${describeSatiety(level)}`}
      onSelect={(level) => onChange(level === value ? undefined : level)}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: 9, height: 9, borderRadius: RADIUS.full },
});
