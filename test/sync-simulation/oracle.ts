import { expect } from 'vitest';

export const TRACKED_FIELDS = [
  'profileId',
  'weightKg',
  'impedanceOhm',
  'metrics.boneKg',
  'metrics.waterKg',
];

const readField = (entity, path) => path.split('.').reduce((value, key) => value[key], entity);

/**
 * Records what each user action wrote and which value it replaced, and derives from that alone
 * which outcomes are acceptable. It uses neither stamps nor the merge function.
 */
export function createOracle() {
  const histories = new Map();
  const deletedProfileIds = new Set();

  /** Undo starts a new generation, and only the newest one counts: the older ones were deleted. */
  function getHistory({ id, generation }) {
    const history = { generation, writes: [], isDeleted: false };
    if (generation > (histories.get(id)?.generation ?? -1)) histories.set(id, history);
    return generation === histories.get(id).generation ? histories.get(id) : history;
  }

  const listValues = (writes, field) =>
    writes.filter((write) => write.field === field).map(({ value }) => value);

  /** Values that nobody replaced. Edits are unique; only concurrent Undos write one value twice. */
  function listLatestValues(writes, field) {
    const values = listValues(writes, field);
    const isReplaced = (value) =>
      writes.some((write) => write.field === field && write.replaced === value);
    return values.filter(
      (value) => !isReplaced(value) || values.indexOf(value) !== values.lastIndexOf(value),
    );
  }

  function verifyRecord({ writes, isDeleted }, entity) {
    if (isDeleted) return expect(entity, 'a deleted record returned').toBeUndefined();
    const isProfileDeleted = (id) => deletedProfileIds.has(id);
    if (!entity)
      return expect(
        listLatestValues(writes, 'profileId').some(isProfileDeleted),
        'a record was lost',
      ).toBe(true);

    expect(isProfileDeleted(entity.profileId), 'a record outlived its profile').toBe(false);
    // An edit may be lost to the deletion of the profile from which its record was moved.
    const hasRacedDeletion = listValues(writes, 'profileId').some(isProfileDeleted);
    for (const field of TRACKED_FIELDS) {
      const acceptable = hasRacedDeletion
        ? listValues(writes, field)
        : listLatestValues(writes, field);
      expect(acceptable, `a write to ${field} was lost`).toContain(readField(entity, field));
    }
  }

  return {
    recordCreate(entity) {
      getHistory(entity).writes.push(
        ...TRACKED_FIELDS.map((field) => ({ field, value: readField(entity, field) })),
      );
    },
    recordEdit(entity, field, value) {
      getHistory(entity).writes.push({ field, value, replaced: readField(entity, field) });
    },
    recordDelete(entity) {
      getHistory(entity).isDeleted = true;
    },
    recordProfileDelete: (profileId) => deletedProfileIds.add(profileId),
    listFormerProfileIds: (entity) => listValues(getHistory(entity).writes, 'profileId'),
    verifyRecords(entities) {
      expect(
        entities.filter(({ id }) => !histories.has(id)),
        'an unknown record appeared',
      ).toEqual([]);
      for (const [id, history] of histories)
        verifyRecord(
          history,
          entities.find((entity) => entity.id === id),
        );
    },
  };
}
