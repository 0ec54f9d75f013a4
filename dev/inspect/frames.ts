import { readFile } from 'node:fs/promises';
import { captureSchema, replayCapture } from '@bht/domain/devices/drivers';
import { describeIssues } from '@bht/domain/validation';
import { Command } from 'commander';

export const framesCommand = new Command('frames')
  .description('Decode recorded Bluetooth frames')
  .argument('<file>', 'a JSON array of captures')
  .action(async (path: string) => {
    const captures = captureSchema.array().safeParse(JSON.parse(await readFile(path, 'utf8')));
    if (!captures.success)
      throw new Error(`${path} is not an array of captures: ${describeIssues(captures.error)}`);
    console.log(JSON.stringify(captures.data.map(replayCapture), null, 2));
  });
