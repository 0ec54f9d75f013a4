import { EMOTIONS, type EmotionTag } from '@bht/domain/mood';
import { splitDifference, type DisplayUnit } from '@bht/domain/units';
import { t } from './strings';

export const SCORE_UNIT: DisplayUnit = { symbol: '', decimals: 1 };

/** "+4", "0" or "−1.5". */
export function formatScore(score: number): string {
  const unit = Number.isInteger(score) ? { ...SCORE_UNIT, decimals: 0 } : SCORE_UNIT;
  return splitDifference(score, unit)
    .map(({ text }) => text)
    .join('');
}

export function getEmotionLabel(tag: EmotionTag): string {
  return t(`tag.${tag}`);
}

export function formatTags(tags: EmotionTag[]): string {
  return tags.map(getEmotionLabel).join(', ');
}

export function formatEmojis(tags: EmotionTag[]): string {
  return tags.map((tag) => EMOTIONS[tag].emoji).join('');
}
