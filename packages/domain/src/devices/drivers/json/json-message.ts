import { z } from 'zod';
import type { DeviceKind } from '../../device';
import type { Capability, Driver, DriverEffect, DriverSession } from '../../driver';
import { JSON_CHARACTERISTIC, JSON_SERVICE_UUIDS } from '../../json-protocol';
import type { DeviceReading } from '../../reading';
import { subscribeTo } from '../../wire/effects';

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
    onConnect: () => [subscribeTo(JSON_CHARACTERISTIC)],
    onNotification(bytes) {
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

function createJsonDriver(kind: DeviceKind, capabilities: Capability[]): Driver {
  return {
    protocol: `json-${kind}`,
    kind,
    brand: 'Generic',
    models: `Any ${kind} that sends the JSON message`,
    capabilities,
    evidence: 'layoutOnly',
    transport: 'connection',
    matchesAdvertisement: ({ serviceUuids }) => serviceUuids.includes(JSON_SERVICE_UUIDS[kind]),
    createSession: () => createSession(kind),
  };
}

export const jsonScaleDriver = createJsonDriver('scale', ['weight', 'impedance', 'composition']);
export const jsonTapeDriver = createJsonDriver('tape', ['length']);
export const jsonRopeDriver = createJsonDriver('rope', ['jumps']);
