import { addDays, DAYS_PER_WEEK, type Day, type DayRange } from '@bht/domain/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { IconButton } from '../buttons/icon-button';
import { Text } from '../display/text';
import { Row } from '../layout/stack';
import { createTranslator } from '../translator';
import { formatShortDay } from './format-dates';

const t = createTranslator({ previousWeek: 'Previous week', nextWeek: 'Next week' });

interface WeekStepperProps {
  range: DayRange;
  today: Day;
  /** Receives the last day of the adjacent week. */
  onSelect: (day: Day) => void;
}

export function WeekStepper({ range, today, onSelect }: WeekStepperProps): ReactNode {
  return (
    <Row>
      <IconButton
        icon={ChevronLeft}
        fill="tint"
        size={32}
        label={t('previousWeek')}
        onPress={() => onSelect(addDays(range.to, -DAYS_PER_WEEK))}
      />
      <Text grow variant="label" align="center">
        {formatShortDay(range.from, today)} – {formatShortDay(range.to, today)}
      </Text>
      <IconButton
        icon={ChevronRight}
        fill="tint"
        size={32}
        label={t('nextWeek')}
        disabled={range.to >= today}
        onPress={() => onSelect(addDays(range.to, DAYS_PER_WEEK))}
      />
    </Row>
  );
}
