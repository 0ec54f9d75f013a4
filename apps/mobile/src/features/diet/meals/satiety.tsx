import { type Satiety, SATIETY_LEVELS } from '@bht/domain/diet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, RADIUS, Row, Text, Touchable, useTheme } from '../../../ui';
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
  const { colors } = useTheme();
  return (
    <Card gap={12}>
      <Row justify="space-between">
        <Text variant="row">{t('satiety')}</Text>
        <Text variant="label" color={value ? 'strong' : 'muted'}>
          {describeSatiety(value)}
        </Text>
      </Row>
      <Row role="radiogroup" aria-label={t('satiety')} gap={6}>
        {SATIETY_LEVELS.map((level) => {
          const isSelected = level === value;
          return (
            <Touchable
              key={level}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${level}, ${describeSatiety(level)}`}
              onPress={() => onChange(isSelected ? undefined : level)}
              style={[styles.tile, { backgroundColor: isSelected ? colors.strong : colors.tint }]}
            >
              <Text variant="row" color={isSelected ? 'on' : 'strong'}>
                {level}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  dot: { width: 9, height: 9, borderRadius: RADIUS.full },
  tile: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
});
