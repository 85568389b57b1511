import { resolve } from 'node:path';
import { Argument, Command, InvalidArgumentError } from 'commander';
import { LOAD_FORMATS, type LoadRequest } from './catalog';
import { runTask } from './cli/run-task';
import { serve } from './cli/serve';
import { readConfig, SETTING_NAMES } from './config';
import { runDemo } from './demo';
import { OperatorError } from './operator-error';

function wholeNumber(text: string): number {
  if (!/^\d{1,9}$/.test(text)) throw new InvalidArgumentError('Give a whole number.');
  return Number(text);
}

const program = new Command('twinpicks')
  .description('Find the next film, show or book, alone or with friends.')
  .addHelpText('after', `\nSettings, from the environment:\n  ${SETTING_NAMES.join('\n  ')}`)
  .showHelpAfterError('See twinpicks --help.');

program
  .command('serve', { isDefault: true })
  .description('serve the API and the app (the default)')
  .action(async () => void (await serve(readConfig(process.env))));

program
  .command('demo')
  .description('serve with sample accounts, from a data folder of its own')
  .action(() => runDemo());

program
  .command('load')
  .description('merge a downloaded dump into the catalogue')
  .addArgument(new Argument('<format>').choices(LOAD_FORMATS))
  .argument('<paths...>', 'its files or folders')
  .option(
    '--max-titles <count>',
    'take only the best known of Wikidata or Open Library',
    wholeNumber,
  )
  .action((format: LoadRequest['format'], paths: string[], { maxTitles }: { maxTitles?: number }) =>
    runTask({ kind: 'load', format, paths: paths.map(path => resolve(path)), maxTitles }),
  );

program
  .command('nightly [job]')
  .description('run one nightly job now, or all of them')
  .action((name?: string) => runTask({ kind: 'nightly', name }));

program
  .command('reports')
  .description('show the newest reports of people and notes')
  .option('--limit <count>', 'how many', wholeNumber, 50)
  .action(({ limit }: { limit: number }) => runTask({ kind: 'reports', limit }));

program
  .command('backup <file>')
  .description('save the whole database to a new file')
  .action((file: string) => runTask({ kind: 'backup', file: resolve(file) }));

program
  .command('restore <file>')
  .description('fill the database, embedded or PostgreSQL, from a backup')
  .option('--replace', 'do so although the database holds accounts, which are lost', false)
  .action((file: string, { replace }: { replace: boolean }) =>
    runTask({ kind: 'restore', file: resolve(file), isReplacing: replace }),
  );

try {
  await program.parseAsync();
} catch (error) {
  // A system error's message names the file and the cause, which is all the operator needs.
  const isMendable = error instanceof OperatorError || (error as NodeJS.ErrnoException).syscall;
  console.error(isMendable ? (error as Error).message : error);
  process.exit(1);
}
