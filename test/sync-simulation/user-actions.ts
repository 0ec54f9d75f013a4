import { sql } from 'kysely';
import { buildBodyRecord } from '../support/entities';
import { TRACKED_FIELDS } from './oracle';

/** Returns a function that performs one random action on a phone and reports it to `oracle`. */
export function createUser(random, oracle) {
  let writeCount = 0;
  const createUniqueValue = () => 10 + ++writeCount / 100;

  async function addGeneration(writer, entity) {
    return {
      ...entity,
      ...(await writer.db
        .selectFrom('records')
        .select('generation')
        .where('id', '=', entity.id)
        .executeTakeFirst()),
    };
  }

  async function createRecord({ writer, profileIds }) {
    const id = await writer.create(
      'bodyRecord',
      buildBodyRecord(random.pickItem(profileIds), {
        weightKg: createUniqueValue(),
        impedanceOhm: createUniqueValue(),
        metrics: { boneKg: createUniqueValue(), waterKg: createUniqueValue() },
      }),
    );
    oracle.recordCreate(await addGeneration(writer, await writer.find('bodyRecord', id)));
  }

  async function createRefusedRecord({ writer, phone, profileIds }) {
    const id = await writer.create('bodyRecord', buildBodyRecord(random.pickItem(profileIds)));
    await writer.db
      .updateTable('records')
      .set({ data: sql`json_set(data, '$.weightKg', 999)` })
      .where('id', '=', id)
      .execute();
    phone.refusedIds.push(id);
  }

  async function editRecord({ writer, entity }) {
    const field = random.pickItem(TRACKED_FIELDS.filter((name) => name !== 'profileId'));
    const value = createUniqueValue();
    const [name, key] = field.split('.');
    await writer.update('bodyRecord', entity.id, {
      [name]: key ? { ...entity[name], [key]: value } : value,
    });
    oracle.recordEdit(entity, field, value);
  }

  async function moveRecord({ writer, entity, profileIds }) {
    // A record never returns to a profile, so that each move writes a unique value.
    const formerIds = [entity.profileId, ...oracle.listFormerProfileIds(entity)];
    const profileId = random.pickItem(profileIds.filter((id) => !formerIds.includes(id)));
    if (!profileId) return;
    await writer.update('bodyRecord', entity.id, { profileId });
    oracle.recordEdit(entity, 'profileId', profileId);
  }

  async function deleteRecord({ writer, phone, entity }) {
    await writer.delete('bodyRecord', [entity.id]);
    phone.deletedEntities.push(entity);
    oracle.recordDelete(entity);
  }

  async function undoDelete({ writer, phone }) {
    const entity = phone.deletedEntities.pop();
    if (!entity || (await writer.find('bodyRecord', entity.id))) return;
    await writer.upsert('bodyRecord', [entity]);
    oracle.recordCreate(await addGeneration(writer, entity));
  }

  async function deleteProfile({ writer, profileIds }) {
    if (profileIds.length < 5 || random.nextBoolean(0.7)) return;
    const profileId = random.pickItem(profileIds);
    await writer.delete('profile', [profileId]);
    oracle.recordProfileDelete(profileId);
  }

  const actions = [
    createRecord,
    createRefusedRecord,
    ...Array(6).fill(editRecord),
    moveRecord,
    moveRecord,
    deleteRecord,
    undoDelete,
    undoDelete,
    deleteProfile,
  ];

  return (phone) =>
    phone.app.store.write(async (writer) => {
      const profileIds = (await writer.list('profile')).map(({ id }) => id);
      const records = (await writer.list('bodyRecord')).filter(
        ({ id }) => !phone.refusedIds.includes(id),
      );
      if (records.length < 2) return createRecord({ writer, profileIds });
      const entity = await addGeneration(writer, random.pickItem(records));
      return random.pickItem(actions)({ writer, phone, profileIds, entity });
    });
}
