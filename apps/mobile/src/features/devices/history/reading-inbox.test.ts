import { expect, test } from 'vitest';
import { createBluetoothPhone } from '../../../../../../test/support/bluetooth-phone';
import { NOW_MS } from '../../../../../../test/support/driver-conversation';
import { describeUnpairedDevice } from '../pairing/identify-device';
import { UNDATED_READINGS } from './undated-readings';

const SCALE = describeUnpairedDevice({ bleId: 'scale', advertisement: {} }, { kind: 'scale' });
const READING = { weightKg: 64.2, deviceTimeMs: NOW_MS - 3_600_000 };

/** Returns a phone that has received `reading`, and its only profile, who weighs 64 kg. */
async function receiveReading(reading) {
  const phone = await createBluetoothPhone();
  const profileId = await phone.addProfile('Maya', 64);
  await phone.inbox.receiveStored(reading, SCALE);
  return { phone, profileId };
}

test('a receipt is the same for weights 5 kg apart, so it does not reveal the weight', async () => {
  const receipts = [];
  for (const weightKg of [64.2, 89.2]) {
    const { phone } = await receiveReading({ ...READING, weightKg });
    receipts.push(...(await phone.store.list('readingReceipt')));
  }
  expect(receipts[0]).toEqual({ ...receipts[1], id: expect.any(String) });
});

test.each([
  { state: 'saved', first: READING },
  { state: 'unassigned', first: { ...READING, weightKg: 24.2 } },
  { state: 'undated', first: { ...READING, deviceTimeMs: 0 } },
])(
  'a second person is not taken for a $state reading with their fingerprint',
  async ({ first }) => {
    const { phone } = await receiveReading(first);
    const second = { weightKg: 89.2, deviceTimeMs: first.deviceTimeMs + 30_000 };
    expect(await phone.inbox.receiveStored(second, SCALE)).toBe(true);
  },
);

test('a reading that the user dated is still told apart from another weight', async () => {
  const { phone, profileId } = await receiveReading({ ...READING, deviceTimeMs: 0 });
  const [undated] = await phone.store.getPreference(UNDATED_READINGS);
  await phone.inbox.receiveDated({ ...undated, profileId, measuredAt: '2026-01-02T07:00:00Z' });
  expect(await phone.inbox.receiveStored({ weightKg: 89.2, deviceTimeMs: 0 }, SCALE)).toBe(true);
});

test.each([
  { change: 'deleted', write: (writer, id) => writer.delete('bodyRecord', [id]) },
  { change: 'edited', write: (writer, id) => writer.update('bodyRecord', id, { weightKg: 63 }) },
])('a reading that the user $change is not received again', async ({ write }) => {
  const { phone } = await receiveReading(READING);
  const [{ id }] = await phone.listScaleRecords();
  await phone.store.write((writer) => write(writer, id));
  expect(await phone.inbox.receiveStored(READING, SCALE)).toBe(false);
});
