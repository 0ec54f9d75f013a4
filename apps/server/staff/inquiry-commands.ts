import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Inquiry } from '@bht/domain/support';
import { Command } from 'commander';
import { stringify } from 'yaml';
import type { StaffInquiry } from '../src/features/support/staff-routes';
import { requestJson, sendRequest } from './staff-client';

export const inquiriesCommand = new Command('inquiries')
  .description('List the open inquiries')
  .option('--answered', 'list the answered ones instead')
  .action(async ({ answered }: { answered?: boolean }) => {
    const { items } = await requestJson<{ items: StaffInquiry[] }>(
      'GET',
      `/staff/inquiries?status=${answered ? 'answered' : 'open'}`,
    );
    // YAML escapes control characters, so a user's text cannot drive the terminal.
    console.log(items.length > 0 ? stringify(items) : 'No inquiries.');
  });

export const photosCommand = new Command('photos')
  .description("Download an inquiry's photos")
  .argument('<reference>')
  .argument('<output-directory>')
  .action(async (reference: string, outputDirectory: string) => {
    const { photoIds } = await requestJson<Inquiry>('GET', `/staff/inquiries/${reference}`);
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
  .argument('<reference>')
  .argument('<text>')
  .action(async (reference: string, reply: string) => {
    await sendRequest('PUT', `/staff/inquiries/${reference}/reply`, { reply });
    console.log('Replied');
  });
