import { getWeekRange, listDays, type Day } from '@bht/domain/time';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../buttons/touchable';
import { Text } from '../display/text';
import { Row } from '../layout/stack';
import { t } from '../strings';
import { useTheme } from '../theme/theme';
import { RADIUS, type KindTone } from '../theme/tokens';
import { formatDay } from './format-dates';

interface WeekStripProps {
  value: Day;
  today: Day;
  /** The tones of the record kinds that each day has. */
  dotsByDay: Partial<Record<Day, KindTone[]>>;
  onSelect: (day: Day) => void;
}

export function WeekStrip({ value, today, dotsByDay, onSelect }: WeekStripProps): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <Row role="radiogroup" aria-label={t('day')} justify="space-between" style={styles.strip}>
      {listDays(getWeekRange(value)).map((day) => {
        const isSelected = day === value;
        return (
          <Touchable
            key={day}
            role="radio"
            aria-checked={isSelected}
            aria-label={formatDay(day, 'EEEE d MMMM')}
            disabled={day > today}
            onPress={() => onSelect(day)}
            style={[styles.day, isSelected && { backgroundColor: colors.ink }]}
          >
            <Text variant="micro" color={isSelected ? 'on' : 'muted'}>
              {formatDay(day, 'EEEEE')}
            </Text>
            <Text variant="row" color={isSelected ? 'on' : 'ink'} maxFontSizeMultiplier={1.5}>
              {formatDay(day, 'd')}
            </Text>
            <Row gap={2} style={styles.dots}>
              {dotsByDay[day]?.map((tone) => (
                <View key={tone} style={[styles.dot, { backgroundColor: tones[tone].glow }]} />
              ))}
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Reaches into the gutter, so that seven 44-point targets fit a 320-point screen.
  strip: { marginHorizontal: -10 },
  day: {
    flex: 1,
    maxWidth: 48,
    alignItems: 'center',
    paddingVertical: 8,
    borderRadius: RADIUS.tile,
  },
  dots: { height: 8 },
  dot: { width: 4.5, height: 4.5, borderRadius: RADIUS.full },
});
