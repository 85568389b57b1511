import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { MAX_IMPORT_BYTES } from '@twinpicks/core';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deleteAccount } from '@/store/account';
import { startSession } from '@/store/session';
import { fakeServer, refusal } from '@/testing/fakeServer';
import { aUser } from '@/testing/fixtures';
import { renderScreen } from '@/testing/renderScreen';
import { ImportPage } from '.';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const noImports = { 'GET /imports': () => ({ items: [], nextCursor: null }) };

async function pick(bytes) {
  const copy = new File('file:///cache/picked');
  copy.write(bytes);
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'ratings.csv', uri: copy.uri }] });
  renderScreen(ImportPage);
  fireEvent.press(await screen.findByText('Choose a file'));
  return copy;
}

beforeEach(() => startSession({ sessionToken: 'token', user: aUser() }));

test("a picked file goes up as its bytes, its copy is removed, and a refusal's cause is shown", async () => {
  const seen = fakeServer({
    ...noImports,
    'POST /imports': () => refusal(400, 'No title column.'),
  });
  const copy = await pick(new Uint8Array([255, 254, 65, 0]));
  await screen.findByText('No title column.');
  const upload = seen.find(({ route }) => route === 'POST /imports');
  expect(upload.body).toEqual(new Uint8Array([255, 254, 65, 0]));
  expect(upload.url.searchParams.get('fileName')).toBe('ratings.csv');
  expect(copy.exists).toBe(false);
});

test('a file over the limit is refused on the phone', async () => {
  const seen = fakeServer(noImports);
  await pick(new Uint8Array(MAX_IMPORT_BYTES + 1));
  await screen.findByText(/ratings.csv is over 5 MB/);
  expect(seen.map(({ route }) => route)).toEqual(['GET /imports']);
});

test('an export goes to the share sheet, and its file goes with the account', async () => {
  fakeServer({
    ...noImports,
    'GET /library/export': () => ({ fileName: 'library.csv', text: 'Title\nHeat\n' }),
    'DELETE /me': () => aUser(),
  });
  const { unmount } = renderScreen(ImportPage);
  fireEvent.press(await screen.findByText('Export your library'));
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const shared = new File(shareAsync.mock.lastCall[0]);
  expect(await shared.bytes()).toBe('Title\nHeat\n');
  unmount();
  await deleteAccount();
  expect(shared.exists).toBe(false);
});
