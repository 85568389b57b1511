import { OperatorError } from '../../operator-error';
import { starterCatalogFolder } from '../../paths';
import type { Services } from '../../services';
import { fingerprintOf } from './files';
import { findLoad, isCatalogEmpty, listJsonLines, loadJsonLines } from './json-lines';
import { showProgress } from './progress-bar';
import { Reading } from './reading';

const STARTER = 'starter';

async function loadStarter(services: Services): Promise<void> {
  // In this order, a load that another server begins in between is seen by one of the two.
  const isEmpty = await isCatalogEmpty(services.db);
  if (!isEmpty && (await findLoad(services.db, STARTER))?.isFinished !== false) return;
  await loadJsonLines(services, listJsonLines([starterCatalogFolder]), new Reading(), STARTER);
}

/** Loads `CATALOG` unless it is loaded already. Without it, an empty database gets the starter. */
export async function loadConfiguredCatalog(services: Services): Promise<void> {
  const { config, db, log } = services;
  if (!config.CATALOG) return loadStarter(services);
  const progress = showProgress();
  try {
    const files = listJsonLines([config.CATALOG]);
    if ((await findLoad(db, fingerprintOf(files)))?.isFinished) return;
    const onProgress = log.isLevelEnabled('info') ? progress.update : undefined;
    const counts = await loadJsonLines(services, files, new Reading(onProgress));
    if (!counts.read) throw new OperatorError(`No line of ${config.CATALOG} is a valid title`);
    log[counts.bad ? 'warn' : 'info'](counts, 'loaded CATALOG');
  } catch (error) {
    if (error instanceof OperatorError) error.message = `Bad setting CATALOG: ${error.message}`;
    throw error;
  } finally {
    progress.stop();
  }
}
