import { randomUUID } from 'node:crypto';
import { accountsApi } from '@twinpicks/core';
import mapValues from 'lodash/mapValues.js';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { MINUTE } from '../clock';
import { makeFriends } from '../friends/testing';
import { ALL_ENDPOINTS } from '../testing/all-endpoints';
import { useTestServer } from '../testing/use-test-server';
import { encodeCursor } from './paging';

const server = useTestServer();

const ODD_VALUES = [
  ...[null, true, -1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e300, [], [null], {}],
  ...[
    '',
    ' ',
    '%_\\',
    `'";--`,
    'a\0b',
    '__proto__',
    'constructor',
    '😀'.repeat(20),
    'x'.repeat(900),
  ],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'],
];
const ODD_CURSORS = [
  -1,
  1e300,
  'x',
  [],
  [2 ** 53 - 1, 'x'],
  ['x', 'x'],
  ['0000-01-01T00:00:00Z', randomUUID()],
  {},
].map(encodeCursor);

/** A value that the schema accepts and, where it can, one that names something real. */
function sample(schema, name, friend) {
  if (schema.anyOf) return sample(schema.anyOf[0], name, friend);
  if (schema.enum) return schema.enum[0];
  if ('const' in schema) return schema.const;
  if (schema.properties) {
    const { cursor, ...fields } = schema.properties;
    return mapValues(fields, (field, key) => sample(field, key, friend));
  }
  const byFormat = { uuid: randomUUID(), 'date-time': new Date().toISOString() };
  const byName = {
    titleId: 'movie:1',
    winnerId: 'movie:1',
    loserId: 'movie:2',
    key: 'popular',
    timeZone: 'UTC',
  };
  const byType = { integer: 1, number: 1, boolean: true, object: {}, string: 'a sample of text' };
  if (schema.type === 'array') return [sample(schema.items, name, friend)];
  if (name.startsWith('username')) return friend.username;
  return byFormat[schema.format] ?? byName[name] ?? byType[schema.type];
}

function* variantsOf(endpoint, friend) {
  const parts = ['params', 'query', 'body'].filter(part => endpoint[part]);
  const schemas = Object.fromEntries(
    parts.map(part => [part, z.toJSONSchema(endpoint[part], { io: 'input' })]),
  );
  const valid = () => mapValues(schemas, (schema, part) => sample(schema, part, friend));
  yield valid();
  for (const part of parts) {
    for (const field of Object.keys(schemas[part].properties ?? {})) {
      for (const value of field === 'cursor' ? ODD_CURSORS : ODD_VALUES) {
        const input = valid();
        input[part][field] = value;
        yield input;
      }
    }
  }
}

const endpoints = ALL_ENDPOINTS.filter(endpoint => endpoint !== accountsApi.signOut);

it.each(endpoints)('$method $path meets odd values with no 5xx', async endpoint => {
  const [user, friend] = [
    await server.signUp(undefined, { memberUntil: new Date('2999-01-01') }),
    await server.signUp(),
  ];
  await makeFriends(user, friend);
  for (let number = 1; number <= 5; number++) await user.mark(`movie:${number}`);
  const faults = [];
  for (const input of variantsOf(endpoint, friend)) {
    // Past the rate limits, which would hide what lies behind them.
    server.clock.advance(2 * MINUTE);
    const { status } = await user.attempt(endpoint, input);
    if (status >= 500) faults.push(input);
  }
  expect(faults).toEqual([]);
});
