/** `offline` is any call that got no reply from this server; `http` is its refusal. */
export type ApiFailure = 'offline' | 'timeout' | 'http';

interface Refusal {
  status?: number;
  code?: string;
  retryAfterMs?: number;
}

/** A failed call. Its `message` is fit to show. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly kind: ApiFailure;
  readonly status: number | null;
  /** The server's code, or else the kind. */
  readonly code: string;
  readonly retryAfterMs: number | null;

  constructor(kind: ApiFailure, message: string, details: Refusal = {}) {
    super(message);
    this.kind = kind;
    this.status = details.status ?? null;
    this.code = details.code ?? kind;
    this.retryAfterMs = details.retryAfterMs ?? null;
  }

  /** The moment was refused, not the request: the same call may work later. */
  get isTransient(): boolean {
    return this.status === null || this.status >= 500 || [401, 408, 429].includes(this.status);
  }
}

export function hasStatus(error: unknown, ...statuses: number[]): error is ApiError {
  return error instanceof ApiError && error.status !== null && statuses.includes(error.status);
}

export function errorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : 'Something went wrong. Try again.';
}
