import {
  errorSchema,
  type Endpoint,
  type EndpointReply,
  type EndpointRequest,
} from '@twinpicks/core';
import type { FastifyInstance } from 'fastify';
import type { Session } from '../accounts/sessions';
import type { RateLimit, RateLimiter } from '../limits/rate-limiter';
import { HttpError } from './errors';

declare module 'fastify' {
  interface FastifyRequest {
    session: Session | null;
  }
  interface FastifyContextConfig {
    isPublic?: boolean;
  }
}

type Caller<E> = E extends { isPublic: true } ? unknown : Session;
type Handler<E extends Endpoint> = (
  request: EndpointRequest<E> & Caller<E>,
) => Promise<EndpointReply<E>> | EndpointReply<E>;

interface RouteOptions {
  /** Counted for each user, or for each address on a public route. */
  limit?: RateLimit;
}

function uploadedBytes(body: unknown): Uint8Array {
  if (body instanceof Uint8Array) return body;
  if (body == null) return new Uint8Array();
  throw new HttpError(415, 'invalid_request', 'content-type: Send application/octet-stream.');
}

export class Router {
  constructor(
    private readonly app: FastifyInstance,
    private readonly limiter: RateLimiter,
  ) {}

  /** Replies pass through the endpoint's schema, which drops every field that it does not name. */
  add<E extends Endpoint>(endpoint: E, handler: Handler<E>, { limit }: RouteOptions = {}): void {
    const { method, path, summary, isPublic, params, query, body, upload, status = 200 } = endpoint;
    this.app.route({
      method,
      url: path,
      config: { isPublic },
      bodyLimit: upload?.maxBytes,
      schema: {
        summary,
        tags: [path.split('/')[1]!],
        security: isPublic ? [] : [{ session: [] }],
        ...(params && { params }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        ...(upload && { consumes: ['application/octet-stream'] }),
        response: { [status]: endpoint.response, default: errorSchema },
      },
      // Before the body is read, so that a refusal is quick.
      onRequest: limit
        ? async request => this.limiter.spend(limit, request.session?.user.id ?? request.ip)
        : [],
      handler: async (request, reply) => {
        const result = await handler({
          params: request.params,
          query: request.query,
          body: request.body,
          bytes: upload && uploadedBytes(request.body),
          ...request.session,
        } as unknown as Parameters<Handler<E>>[0]);
        return reply.status(status).send(result);
      },
    });
  }
}
