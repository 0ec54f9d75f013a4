import { countBy, groupBy, orderBy } from 'es-toolkit/array';
import { mean } from 'es-toolkit/math';
import type { Day } from '../time';
import type { EmotionEntry } from './emotion-entry';
import { EMOTIONS, type EmotionTag, type Valence } from './emotion-tags';

type ScoredEntry = Pick<EmotionEntry, 'day' | 'tags' | 'intensity'>;

export interface DailyMood {
  day: Day;
  /** The mean intensity of the day's positive tags, or 0 if it has none. */
  positive: number;
  /** The mean intensity of the day's negative tags, or 0 if it has none. */
  negative: number;
  /** `positive - negative`, from -5 to 5. A negative-dominant day scores below 0. */
  score: number;
}

export interface TagCount {
  tag: EmotionTag;
  count: number;
}

/** Each tag takes the intensity of its entry. */
function computeMeanIntensity(entries: ScoredEntry[], valence: Valence): number {
  const intensities = entries.flatMap(({ tags, intensity }) =>
    tags.filter((tag) => EMOTIONS[tag].valence === valence).map(() => intensity),
  );
  return intensities.length > 0 ? mean(intensities) : 0;
}

function computeScore(entries: ScoredEntry[]): Omit<DailyMood, 'day'> {
  const positive = computeMeanIntensity(entries, 'positive');
  const negative = computeMeanIntensity(entries, 'negative');
  return { positive, negative, score: positive - negative };
}

/** In the order of `entries`. A day without an entry is left out, because it is unknown and not 0. */
export function computeDailyMoods(entries: ScoredEntry[]): DailyMood[] {
  return Object.entries(groupBy(entries, ({ day }): string => day)).map(([day, dayEntries]) => ({
    day: day as Day,
    ...computeScore(dayEntries),
  }));
}

/** Most frequent first. Tags with equal counts keep the order of their first use. */
export function countTags(entries: ScoredEntry[]): TagCount[] {
  const counts = countBy(
    entries.flatMap(({ tags }) => tags),
    (tag) => tag,
  );
  const tagCounts = Object.entries(counts).map(([tag, count]) => ({
    tag: tag as EmotionTag,
    count,
  }));
  return orderBy(tagCounts, ['count'], ['desc']);
}

/** The most frequent tag whose valence agrees with the sign of the score of `entries`. */
export function findDominantTag(entries: ScoredEntry[]): EmotionTag | undefined {
  const valence: Valence = computeScore(entries).score < 0 ? 'negative' : 'positive';
  return countTags(entries).find(({ tag }) => EMOTIONS[tag].valence === valence)?.tag;
}
