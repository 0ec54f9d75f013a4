import { addDays } from '@bht/domain/time';
import { beforeEach, expect, test } from 'vitest';
import { buildBodyRecord, buildProfile } from '../../../../../test/support/entities';
import { createTestPhone } from '../../../../../test/support/test-phone';
import { deleteRecords, restoreRecords } from './commands';
import { loadTimelinePage } from './timeline-page';

const sources = ['bodyRecord', 'measureRecord'].map((kind) => ({
  kind,
  loadEntries: async (store, { range }) =>
    (await store.list(kind, range)).map(({ day, measuredAt }) => ({ day, timestamp: measuredAt })),
}));
let phone;
let profileId;

beforeEach(async () => {
  phone = await createTestPhone();
  profileId = await createRecord('profile', buildProfile());
});

const createRecord = (kind, fields) => phone.store.write((writer) => writer.create(kind, fields));
const addWeight = (measuredAt) =>
  createRecord('bodyRecord', buildBodyRecord(profileId, { measuredAt }));
const loadPage = (to) => loadTimelinePage(phone.store, { sources, profile: { id: profileId }, to });

test('kinds are merged, newest first, within their local day', async () => {
  await addWeight('2026-01-14T07:00:00-05:00');
  await createRecord('measureRecord', {
    profileId,
    measuredAt: '2026-01-14T19:30:00-05:00',
    parts: { waist: 80 },
  });
  expect((await loadPage()).items).toMatchObject([
    { kind: 'measureRecord', day: '2026-01-14', isFirstOfDay: true },
    { kind: 'bodyRecord', day: '2026-01-14', isLastOfDay: true },
  ]);
});

test('pages cover a sparse history once', async () => {
  const days = Array.from({ length: 10 }, (_, index) => addDays('2026-05-01', -100 * index));
  for (const day of days) await addWeight(`${day}T07:00:00Z`);
  const first = await loadPage();
  const second = await loadPage(first.nextDay);
  expect([...first.items, ...second.items].map(({ day }) => day)).toEqual(days);
  expect(second.nextDay).toBeNull();
});

test('undo restores a deleted record under its own id', async () => {
  const recordIds = [await addWeight('2026-05-01T07:00:00Z')];
  const expected = await phone.store.list('bodyRecord');
  await restoreRecords(phone, await deleteRecords(phone, { kind: 'bodyRecord', recordIds }));
  expect(await phone.store.list('bodyRecord')).toEqual(expected);
});
