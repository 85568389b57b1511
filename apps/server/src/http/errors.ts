/** A refusal, sent to the caller as `{code, message}`. The app shows the message as it is. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export const invalid = (field: string, message: string): HttpError =>
  new HttpError(400, 'invalid_request', `${field}: ${message}`);

export const notFound = (what: string): HttpError =>
  new HttpError(404, 'not_found', `${what} was not found.`);

export const signedOut = (): HttpError => new HttpError(401, 'signed_out', 'Sign in to go on.');
