import { expect, test } from 'vitest';
import { HABIT_CATEGORIES, HABIT_TEMPLATE_CATALOG } from '.';

const { bundledItems, schema } = HABIT_TEMPLATE_CATALOG;

test('at least 30 templates with distinct ids are bundled', () => {
  const ids = new Set(bundledItems.map(({ id }) => id));
  expect(ids.size).toBe(bundledItems.length);
  expect(ids.size).toBeGreaterThanOrEqual(30);
});

test('the bundled templates cover every category', () => {
  expect(new Set(bundledItems.map(({ category }) => category))).toEqual(new Set(HABIT_CATEGORIES));
});

test('the bundled templates pass the schema for published ones', () => {
  expect(schema.array().parse(bundledItems)).toEqual(bundledItems);
});
