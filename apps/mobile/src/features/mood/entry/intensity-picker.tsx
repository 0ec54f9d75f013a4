import { INTENSITIES } from '@bht/domain/mood';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, HEIGHT, RADIUS, Row, Text, Touchable, useTheme } from '../../../ui';
import { t } from '../strings';

interface IntensityPickerProps {
  value: number;
  onChange: (intensity: number) => void;
}

export function IntensityPicker({ value, onChange }: IntensityPickerProps): ReactNode {
  const { colors } = useTheme();
  const selectedLevel = INTENSITIES.find((level) => level === value);
  return (
    <Card>
      <Row justify="space-between">
        <Text variant="row">{t('intensity')}</Text>
        {selectedLevel !== undefined && (
          <Text variant="label" color="strong">
            {t(`intensity.${selectedLevel}`)}
          </Text>
        )}
      </Row>
      <Row role="radiogroup" aria-label={t('intensity')} gap={6}>
        {INTENSITIES.map((level) => (
          <Touchable
            key={level}
            role="radio"
            aria-label={t('intensityLevel', { level })}
            aria-checked={level === value}
            onPress={() => onChange(level)}
            style={[
              styles.tile,
              { backgroundColor: level === value ? colors.strong : colors.tint },
            ]}
          >
            <Text variant="row" color={level === value ? 'on' : 'strong'}>
              {level}
            </Text>
          </Touchable>
        ))}
      </Row>
      <Row justify="space-between">
        <Text variant="micro" color="muted">
          {t('intensity.1')}
        </Text>
        <Text variant="micro" color="muted">
          {t('intensity.5')}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: HEIGHT.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.icon,
  },
});
