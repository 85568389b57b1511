import AsyncStorage from '@react-native-async-storage/async-storage';
import { applyMarkEdit, blankMark, revertMarkChange, type Mark } from '@twinpicks/core';
import { waitFor } from '@testing-library/react-native';
import { endSession, startSession } from '@/store/session';
import { fakeServer, refusal } from '@/testing/fakeServer';
import { aTitle, aUser } from '@/testing/fixtures';
import {
  currentLibrary,
  editMark,
  syncLibrary,
  undoMarkEdit,
  useLibraryStore,
  waitUntilSent,
  watchLibrary,
} from '.';

const title = aTitle();
const NOW = '2030-01-01T00:00:00.000Z';
const watched = { state: 'watched', source: 'swipe' } as const;
const shownMark = () => currentLibrary().marks.get(title.id);
const state = () => useLibraryStore.getState();
const signIn = (name: string) => startSession({ sessionToken: name, user: aUser({ id: name }) });
const refresh = jest.fn();
let stop: () => void;

function serve(marks: Mark[] = [], { version = 1, ...routes } = {}) {
  let mark = marks[0] ?? blankMark(title.id);
  let change = { before: mark, after: mark };
  return fakeServer({
    'GET /library/changes': () => ({
      items: marks.map(mark => ({ mark, title })),
      nextCursor: null,
      version,
      now: NOW,
    }),
    'GET /lists': () => ({ items: [] }),
    'GET /matchups': () => ({ items: [] }),
    'PUT /marks/movie:550': ({ body }) => {
      change = { before: mark, after: applyMarkEdit(mark, body) };
      return (mark = change.after);
    },
    'POST /marks/movie:550/undo': () => (mark = revertMarkChange(mark, change)),
    ...routes,
  });
}

async function restart() {
  stop();
  stop = watchLibrary(refresh);
  await syncLibrary();
}

beforeEach(async () => {
  await AsyncStorage.clear();
  refresh.mockClear();
  fakeServer();
  await signIn('ann');
  stop = watchLibrary(refresh);
  await syncLibrary();
});

afterEach(() => stop());

test('an offline edit shows at once, outlives a restart, and refreshes queries once sent', async () => {
  await editMark(title, watched);
  expect(shownMark()?.state).toBe('watched');
  expect(await waitUntilSent()).toBe(false);

  await restart();
  expect(shownMark()?.state).toBe('watched');
  expect(currentLibrary().titles.get(title.id)?.name).toBe('Fight Club');
  expect(refresh).not.toHaveBeenCalled();

  serve();
  expect(await waitUntilSent()).toBe(true);
  await waitFor(() => expect(refresh).toHaveBeenCalledTimes(1), { timeout: 10_000 });

  fakeServer();
  await restart();
  expect([shownMark()?.state, state().pending]).toEqual(['watched', []]);
});

test("an edit waits through another person's session, and goes with its own token", async () => {
  await editMark(title, watched);
  await endSession();
  const seen = serve();
  const sentTokens = () => seen.filter(call => call.body).map(call => call.token);

  await signIn('bob');
  await syncLibrary();
  expect([shownMark(), sentTokens()]).toEqual([undefined, []]);

  await signIn('ann');
  await waitUntilSent();
  expect(sentTokens()).toEqual(['ann']);
});

test("stamps an edit by the server's clock, and after the mark that it changes", async () => {
  const later = '2031-01-01T00:00:00.000Z';
  serve([applyMarkEdit(blankMark(title.id), { ...watched, at: later })]);
  await syncLibrary();
  const other = await editMark(aTitle({ id: 'movie:1' }), watched);
  expect(other.change.after.stateAt?.slice(0, 10)).toBe('2030-01-01');

  await editMark(title, { state: 'watchlist', source: 'search' });
  expect(shownMark()).toMatchObject({ state: 'watchlist', stateAt: '2031-01-01T00:00:00.001Z' });
});

test('undo restores the earlier mark, before and after the server hears of it', async () => {
  const earlier = applyMarkEdit(blankMark(title.id), { state: 'skipped', source: 'rec', at: NOW });
  serve([earlier]);
  await syncLibrary();
  fakeServer();
  const receipt = await editMark(title, { rating: 9, source: 'swipe' });
  await undoMarkEdit(receipt);
  expect(shownMark()).toEqual(earlier);

  await waitUntilSent();
  const seen = serve([earlier]);
  await waitUntilSent();
  expect(seen.at(-1)?.body).toMatchObject({ undoneOpId: receipt.opId });
  expect(shownMark()).toEqual(earlier);
});

test('undo works offline on an edit whose time the server moved back', async () => {
  const clamped = applyMarkEdit(blankMark(title.id), {
    ...watched,
    at: '2020-01-01T00:00:00.000Z',
  });
  serve([], { 'PUT /marks/movie:550': () => clamped });
  const receipt = await editMark(title, watched);
  await waitUntilSent();
  fakeServer();
  await undoMarkEdit(receipt);
  expect(shownMark()?.state).toBeNull();
});

test('a rejected edit leaves the library, and is reported with its title', async () => {
  serve([], { 'PUT /marks/movie:550': () => refusal(404, 'No such title.') });
  await editMark(title, watched);
  await waitUntilSent();
  expect(shownMark()).toBeUndefined();
  expect(state().rejected).toMatchObject([
    { message: 'No such title.', edit: { title: { name: 'Fight Club' } } },
  ]);
});

test('an edit that cannot be stored fails, and is not shown', async () => {
  const full = new Error('disk is full');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(full).mockRejectedValueOnce(full);
  await expect(editMark(title, watched)).rejects.toBe(full);
  expect(shownMark()).toBeUndefined();
});

test('starts again when the server is behind the phone', async () => {
  serve([applyMarkEdit(blankMark(title.id), { ...watched, at: NOW })], { version: 8 });
  await syncLibrary();
  const seen = serve([], { version: 3 });
  await syncLibrary();
  const pulls = seen.filter(call => call.route === 'GET /library/changes');
  expect(pulls.map(call => call.url.searchParams.get('since'))).toEqual(['8', '0']);
  expect(shownMark()).toBeUndefined();
});

test('a pull that failed is tried again by itself', async () => {
  expect(state().pullError).not.toBeNull();
  serve([applyMarkEdit(blankMark(title.id), { ...watched, at: NOW })]);
  await waitFor(() => expect(shownMark()?.state).toBe('watched'), { timeout: 20_000 });
}, 30_000);
