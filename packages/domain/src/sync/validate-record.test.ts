import { expect, test } from 'vitest';
import { validateRecord } from './validate-record';

const record = {
  kind: 'myMeal',
  id: '00000000-0000-7000-8000-000000000000',
  generation: 0,
  data: { name: 'Breakfast' },
  stamps: { name: 1, items: 1, note: 1 },
};

test('a field that this version does not know is kept', () => {
  const newer = { ...record, data: { ...record.data, note: 'New' } };
  expect(validateRecord(newer)).toEqual({ valid: true, record: newer });
});

test.each([
  { fault: 'an unknown kind', field: 'kind', patch: { kind: 'dream' } },
  {
    fault: 'a generation that cannot be incremented',
    field: 'generation',
    patch: { generation: 2 ** 31 - 1 },
  },
  { fault: 'no data', field: 'data', patch: { data: undefined } },
  { fault: 'an array as data', field: 'data', patch: { data: [] } },
  {
    fault: 'over 131,072 characters',
    field: 'data',
    patch: { data: { note: 'x'.repeat(2 ** 17) } },
  },
  { fault: 'no stamps', field: 'stamps', patch: { stamps: null } },
  { fault: 'a string as a stamp', field: 'stamps', patch: { stamps: { name: '1' } } },
  { fault: 'a negative stamp', field: 'stamps', patch: { stamps: { name: -1 } } },
  { fault: 'a malformed path', field: 'stamps', patch: { stamps: { name: 1, 'a.b.c': 1 } } },
  { fault: 'an unstamped value', field: 'name', patch: { stamps: {} } },
  { fault: 'a number as a list', field: 'items', patch: { data: { name: 'Lunch', items: 5 } } },
])('a record with $fault is refused by field name', ({ field, patch }) => {
  expect(validateRecord({ ...record, ...patch }).reason).toMatch(new RegExp(`^${field}: `));
});
