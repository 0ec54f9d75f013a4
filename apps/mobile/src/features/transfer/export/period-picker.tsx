import { getTrailingRange, type Day, type DayRange } from '@bht/domain/time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../../data';
import { CalendarSheet, ListCard, ListRow, Segmented } from '../../../ui';
import { formatDate } from '../format-transfer';
import { t } from '../strings';

const DAY_COUNTS = { allTime: undefined, last30Days: 30, lastYear: 365, customPeriod: 30 };
const PERIODS = ['allTime', 'last30Days', 'lastYear', 'customPeriod'] as const;
const BOUNDS = ['from', 'to'] as const;

/** The other bound follows if `day` passes it. */
function moveBound(range: DayRange, bound: keyof DayRange, day: Day): DayRange {
  const moved = { ...range, [bound]: day };
  return moved.from <= moved.to ? moved : { from: day, to: day };
}

interface PeriodPickerProps {
  /** Undefined for all time. */
  range: DayRange | undefined;
  onChange: (range: DayRange | undefined) => void;
}

export function PeriodPicker({ range, onChange }: PeriodPickerProps): ReactNode {
  const today = useToday();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('allTime');
  const [editedBound, setEditedBound] = useState<keyof DayRange>();

  function selectPeriod(selected: typeof period): void {
    const dayCount = DAY_COUNTS[selected];
    setPeriod(selected);
    onChange(dayCount ? getTrailingRange(today, dayCount) : undefined);
  }

  return (
    <>
      <Segmented
        label={t('period')}
        options={PERIODS.map((value) => ({ value, label: t(value) }))}
        value={period}
        onChange={selectPeriod}
      />
      {period === 'customPeriod' && range && (
        <ListCard>
          {BOUNDS.map((bound) => (
            <ListRow
              key={bound}
              icon={CalendarDays}
              title={t(bound)}
              caption={formatDate(range[bound])}
              onPress={() => setEditedBound(bound)}
            />
          ))}
        </ListCard>
      )}
      {editedBound && range && (
        <CalendarSheet
          title={t(editedBound)}
          value={range[editedBound]}
          today={today}
          onSelect={(day) => onChange(moveBound(range, editedBound, day))}
          onClose={() => setEditedBound(undefined)}
        />
      )}
    </>
  );
}
