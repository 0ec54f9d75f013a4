import { getWeekRange, listDays, type Day } from '@bht/domain/time';
import type { ReactNode } from 'react';
import { Column, formatDay, Row, Text } from '../../../ui';
import { CheckMark, getDayState } from '../checks/check-mark';
import { t } from '../strings';

export function WeekDots({ today, doneDays }: { today: Day; doneDays: Day[] }): ReactNode {
  const days = doneDays.map((day) => formatDay(day, 'EEEE')).join(', ') || t('noDays');
  return (
    <Row accessible role="img" aria-label={t('weekSummary', { days })} gap={4}>
      {listDays(getWeekRange(today)).map((day) => (
        <Column key={day} gap={4} align="center">
          <Text variant="micro" color={day === today ? 'ink' : 'muted'}>
            {formatDay(day, 'EEEEE')}
          </Text>
          <CheckMark state={getDayState(day, today, doneDays)} size={20} />
        </Column>
      ))}
    </Row>
  );
}
