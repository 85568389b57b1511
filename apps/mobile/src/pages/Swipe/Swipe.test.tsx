import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { currentLibrary, editMark, useLibraryStore, watchLibrary } from '@/store/library';
import { startSession } from '@/store/session';
import { fakeServer } from '@/testing/fakeServer';
import { aTitle, aUser } from '@/testing/fixtures';
import { renderScreen } from '@/testing/renderScreen';
import { SwipePage } from '.';

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Light: 'light' },
  impactAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));

const titles = [1, 2, 3, 4, 5].map(n => aTitle({ id: `movie:${n}`, name: `Film ${n}` }));
const states = () => titles.map(({ id }) => currentLibrary().marks.get(id)?.state ?? null);
const expectOnTop = (name: string) =>
  waitFor(() => expect(screen.getByTestId('top-card')).toHaveAccessibleName(new RegExp(name)));
let stop: () => void;

async function openSwipe() {
  renderScreen(SwipePage);
  const layout = { x: 0, y: 0, width: 390, height: 600 };
  fireEvent(screen.getByTestId('card-stack'), 'layout', { nativeEvent: { layout } });
  await screen.findByTestId('top-card');
}

beforeEach(async () => {
  await AsyncStorage.clear();
  fakeServer({
    'GET /feeds': () => ({ items: [] }),
    'GET /feeds/for-you': () => ({ items: titles, nextCursor: null }),
  });
  await startSession({ sessionToken: 'token', user: aUser() });
  stop = watchLibrary(() => undefined);
});

afterEach(() => act(async () => stop()));

test('a screen reader can do what each gesture does, with haptics', async () => {
  await openSwipe();
  for (const [index, actionName] of ['watched', 'watchlist', 'skipped'].entries()) {
    const card = screen.getByTestId('top-card');
    expect(card.props.accessibilityActions).toContainEqual(
      expect.objectContaining({ name: actionName }),
    );
    fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName } });
    await expectOnTop(`Film ${index + 2}`);
  }
  await waitFor(() => expect(states()).toEqual(['watched', 'watchlist', 'skipped', null, null]));
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(3);
});

test('presses within one frame take one card each, and none that is marked', async () => {
  await editMark(titles[1]!, { state: 'watchlist', source: 'search' });
  await openSwipe();
  const skip = screen.getByLabelText('Skip');
  await act(async () => [1, 2, 3].forEach(() => fireEvent.press(skip)));
  await waitFor(() =>
    expect(states()).toEqual(['skipped', 'watchlist', 'skipped', 'skipped', null]),
  );
  expect(useLibraryStore.getState().pending).toHaveLength(4);

  const undo = screen.getByLabelText('Undo last swipe');
  await act(async () => [1, 2].forEach(() => fireEvent.press(undo)));
  await waitFor(() => expect(states()).toEqual(['skipped', 'watchlist', null, null, null]));
  await expectOnTop('Film 3');
});

test('a swipe that cannot be stored says so, and its card comes back', async () => {
  await openSwipe();
  const setItem = jest.mocked(AsyncStorage.setItem);
  const working = setItem.getMockImplementation();
  setItem.mockRejectedValue(new Error('disk is full'));
  fireEvent.press(screen.getByLabelText('Mark as watched'));
  await screen.findByText(/wasn't saved/);
  await expectOnTop('Film 1');
  expect(screen.getByLabelText('Undo last swipe')).toBeDisabled();
  setItem.mockImplementation(working);
});
