import type { Services } from '../services';
import { readRevision } from './title-rows';

const CHECK_EVERY_MS = 2000;
/** Each pick-up rebuilds every index, so a load under way is picked up only this rarely. */
const MOST_CHECKS_PUT_OFF = 30;

/** Picks up what other processes load. Returns the function that stops it. */
export function watchCatalog({ catalog, db, log }: Services): () => Promise<void> {
  let pickedUp = catalog.mirror.revision;
  let lastSeen = pickedUp;
  let checksPutOff = 0;
  let checking: Promise<void> | undefined;

  async function check(): Promise<void> {
    const revision = await readRevision(db);
    const isStillChanging = revision !== lastSeen;
    lastSeen = revision;
    if (revision === pickedUp || (isStillChanging && checksPutOff++ < MOST_CHECKS_PUT_OFF)) return;
    await catalog.refresh();
    await catalog.search.prepare();
    [pickedUp, checksPutOff] = [revision, 0];
    log.info({ titles: catalog.mirror.titles.length }, 'picked up changes to the catalogue');
  }

  const timer = setInterval(() => {
    checking ??= check()
      .catch((err: unknown) => log.warn({ err }, 'could not check the catalogue for changes'))
      .finally(() => (checking = undefined));
  }, CHECK_EVERY_MS).unref();

  return async () => {
    clearInterval(timer);
    await checking;
  };
}
