import { program } from 'commander';
import { framesCommand } from './frames';

program
  .name('inspect')
  .description('Prints, as JSON, what the app makes of its inputs.')
  .addCommand(framesCommand);

await program.parseAsync().catch((error: unknown) => {
  program.error(error instanceof Error ? error.message : String(error));
});
