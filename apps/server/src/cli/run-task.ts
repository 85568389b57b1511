import { showProgress } from '../catalog';
import { readConfig } from '../config';
import { FolderInUseError } from '../db/folder-lock';
import { runOnServer } from './control-channel';
import type { OperatorTask } from './operator-tasks';
import { runAlone } from './run-alone';

/** Runs an operator's task here, or on the server that holds the database, and prints the result. */
export async function runTask(task: OperatorTask): Promise<void> {
  const config = readConfig(process.env);
  const bar = showProgress();
  const output = await runAlone(config)(task, bar.update)
    .catch((error: unknown) => {
      if (!(error instanceof FolderInUseError)) throw error;
      return runOnServer(config.DATA_DIR)(task, bar.update);
    })
    .finally(bar.stop);
  console.log(output);
}
