import { expandUuid } from '@bht/domain/devices';
import { createConversation, findDriverByProtocol } from '@bht/domain/devices/drivers';
import { vi } from 'vitest';
import { buildAdvertisement, toBytes, toHex } from './device-frames';

// West of Greenwich, so that a clock sent in the wrong zone fails a test.
vi.stubEnv('TZ', 'America/New_York');

/** Friday 8 January 2027, 07:30:45 local time. */
export const NOW_MS = Date.parse('2027-01-08T12:30:45Z');
export const NOW_HEX = { unixBe: '6b40d6f5', dateTime: 'eb07 01 08 07 1e 2d' };

export const DEFAULT_CONTEXT = {
  nowMs: NOW_MS,
  weightUnit: 'kg',
  deviceId: '01900000-0000-7000-8000-000000001234',
  nonce: '0123456789abcde',
  lastWeightKg: 64.2,
  person: {
    profileId: '01900000-0000-7000-8000-00000000abcd',
    name: 'Maya',
    sex: 'female',
    birth: { year: 1996, month: 3, day: 14 },
    ageYears: 30,
    heightCm: 165,
  },
};

/** Builders of the effects that a test expects. */
export const effect = {
  subscribe: (uuid) => ({ type: 'subscribe', characteristic: expandUuid(uuid) }),
  write: (uuid, hex) => ({
    type: 'write',
    characteristic: expandUuid(uuid),
    bytes: toHex(toBytes(hex)),
  }),
  reading: (reading) => ({ type: 'reading', reading }),
  stored: (reading) => ({ type: 'stored', reading }),
  failure: (failure) => ({ type: 'failure', failure }),
  timer: () => ({ type: 'timer' }),
};

const formatEffects = (effects) =>
  effects.map((item) => (item.bytes ? { ...item, bytes: toHex(item.bytes) } : item));

/** Plays the device's side. `notify` sends on the first of `characteristics` by default. */
export function connectDriver(protocol, { characteristics, advertisement, ...context }) {
  const conversation = createConversation(findDriverByProtocol(protocol), {
    ...DEFAULT_CONTEXT,
    ...context,
    advertisement: buildAdvertisement(advertisement),
    characteristics: characteristics.map(expandUuid),
  });
  return {
    handshake: formatEffects(conversation.onConnect()),
    notify: (hex, uuid = characteristics[0]) =>
      formatEffects(conversation.onNotification(toBytes(hex), expandUuid(uuid))),
    fireTimer: () => formatEffects(conversation.onTimer()),
    close: () => formatEffects(conversation.onClose()),
  };
}
