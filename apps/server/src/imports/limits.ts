import { HOUR, MINUTE } from '../clock';
import type { RateLimit } from '../limits/rate-limiter';

export const UPLOADS: RateLimit = { name: 'imports', max: 600, windowMs: HOUR };
export const LARGE_UPLOADS: RateLimit = { name: 'large imports', max: 60, windowMs: HOUR };
/** Saving, undoing and matching again, each of which goes through a whole import. */
export const PASSES: RateLimit = { name: 'changes to imports', max: 1200, windowMs: HOUR };
export const LARGE_PASSES: RateLimit = {
  name: 'changes to large imports',
  max: 60,
  windowMs: HOUR,
};
export const ROW_EDITS: RateLimit = { name: 'row edits', max: 3000, windowMs: MINUTE };
export const EXPORTS: RateLimit = { name: 'exports', max: 60, windowMs: HOUR };

export const LARGE_UPLOAD_BYTES = 256 * 1024;
/** Up to here an import is matched within its request. Beyond it, a job does the work. */
export const MOST_SMALL_RECORDS = 3000;

export const MOST_IMPORTS_KEPT = 1000;
export const MOST_RECORDS_KEPT = 500_000;
export const MOST_OWN_TITLES = 5000;
