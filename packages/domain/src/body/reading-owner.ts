import { median } from 'es-toolkit/math';
import type { Profile } from '../profiles';
import { countDaysBetween, getDay } from '../time';
import type { BodyRecord } from './body-record';

const RECENT_DAY_COUNT = 90;
const MEDIAN_READING_COUNT = 3;
const MAX_DEVIATION = 3;
const MIN_SCORE_MARGIN = 6;
const MAX_IMPEDANCE_SCORE = 9;

type Reading = Pick<BodyRecord, 'measuredAt' | 'weightKg' | 'impedanceOhm' | 'deviceId'>;

export interface OwnerCandidate {
  profile: Pick<Profile, 'id' | 'type'>;
  /** The profile's readings, starting with the one nearest in time. */
  history: Reading[];
}

export interface OwnerMatch {
  /** Undefined if the user must be asked. */
  ownerId?: string;
  /** The profiles whose recent weights the reading fits, best first. */
  fittingIds: string[];
}

function countIdleDays(reading: Reading, [nearest]: Reading[]): number {
  if (!nearest) return Infinity;
  return Math.abs(countDaysBetween(getDay(nearest.measuredAt), getDay(reading.measuredAt)));
}

/** In standard deviations. The expected spread grows with the time since the last reading. */
function computeWeightDeviation(reading: Reading, history: Reading[]): number {
  const expectedKg = median(history.slice(0, MEDIAN_READING_COUNT).map(({ weightKg }) => weightKg));
  const sigmaKg =
    Math.max(0.3, 0.012 * expectedKg) * Math.sqrt(1 + countIdleDays(reading, history) / 14);
  return Math.abs(reading.weightKg - expectedKg) / sigmaKg;
}

/** Impedance is comparable only between readings of one scale. */
function computeImpedanceScore(reading: Reading, history: Reading[]): number | undefined {
  const impedancesOhm = history
    .filter(({ deviceId }) => deviceId === reading.deviceId)
    .flatMap(({ impedanceOhm }) => impedanceOhm ?? []);
  if (reading.impedanceOhm === undefined || impedancesOhm.length === 0) return undefined;
  const expectedOhm = median(impedancesOhm.slice(0, MEDIAN_READING_COUNT));
  return Math.min(
    MAX_IMPEDANCE_SCORE,
    ((reading.impedanceOhm - expectedOhm) / (0.06 * expectedOhm)) ** 2,
  );
}

function matchCandidates(reading: Reading, candidates: OwnerCandidate[]): OwnerMatch {
  const impedanceScores = candidates.map(({ history }) => computeImpedanceScore(reading, history));
  const comparableScores = impedanceScores.includes(undefined) ? [] : impedanceScores;
  const ranking = candidates
    .map(({ profile, history }, index) => {
      const deviation = computeWeightDeviation(reading, history);
      const score = deviation ** 2 + (comparableScores[index] ?? 0);
      return { id: profile.id, fits: deviation <= MAX_DEVIATION, score };
    })
    .sort((left, right) => left.score - right.score);

  const [best, runnerUp] = ranking;
  const isClear = best?.fits && (runnerUp?.score ?? Infinity) - best.score >= MIN_SCORE_MARGIN;
  return {
    ownerId: isClear ? best.id : undefined,
    fittingIds: ranking.filter(({ fits }) => fits).map(({ id }) => id),
  };
}

function isRecentPerson(reading: Reading, { profile, history }: OwnerCandidate): boolean {
  return profile.type !== 'pet' && countIdleDays(reading, history) <= RECENT_DAY_COUNT;
}

/** For a reading taken with `selectedId` on screen. It is never assigned to anyone else unasked. */
export function matchLiveReading(
  reading: Reading,
  candidates: OwnerCandidate[],
  selectedId: string,
): OwnerMatch {
  const comparable = candidates.filter((candidate) =>
    candidate.profile.id === selectedId
      ? candidate.history.length > 0
      : isRecentPerson(reading, candidate),
  );
  const { ownerId, fittingIds } = matchCandidates(reading, comparable);
  const isFirstReading = !comparable.some(({ profile }) => profile.id === selectedId);
  const isSelected = isFirstReading ? fittingIds.length === 0 : ownerId === selectedId;
  return { ownerId: isSelected ? selectedId : undefined, fittingIds };
}

/** For a reading from a scale's memory, which anyone may have taken. */
export function matchStoredReading(reading: Reading, candidates: OwnerCandidate[]): OwnerMatch {
  const [person, ...otherPeople] = candidates.filter(({ profile }) => profile.type !== 'pet');
  if (person && otherPeople.length === 0)
    return matchLiveReading(reading, candidates, person.profile.id);
  return matchCandidates(
    reading,
    candidates.filter((candidate) => isRecentPerson(reading, candidate)),
  );
}
