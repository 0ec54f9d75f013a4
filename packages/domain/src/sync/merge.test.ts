import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  applyEdit,
  createCascadeTombstone,
  createTombstone,
  encodeList,
  mergeRecords,
  validateRecord,
} from '.';
import { deriveId } from '../validation';

const id = deriveId('record');
const fields = {
  profileId: deriveId('maya'),
  measuredAt: '2026-05-02T07:10:00Z',
  source: 'manual',
  weightKg: 70,
  metrics: { bodyFatPct: 25 },
  syncedToHealth: false,
};
const editRecord = (stored, patch, nowMs = 200) =>
  applyEdit(stored, { kind: 'bodyRecord', id, patch, nowMs });
const base = editRecord(undefined, fields, 100);

describe('mergeRecords', () => {
  const patchArbitrary = fc.record(
    {
      weightKg: fc.integer({ min: 60, max: 62 }),
      impedanceOhm: fc.constantFrom(500, 600, null),
      metrics: fc.dictionary(
        fc.constantFrom('bodyFatPct', 'waterPct'),
        fc.integer({ min: 20, max: 22 }),
      ),
    },
    { requiredKeys: [] },
  );
  const versionArbitrary = fc
    .array(fc.tuple(fc.option(patchArbitrary), fc.integer({ min: 99, max: 103 })), { maxLength: 4 })
    .map((steps) =>
      steps.reduce((record, [patch, nowMs]) => {
        if (!patch) return createTombstone(record);
        return editRecord(record, record.data ? patch : { ...fields, ...patch }, nowMs);
      }, base),
    );
  const assertProperty = (predicate) =>
    fc.assert(fc.property(versionArbitrary, versionArbitrary, versionArbitrary, predicate), {
      seed: 7,
      numRuns: 300,
    });

  test('is commutative', () => {
    assertProperty((a, b) => {
      expect(mergeRecords(a, b)).toEqual(mergeRecords(b, a));
    });
  });

  test('is associative', () => {
    assertProperty((a, b, c) => {
      expect(mergeRecords(mergeRecords(a, b), c)).toEqual(mergeRecords(a, mergeRecords(b, c)));
    });
  });

  test('is idempotent', () => {
    assertProperty((a, b) => {
      expect(mergeRecords(mergeRecords(a, b), b)).toEqual(mergeRecords(a, b));
    });
  });

  test('keeps concurrent edits to different keys of one map', () => {
    const left = editRecord(base, { metrics: { bodyFatPct: 25, waterPct: 50 } });
    const right = editRecord(base, { metrics: { boneKg: 3 } });
    expect(mergeRecords(left, right).data.metrics).toEqual({ waterPct: 50, boneKg: 3 });
  });

  test('prefers a delete to a later edit', () => {
    expect(mergeRecords(createTombstone(base), editRecord(base, { weightKg: 71 })).data).toBeNull();
  });

  test('prefers a restored record to its tombstone', () => {
    const tombstone = createTombstone(base);
    expect(mergeRecords(tombstone, editRecord(tombstone, fields)).data).toEqual(fields);
  });

  test('prefers a move to the deletion of the former profile', () => {
    const moved = editRecord(base, { profileId: deriveId('sam') });
    expect(mergeRecords(createCascadeTombstone(base), moved)).toEqual(moved);
  });

  test('prefers the deletion of the profile to any other edit', () => {
    expect(
      mergeRecords(editRecord(base, { weightKg: 71 }), createCascadeTombstone(base)).data,
    ).toBeNull();
  });
});

describe('applyEdit', () => {
  test('outranks the stored value when the clock is behind', () => {
    expect(mergeRecords(base, editRecord(base, { weightKg: 60 }, 1)).data.weightKg).toBe(60);
  });

  test('does not stamp unchanged values', () => {
    expect(editRecord(base, fields)).toEqual(base);
  });

  test('preserves fields and map keys of a newer app version', () => {
    const newer = {
      ...base,
      data: { ...base.data, note: 'new', metrics: { phaseAngle: 6 } },
      stamps: { ...base.stamps, note: 100, 'metrics.phaseAngle': 100 },
    };
    expect(editRecord(newer, { metrics: { boneKg: 3 } }).data).toMatchObject({
      note: 'new',
      metrics: { phaseAngle: 6, boneKg: 3 },
    });
  });
});

test('removing a list item leaves the other positions unchanged', () => {
  const stored = encodeList([{ id: 'a' }, { id: 'b' }]);
  expect(encodeList([{ id: 'b' }, { id: 'c' }], stored)).toEqual({
    b: { position: 1 },
    c: { position: 2 },
  });
});

test.each([
  { field: 'weightKg', record: { ...base, data: { ...base.data, weightKg: 301 } } },
  { field: 'note', record: { ...base, data: { ...base.data, note: 'unstamped' } } },
  { field: 'kind', record: { ...base, kind: 'constructor' } },
  { field: 'id', record: { ...base, id: '1' } },
])('validateRecord names the invalid $field', ({ field, record }) => {
  expect(validateRecord(record).reason).toMatch(new RegExp(`^${field}: `));
});
