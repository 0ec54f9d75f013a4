import { z } from 'zod';
import type { DeviceKind } from '../device';
import type { DeviceReading, Driver, DriverEffect, DriverSession } from '../driver';

export const JSON_SERVICE_UUIDS: Record<DeviceKind, string> = {
  scale: 'b0d10001-5ca1-4e00-9a3b-7d1f0c6e2a90',
  tape: 'b0d10002-5ca1-4e00-9a3b-7d1f0c6e2a90',
  rope: 'b0d10003-5ca1-4e00-9a3b-7d1f0c6e2a90',
};
export const JSON_CHARACTERISTIC = 'b0d10010-5ca1-4e00-9a3b-7d1f0c6e2a90';

// A message exceeds the 20-byte notification payload, so a line feed terminates it.
const LINE_FEED = 0x0a;
const MAX_MESSAGE_BYTES = 2048;

const messageSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('scale'),
    stable: z.boolean().default(true),
    weightKg: z.number(),
    impedanceOhm: z.number().optional(),
    metrics: z.record(z.string(), z.number()).optional(),
  }),
  z.object({ kind: z.literal('tape'), stable: z.boolean().default(true), cm: z.number() }),
  z.object({
    kind: z.literal('rope'),
    jumps: z.int().nonnegative(),
    sec: z.number().nonnegative(),
  }),
]);

function parseJson(bytes: number[]): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(Uint8Array.from(bytes)));
  } catch {
    return undefined;
  }
}

function decodeMessage(bytes: number[]): DeviceReading | undefined {
  const message = messageSchema.safeParse(parseJson(bytes)).data;
  if (message?.kind === 'tape')
    return { kind: 'tape', stable: message.stable, lengthCm: message.cm };
  if (message?.kind === 'rope')
    return { kind: 'rope', jumps: message.jumps, durationSec: message.sec };
  return message;
}

function createSession(kind: DeviceKind): DriverSession {
  let buffer: number[] = [];
  return {
    onConnect: () => [{ type: 'subscribe', characteristic: JSON_CHARACTERISTIC }],
    onNotification(_characteristic, bytes) {
      const effects: DriverEffect[] = [];
      for (const byte of bytes) {
        if (byte === LINE_FEED) {
          const reading = decodeMessage(buffer);
          if (reading?.kind === kind) effects.push({ type: 'reading', reading });
          buffer = [];
        } else if (buffer.length < MAX_MESSAGE_BYTES) {
          buffer.push(byte);
        }
      }
      return effects;
    },
  };
}

function createJsonDriver(kind: DeviceKind): Driver {
  return {
    protocol: `json-${kind}`,
    kind,
    transport: 'connection',
    matches: ({ serviceUuids }) => serviceUuids.includes(JSON_SERVICE_UUIDS[kind]),
    createSession: () => createSession(kind),
  };
}

export const jsonScaleDriver = createJsonDriver('scale');
export const jsonTapeDriver = createJsonDriver('tape');
export const jsonRopeDriver = createJsonDriver('rope');
