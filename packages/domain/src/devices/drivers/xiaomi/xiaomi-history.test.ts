import { expect, test } from 'vitest';
import {
  connectDriver,
  effect,
  NOW_HEX,
  NOW_MS,
} from '../../../../../../test/support/driver-conversation';

const HISTORY = '00002a2f-0000-3512-2118-0009af100700';
const CONFIGURATION = '00001542-0000-3512-2118-0009af100700';
const YESTERDAY = { hex: 'eb07 01 07 07 1e 2d', deviceTimeMs: NOW_MS - 86_400_000 };

test.each([
  { protocol: 'xiaomi-mi-v1', unitWrites: [], record: `a2 b036 ${YESTERDAY.hex}` },
  {
    protocol: 'xiaomi-mi-v2',
    unitWrites: [effect.write(CONFIGURATION, '06 04 00 01')],
    record: `02a6 ${YESTERDAY.hex} c201 b036`,
  },
])(
  '$protocol sets the clock, fetches history and marks it read',
  ({ protocol, unitWrites, record }) => {
    const scale = connectDriver(protocol, {
      characteristics: [HISTORY, CONFIGURATION, '2a2b'],
      weightUnit: 'lb',
    });
    const stored = effect.stored({ weightKg: 70, deviceTimeMs: YESTERDAY.deviceTimeMs });
    expect(scale.handshake).toEqual([
      effect.write('2a2b', `${NOW_HEX.dateTime} 03 00 00`),
      ...unitWrites,
      effect.subscribe(HISTORY),
      effect.write(HISTORY, '01 96 8a bd 62'),
      effect.write(HISTORY, '01 ff ff 12 34'),
    ]);
    expect(scale.notify('01 02 00 ff ff 12 34')).toEqual([effect.write(HISTORY, '02')]);
    expect(scale.notify(record + record)).toMatchObject([stored, stored]);
    expect(scale.notify('03')).toEqual([
      effect.write(HISTORY, '03'),
      effect.write(HISTORY, '04 ff ff 12 34'),
    ]);
  },
);
