import { readConfig } from '../config';
import { openServices } from '../open-services';
import { createScratchDatabase } from './scratch-database';

/** Makes the migrated embedded database that each test server copies. */
export async function setup(): Promise<() => Promise<void>> {
  const template = await createScratchDatabase(null);
  const { services, close } = await openServices(readConfig(template.settings));
  await services.jobs.start();
  await services.jobs.stop();
  await close();
  process.env.TEST_DATA_TEMPLATE = template.settings.DATA_DIR;
  return template.remove;
}
