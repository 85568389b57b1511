import type { Config } from '../config';
import { features } from '../features';
import { openServices } from '../open-services';
import { taskRunner, type TaskRunner } from './operator-tasks';

/** Opens the database for one task, with no server around it. */
export function runAlone(config: Config): TaskRunner {
  return async (task, onProgress) => {
    const { services, close } = await openServices(config);
    for (const feature of Object.values(features)) feature.jobs?.(services);
    return taskRunner(services)(task, onProgress).finally(close);
  };
}
