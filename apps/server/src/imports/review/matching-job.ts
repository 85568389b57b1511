import { setTimeout as sleep } from 'node:timers/promises';
import { and, eq, lt } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Services } from '../../services';
import { MOST_SMALL_RECORDS } from '../limits';
import { openMatcher } from '../matching';
import { importParts, importRows, imports, type StoredImport } from '../tables';
import { matchFirst } from './first-match';
import { matchAgain } from './match-again';
import { OwnTitles } from './own-titles';
import { RowMatcher } from './row-matcher';
import { Run, RunEnded } from './run';

const JOB = 'import-matching';
const LONGEST_WAIT_MS = 3000;
const STALLED_AFTER_MS = 10_000;
const FAILURE = 'Matching failed on our side, and nothing was saved. Try the import again.';

interface JobData {
  importId: string;
  /** Go ahead only where this run, which seemed to have stalled, is still the latest. */
  afterRun?: number;
}

async function giveUp(run: Run): Promise<void> {
  const { id, revision, savedAt } = run.started;
  if (revision) return run.write({ status: savedAt ? 'saved' : 'review', progress: 1 });
  await run.write({ status: 'failed', message: FAILURE }, async tx => {
    await tx.delete(importParts).where(eq(importParts.importId, id));
    await tx.delete(importRows).where(eq(importRows.importId, id));
  });
}

async function work(
  services: Services,
  { importId, afterRun }: JobData,
  isLast: boolean,
): Promise<void> {
  const { db, catalog } = services;
  const [found] = await db.select().from(imports).where(eq(imports.id, importId));
  const run = found && (await Run.take(services, { ...found, run: afterRun ?? found.run }));
  if (!run) return;
  try {
    const ownTitles = await OwnTitles.of(db, found.userId);
    const matcher = new RowMatcher(await openMatcher(catalog), catalog, ownTitles);
    await (run.started.revision ? matchAgain : matchFirst)(db, run, matcher);
  } catch (error) {
    if (error instanceof RunEnded) return;
    if (isLast) await giveUp(run);
    throw error;
  }
}

export function defineMatchingJob(services: Services): void {
  services.jobs.define<JobData>(JOB, (data, { isLast }) => work(services, data, isLast), {
    concurrency: 2,
    expireInSeconds: 900,
  });
}

/** After a start or a load, a very large catalogue's index takes longer than a request should. */
function isMatcherReady({ catalog }: Services): Promise<boolean> {
  const tooLate = sleep(LONGEST_WAIT_MS, false, { ref: false });
  return Promise.race([openMatcher(catalog).then(() => true), tooLate]).catch(() => false);
}

/** Matches an import whose status is `parsing`: a small one now, and any other in a job. */
export async function startMatching(
  services: Services,
  importId: string,
  records: number,
): Promise<void> {
  if (records <= MOST_SMALL_RECORDS && (await isMatcherReady(services))) {
    try {
      return await work(services, { importId }, false);
    } catch (err) {
      services.log.error({ err, importId }, 'matching failed, and goes to a job');
    }
  }
  await services.jobs.send(JOB, { importId });
}

/**
 * Restarts an import whose server died while matching it. The queue would wait for the job to
 * expire, and knows nothing of an import that was being matched within its request.
 */
export async function resumeIfStalled(
  { db, clock, jobs }: Services,
  found: StoredImport,
): Promise<void> {
  const stalledBefore = fromNow(clock, -STALLED_AFTER_MS);
  if (found.status !== 'parsing' || found.workedAt >= stalledBefore) return;
  const [stalled] = await db
    .update(imports)
    .set({ workedAt: clock.now() })
    .where(and(eq(imports.id, found.id), lt(imports.workedAt, stalledBefore)))
    .returning({ run: imports.run });
  if (stalled) await jobs.send(JOB, { importId: found.id, afterRun: stalled.run });
}
