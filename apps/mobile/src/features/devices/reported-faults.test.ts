// Each group is a fault that users of other scale apps have reported.
import { computeComposition } from '@bht/domain/body';
import { SETTINGS_ID } from '@bht/domain/profiles';
import { describe, expect, test, vi } from 'vitest';
import {
  advanceTime,
  createBluetoothPhone,
  encodeRenphoFinal,
  encodeRenphoStatus,
  encodeRenphoStored,
  playDevice,
  RENPHO_ACKNOWLEDGEMENT,
  RENPHO_SCALE,
} from '../../../../../test/support/bluetooth-phone';
import { appendSum } from '../../../../../test/support/device-frames';
import { DEVICE_SAMPLES } from '../../../../../test/support/device-samples';
import { partitionMovedMetrics } from '../body/commands';
import { assignReading, UNASSIGNED_READINGS } from '../body/scale-readings';
import { moveRecords } from '../records/commands';
import { UNDATED_READINGS } from './history/undated-readings';

const HOUR_MS = 3_600_000;
const FINAL_WITH_BODY_FAT = appendSum('55aa 18 000d 01 01 09 00001b62 01c2 0101 00fa');
const QN_SCALE = { advertisement: { name: 'QN-Scale' }, characteristics: ['fff1', 'fff2'] };

async function createHousehold(scaleOptions) {
  const phone = await createBluetoothPhone();
  const scale = phone.addPeripheral(scaleOptions);
  const profileId = await phone.addProfile('Maya', 70);
  return {
    phone,
    scale,
    profileId,
    runWeighIn: (frames, options) => phone.runWeighIn(profileId, scale, frames, options),
  };
}

describe("fault 1: a child's weigh-in derails assignment", () => {
  test('a weight that fits nobody waits for an answer', async () => {
    const { phone, runWeighIn } = await createHousehold(RENPHO_SCALE);
    await runWeighIn([encodeRenphoFinal(25)]);
    expect(await phone.listScaleRecords()).toEqual([]);
    expect(await phone.store.getPreference(UNASSIGNED_READINGS)).toMatchObject([{ weightKg: 25 }]);
  });

  test("the adult's next weigh-in is still theirs", async () => {
    const { phone, profileId, runWeighIn } = await createHousehold(RENPHO_SCALE);
    await phone.addProfile('Sam', 65, { type: 'spouse' });
    await runWeighIn([encodeRenphoFinal(25)]);
    await runWeighIn([encodeRenphoFinal(70.2)]);
    expect(await phone.listScaleRecords()).toMatchObject([{ profileId, weightKg: 70.2 }]);
  });
});

describe('fault 2: filing by hand loses data', () => {
  test('a reading assigned hours later keeps its time, impedance and body fat', async () => {
    const { phone, profileId, runWeighIn } = await createHousehold(RENPHO_SCALE);
    await phone.addProfile('Sam', 70.2, { type: 'spouse' });
    await runWeighIn([FINAL_WITH_BODY_FAT]);
    await advanceTime(3 * HOUR_MS);

    const [reading] = await phone.store.getPreference(UNASSIGNED_READINGS);
    await assignReading(phone, { reading, profileId });
    expect(await phone.listScaleRecords()).toMatchObject([
      {
        measuredAt: expect.stringContaining('T07:30'),
        impedanceOhm: 450,
        metrics: { bodyFatPct: 25 },
      },
    ]);
  });

  test('a reading assigned to someone else loses the body fat computed for the selected person', async () => {
    const { phone, runWeighIn } = await createHousehold(RENPHO_SCALE);
    const spouseId = await phone.addProfile('Sam', 70.2, { type: 'spouse' });
    await runWeighIn([FINAL_WITH_BODY_FAT]);

    const [reading] = await phone.store.getPreference(UNASSIGNED_READINGS);
    await assignReading(phone, { reading, profileId: spouseId });
    const [{ impedanceOhm, metrics }] = await phone.listScaleRecords();
    expect({ impedanceOhm, metrics }).toEqual({ impedanceOhm: 450, metrics: {} });
  });

  test.each([
    { owners: ['spouse'], expected: {} },
    { owners: ['spouse', 'self'], expected: { bodyFatPct: 25 } },
    { owners: ['spouse', 'other', 'self'], expected: { bodyFatPct: 25 } },
  ])('a reading moved to $owners has the metrics $expected', async ({ owners, expected }) => {
    const { phone, profileId, runWeighIn } = await createHousehold(RENPHO_SCALE);
    const profileIds = {
      self: profileId,
      spouse: await phone.addProfile('Sam', 85, { type: 'spouse' }),
      other: await phone.addProfile('Grace', 55, { type: 'other' }),
    };
    await runWeighIn([FINAL_WITH_BODY_FAT]);

    const [{ id }] = await phone.listScaleRecords();
    const selection = { kind: 'bodyRecord', recordIds: [id], onMoved: partitionMovedMetrics };
    for (const owner of owners)
      await moveRecords(phone, { ...selection, profileId: profileIds[owner] });
    expect((await phone.store.find('bodyRecord', id)).metrics).toEqual(expected);
  });
});

describe('fault 3: 72.5 kg is saved as 7.25 kg', () => {
  test.each([
    { divisorByte: '01', rawWeight: '1c52', weightKg: 72.5 },
    { divisorByte: '03', rawWeight: '1c52', weightKg: 72.5 },
    { divisorByte: '07', rawWeight: '1c52', weightKg: 72.5 },
    { divisorByte: '02', rawWeight: '02d5', weightKg: 72.5 },
    { divisorByte: '01', rawWeight: '02d5', weightKg: 7.25 },
  ])(
    'divisor byte $divisorByte and weight $rawWeight give $weightKg kg',
    async ({ divisorByte, rawWeight, weightKg }) => {
      const { runWeighIn } = await createHousehold(QN_SCALE);
      const { weighIn } = await runWeighIn([
        appendSum(`12 0f 15 e5d4c3b2a102 3f ${divisorByte} 3f0105`),
        appendSum(`10 0b 15 ${rawWeight} 01 0000 0000`),
      ]);
      expect(weighIn.measurement.weightKg).toBe(weightKg);
    },
  );
});

describe('fault 4: pounds and kilograms are mixed up', () => {
  test('a frame in pounds is stored in kilograms', async () => {
    const { phone, runWeighIn } = await createHousehold({
      advertisement: { serviceHex: { '181d': '23 8c3c eb070108071e2d' } },
    });
    await runWeighIn();
    expect(await phone.listScaleRecords()).toMatchObject([{ weightKg: 70.307 }]);
  });

  test("the handshake sends the owner's unit, which does not change what is stored", async () => {
    const { phone, scale, runWeighIn } = await createHousehold(RENPHO_SCALE);
    await phone.store.write((writer) =>
      writer.upsert('settings', [{ id: SETTINGS_ID, weightUnit: 'lb' }]),
    );
    await runWeighIn([encodeRenphoFinal(70)]);
    expect(scale.writes).toEqual(['55aa9000040200000095']);
    expect(await phone.listScaleRecords()).toMatchObject([{ weightKg: 70 }]);
  });
});

describe('fault 5: an old weight is saved again and again', () => {
  const listHistory = (secondsAgo) => [encodeRenphoStatus(1), encodeRenphoStored(70.4, secondsAgo)];

  test('a stored reading is dated by its own clock and acknowledged', async () => {
    const { phone, scale, runWeighIn } = await createHousehold(RENPHO_SCALE);
    await runWeighIn(listHistory(86_400));
    expect(await phone.listScaleRecords()).toMatchObject([
      { weightKg: 70.4, measuredAt: '2027-01-07T07:30:45.000-05:00' },
    ]);
    expect(scale.writes).toContain(RENPHO_ACKNOWLEDGEMENT);
  });

  test('a stored reading that could not be saved is not acknowledged', async () => {
    const { phone, scale, runWeighIn } = await createHousehold(RENPHO_SCALE);
    vi.spyOn(phone.store, 'write').mockRejectedValue(new Error('SQLITE_FULL'));
    expect((await runWeighIn(listHistory(86_400))).failure).toBe('saveFailed');
    expect(scale.writes).not.toContain(RENPHO_ACKNOWLEDGEMENT);
  });

  test("a repeat an hour later is recognised although the scale's clock drifted", async () => {
    const { phone, runWeighIn } = await createHousehold(RENPHO_SCALE);
    await runWeighIn(listHistory(86_400));
    await advanceTime(HOUR_MS);
    await runWeighIn(listHistory(86_400 + 3600 + 90));
    expect(await phone.listScaleRecords()).toHaveLength(1);
  });

  test('a live reading that the user deleted does not return as history', async () => {
    const { phone, runWeighIn } = await createHousehold(RENPHO_SCALE);
    await runWeighIn([encodeRenphoFinal(70.4)]);
    const [{ id }] = await phone.listScaleRecords();
    await phone.store.write((writer) => writer.delete('bodyRecord', [id]));
    await advanceTime(HOUR_MS);
    await runWeighIn(listHistory(3600));
    expect(await phone.listScaleRecords()).toEqual([]);
  });
});

describe('fault 6: readings vanish or land in 1970', () => {
  const UNDATED_RECORD = appendSum('23 13 15 01 01 e8030000 1b58 01c2 0186 000000');

  test("a live reading stamped 1970 takes the phone's time", async () => {
    const { phone, runWeighIn } = await createHousehold({
      advertisement: { serviceHex: { '181d': '22 b036 b2070101000000' } },
    });
    await runWeighIn();
    expect(await phone.listScaleRecords()).toMatchObject([{ day: '2027-01-08' }]);
  });

  test('history with an impossible date is kept until the user dates it', async () => {
    const { phone, runWeighIn } = await createHousehold(QN_SCALE);
    await runWeighIn([UNDATED_RECORD]);
    expect(await phone.listScaleRecords()).toEqual([]);

    const [reading] = await phone.store.getPreference(UNDATED_READINGS);
    await phone.inbox.receiveDated({ ...reading, measuredAt: '2027-01-05T08:00:00.000-05:00' });
    expect(await phone.listScaleRecords()).toMatchObject([
      { day: '2027-01-05', weightKg: 70, impedanceOhm: 450 },
    ]);
  });
});

describe('fault 7: the wrong driver is picked', () => {
  const SWAN_SCALE = { advertisement: { name: 'SWAN' }, characteristics: ['ffb3', 'ffb2', 'ffb1'] };

  test('the first valid frame overrules the name, and is remembered', async () => {
    const { phone, runWeighIn } = await createHousehold(SWAN_SCALE);
    const [[, resultFrame]] = DEVICE_SAMPLES['icomon-a2'].frames;
    await runWeighIn([resultFrame]);
    expect(await phone.listScaleRecords()).toMatchObject([{ weightKg: 70 }]);
    expect(await phone.store.list('device')).toMatchObject([{ protocol: 'icomon-a2' }]);
  });

  test('a scale that stays silent is reported', async () => {
    const { phone, scale } = await createHousehold(SWAN_SCALE);
    const session = phone.startWeighIn();
    await playDevice(scale);
    await advanceTime(60_000);
    expect(session.state.failure).toBe('silent');
    expect(phone.monitoring.recordBluetoothFailure).toHaveBeenCalledExactlyOnceWith(
      'silent',
      'icomon-ac02',
    );
  });
});

describe('fault 8: a standards-based scale stays silent', () => {
  const STANDARD_SCALE = {
    advertisement: { services: ['181d'] },
    characteristics: ['2a9f', '2a9d'],
  };

  async function createHouseholdWithUser() {
    const household = await createHousehold(STANDARD_SCALE);
    await household.runWeighIn(['20 01 01 03', '20 02 01']);
    const [createCommand] = household.scale.writes.splice(0);
    return { ...household, consentCommand: `0203${createCommand.slice(2)}` };
  }

  test('the slot and code are kept, and consent is given on the next connection', async () => {
    const { scale, runWeighIn, consentCommand } = await createHouseholdWithUser();
    await runWeighIn();
    expect(scale.writes).toEqual([consentCommand]);
  });

  test.each([
    { reply: '20 02 05', failure: 'wrongCode' },
    { reply: '20 02 03', failure: 'userErased' },
  ])('refused consent is reported as $failure and creates no user', async ({ reply, failure }) => {
    const { scale, runWeighIn, consentCommand } = await createHouseholdWithUser();
    expect(await runWeighIn([reply])).toMatchObject({ failure });
    expect(scale.writes).toEqual([consentCommand]);
  });

  test('a new user replaces the old one when the owner asks', async () => {
    const { phone, profileId, runWeighIn } = await createHouseholdWithUser();
    await runWeighIn(['20 01 01 01'], { shouldCreateUser: true });
    expect(await phone.store.list('device')).toMatchObject([
      { users: [{ id: profileId, userId: '1' }] },
    ]);
  });

  test('a full scale is reported', async () => {
    const { runWeighIn } = await createHousehold(STANDARD_SCALE);
    expect((await runWeighIn(['20 01 04'])).failure).toBe('scaleFull');
  });
});

describe('fault 9: absurd impedance gives absurd body fat', () => {
  test.each([
    { name: 'a real impedance', impedances: '01f9 01b0', origin: 'estimated' },
    { name: 'a filler', impedances: '01f9 01f3', origin: undefined },
    { name: 'an extreme impedance', impedances: 'ea60 ea60', origin: undefined },
    { name: 'no impedance', impedances: '0000 0000', origin: undefined },
  ])('with $name the weight is saved and body fat is $origin', async ({ impedances, origin }) => {
    const { phone, runWeighIn } = await createHousehold(QN_SCALE);
    await runWeighIn([appendSum(`10 0b 15 1b58 01 ${impedances}`)]);
    const [record] = await phone.listScaleRecords();
    const subject = { category: 'adult', sex: 'female', ageYears: 30, heightCm: 165 };
    expect(record.weightKg).toBe(70);
    expect(computeComposition(record, subject).bodyFatPct?.origin).toBe(origin);
  });
});

describe('fault 10: a missing permission crashes the scan', () => {
  test.each([
    { failure: 'denied', options: { requestPermission: async () => false } },
    { failure: 'off', options: { state: 'PoweredOff' } },
    { failure: 'locationOff', options: { isLocationOn: false } },
    { failure: 'notFound', options: {} },
  ])('a scan can end with $failure', async ({ failure, options }) => {
    const session = (await createBluetoothPhone(options)).startWeighIn();
    await advanceTime(20_000);
    expect(session.state.failure).toBe(failure);
  });
});
