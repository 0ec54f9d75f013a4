import { program } from 'commander';
import { foodCommand } from './food';
import { framesCommand } from './frames';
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
