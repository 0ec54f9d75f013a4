import { listDays, type Day, type DayRange } from '@bht/domain/time';
import { formatQuantity, toDisplayValue, type DisplayUnit } from '@bht/domain/units';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../buttons/touchable';
import { Text } from '../display/text';
import { Row } from '../layout/stack';
import { useTheme } from '../theme/theme';
import { GUTTER } from '../theme/tokens';
import { formatDay } from './format-dates';

const MAX_BAR_HEIGHT = 120;
const MIN_BAR_HEIGHT = 4;

interface WeekBarsProps {
  range: DayRange;
  /** In stored units. Undefined for a day without records. */
  getValue: (day: Day) => number | undefined;
  unit: DisplayUnit;
  /** The accessible value of a day without records. */
  emptyLabel: string;
  target?: number;
  onSelect: (day: Day) => void;
}

export function WeekBars({
  range,
  getValue,
  unit,
  emptyLabel,
  target,
  onSelect,
}: WeekBarsProps): ReactNode {
  const { colors } = useTheme();
  const bars = listDays(range).map((day) => ({ day, value: getValue(day) }));
  const maxValue = Math.max(1, target ?? 0, ...bars.map(({ value = 0 }) => value));
  const toHeight = (value: number): number =>
    Math.max(MIN_BAR_HEIGHT, (value / maxValue) * MAX_BAR_HEIGHT);

  return (
    <Row style={styles.bars}>
      {bars.map(({ day, value }) => {
        const isLogged = value !== undefined;
        const backgroundColor = isLogged ? colors.glow : colors.sunk;
        return (
          <Touchable
            key={day}
            aria-label={`${formatDay(day, 'EEEE d MMMM')}: ${isLogged ? formatQuantity(value, unit) : emptyLabel}`}
            style={styles.day}
            onPress={() => onSelect(day)}
          >
            <View style={styles.plot}>
              <View style={[styles.bar, { height: toHeight(value ?? 0), backgroundColor }]} />
              {target !== undefined && (
                <View
                  style={[
                    styles.targetLine,
                    { bottom: toHeight(target), backgroundColor: colors.strong },
                  ]}
                />
              )}
            </View>
            <Text variant="smallLabel" maxFontSizeMultiplier={1.2}>
              {isLogged ? toDisplayValue(value, unit) : '–'}
            </Text>
            <Text variant="micro" color="muted" maxFontSizeMultiplier={1.2}>
              {formatDay(day, 'EEE')}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bars: { marginTop: 12, marginHorizontal: -GUTTER },
  day: { flex: 1, alignItems: 'center', gap: 2 },
  plot: {
    height: MAX_BAR_HEIGHT,
    marginBottom: 4,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  bar: { width: '62%', maxWidth: 44, borderRadius: 8 },
  targetLine: { position: 'absolute', left: 0, right: 0, height: 1.5 },
});
