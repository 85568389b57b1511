import {
  endpointUrl,
  errorSchema,
  type Endpoint,
  type EndpointInput,
  type EndpointReply,
} from '@twinpicks/core';
import { ApiError } from './apiError';
import { serverUrl } from './serverUrl';

const TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;
const UNREACHABLE = "Can't reach the server. Check your connection and try again.";

export interface CallOptions {
  /** In place of the current session's, for work that belongs to one account. */
  token?: string;
  signal?: AbortSignal;
  timeoutMs?: number;
}

interface SessionLink {
  currentToken(): string | null;
  onTokenRefused(token: string): void;
}

interface AnyInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  bytes?: Uint8Array<ArrayBuffer>;
}

let session: SessionLink | undefined;

/** The session store registers itself here, so that this service need not import it. */
export function linkSession(link: SessionLink): void {
  session = link;
}

/** Rejects with an `ApiError`, unless the caller's own `signal` ended the call. */
export async function callApi<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options: CallOptions = {},
): Promise<EndpointReply<E>> {
  const token = endpoint.isPublic ? null : (options.token ?? session?.currentToken() ?? null);
  const { response, text } = await exchange(
    serverUrl() + endpointUrl(endpoint, input as AnyInput),
    requestOf(endpoint, input as AnyInput, token),
    { ...options, timeoutMs: options.timeoutMs ?? (endpoint.upload && UPLOAD_TIMEOUT_MS) },
  );
  const reply = parseJson(text);
  if (!response.ok) {
    if (response.status === 401 && token) session?.onTokenRefused(token);
    throw refusalOf(response, reply);
  }
  // A Wi-Fi portal answers 200 with its own page, which must not pass for a saved edit.
  if (reply === undefined) throw new ApiError('offline', UNREACHABLE);
  return reply as EndpointReply<E>;
}

function requestOf(endpoint: Endpoint, input: AnyInput, token: string | null): RequestInit {
  const body = input.bytes ?? (input.body === undefined ? undefined : JSON.stringify(input.body));
  const contentType = input.bytes ? 'application/octet-stream' : 'application/json';
  return {
    method: endpoint.method,
    body,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'Content-Type': contentType }),
    },
  };
}

async function exchange(
  url: string,
  request: RequestInit,
  { signal, timeoutMs = TIMEOUT_MS }: CallOptions,
): Promise<{ response: Response; text: string }> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, timeoutMs);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();
  try {
    const response = await fetch(url, { ...request, signal: controller.signal });
    return { response, text: await response.text() };
  } catch (error) {
    if (signal?.aborted) throw error;
    throw controller.signal.aborted
      ? new ApiError('timeout', 'The server is taking too long. Try again.')
      : new ApiError('offline', UNREACHABLE);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function refusalOf({ status, headers }: Response, reply: unknown): ApiError {
  const body = errorSchema.safeParse(reply).data;
  const seconds = Number(headers.get('Retry-After'));
  return new ApiError('http', body?.message ?? `The server answered ${status}. Try again.`, {
    status,
    code: body?.code,
    retryAfterMs: seconds > 0 ? seconds * 1000 : undefined,
  });
}
