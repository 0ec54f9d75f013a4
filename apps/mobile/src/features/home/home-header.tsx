import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { CalendarSheet, formatFullDay, IconButton, Row } from '../../ui';
import { ProfileHeaderButton, useSelection } from '../profiles';
import { PendingBadge } from '../sync';
import { t } from './strings';

export function HomeHeader(): ReactNode {
  const { day, today, selectDay } = useSelection();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  return (
    <Row gap={8}>
      <ProfileHeaderButton caption={formatFullDay(day, today)} />
      <PendingBadge />
      <IconButton
        icon={CalendarDays}
        label={t('pickDay')}
        onPress={() => setIsCalendarOpen(true)}
      />
      {isCalendarOpen && (
        <CalendarSheet
          value={day}
          today={today}
          onSelect={selectDay}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </Row>
  );
}
