import { expect, test } from 'vitest';
import {
  computeDailyMoods,
  countTags,
  EMOTION_TAGS,
  emotionEntrySchema,
  EMOTIONS,
  findDominantTag,
} from '.';

const buildEntry = (tags, intensity, day = '2026-05-02') => ({ day, tags, intensity });

test('there are 25 tags, each with its own emoji', () => {
  expect(new Set(EMOTION_TAGS.map((tag) => EMOTIONS[tag].emoji)).size).toBe(25);
});

test('each tag takes the intensity of its entry in the daily score', () => {
  const entries = [
    buildEntry(['calm', 'happy'], 5),
    buildEntry(['proud', 'tired'], 2),
    buildEntry(['sad'], 3),
  ];
  expect(computeDailyMoods(entries)).toEqual([
    { day: '2026-05-02', positive: 4, negative: 2.5, score: 1.5 },
  ]);
});

test('a side without tags counts as 0', () => {
  expect(computeDailyMoods([buildEntry(['sad'], 4)])).toMatchObject([{ positive: 0, score: -4 }]);
});

test('a day without an entry has no score', () => {
  const entries = [buildEntry(['calm'], 1, '2026-05-01'), buildEntry(['calm'], 1, '2026-05-03')];
  expect(computeDailyMoods(entries).map(({ day }) => day)).toEqual(['2026-05-01', '2026-05-03']);
});

test('tags are counted with the most frequent first', () => {
  expect(countTags([buildEntry(['calm', 'tired'], 1), buildEntry(['tired'], 1)])).toEqual([
    { tag: 'tired', count: 2 },
    { tag: 'calm', count: 1 },
  ]);
});

test('the dominant tag agrees with the sign of the score', () => {
  const entries = [buildEntry(['calm'], 1), buildEntry(['calm'], 1), buildEntry(['sad'], 5)];
  expect(findDominantTag(entries)).toBe('sad');
});

test('a memo of 1,000 emoji is accepted', () => {
  expect(emotionEntrySchema.shape.memo.safeParse('😊'.repeat(1000)).success).toBe(true);
});

test.each([
  ['no tag', 'tags', []],
  ['six tags', 'tags', EMOTION_TAGS.slice(0, 6)],
  ['a repeated tag', 'tags', ['calm', 'calm']],
  ['an unknown tag', 'tags', ['hungry']],
  ['a fractional intensity', 'intensity', 2.5],
  ['a memo of 1,001 characters', 'memo', 'a'.repeat(1001)],
])('an entry with %s is refused', (_description, field, value) => {
  expect(emotionEntrySchema.shape[field].safeParse(value).success).toBe(false);
});
