import { readFile } from 'node:fs/promises';
import { type DeviceReading, DRIVERS, expandUuid } from '@bht/domain/devices';
import { Command } from 'commander';
import { z } from 'zod';

const captureSchema = z.object({
  protocol: z.string(),
  via: z.enum(['advertisement', 'notification']),
  uuid: z.union([z.string(), z.array(z.string())]).default(''),
  hex: z.array(z.hex()),
});

function replayCapture({ protocol, via, uuid, hex }: z.infer<typeof captureSchema>): {
  reading: DeviceReading | null;
} {
  const frames = hex.map((text, index) => ({
    uuid: expandUuid((Array.isArray(uuid) ? uuid[index] : uuid) ?? ''),
    bytes: Buffer.from(text, 'hex'),
  }));
  // With the clock at 0 no frame is old enough to count as stored history.
  const session = DRIVERS.find((driver) => driver.protocol === protocol)?.createSession({
    nowMs: 0,
    characteristics: frames.map((frame) => frame.uuid),
  });
  const effects = frames.flatMap((frame) =>
    via === 'notification'
      ? (session?.onNotification?.(frame.uuid, frame.bytes) ?? [])
      : (session?.onAdvertisement?.({
          serviceUuids: [],
          serviceData: { [frame.uuid]: frame.bytes },
        }) ?? []),
  );
  return { reading: effects.findLast((effect) => effect.type === 'reading')?.reading ?? null };
}

export const framesCommand = new Command('frames')
  .description('Decode recorded Bluetooth frames')
  .argument('<file>', 'a JSON array of captures')
  .action(async (path: string) => {
    const captures = z.array(captureSchema).parse(JSON.parse(await readFile(path, 'utf8')));
    console.log(JSON.stringify(captures.map(replayCapture), null, 2));
  });
