import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, waitFor } from '@testing-library/react-native';
import { catalogApi } from '@twinpicks/core';
import { readReply, repliesStored, storeReply } from '@/services/replyCache';
import { startSession } from '@/store/session';
import { fakeServer, refusal } from '@/testing/fakeServer';
import { aTitle, aUser } from '@/testing/fixtures';
import { renderScreen } from '@/testing/renderScreen';
import { useApiQuery, usePagedQuery } from '.';

const ROUTE = 'GET /catalog/title/movie:550';
const useTitle = () =>
  useApiQuery(catalogApi.title, { params: { titleId: 'movie:550' } }, { persist: true });

/** As after a restart: nothing is in memory. */
async function open(useHook) {
  const result = {};
  const { unmount } = renderScreen(function Probe() {
    Object.assign(result, useHook());
    return null;
  });
  await waitFor(() => expect(result).toMatchObject({ isLoading: false, isFetching: false }));
  return Object.assign(result, { unmount });
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await startSession({ sessionToken: 'token', user: aUser() });
});

test('a persisted query opens offline, for its own account only', async () => {
  fakeServer({ [ROUTE]: () => aTitle() });
  (await open(useTitle)).unmount();

  fakeServer();
  const offline = await open(useTitle);
  expect(offline).toMatchObject({ data: aTitle(), error: { kind: 'offline' } });
  offline.unmount();

  await startSession({ sessionToken: 'other', user: aUser({ id: 'user-2' }) });
  expect((await open(useTitle)).data).toBeUndefined();
});

test('what the server withdraws is gone from the screen and the phone, and stays gone offline', async () => {
  fakeServer({ [ROUTE]: () => aTitle() });
  const query = await open(useTitle);
  fakeServer({ [ROUTE]: () => refusal(404) });
  await act(() => query.refetch());
  await waitFor(() =>
    expect(query).toMatchObject({ data: undefined, error: { status: 404 }, isLoading: false }),
  );

  fakeServer();
  await act(() => query.refetch());
  await waitFor(() => expect(query).toMatchObject({ data: undefined, error: { kind: 'offline' } }));
  await repliesStored();
  expect(await readReply('user-1', '/catalog/title/movie%3A550')).toBeNull();
});

test('a failed next page keeps the items, and can be asked for again', async () => {
  const pages = ({ url }) =>
    url.searchParams.get('cursor')
      ? { items: ['b'], nextCursor: null }
      : { items: ['a'], nextCursor: 'next' };
  fakeServer({ 'GET /catalog/search': pages });
  const query = await open(() => usePagedQuery(catalogApi.search, { query: { q: 'x' } }));
  fakeServer();
  act(() => query.loadMore());
  await waitFor(() =>
    expect(query).toMatchObject({ items: ['a'], error: null, moreError: { kind: 'offline' } }),
  );

  fakeServer({ 'GET /catalog/search': pages });
  act(() => query.loadMore());
  await waitFor(() =>
    expect(query).toMatchObject({ items: ['a', 'b'], hasMore: false, moreError: null }),
  );
});

test('stored replies keep to their budget by dropping the oldest', async () => {
  for (const url of ['/1', '/2', '/3']) storeReply('user-1', url, 'x'.repeat(250_000));
  storeReply('user-1', '/huge', 'x'.repeat(400_000));
  const replies = await Promise.all(
    ['/1', '/2', '/3', '/huge'].map(url => readReply('user-1', url)),
  );
  expect(replies.map(Boolean)).toEqual([false, true, true, false]);
});
