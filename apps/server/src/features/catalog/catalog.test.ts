import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { countBy } from 'es-toolkit';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createImage } from '../../../../../test/support/images';
import { startTestServer } from '../../../../../test/support/test-server';
import { revokeStaffToken } from '../auth/staff-tokens';
import { readItemFile } from './item-file';

const server = await startTestServer();
const staff = await server.signInStaff();
afterAll(() => server.stop());

const listItems = async (path) => (await server.anonymous.get(`/${path}`)).body.items;
const bundledArticles = await listItems('contents');
const article = { id: 'soups', topic: 'nutrition', title: 'Soups', body: 'Lentils.' };

test('a new server has three articles on each topic', () => {
  expect(countBy(bundledArticles, ({ topic }) => topic)).toEqual({
    yoga: 3,
    meditation: 3,
    nutrition: 3,
    exercise: 3,
  });
});

test.each(bundledArticles)('$id has a cover', async ({ imageUrl }) => {
  expect((await server.anonymous.get(imageUrl)).headers.get('content-type')).toBe('image/jpeg');
});

test('a new server has no shop items', async () => {
  expect(await listItems('shop-items')).toEqual([]);
});

test('an update keeps the publication date and the image', async () => {
  const image = (await createImage().png().toBuffer()).toString('base64');
  const [published] = (await staff.put('/staff/contents', { items: [{ ...article, image }] })).body
    .items;
  await staff.put('/staff/contents', { items: [{ ...article, title: 'Winter soups' }] });
  expect(await listItems('contents')).toContainEqual({ ...published, title: 'Winter soups' });
});

test('a bundled article can be withdrawn', async () => {
  await staff.delete('/staff/contents/tree-pose');
  expect((await listItems('contents')).map(({ id }) => id)).not.toContain('tree-pose');
});

test.each([{ topic: 'cooking' }, { title: '' }, { image: 'AAAA' }, { sumary: 'A typo' }])(
  'an item with %o is refused by field name, and its batch is not published',
  async (fault) => {
    const { body } = await staff.put('/staff/contents', {
      items: [
        { ...article, id: 'valid' },
        { ...article, ...fault },
      ],
    });
    expect(body.message).toMatch(new RegExp(`^soups: ${Object.keys(fault)[0]}: `));
    expect((await listItems('contents')).map(({ id }) => id)).not.toContain('valid');
  },
);

test('a shop link must be https', async () => {
  const item = { id: 'mat', name: 'Mat', price: 1, currency: 'USD', webUrl: 'http://example.com' };
  expect((await staff.put('/staff/shop-items', { items: [item] })).body.message).toMatch(/webUrl/);
});

test("a user's token opens no staff route", async () => {
  expect((await (await server.signIn()).put('/staff/contents', { items: [article] })).status).toBe(
    401,
  );
});

test('a revoked token is refused', async () => {
  const formerStaff = await server.signInStaff('former');
  await revokeStaffToken(server.db, 'former');
  expect((await formerStaff.get('/staff/inquiries')).status).toBe(401);
});

test('a Markdown file saved on Windows, with a byte-order mark, is read', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'article-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const path = join(directory, 'Winter Soups.MD');
  await writeFile(path, '\uFEFF---\r\ntitle: Soups\r\ntopic: nutrition\r\n---\r\nLentils.');
  expect(await readItemFile(path)).toEqual({ ...article, id: 'winter-soups' });
});

const card = {
  id: 'stairs',
  kind: 'health',
  ruleKey: 'bodyFatHigh',
  activityType: 'aerobic',
  title: 'Take the stairs',
  body: 'Two floors a day.',
  targetType: 'habit',
  targetId: 'daily-walk',
};

test.each([
  { path: 'rec-cards', item: card },
  {
    path: 'habit-templates',
    item: { id: 'floss', category: 'sleep', title: 'Floss', icon: 'sprout' },
  },
])('an item published to $path is listed', async ({ path, item }) => {
  await staff.put(`/staff/${path}`, { items: [item] });
  expect(await listItems(path)).toContainEqual(item);
});

test('a recommendation card must lead to an item that exists', async () => {
  const { body } = await staff.put('/staff/rec-cards', {
    items: [{ ...card, targetId: 'daily-wlak' }],
  });
  expect(body.message).toBe('stairs: targetId: Not in habit-templates');
});

test('a habit template with an unknown icon is refused', async () => {
  const item = { id: 'floss', category: 'sleep', title: 'Floss', icon: 'sprot' };
  const { body } = await staff.put('/staff/habit-templates', { items: [item] });
  expect(body.message).toMatch(/^floss: icon: .*sprout/);
});

test('two items with one id are refused', async () => {
  const { body } = await staff.put('/staff/contents', { items: [article, article] });
  expect(body.message).toMatch(/^soups: id: /);
});

test('a catalogue is paged by its cursor', async () => {
  const { body: first } = await server.anonymous.get('/exercises?limit=2');
  expect([...first.items, ...(await listItems(`exercises?cursor=${first.next}`))]).toEqual(
    await listItems('exercises'),
  );
});
