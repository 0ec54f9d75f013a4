import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DRIVERS } from '.';
import { advanceWeighIn, endWeighIn, expandUuid, INITIAL_WEIGH_IN } from '..';
import { buildAdvertisement, toBytes } from '../../../../../test/support/device-frames';
import { DEVICE_SAMPLES } from '../../../../../test/support/device-samples';
import { DEFAULT_CONTEXT } from '../../../../../test/support/driver-conversation';
import { bodyRecordSchema } from '../../body';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 80 };
const measurementSchema = bodyRecordSchema.pick({
  weightKg: true,
  impedanceOhm: true,
  metrics: true,
});

/** Lists of frames that are truncated, corrupted or random, or `validBytes` itself. */
function createDamagedFrames(validBytes) {
  const corrupted = fc
    .tuple(fc.nat(validBytes.length - 1), fc.nat(255))
    .map(([index, byte]) => validBytes.with(index, byte));
  const single = fc.oneof(
    fc.constant(validBytes),
    corrupted,
    fc.nat(validBytes.length).map((length) => validBytes.slice(0, length)),
    fc.uint8Array({ maxLength: 40, size: 'max' }),
  );
  // Trying every last byte takes corrupted content past a trailing checksum.
  const withEveryChecksum = corrupted.map((bytes) =>
    Array.from({ length: 256 }, (_, byte) => bytes.with(-1, byte)),
  );
  const group = fc.oneof(
    { arbitrary: single.map((bytes) => [bytes]), weight: 6 },
    withEveryChecksum,
  );
  return fc.array(group, { minLength: 1, maxLength: 6 }).map((groups) => groups.flat());
}

function expectOnlyValidResults(readings) {
  const results = readings
    .filter((reading) => reading?.kind === 'scale')
    .map((reading) => endWeighIn(advanceWeighIn(INITIAL_WEIGH_IN, reading)))
    .filter(({ phase }) => phase === 'complete');
  expect(
    results.filter(({ measurement }) => !measurementSchema.safeParse(measurement).success),
  ).toEqual([]);
}

test.each(DRIVERS.filter((driver) => driver.createSession))(
  '$protocol survives damaged notifications',
  (driver) => {
    const sample = DEVICE_SAMPLES[driver.protocol];
    const advertisement = buildAdvertisement(sample.advertisement);
    const validFrames = sample.frames ?? Object.entries(sample.advertisement.serviceHex);
    const context = {
      ...DEFAULT_CONTEXT,
      advertisement,
      characteristics: ['fff2', '2a9f', '2a9c'].map(expandUuid),
    };
    const frameLists = fc.tuple(...validFrames.map(([, hex]) => createDamagedFrames(toBytes(hex))));

    const property = fc.property(frameLists, (lists) => {
      const session = driver.createSession(context);
      const subscriptions = session.onConnect().filter(({ type }) => type === 'subscribe');
      const effects = lists
        .flat()
        .flatMap((bytes) =>
          subscriptions.flatMap(({ characteristic }) =>
            session.onNotification(bytes, characteristic),
          ),
        );
      effects.push(...(session.onTimer?.() ?? []), ...(session.onClose?.() ?? []));

      expectOnlyValidResults(effects.map(({ reading }) => reading));
      expect(
        effects.filter(
          ({ type, reading }) => type === 'stored' && !Number.isSafeInteger(reading.deviceTimeMs),
        ),
      ).toEqual([]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  },
);

test.each(DRIVERS.filter((driver) => driver.createBroadcastDecoder))(
  '$protocol survives damaged advertisements',
  (driver) => {
    const valid = buildAdvertisement(DEVICE_SAMPLES[driver.protocol].advertisement);
    const [uuid] = Object.keys(valid.serviceData);
    const toReport = (bytes) =>
      uuid ? { ...valid, serviceData: { [uuid]: bytes } } : { ...valid, manufacturerData: bytes };

    const property = fc.property(
      createDamagedFrames(valid.serviceData[uuid] ?? valid.manufacturerData),
      (frames) => {
        const decodeReport = driver.createBroadcastDecoder();
        expectOnlyValidResults(
          frames.map((bytes, index) => decodeReport(toReport(bytes), index * 2000)),
        );
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  },
);
