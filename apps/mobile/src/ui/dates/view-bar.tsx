import type { Day } from '@bht/domain/time';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../buttons/icon-button';
import { Segmented, type ChoiceProps } from '../buttons/segmented';
import { Column, Row } from '../layout/stack';
import { t } from '../strings';
import { CalendarSheet } from './calendar-sheet';

interface ViewBarProps<View> extends Omit<ChoiceProps<View>, 'label'> {
  /** Adds a calendar button. */
  dayPicker?: { value: Day; today: Day; onSelect: (day: Day) => void };
}

/** Switches between the views of a screen. */
export function ViewBar<View>({ dayPicker, ...views }: ViewBarProps<View>): ReactNode {
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  return (
    <>
      <Row gap={8}>
        <Column grow>
          <Segmented {...views} label={t('view')} />
        </Column>
        {dayPicker && (
          <IconButton
            icon={Calendar}
            label={t('pickDay')}
            onPress={() => setIsCalendarOpen(true)}
          />
        )}
      </Row>
      {dayPicker && isCalendarOpen && (
        <CalendarSheet {...dayPicker} onClose={() => setIsCalendarOpen(false)} />
      )}
    </>
  );
}
