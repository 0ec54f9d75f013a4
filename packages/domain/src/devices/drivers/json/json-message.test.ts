import { expect, test } from 'vitest';
import { toHex } from '../../../../../../test/support/device-frames';
import { connectDriver, effect } from '../../../../../../test/support/driver-conversation';
import { JSON_CHARACTERISTIC } from '../../json-protocol';

const MESSAGE =
  '{"kind":"scale","at":"2026-05-02T07:10:00Z","weightKg":64.2,"impedanceOhm":512,"metrics":{"bodyFatPct":24.1,"muscleKg":45.3}}\n';

const connectScale = () => connectDriver('json-scale', { characteristics: [JSON_CHARACTERISTIC] });

function sendInPackets(text) {
  const scale = connectScale();
  return text.match(/.{1,20}/gs).flatMap((packet) => scale.notify(toHex(packet)));
}

test('the handshake only subscribes', () => {
  expect(connectScale().handshake).toEqual([effect.subscribe(JSON_CHARACTERISTIC)]);
});

test('a message is reassembled from 20-byte packets', () => {
  expect(sendInPackets(MESSAGE)).toEqual([
    effect.reading({
      kind: 'scale',
      stable: true,
      weightKg: 64.2,
      impedanceOhm: 512,
      metrics: { bodyFatPct: 24.1, muscleKg: 45.3 },
    }),
  ]);
});

test('a truncated message gives no reading', () => {
  expect(sendInPackets(MESSAGE.slice(0, 80))).toEqual([]);
});

test('decoding resumes after an oversized message', () => {
  expect(sendInPackets(`${'x'.repeat(5000)}\n${MESSAGE}`)).toHaveLength(1);
});
