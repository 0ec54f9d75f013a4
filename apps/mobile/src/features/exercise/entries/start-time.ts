import type { ExerciseEntry } from '@bht/domain/exercise';
import { createTimestampAt, getDay, getWallTime, type Timestamp } from '@bht/domain/time';

type StartFields = Pick<ExerciseEntry, 'date' | 'startTime'>;

export function toStartFields(startedAt: Timestamp): StartFields {
  return { date: getDay(startedAt), startTime: getWallTime(startedAt) };
}

export function getStartTimestamp({ date, startTime = '00:00' }: StartFields): Timestamp {
  return createTimestampAt(date, startTime);
}
