import { randomUUID } from 'node:crypto';
import {
  endpointUrl,
  libraryApi,
  type Endpoint,
  type EndpointInput,
  type EndpointReply,
  type ErrorBody,
  type Mark,
  type MarkEdit,
} from '@twinpicks/core';

export interface RawReply {
  status: number;
  headers: Headers;
  body: unknown;
}

export type Input<E extends Endpoint> = keyof EndpointInput<E> extends never
  ? []
  : [EndpointInput<E>];

/** A new id and the present time, for the body of a queued edit. */
export const stamp = (at = new Date()): { opId: string; at: string } => ({
  opId: randomUUID(),
  at: at.toISOString(),
});

/** Calls a running server over HTTP, for tests and benchmarks. */
export class ApiClient {
  constructor(
    readonly origin: string,
    readonly token?: string,
    private readonly now: () => Date = () => new Date(),
  ) {}

  async send(method: string, path: string, body?: unknown): Promise<RawReply> {
    const isBytes = body instanceof Uint8Array;
    const contentType = isBytes ? 'application/octet-stream' : 'application/json';
    const reply = await fetch(this.origin + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(body !== undefined && { 'content-type': contentType }),
      },
      body: isBytes ? (body as Uint8Array<ArrayBuffer>) : JSON.stringify(body),
    });
    const text = await reply.text();
    const isJson = text && reply.headers.get('content-type')?.includes('json');
    return { status: reply.status, headers: reply.headers, body: isJson ? JSON.parse(text) : text };
  }

  /** The reply, whatever its status. */
  attempt<E extends Endpoint>(endpoint: E, ...[input]: Input<E>): Promise<RawReply> {
    const parts = (input ?? {}) as Parameters<typeof endpointUrl>[1] & {
      body?: unknown;
      bytes?: unknown;
    };
    return this.send(endpoint.method, endpointUrl(endpoint, parts), parts.bytes ?? parts.body);
  }

  /** The reply's body. Throws on a refusal. */
  async call<E extends Endpoint>(endpoint: E, ...input: Input<E>): Promise<EndpointReply<E>> {
    const { status, body } = await this.attempt(endpoint, ...input);
    if (status < 300) return body as EndpointReply<E>;
    throw new Error(
      `${endpoint.method} ${endpoint.path}: ${status} ${(body as ErrorBody).message}`,
    );
  }

  /** Marks a title watched, unless `edit` says otherwise. */
  mark(titleId: string, edit: Partial<MarkEdit> = {}): Promise<Mark> {
    return this.call(libraryApi.putMark, {
      params: { titleId },
      body: { ...stamp(this.now()), state: 'watched', source: 'swipe', ...edit },
    });
  }

  async allMarks(): Promise<Mark[]> {
    const all: Mark[] = [];
    let cursor: string | undefined;
    do {
      const page = await this.call(libraryApi.marks, { query: { limit: 500, cursor } });
      all.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return all;
  }
}
