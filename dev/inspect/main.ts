import { program } from 'commander';
import { framesCommand } from './frames';
import { foodCommand } from './food';
import { importCommand } from './import';

program
  .name('inspect')
  .description('Prints, as JSON, what the app makes of its inputs.')
  .addCommand(framesCommand)
  .addCommand(importCommand)
  .addCommand(foodCommand);

await program.parseAsync().catch((error: unknown) => {
  program.error(error instanceof Error ? error.message : String(error));
});
