import { DEFAULT_INTENSITY, type EmotionEntry, type EmotionTag } from '../../mood';

type Emotion = Pick<EmotionEntry, 'tags' | 'intensity'>;

/** Daylio's five default moods, best first. No tag is neutral, so `meh` gets two that score 0. */
const LEVEL_EMOTIONS = {
  rad: { tags: ['happy'], intensity: 5 },
  good: { tags: ['content'], intensity: 3 },
  meh: { tags: ['calm', 'bored'], intensity: 1 },
  bad: { tags: ['sad'], intensity: 3 },
  awful: { tags: ['sad'], intensity: 5 },
} satisfies Record<string, Emotion>;

type MoodLevel = keyof typeof LEVEL_EMOTIONS;

/** What a self-named mood stands for: one of the five levels, or one emotion. */
export type MoodMeaning = MoodLevel | EmotionTag;

export const MOOD_LEVELS = Object.keys(LEVEL_EMOTIONS) as MoodLevel[];

export function findMoodLevel(mood: string): MoodLevel | undefined {
  return MOOD_LEVELS.find((level) => level === mood.toLowerCase());
}

export function toEmotion(meaning: MoodMeaning): Emotion {
  const level = findMoodLevel(meaning);
  return level
    ? LEVEL_EMOTIONS[level]
    : { tags: [meaning as EmotionTag], intensity: DEFAULT_INTENSITY };
}
