import {
  DAYS_PER_WEEK,
  getMonthIndex,
  getMonthRange,
  getWeekRange,
  listDays,
  type Day,
} from '@bht/domain/time';
import { chunk } from 'es-toolkit/array';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { startTransition, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../buttons/icon-button';
import { Text } from '../display/text';
import { Card } from '../layout/card';
import { Column, Row } from '../layout/stack';
import { useWindowLayout } from '../layout/window-layout';
import { t } from '../strings';
import { formatDay } from './format-dates';

interface MonthCalendarProps {
  /** As returned by `getMonthIndex`. */
  monthIndex: number;
  /** Later months cannot be reached. */
  today: Day;
  onChangeMonth: (monthIndex: number) => void;
  renderDay: (day: Day) => ReactNode;
}

/** The grid of one month, with weeks from Monday. */
export function MonthCalendar({
  monthIndex,
  today,
  onChangeMonth,
  renderDay,
}: MonthCalendarProps): ReactNode {
  const { shouldStackCards } = useWindowLayout();
  const month = getMonthRange(monthIndex);
  const firstWeek = getWeekRange(month.from);
  const days = listDays({ from: firstWeek.from, to: getWeekRange(month.to).to });
  // A transition keeps this month on screen while the next one loads.
  const shiftMonth = (offset: number): void =>
    startTransition(() => onChangeMonth(monthIndex + offset));

  return (
    <Card gap={2} style={shouldStackCards ? styles.fullBleedCard : styles.card}>
      <Row>
        <IconButton icon={ChevronLeft} label={t('previousMonth')} onPress={() => shiftMonth(-1)} />
        <Text grow role="heading" variant="row" align="center">
          {formatDay(month.from, 'MMMM yyyy')}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('nextMonth')}
          disabled={monthIndex >= getMonthIndex(today)}
          onPress={() => shiftMonth(1)}
        />
      </Row>
      <Row aria-hidden>
        {listDays(firstWeek).map((day) => (
          <Text key={day} grow variant="caption" color="muted" align="center">
            {formatDay(day, 'EEEEE')}
          </Text>
        ))}
      </Row>
      {chunk(days, DAYS_PER_WEEK).map((week) => (
        <Row key={week[0]} align="stretch">
          {week.map((day) => (
            <Column key={day} grow>
              {getMonthIndex(day) === monthIndex && renderDay(day)}
            </Column>
          ))}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 8 },
  // Seven 44-point targets need 308 of a 320-point screen.
  fullBleedCard: { marginHorizontal: -10, paddingHorizontal: 0, paddingVertical: 8 },
});
