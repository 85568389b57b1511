import type { Report } from '@twinpicks/core';
import { DAY } from '../clock';
import type { RateLimit } from '../limits/rate-limiter';
import type { Services } from '../services';
import { reports } from './tables';

const REPORTS: RateLimit = { name: 'reports', max: 50, windowMs: DAY };

/** Keeps a report for the operator to read. */
export async function fileReport(
  { db, clock, limiter }: Services,
  report: Report & { reporterId: string; reportedId: string; note?: string },
): Promise<void> {
  await limiter.spend(REPORTS, report.reporterId);
  await db.insert(reports).values({ ...report, createdAt: clock.now() });
}
