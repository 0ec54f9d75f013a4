import { existsSync } from 'node:fs';
import { program } from 'commander';
import { listCommand, publishCommand, withdrawCommand } from './catalog-commands';
import { inquiriesCommand, photosCommand, replyCommand } from './inquiry-commands';
import { tokenCommand } from './token-commands';

if (existsSync('.env')) process.loadEnvFile();

program
  .name('staff')
  .description('Publishes content and answers inquiries, at API_URL with STAFF_TOKEN.');
for (const command of [
  tokenCommand,
  publishCommand,
  withdrawCommand,
  listCommand,
  inquiriesCommand,
  photosCommand,
  replyCommand,
]) {
  program.addCommand(command);
}

await program.parseAsync().catch((error: unknown) => program.error((error as Error).message));
