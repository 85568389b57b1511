import { SingleBar } from 'cli-progress';
import { readConfig } from '../config';
import { FolderInUseError } from '../db/folder-lock';
import { runOnServer } from './control-channel';
import type { OperatorTask, Progress } from './operator-tasks';
import { runAlone } from './run-alone';

/** Runs an operator's task here, or on the server that holds the database, and prints the result. */
export async function runTask(task: OperatorTask): Promise<void> {
  const config = readConfig(process.env);
  const bar = new SingleBar({ format: '{bar} {percentage}%  {phase}', noTTYOutput: true });
  let shownPhase: string | undefined;
  const onProgress = ({ phase, done, total }: Progress): void => {
    if (phase !== shownPhase) {
      bar.stop();
      bar.start(total, done, { phase });
      shownPhase = phase;
    }
    bar.update(done);
  };
  const output = await runAlone(config)(task, onProgress)
    .catch((error: unknown) => {
      if (!(error instanceof FolderInUseError)) throw error;
      return runOnServer(config.DATA_DIR)(task, onProgress);
    })
    .finally(() => bar.stop());
  console.log(output);
}
