import { expect, it } from 'vitest';
import { readConfig } from './config';

it('listens on loopback and keeps data outside the checkout by default', () => {
  const config = readConfig({ DATABASE_URL: '' });
  expect(config).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    PUBLIC_URL: 'http://localhost:3000',
  });
  expect(config.DATABASE_URL).toBeUndefined();
  expect(config.DATA_DIR.startsWith(process.cwd())).toBe(false);
});

it.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['PORT', '0'],
  ['HOST', 'a b'],
  ['PUBLIC_URL', 'picks.example.org'],
  ['PUBLIC_URL', 'https://example.org/picks'],
  ['DATABASE_URL', 'mysql://user:hunter2@host/name'],
  ['SMTP_URL', 'http://user:hunter2@host'],
  ['CATALOG', '/no/such/place'],
  ['TRUST_PROXY', 'true'],
  ['LOG_LEVEL', 'loud'],
  ['APPLE_PRIVATE_KEY', 'hunter2'],
])('names %s when it is %s, without quoting it', (name, value) => {
  expect(() => readConfig({ [name]: value })).toThrow(`Bad setting ${name}:`);
  expect(() => readConfig({ [name]: value })).not.toThrow('hunter2');
});

it("names the rest of Apple's key when only part is given", () => {
  expect(() => readConfig({ APPLE_TEAM_ID: 'TEAM' })).toThrow(
    'APPLE_KEY_ID: is needed with APPLE_TEAM_ID',
  );
});
