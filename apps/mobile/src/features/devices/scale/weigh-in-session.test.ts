import { MS_PER_DAY } from '@bht/domain/time';
import { expect, test } from 'vitest';
import {
  advanceTime,
  createBluetoothPhone,
  encodeRenphoFinal,
  encodeRenphoStatus,
  encodeRenphoStored,
  playDevice,
  RENPHO_SCALE,
} from '../../../../../../test/support/bluetooth-phone';
import { DEVICE_SAMPLES } from '../../../../../../test/support/device-samples';
import { UNASSIGNED_READINGS } from '../../body/scale-readings';
import { fetchHistory } from '../history/fetch-history';

const STANDARD_SCALE = { advertisement: { services: ['181d'] }, characteristics: ['2a9d'] };
const RESULT_NOW = '02 b036 eb070108071e2d';

test('stored readings go to the people whom they fit, and the rest wait', async () => {
  const phone = await createBluetoothPhone();
  const mayaId = await phone.addProfile('Maya', 64);
  const samId = await phone.addProfile('Sam', 82, { type: 'spouse' });
  const history = [
    encodeRenphoStored(82.3, 9000),
    encodeRenphoStored(64.1, 6000),
    encodeRenphoStored(40, 3000),
  ];
  await phone.runWeighIn(mayaId, phone.addPeripheral(RENPHO_SCALE), [
    encodeRenphoStatus(3),
    ...history,
  ]);

  expect(await phone.listScaleRecords()).toMatchObject([
    { profileId: samId },
    { profileId: mayaId },
  ]);
  expect(await phone.store.getPreference(UNASSIGNED_READINGS)).toMatchObject([{ weightKg: 40 }]);
});

test("a stored reading in a linked slot goes to that slot's profile", async () => {
  const phone = await createBluetoothPhone();
  const profileId = await phone.addProfile('Maya', 70);
  await phone.addProfile('Sam', 70, { type: 'spouse' });
  const scale = phone.addPeripheral({ ...STANDARD_SCALE, characteristics: ['2a9f', '2a9d'] });
  await phone.runWeighIn(profileId, scale, [
    '20 01 01 03',
    '20 02 01',
    ['06 b036 eb070107071e2d 03', '2a9d'],
  ]);
  expect(await phone.listScaleRecords()).toMatchObject([{ profileId, day: '2027-01-07' }]);
});

test('history that arrives just after the final weight is still saved', async () => {
  const phone = await createBluetoothPhone();
  const profileId = await phone.addProfile('Maya', 70);
  await phone.runWeighIn(profileId, phone.addPeripheral(RENPHO_SCALE), [
    encodeRenphoFinal(70),
    encodeRenphoStored(70.5, 9000),
  ]);
  expect(await phone.listScaleRecords()).toMatchObject([{ weightKg: 70.5 }, { weightKg: 70 }]);
});

test('the scale is released after a weigh-in', async () => {
  const phone = await createBluetoothPhone();
  const scale = phone.addPeripheral(RENPHO_SCALE);
  await phone.runWeighIn(await phone.addProfile('Maya', 70), scale, [encodeRenphoFinal(70)]);
  expect(scale.isConnected).toBe(false);
});

test('a second result from the last few minutes is kept as history', async () => {
  const phone = await createBluetoothPhone();
  const profileId = await phone.addProfile('Maya', 70);
  await phone.addProfile('Sam', 80, { type: 'spouse' });
  await phone.runWeighIn(profileId, phone.addPeripheral(STANDARD_SCALE), [
    RESULT_NOW,
    '02 803e eb070108071c00',
  ]);
  expect(await phone.listScaleRecords()).toMatchObject([{ weightKg: 80 }, { weightKg: 70 }]);
});

test('a result that is resent two minutes later is not a new weigh-in', async () => {
  const phone = await createBluetoothPhone();
  const profileId = await phone.addProfile('Maya', 70);
  const scale = phone.addPeripheral(STANDARD_SCALE);
  await phone.runWeighIn(profileId, scale, [RESULT_NOW]);
  await advanceTime(120_000);
  expect((await phone.runWeighIn(profileId, scale, [RESULT_NOW])).weighIn.phase).toBe('waiting');
});

test.each([
  { cause: 'times out', endAnalysis: () => advanceTime(13_000) },
  { cause: 'is skipped', endAnalysis: (session) => session.skipComposition() },
])('the weight is kept alone when composition $cause', async ({ endAnalysis }) => {
  const phone = await createBluetoothPhone();
  const session = phone.startWeighIn();
  await playDevice(phone.addPeripheral({ ...STANDARD_SCALE, characteristics: ['2a9d', '2a9c'] }), [
    RESULT_NOW,
  ]);
  expect(session.state.weighIn.phase).toBe('analyzing');

  await endAnalysis(session);
  expect(session.state.weighIn).toMatchObject({ phase: 'complete', measurement: { weightKg: 70 } });
});

test('a scale that refuses the connection is read from its advertisement', async () => {
  const phone = await createBluetoothPhone();
  const scale = phone.addPeripheral({ ...DEVICE_SAMPLES['eufy-p2'], isConnectable: false });
  const session = phone.startWeighIn();
  await playDevice(scale);
  await advanceTime(10_000);
  await playDevice(scale);
  expect(session.state.weighIn).toMatchObject({ phase: 'complete', measurement: { weightKg: 70 } });
});

test('an idle scale that repeats its last result does not shut out another', async () => {
  const phone = await createBluetoothPhone();
  const session = phone.startWeighIn();
  await playDevice(
    phone.addPeripheral({
      id: 'idle',
      advertisement: { serviceHex: { '181d': 'a2 803e eb070108070000' } },
    }),
  );
  await playDevice(phone.addPeripheral(RENPHO_SCALE), [encodeRenphoFinal(70)]);
  expect(session.state.weighIn.measurement.weightKg).toBe(70);
});

test('fetching history also keeps the weigh-in that woke the scale', async () => {
  const phone = await createBluetoothPhone();
  const profileId = await phone.addProfile('Maya', 70);
  let progress;
  fetchHistory(phone, phone.inbox, { profileId }, (latest) => (progress = latest));
  await playDevice(phone.addPeripheral(RENPHO_SCALE), [
    encodeRenphoStored(70.5, 9000),
    encodeRenphoFinal(70),
    encodeRenphoFinal(70),
  ]);
  await advanceTime(5000);
  expect(progress).toMatchObject({ phase: 'done', newCount: 2 });
});

test('a result that is still advertised two minutes later is not saved again', async () => {
  const phone = await createBluetoothPhone();
  const profileId = await phone.addProfile('Maya', 70);
  const scale = phone.addPeripheral(DEVICE_SAMPLES['qn-broadcast']);
  await phone.runWeighIn(profileId, scale);
  await advanceTime(120_000);
  await phone.runWeighIn(profileId, scale);
  expect(await phone.listScaleRecords()).toHaveLength(1);
});

test('a broadcast scale can report the same weight on the next day', async () => {
  const phone = await createBluetoothPhone();
  const profileId = await phone.addProfile('Maya', 70);
  const scale = phone.addPeripheral(DEVICE_SAMPLES['qn-broadcast']);
  await phone.runWeighIn(profileId, scale);
  await advanceTime(MS_PER_DAY);
  await phone.runWeighIn(profileId, scale);
  expect(await phone.listScaleRecords()).toHaveLength(2);
});
