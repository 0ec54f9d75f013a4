import { expect, test } from 'vitest';
import { buildProfile } from '../../../../test/support/entities';
import { canHaveDietTarget } from './diet-target';

test.each([
  ['an adult', {}, true],
  ['a child', { type: 'child', birthDate: '2015-01-01' }, false],
  ['a pet', { type: 'pet' }, false],
])('whether %s can have a kcal target', (_description, overrides, expected) => {
  expect(canHaveDietTarget(buildProfile(overrides), '2026-05-15')).toBe(expected);
});
