import { z } from 'zod';
import { slugSchema, type Catalog } from '../catalog';
import { createTextSchema } from '../validation';
import { RULE_KEYS } from './recommendations';

const recCardSchema = z.object({
  id: slugSchema,
  kind: z.enum(['health', 'emotion']),
  ruleKey: z.enum(RULE_KEYS),
  activityType: z.enum(['aerobic', 'strength', 'meditation']),
  title: createTextSchema({ min: 1, max: 80 }),
  body: createTextSchema({ min: 1, max: 240 }),
  /** The card opens this exercise, habit template or article. */
  targetType: z.enum(['exercise', 'habit', 'article']),
  targetId: slugSchema,
});

export type RecCard = z.infer<typeof recCardSchema>;

type Activity = [targetType: RecCard['targetType'], targetId: string, title: string, body: string];

function createCards(
  rule: Pick<RecCard, 'kind' | 'ruleKey' | 'activityType'>,
  activities: Activity[],
): RecCard[] {
  return activities.map(([targetType, targetId, title, body]) => ({
    id: `${targetType}-${targetId}`,
    ...rule,
    title,
    body,
    targetType,
    targetId,
  }));
}

export const REC_CARD_CATALOG: Catalog<RecCard> = {
  path: 'rec-cards',
  schema: recCardSchema,
  bundledItems: [
    ...createCards({ kind: 'health', ruleKey: 'bodyFatHigh', activityType: 'aerobic' }, [
      [
        'exercise',
        'brisk-walking',
        'Take a brisk 20-minute walk',
        'Fast enough to talk, but not to sing.',
      ],
      [
        'exercise',
        'cycling',
        'Go for an easy ride',
        'Half an hour at a steady pace is kind to the knees.',
      ],
      [
        'habit',
        'daily-walk',
        'Make walking a habit',
        'A short walk on most days beats a long one now and then.',
      ],
      [
        'exercise',
        'swimming',
        'Swim a few lengths',
        'The water carries your weight while your heart works.',
      ],
    ]),
    ...createCards({ kind: 'health', ruleKey: 'muscleLow', activityType: 'strength' }, [
      [
        'exercise',
        'bodyweight-squat',
        'Do two sets of squats',
        'Ten slow ones, with a chair behind you if you like.',
      ],
      [
        'article',
        'strength-at-home',
        'Try a 15-minute circuit',
        'A chair, a wall and a bag are enough.',
      ],
      ['habit', 'strength-work', 'Set days for strength', 'Twice a week is a good start.'],
      ['exercise', 'push-up', 'Add some push-ups', 'Against a wall or a worktop counts.'],
    ]),
    ...createCards({ kind: 'emotion', ruleKey: 'negativeMood', activityType: 'meditation' }, [
      ['article', 'slow-breathing', 'Five minutes of slow breathing', 'In for four, out for six.'],
      [
        'article',
        'naming-a-feeling',
        'Name the feeling',
        'A two-minute pause for a difficult moment.',
      ],
      ['habit', 'gratitude-note', 'Note one good thing a day', 'It can be very small.'],
      [
        'article',
        'bedtime-body-scan',
        'Wind down with a body scan',
        'Ten quiet minutes before sleep.',
      ],
    ]),
  ],
};
