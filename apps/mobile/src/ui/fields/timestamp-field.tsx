import {
  changeTimestamp,
  getDay,
  getLocalDay,
  parseWallTime,
  toEpochMs,
  type Day,
  type Timestamp,
} from '@bht/domain/time';
import Calendar from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import type { Clock } from '../../ports/system';
import { Button } from '../buttons/button';
import { CalendarSheet } from '../dates/calendar-sheet';
import { formatRelativeDay, formatTime } from '../dates/format-dates';
import { Column, Row } from '../layout/stack';
import { useHasLargeText } from '../layout/use-large-text';
import { t } from '../strings';
import { Field } from './field';
import { Input } from './text-field';

const MIN_TIME_WIDTH = 130;

interface TimestampFieldProps {
  label: string;
  initialValue: Timestamp;
  /** Receives null while the typed time is invalid or in the future. */
  onChange: (value: Timestamp | null) => void;
  clock: Clock;
}

interface Draft {
  day: Day;
  timeText: string;
  error?: string;
}

/** The date and time of a record. It refuses the future. */
export function TimestampField({
  label,
  initialValue,
  onChange,
  clock,
}: TimestampFieldProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const [draft, setDraft] = useState<Draft>({
    day: getDay(initialValue),
    timeText: formatTime(initialValue),
  });
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const today = getLocalDay(clock.now());
  const dayText = formatRelativeDay(draft.day, today);

  function changeDraft(day: Day, timeText: string): void {
    const wallTime = parseWallTime(timeText);
    const timestamp = wallTime === undefined ? null : changeTimestamp(initialValue, day, wallTime);
    const isFuture = timestamp !== null && toEpochMs(timestamp) > clock.now();
    const formatError = timestamp ? undefined : t('timeError');
    setDraft({ day, timeText, error: isFuture ? t('futureTimeError') : formatError });
    onChange(isFuture ? null : timestamp);
  }

  return (
    <Field label={label} error={draft.error}>
      <Row wrap gap={8}>
        <Button
          variant="tint"
          tone="neutral"
          icon={Calendar}
          label={dayText}
          accessibleName={`${t('date')}: ${dayText}`}
          onPress={() => setIsCalendarOpen(true)}
        />
        <Column style={{ flexGrow: 1, flexBasis: hasLargeText ? '100%' : MIN_TIME_WIDTH }}>
          <Input
            selectTextOnFocus
            autoCapitalize="none"
            autoCorrect={false}
            keyboardType="numbers-and-punctuation"
            label={t('time')}
            invalid={draft.error !== undefined}
            value={draft.timeText}
            onChange={(text) => changeDraft(draft.day, text)}
          />
        </Column>
      </Row>
      {isCalendarOpen && (
        <CalendarSheet
          value={draft.day}
          today={today}
          onSelect={(day) => changeDraft(day, draft.timeText)}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </Field>
  );
}
