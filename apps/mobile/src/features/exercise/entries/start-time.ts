import type { ExerciseEntry } from '@bht/domain/exercise';
import {
  createTimestampAt,
  getDay,
  getUtcOffset,
  getWallTime,
  type Timestamp,
} from '@bht/domain/time';

type StartFields = Pick<ExerciseEntry, 'date' | 'startTime' | 'utcOffset'>;

export function toStartFields(startedAt: Timestamp): StartFields {
  return {
    date: getDay(startedAt),
    startTime: getWallTime(startedAt),
    utcOffset: getUtcOffset(startedAt),
  };
}

export function getStartTimestamp({
  date,
  startTime = '00:00',
  utcOffset,
}: StartFields): Timestamp {
  return utcOffset
    ? (`${date}T${startTime}:00.000${utcOffset}` as Timestamp)
    : createTimestampAt(date, startTime);
}
