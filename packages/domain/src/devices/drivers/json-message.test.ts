import { expect, test } from 'vitest';
import { JSON_CHARACTERISTIC, jsonScaleDriver } from './json-message';

const MESSAGE =
  '{"kind":"scale","at":"2026-05-02T07:10:00Z","weightKg":64.2,"impedanceOhm":512,"metrics":{"bodyFatPct":24.1,"muscleKg":45.3}}\n';

function decodeInPackets(text) {
  const session = jsonScaleDriver.createSession({});
  return text
    .match(/.{1,20}/gs)
    .flatMap((packet) => session.onNotification(JSON_CHARACTERISTIC, Buffer.from(packet)))
    .map((effect) => effect.reading);
}

test('a message is reassembled from 20-byte packets', () => {
  expect(decodeInPackets(MESSAGE)).toEqual([
    {
      kind: 'scale',
      stable: true,
      weightKg: 64.2,
      impedanceOhm: 512,
      metrics: { bodyFatPct: 24.1, muscleKg: 45.3 },
    },
  ]);
});

test('a truncated message gives no reading', () => {
  expect(decodeInPackets(MESSAGE.slice(0, 80))).toEqual([]);
});

test('decoding resumes after an oversized message', () => {
  expect(decodeInPackets(`${'x'.repeat(5000)}\n${MESSAGE}`)).toHaveLength(1);
});
