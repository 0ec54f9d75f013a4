import { createTimestamp } from '@bht/domain/time';
import { onTestFinished, vi } from 'vitest';
import { createBleRadio } from '../../apps/mobile/src/adapters/ble-radio';
import { saveReading } from '../../apps/mobile/src/features/body/commands';
import {
  receiveLiveReading,
  receiveStoredReading,
  UNASSIGNED_READINGS,
} from '../../apps/mobile/src/features/body/scale-readings';
import { createReadingInbox } from '../../apps/mobile/src/features/devices/history/reading-inbox';
import { openWeighInSession } from '../../apps/mobile/src/features/devices/scale/weigh-in-session';
import { loadDrivers } from '../../apps/mobile/src/features/devices/session/load-drivers';
import { createBlePlxSubstitute } from './ble-plx-substitute';
import { appendSum } from './device-frames';
import { DEVICE_SAMPLES } from './device-samples';
import { NOW_MS } from './driver-conversation';
import { buildBodyRecord, buildProfile } from './entities';
import { createTestPhone } from './test-phone';

const TWO_DAYS_MS = 172_800_000;
// Longer than any handshake, and than the time for which a closed connection waits for history.
const SETTLE_MS = 1900;

const toHexField = (value, byteCount) =>
  Math.round(value)
    .toString(16)
    .padStart(2 * byteCount, '0');

export const RENPHO_SCALE = {
  advertisement: DEVICE_SAMPLES['renpho-55aa'].advertisement,
  characteristics: ['2a10', '2a11'],
};
export const RENPHO_ACKNOWLEDGEMENT = '55aa9500010196';
export const encodeRenphoStatus = (storedCount) =>
  appendSum(`55aa 11 0005 010101 ${toHexField(storedCount, 1)} 00`);
export const encodeRenphoFinal = (weightKg, impedanceOhm = 450) =>
  appendSum(`55aa 14 0007 01 ${toHexField(weightKg * 100, 4)} ${toHexField(impedanceOhm, 2)}`);
export const encodeRenphoStored = (weightKg, secondsAgo) =>
  appendSum(`55aa 15 000c ${toHexField(weightKg * 100, 4)} 01c2 ${toHexField(secondsAgo, 4)} 0000`);

export const advanceTime = (durationMs = SETTLE_MS) => vi.advanceTimersByTimeAsync(durationMs);

/** Lets the running scan hear `peripheral`, and then sends each of `frames`: hex, or `[hex, uuid]`. */
export async function playDevice(peripheral, frames = []) {
  await advanceTime(0);
  peripheral.advertise();
  await advanceTime();
  for (const frame of frames) {
    peripheral.notify(...[frame].flat());
    await advanceTime(500);
  }
}

/** A phone on fake timers, whose real Bluetooth adapter runs on the substitute library. */
export async function createBluetoothPhone({
  requestPermission = async () => true,
  ...libraryOptions
} = {}) {
  await loadDrivers();
  vi.useFakeTimers({ now: NOW_MS });
  onTestFinished(() => void vi.useRealTimers());
  const bluetooth = createBlePlxSubstitute(libraryOptions);
  const services = await createTestPhone({
    clock: { now: () => Date.now() },
    radio: createBleRadio(bluetooth.library, requestPermission),
    monitoring: { recordBluetoothFailure: vi.fn() },
  });
  const inbox = createReadingInbox(services, {
    receiveLiveReading,
    receiveStoredReading,
    saveReading,
    UNASSIGNED_READINGS,
  });

  /** `state` follows the weigh-in. */
  function startWeighIn(options = {}) {
    const session = openWeighInSession(
      services,
      inbox,
      options,
      (state) => (session.state = state),
    );
    return session;
  }

  return {
    ...services,
    inbox,
    addPeripheral: bluetooth.addPeripheral,
    startWeighIn,

    addProfile: (name, recentWeightKg, overrides) =>
      services.store.write(async (writer) => {
        const profileId = await writer.create('profile', buildProfile({ name, ...overrides }));
        const measuredAt = createTimestamp(NOW_MS - TWO_DAYS_MS);
        await writer.create(
          'bodyRecord',
          buildBodyRecord(profileId, { weightKg: recentWeightKg, measuredAt }),
        );
        return profileId;
      }),

    /** Does what the Scale measure screen does, and returns the weigh-in's last state. */
    async runWeighIn(profileId, scale, frames, options) {
      const session = startWeighIn({ profileId, ...options });
      await playDevice(scale, frames);
      const { weighIn, device } = session.state ?? {};
      if (weighIn?.phase === 'complete')
        await inbox.receiveLive(weighIn.reading, device, profileId);
      session.close();
      await advanceTime();
      return session.state;
    },

    listScaleRecords: async () =>
      (await services.store.list('bodyRecord')).filter(({ source }) => source === 'scale'),
  };
}
