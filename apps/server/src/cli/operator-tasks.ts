import { formatCount } from '@twinpicks/core';
import { backUp } from '../backup/back-up';
import { restore } from '../backup/restore';
import { loadCatalog, type LoadCounts, type LoadProgress, type LoadRequest } from '../catalog';
import { OperatorError } from '../operator-error';
import { listReports } from '../reports/list-reports';
import type { Services } from '../services';

/** Plain data, since it may cross to the server that holds the database. Paths are absolute. */
export type OperatorTask =
  | ({ kind: 'load' } & LoadRequest)
  | { kind: 'nightly'; name?: string }
  | { kind: 'reports'; limit: number }
  | { kind: 'backup'; file: string }
  | { kind: 'restore'; file: string; isReplacing: boolean };

/** Resolves to what the operator should read. */
export type TaskRunner = (
  task: OperatorTask,
  onProgress: (progress: LoadProgress) => void,
) => Promise<string>;

const describeLoad = ({ read, added, merged, skipped, bad }: LoadCounts): string =>
  `Read ${formatCount(read)} titles: ${formatCount(added)} added, ${formatCount(merged)} merged. ` +
  `Left out ${formatCount(skipped)} other records and ${formatCount(bad)} bad lines.`;

async function runNightly({ nightly, catalog }: Services, name?: string): Promise<string> {
  if (name && !nightly.names.includes(name)) {
    throw new OperatorError(`There is no job "${name}". Choose from: ${nightly.names.join(', ')}.`);
  }
  await catalog.refresh();
  const names = name ? [name] : nightly.names;
  for (const each of names) await nightly.runNow(each);
  return `Ran ${names.join(', ')}.`;
}

export function taskRunner(services: Services): TaskRunner {
  return async (task, onProgress) => {
    switch (task.kind) {
      case 'load':
        return describeLoad(await loadCatalog(services, task, onProgress));
      case 'nightly':
        return runNightly(services, task.name);
      case 'reports':
        return listReports(services.db, task.limit);
      case 'backup':
        return `Saved ${formatCount(await backUp(services.db, task.file))} rows to ${task.file}.`;
      case 'restore':
        return `Restored ${formatCount(await restore(services, task.file, task.isReplacing))} rows.`;
    }
  };
}
