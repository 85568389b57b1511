import cliProgress from 'cli-progress';
import type { LoadProgress } from './reading';

export interface ProgressBar {
  update: (progress: LoadProgress) => void;
  stop: () => void;
}

/** A bar for each phase, on standard error. Where that is no terminal, a line every few seconds. */
export function showProgress(): ProgressBar {
  let bar: cliProgress.SingleBar | undefined;
  let shownPhase: string | undefined;
  const stop = (): void => {
    bar?.stop();
    bar = undefined;
  };
  return {
    stop,
    update({ phase, done, total }) {
      if (phase !== shownPhase) {
        stop();
        shownPhase = phase;
        bar = new cliProgress.SingleBar({
          format: `${phase.padEnd(26)} [{bar}] {percentage}% {duration_formatted}`,
          barsize: 30,
          linewrap: true,
          noTTYOutput: true,
          notTTYSchedule: 5000,
        });
        bar.start(total, 0);
      }
      bar?.update(done);
      if (done >= total) stop();
    },
  };
}
