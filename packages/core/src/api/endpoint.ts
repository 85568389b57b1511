import type { z } from 'zod';

/** One route's shapes. Server validation, the OpenAPI document and the app's client all read it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each of `params`. */
  path: string;
  summary: string;
  /** A route needs a session unless it says so here. */
  isPublic?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** In place of `body`: raw bytes, sent as `application/octet-stream`. */
  upload?: { maxBytes: number };
  /** The status of a success, where it is not 200. */
  status?: number;
  response: z.ZodType;
}

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}

type Part = 'params' | 'query' | 'body';
type Upload<E> = E extends { upload: object } ? { bytes: Uint8Array } : unknown;

/** What a caller sends. */
export type EndpointInput<E extends Endpoint> = {
  [P in Part & keyof E]: z.input<E[P]>;
} & Upload<E>;

/** What a handler receives, once validated. */
export type EndpointRequest<E extends Endpoint> = {
  [P in Part & keyof E]: z.output<E[P]>;
} & Upload<E>;

export type EndpointReply<E extends Endpoint> = z.output<E['response']>;

/** The path and query string of a call. */
export function endpointUrl(
  endpoint: Endpoint,
  input: { params?: Record<string, unknown>; query?: Record<string, unknown> } = {},
): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(input.params?.[name])),
  );
  const pairs = Object.entries(input.query ?? {})
    .filter(([, value]) => value != null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return pairs.length ? `${path}?${pairs.join('&')}` : path;
}
