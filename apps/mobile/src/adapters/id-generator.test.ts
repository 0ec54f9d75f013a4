import { expect, test } from 'vitest';
import { createIdGenerator } from './id-generator';

test('ids that share a millisecond sort in order of creation', () => {
  const ids = Array.from({ length: 1000 }, createIdGenerator(crypto));
  expect([...ids].sort()).toEqual(ids);
});
