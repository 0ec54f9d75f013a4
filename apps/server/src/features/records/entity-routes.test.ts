import { ENTITY_KINDS, getEntityDefinition } from '@bht/domain/entities';
import { afterAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../../../../../test/support/test-server';
import { getResponseSchema } from './rest-schemas';

const sampleModules = import.meta.glob('../../../../../test/support/entity-samples/*.ts', {
  eager: true,
  import: 'ENTITY_SAMPLES',
});
const samples = Object.assign({}, ...Object.values(sampleModules));

const server = await startTestServer();
const api = await server.signIn();
const stranger = await server.signIn();
afterAll(() => server.stop());

describe.each(ENTITY_KINDS)('%s', (kind) => {
  const { path, owner } = getEntityDefinition(kind);
  const sample = samples[kind];

  // Archived, so that the profiles of these tests stay under the limit.
  async function buildRequestBody() {
    const { body: profile } = await api.post('/profiles', {
      name: 'Maya',
      type: 'self',
      archived: true,
    });
    return sample.create({ api, profileId: profile.id });
  }

  const entityTest = test.extend({
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
    async entity({}, provide) {
      const { status, body } = await api.post(`/${path}`, await buildRequestBody());
      expect({ status, body }).toMatchObject({ status: 201 });
      await provide(body);
      await api.delete(`/${path}/${body.id}`);
    },
  });

  entityTest('the response matches the documented schema', ({ entity }) => {
    expect(getResponseSchema(kind).parse(entity)).toEqual(entity);
  });

  entityTest('a created entity is listed', async ({ entity }) => {
    expect((await api.get(`/${path}`)).body.items).toContainEqual(entity);
  });

  entityTest('an update is stored', async ({ entity }) => {
    await api.patch(`/${path}/${entity.id}`, sample.update);
    expect((await api.get(`/${path}/${entity.id}`)).body).toMatchObject(sample.update);
  });

  entityTest('a deleted entity is gone', async ({ entity }) => {
    expect((await api.delete(`/${path}/${entity.id}`)).status).toBe(204);
    expect((await api.get(`/${path}/${entity.id}`)).status).toBe(404);
  });

  test('invalid input gets an error that names the field', async () => {
    const [field] = Object.keys(sample.invalid);
    expect(
      await api.post(`/${path}`, { ...(await buildRequestBody()), ...sample.invalid }),
    ).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(field) },
    });
  });

  entityTest('another account can neither see nor change it', async ({ entity }) => {
    const url = `/${path}/${entity.id}`;
    const attempts = [
      await stranger.get(url),
      await stranger.patch(url, sample.update),
      await stranger.delete(url),
    ];
    expect(attempts.map(({ status }) => status)).toEqual([404, 404, 404]);
    expect((await stranger.get(`/${path}`)).body.items).toEqual([]);
    expect((await api.get(url)).body).toEqual(entity);
  });

  if (owner === 'profile') {
    test("it cannot be created for another account's profile", async () => {
      expect((await stranger.post(`/${path}`, await buildRequestBody())).status).toBe(404);
    });
  }

  test('it requires an access token', async () => {
    expect((await server.anonymous.get(`/${path}`)).status).toBe(401);
  });

  test('it is in the OpenAPI document', async () => {
    expect(
      (await server.anonymous.get('/openapi.json')).body.paths[`/${path}/{id}`],
    ).toHaveProperty('patch');
  });
});
