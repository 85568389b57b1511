import type { FastifySchemaCompiler, FastifySerializerCompiler } from 'fastify';
import once from 'lodash/once.js';
import { z } from 'zod';
import { invalid } from './errors';

/** The path of the first text that PostgreSQL cannot store. */
function findUnstorable(value: unknown): string[] | undefined {
  if (typeof value === 'string') {
    return value.includes('\0') || !value.isWellFormed() ? [] : undefined;
  }
  if (typeof value !== 'object' || !value) return undefined;
  for (const [key, part] of Object.entries(value)) {
    const path = findUnstorable(key) ?? findUnstorable(part);
    if (path) return [key, ...path];
  }
  return undefined;
}

export const isStorable = (value: unknown): boolean => !findUnstorable(value);

export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart = 'body' }) =>
  (input: unknown) => {
    // Fastify gives null for no body; as an empty one, its refusal names the missing field.
    const { data, error } = schema.safeParse(input ?? {});
    if (error) {
      const { path, message } = error.issues[0]!;
      return { error: invalid(path.join('.') || httpPart, message) };
    }
    const path = findUnstorable(data);
    return path
      ? { error: invalid(path.join('.'), 'It holds a character that is not text.') }
      : { value: data };
  };

/** Drops every field that the schema does not name. It is compiled on first use, to start sooner. */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  const compiled = once(() => z.compile(schema));
  return reply => JSON.stringify(compiled().parse(reply));
};
