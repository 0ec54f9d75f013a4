import type { EmotionTag, Valence } from '@bht/domain/mood';
import { createTimestampAt } from '@bht/domain/time';
import { uniq } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import type { Random } from './random';
import type { SampleGenerator } from './sample-context';

/** Mood is better on days with exercise, so that the insights have a link to find. */
const MEAN_LEVELS = { exerciseDay: 2.6, restDay: 0.2 };
const LEVEL_DEVIATION = 1.9;
const MEMO_PROBABILITY = 0.3;

const CHECK_INS = [
  { time: '08:20', probability: 0.6 },
  { time: '20:45', probability: 0.9 },
];

const TAGS: Record<Valence, EmotionTag[]> = {
  positive: ['calm', 'calm', 'happy', 'happy', 'grateful', 'content', 'focused', 'proud', 'loved'],
  negative: ['tired', 'tired', 'stressed', 'stressed', 'worried', 'annoyed', 'bored', 'sad'],
};

const MEMOS: Record<Valence, string[]> = {
  positive: [
    'Slept well and woke before the alarm.',
    'Pancakes with everyone at the table.',
    'Finished the thing I had been putting off.',
    'A long call with an old friend.',
    'Sat in the sun outside the café.',
  ],
  negative: [
    'Awake at four and could not drop off again.',
    'Too many things due at once.',
    'Rain all day, and I never left the house.',
    'A silly argument about the dishes.',
  ],
};

function generateFeeling(
  random: Random,
  meanLevel: number,
): { tags: EmotionTag[]; intensity: number; memo: string | undefined } {
  const level = random.nextNormal(meanLevel, LEVEL_DEVIATION);
  const valence = level < 0 ? 'negative' : 'positive';
  return {
    tags: uniq([random.pickItem(TAGS[valence]), random.pickItem(TAGS[valence])]),
    intensity: clamp(Math.ceil(Math.abs(level)), 1, 5),
    memo: random.nextBoolean(MEMO_PROBABILITY) ? random.pickItem(MEMOS[valence]) : undefined,
  };
}

export const generateMoodRecords: SampleGenerator = ({ profile, days, random, earlierRecords }) => {
  if (profile.type === 'pet') return {};
  const exerciseDays = new Set(earlierRecords.exerciseEntry?.map(({ date }) => date));
  return {
    emotionEntry: days.flatMap((day) =>
      CHECK_INS.filter(({ probability }) => random.nextBoolean(probability)).map(({ time }) => ({
        id: random.nextId(),
        profileId: profile.id,
        at: createTimestampAt(day, time),
        ...generateFeeling(random, MEAN_LEVELS[exerciseDays.has(day) ? 'exerciseDay' : 'restDay']),
      })),
    ),
  };
};
