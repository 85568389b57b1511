import { Command } from 'commander';
import { serve } from './cli/serve';
import { readConfig } from './config';
import { runDemo } from './demo';
import { OperatorError } from './operator-error';

const program = new Command('twinpicks').description(
  'Find the next film, show or book. Settings come from the environment.',
);

program
  .command('serve', { isDefault: true })
  .description('serve the API and the app')
  .action(async () => void (await serve(readConfig(process.env))));

program
  .command('demo')
  .description('serve with sample accounts, from a data folder of its own')
  .action(runDemo);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
