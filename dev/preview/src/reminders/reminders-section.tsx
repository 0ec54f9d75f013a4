import { isScheduledOn, type ReminderSchedule } from '@bht/domain/habits';
import {
  addDays,
  createTimestampAt,
  DAYS_PER_WEEK,
  getLocalDay,
  listDays,
  toEpochMs,
  type Day,
} from '@bht/domain/time';
import { Button, Column, formatDay, formatWallTime, Row, Text } from '@bht/mobile/src/ui';
import { sortBy } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { usePreview } from '../create-preview';
import { PanelSection } from '../panel/controls';

/** Today counts even if the time has passed, so that today's reminder can always be fired. */
function findNextDay(schedule: ReminderSchedule): Day {
  if (schedule.repeat === 'once') return schedule.day;
  const today = getLocalDay(Date.now());
  const days = listDays({ from: today, to: addDays(today, DAYS_PER_WEEK) });
  return days.find((day) => isScheduledOn(schedule, day)) ?? today;
}

function getNextDeliveryMs(schedule: ReminderSchedule): number {
  return toEpochMs(createTimestampAt(findNextDay(schedule), schedule.time));
}

function describeSchedule(schedule: ReminderSchedule): string {
  const dayPatterns = { daily: "'Daily'", weekly: "EEEE's'", once: "'Once on' EEE d MMM" };
  return `${formatDay(findNextDay(schedule), dayPatterns[schedule.repeat])} at ${formatWallTime(schedule.time)}`;
}

export function RemindersSection(): ReactNode {
  const { state, deliverReminder, respondToReminder } = usePreview().reminders;
  const { scheduled, delivered } = useStore(state);
  return (
    <PanelSection title="Reminders">
      {delivered.map((reminder) => (
        <Column key={reminder.id} role="group" aria-label="Delivered notification" gap={4}>
          <Text variant="label">{reminder.title}</Text>
          <Text>{reminder.body}</Text>
          <Row gap={8}>
            <Button
              compact
              grow
              label={reminder.doneLabel}
              onPress={() => respondToReminder(reminder, 'done')}
            />
            <Button
              compact
              grow
              variant="tint"
              label="Open"
              onPress={() => respondToReminder(reminder, 'open')}
            />
          </Row>
        </Column>
      ))}
      <Text color="muted">{`Scheduled: ${scheduled.length}.`}</Text>
      {sortBy(scheduled, [({ schedule }) => getNextDeliveryMs(schedule)]).map((request) => (
        <Row key={request.id} gap={8}>
          <Column grow>
            <Text variant="smallLabel">{`${request.title}: ${request.body}`}</Text>
            <Text variant="caption" color="muted">
              {describeSchedule(request.schedule)}
            </Text>
          </Column>
          <Button
            compact
            variant="tint"
            label="Fire"
            onPress={() =>
              deliverReminder({ ...request, deliveredAtMs: getNextDeliveryMs(request.schedule) })
            }
          />
        </Row>
      ))}
    </PanelSection>
  );
}
