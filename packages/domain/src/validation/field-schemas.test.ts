import { expect, test } from 'vitest';
import { createTextSchema } from '.';

const schema = createTextSchema({ min: 1, max: 3 });

test('an emoji counts as one character', () => {
  expect(schema.parse('🐱🐱🐱')).toBe('🐱🐱🐱');
});

test.each([
  { problem: 'a NUL', text: 'a\0' },
  { problem: 'half an emoji', text: '🐱'.slice(0, 1) },
  { problem: 'only spaces', text: '  ' },
  { problem: 'too many characters', text: 'abcd' },
])('text with $problem is refused', ({ text }) => {
  expect(schema.safeParse(text).success).toBe(false);
});
