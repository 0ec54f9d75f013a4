import { existsSync } from 'node:fs';
import { expect, test } from 'vitest';
import { assessLatestMetrics, listActiveRules, REC_CARD_CATALOG } from '.';
import { buildProfile } from '../../../../test/support/entities';
import { EXERCISE_CATALOG } from '../exercise';
import { HABIT_TEMPLATE_CATALOG } from '../habits';

const DAY = '2026-05-02';

function listRules(profile, ...reportedMetrics) {
  const readings = reportedMetrics.map((metrics) => ({ day: DAY, weightKg: 64, metrics }));
  return listActiveRules(profile, DAY, {
    metrics: assessLatestMetrics(readings, profile, 'who'),
    negativeDayCount: 0,
  });
}

test('a later weight-only reading keeps the card', () => {
  expect(listRules(buildProfile(), { bodyFatPct: 33 }, {})).toEqual(['bodyFatHigh']);
});

test('a later normal value removes the card', () => {
  expect(listRules(buildProfile(), { bodyFatPct: 33 }, { bodyFatPct: 30 })).toEqual([]);
});

test('a child gets no body-based card', () => {
  expect(listRules(buildProfile({ birthDate: '2012-01-01' }), { bodyFatPct: 45 })).toEqual([]);
});

test.each(REC_CARD_CATALOG.bundledItems)(
  '$id leads to something that exists',
  ({ targetType, targetId }) => {
    const catalog = { exercise: EXERCISE_CATALOG, habit: HABIT_TEMPLATE_CATALOG }[targetType];
    expect(
      catalog?.bundledItems.some(({ id }) => id === targetId) ??
        existsSync(`apps/server/articles/${targetId}.md`),
    ).toBe(true);
  },
);
