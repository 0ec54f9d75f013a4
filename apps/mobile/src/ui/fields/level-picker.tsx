import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../buttons/touchable';
import { Text } from '../display/text';
import { Card } from '../layout/card';
import { Row } from '../layout/stack';
import { useTheme } from '../theme/theme';
import { HEIGHT, RADIUS } from '../theme/tokens';

interface LevelPickerProps<Level> {
  label: string;
  /** In ascending order. */
  levels: readonly [Level, ...Level[]];
  value: number | undefined;
  /** Shown while no level is selected. */
  placeholder?: string;
  describeLevel: (level: Level) => string;
  getAccessibleName: (level: Level) => string;
  onSelect: (level: Level) => void;
}

/** A card with a row of numbered tiles, for a rating. */
export function LevelPicker<Level extends number>({
  label,
  levels,
  value,
  placeholder,
  describeLevel,
  getAccessibleName,
  onSelect,
}: LevelPickerProps<Level>): ReactNode {
  const { colors } = useTheme();
  const selectedLevel = levels.find((level) => level === value);
  return (
    <Card>
      <Row wrap justify="space-between" style={{ columnGap: 8 }}>
        <Text variant="row">{label}</Text>
        <Text variant="label" color={selectedLevel === undefined ? 'muted' : 'strong'}>
          {selectedLevel === undefined ? placeholder : describeLevel(selectedLevel)}
        </Text>
      </Row>
      <Row role="radiogroup" aria-label={label} gap={6}>
        {levels.map((level) => (
          <Touchable
            key={level}
            role="radio"
            aria-label={getAccessibleName(level)}
            aria-checked={level === value}
            onPress={() => onSelect(level)}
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
      <Row gap={8} justify="space-between">
        {[levels[0], ...levels.slice(-1)].map((level) => (
          <Text key={level} variant="micro" color="muted">
            {describeLevel(level)}
          </Text>
        ))}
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
