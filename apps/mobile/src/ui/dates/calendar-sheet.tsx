import { getMonthIndex, type Day } from '@bht/domain/time';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../buttons/button';
import { IconButton } from '../buttons/icon-button';
import { Touchable } from '../buttons/touchable';
import { Text } from '../display/text';
import { Sheet } from '../layout/sheet';
import { Column, Row } from '../layout/stack';
import { t } from '../strings';
import { useTheme } from '../theme/theme';
import { HEIGHT, RADIUS } from '../theme/tokens';
import { formatDay } from './format-dates';
import { MonthCalendar } from './month-calendar';

const MONTHS_PER_YEAR = 12;

interface CalendarSheetProps {
  title?: string;
  value: Day;
  /** Later days are disabled. */
  today: Day;
  onSelect: (day: Day) => void;
  /** Also called after a selection. */
  onClose: () => void;
}

export function CalendarSheet({
  title = t('pickDay'),
  value,
  today,
  onSelect,
  onClose,
}: CalendarSheetProps): ReactNode {
  const { colors } = useTheme('body');
  const [monthIndex, setMonthIndex] = useState(getMonthIndex(value));
  const lastMonthIndex = getMonthIndex(today);

  function selectDay(day: Day): void {
    onSelect(day);
    onClose();
  }

  const renderDay = (day: Day): ReactNode => (
    <Touchable
      role="radio"
      aria-label={formatDay(day, 'EEEE d MMMM yyyy')}
      aria-checked={day === value}
      disabled={day > today}
      onPress={() => selectDay(day)}
      style={[
        styles.day,
        day === today && { backgroundColor: colors.tint },
        day === value && { backgroundColor: colors.ink },
      ]}
    >
      <Text variant="row" color={day === value ? 'on' : 'ink'} maxFontSizeMultiplier={1.5}>
        {formatDay(day, 'd')}
      </Text>
    </Touchable>
  );

  return (
    <Sheet title={title} onClose={onClose}>
      <Column style={styles.calendar}>
        <MonthCalendar
          monthIndex={monthIndex}
          today={today}
          onChangeMonth={setMonthIndex}
          renderDay={renderDay}
        />
      </Column>
      <Row gap={8}>
        <IconButton
          icon={ChevronsLeft}
          label={t('previousYear')}
          onPress={() => setMonthIndex(monthIndex - MONTHS_PER_YEAR)}
        />
        <Button grow variant="tint" label={t('goToToday')} onPress={() => selectDay(today)} />
        <IconButton
          icon={ChevronsRight}
          label={t('nextYear')}
          disabled={monthIndex >= lastMonthIndex}
          onPress={() => setMonthIndex(Math.min(monthIndex + MONTHS_PER_YEAR, lastMonthIndex))}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Fits six weeks, so that the month buttons stay under the finger.
  calendar: { minHeight: 354 },
  day: {
    minHeight: HEIGHT.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
});
