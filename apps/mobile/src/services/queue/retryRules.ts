import { ApiError } from '../api/apiError';

const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 60_000;
const LONGEST_RETRY_AFTER_MS = 3_600_000;

/** Only the server's own no to the edit itself drops it. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && !error.isTransient;
}

export function backOffMs(failures: number): number {
  return Math.min(FIRST_DELAY_MS * 2 ** (failures - 1), LONGEST_DELAY_MS);
}

export function askedWaitMs(error: unknown): number {
  const asked = error instanceof ApiError ? error.retryAfterMs : null;
  return Math.min(asked ?? 0, LONGEST_RETRY_AFTER_MS);
}
