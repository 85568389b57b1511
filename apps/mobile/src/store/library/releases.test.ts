import AsyncStorage from '@react-native-async-storage/async-storage';
import { blankMark } from '@twinpicks/core';
import { startSession } from '@/store/session';
import { fakeServer } from '@/testing/fakeServer';
import { aUser } from '@/testing/fixtures';
import { currentLibrary, syncLibrary, useLibraryStore, waitUntilSent, watchLibrary } from '.';
import firstRelease from './fixtures/queue-0.1.0.json';

const LIST = '/lists/00000000-0000-4000-8000-000000000900';
const ROUTES = [
  'PUT /marks/movie:1',
  'PUT /marks/movie:2',
  'PUT /marks/movie:3',
  'POST /marks/movie:3/undo',
  'POST /matchups',
  'POST /lists',
  'POST /lists',
  `PATCH ${LIST}`,
  `POST ${LIST}/reorder`,
  `PUT ${LIST}/items/movie:1`,
  `PUT ${LIST}/items/movie:2`,
  `POST ${LIST}/items/movie:1/reorder`,
  `DELETE ${LIST}/items/movie:2`,
  'DELETE /lists/00000000-0000-4000-8000-000000000901',
];

test('the queue that release 0.1.0 stored is shown, and sent whole and in order', async () => {
  await AsyncStorage.multiSet(
    Object.entries(firstRelease).map(([key, row]) => [key, JSON.stringify(row)]),
  );
  fakeServer();
  await startSession({ sessionToken: 'ann', user: aUser({ id: 'ann' }) });
  const stop = watchLibrary(() => {});
  await syncLibrary();
  await waitUntilSent();

  const { marks, lists } = currentLibrary();
  expect(marks.get('movie:1')).toMatchObject({
    state: 'watched',
    rating: 9,
    isPrivate: true,
    rankScore: 1516,
  });
  expect(marks.get('movie:3')?.state).toBeNull();
  expect([...lists.values()].map(list => list.name)).toContain('Best heists');
  expect(useLibraryStore.getState().rejected).toHaveLength(1);

  const mark = blankMark('movie:1');
  const seen = fakeServer(
    Object.fromEntries(
      ROUTES.map(route => [route, () => ({ ...mark, winner: mark, loser: mark })]),
    ),
  );
  expect(await waitUntilSent()).toBe(true);
  const sent = seen.filter(call => !call.route.startsWith('GET'));
  expect(sent.map(call => call.route)).toEqual(ROUTES);
  expect(sent[0].body).toMatchObject({
    opId: '00000000-0000-4000-8000-000000000001',
    rating: 9,
    isPrivate: true,
  });
  stop();
});
