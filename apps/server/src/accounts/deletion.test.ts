import { accountsApi, friendsApi, recsApi, sharesApi } from '@twinpicks/core';
import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { queryRows } from '../db/database';
import { useEverything } from '../testing/tour';
import { useTestServer } from '../testing/use-test-server';

const server = useTestServer();

/** A new table either cascades from `users`, or is entered here as holding nobody's data. */
const NOBODYS = [
  'catalog_loads',
  'catalog_state',
  'circle_titles',
  'community_stats',
  'community_weeks',
  'nightly_runs',
  'offer_loads',
  'offers',
  'rate_windows',
  // Holds an address before there is an account, and is cleared by address.
  'sign_in_links',
  'title_affinities',
  'title_aliases',
];

const names = async query =>
  (await queryRows(server.services.db, query)).map(row => row.name).sort();
const allTables = () =>
  names(sql`select tablename::text as name from pg_tables where schemaname = 'public'`);
const cascadingTables = () =>
  names(sql`with recursive reached(id) as (
      select 'users'::regclass::oid union
      select conrelid from pg_constraint join reached on confrelid = id where confdeltype = 'c')
    select id::regclass::text as name from reached`);

async function tablesThatHold(pattern) {
  const found = [];
  for (const name of await allTables()) {
    const rows = sql`select from ${sql.identifier(name)} found where found::text ~ ${pattern}`;
    const [{ holds }] = await queryRows(server.services.db, sql`select exists(${rows}) as holds`);
    if (holds) found.push(name);
  }
  return found;
}

it("reaches every table from users, but for those that hold nobody's data", async () => {
  const cascading = await cascadingTables();
  expect((await allTables()).filter(name => !cascading.includes(name))).toEqual(NOBODYS);
});

it("removes every trace of a user and ends their sessions, and keeps others' data", async () => {
  const [user, friend, stranger] = await Promise.all(
    ['leaver', 'stayer', 'outsider'].map(name => server.signUp(name)),
  );
  const { titleIds } = await useEverything({ user, friend, stranger });
  await friend.call(recsApi.group, { body: { mediaType: 'movie', usernames: [user.username] } });
  await server.anonymous.call(accountsApi.sendLink, { body: { email: 'leaver@example.org' } });
  const traces = `${user.id}|leaver|Qzvx`;
  expect((await tablesThatHold(traces)).length).toBeGreaterThan(15);

  await user.call(accountsApi.deleteMe);
  expect(await tablesThatHold(traces)).toEqual([]);
  expect((await user.attempt(accountsApi.me)).status).toBe(401);
  expect(await friend.allMarks()).toHaveLength(titleIds.length);
  expect((await friend.call(friendsApi.list)).friends).toEqual([]);
  expect((await friend.call(sharesApi.unread)).count).toBe(0);
});
