import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Argument, Command, InvalidArgumentError } from 'commander';
import { stringify } from 'yaml';
import type { StaffInquiry } from '../src/features/support/staff-inquiries';
import { requestJson, sendRequest } from './staff-client';

const referenceArgument = new Argument('<reference>').argParser((reference) => {
  if (/^[\da-f-]{36}\/[\da-f-]{36}$/.test(reference)) return reference;
  throw new InvalidArgumentError('Expected <account id>/<inquiry id>, as "inquiries" prints it.');
});

/** Escapes every control character, so that a user's text cannot drive the terminal. */
function formatInquiries(inquiries: StaffInquiry[]): string {
  // The YAML library quotes these, but escapes only the ones below U+0020.
  return stringify(inquiries).replace(
    /[\x7f-\x9f]/g,
    (character) => `\\x${character.charCodeAt(0).toString(16)}`,
  );
}

export const inquiriesCommand = new Command('inquiries')
  .description('List the open inquiries')
  .option('--answered', 'list the answered ones instead')
  .action(async ({ answered }: { answered?: boolean }) => {
    const { items } = await requestJson<{ items: StaffInquiry[] }>(
      'GET',
      `/staff/inquiries?status=${answered ? 'answered' : 'open'}`,
    );
    console.log(items.length > 0 ? formatInquiries(items) : 'No inquiries.');
  });

export const photosCommand = new Command('photos')
  .description("Download an inquiry's photos")
  .addArgument(referenceArgument)
  .argument('<output-directory>')
  .action(async (reference: string, outputDirectory: string) => {
    const { photoIds } = await requestJson<StaffInquiry>('GET', `/staff/inquiries/${reference}`);
    await mkdir(outputDirectory, { recursive: true });
    for (const mediaId of photoIds) {
      const response = await sendRequest('GET', `/staff/inquiries/${reference}/photos/${mediaId}`);
      const path = join(outputDirectory, `${mediaId}.jpg`);
      await writeFile(path, Buffer.from(await response.arrayBuffer()));
      console.log(path);
    }
  });

export const replyCommand = new Command('reply')
  .description('Reply to an inquiry, or replace the reply')
  .addArgument(referenceArgument)
  .argument('<text>')
  .action(async (reference: string, reply: string) => {
    await sendRequest('PUT', `/staff/inquiries/${reference}/reply`, { reply });
    console.log('Replied');
  });
