import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { errorCode } from '../db/database';
import { HttpError } from './errors';

/** Lost connections, shutdowns, full pools and deadlocks: the same request can succeed later. */
const PASSING_FAULT = /^(08|53|57P|40001|40P01|ECONN|EPIPE|ETIMEDOUT)/;
const LOST_CONNECTION = /Connection terminated|connection error|timeout exceeded when trying/;

function isPassingFault(error: Error): boolean {
  const { message } = error.cause instanceof Error ? error.cause : error;
  return PASSING_FAULT.test(errorCode(error) ?? '') || LOST_CONNECTION.test(message);
}

function toRefusal(error: FastifyError, request: FastifyRequest): HttpError {
  if (error instanceof HttpError) return error;
  if (error.statusCode === 413) {
    const megabytes = Math.round((request.routeOptions.bodyLimit / 2 ** 20) * 10) / 10;
    return new HttpError(413, 'too_large', `That is too large: the limit is ${megabytes} MB.`);
  }
  if (error.statusCode && error.statusCode < 500) {
    return new HttpError(error.statusCode, 'invalid_request', error.message);
  }
  if (errorCode(error) === '23503') {
    return new HttpError(409, 'gone', 'Something that this refers to was deleted meanwhile.');
  }
  request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  return isPassingFault(error)
    ? new HttpError(503, 'unavailable', 'The server is busy. Try again in a moment.', 1)
    : new HttpError(500, 'server_error', 'Something went wrong on our side. Try again.');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, retryAfterSeconds } = toRefusal(error, request);
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  reply.status(status).send({ code, message });
}
