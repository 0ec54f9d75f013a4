import { expect, test } from 'vitest';
import { buildProfile } from '../../../../../test/support/entities';
import { createTestPhone } from '../../../../../test/support/test-phone';
import { loadLatestGirths } from './latest-girths';

test('a corrected girth is compared with the record before it, not with its own typing error', async () => {
  const phone = await createTestPhone();
  const profileId = await phone.store.write((writer) => writer.create('profile', buildProfile()));
  const addWaist = (measuredAt, waist) =>
    phone.store.write((writer) =>
      writer.create('measureRecord', { profileId, measuredAt, parts: { waist } }),
    );
  await addWaist('2026-05-01T07:00:00Z', 80);
  const exceptRecordId = await addWaist('2026-05-02T07:00:00Z', 8);
  expect(
    await loadLatestGirths(phone.store, { profileId, to: '2026-05-02', exceptRecordId }),
  ).toMatchObject([{ part: 'waist', value: 80 }]);
});
