import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { startSession } from '@/store/session';
import { fakeServer } from '@/testing/fakeServer';
import { aUser } from '@/testing/fixtures';
import { renderScreen } from '@/testing/renderScreen';
import { AddFriendsPage } from '.';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const url = 'https://picks.example.org/app/invite/abc';

async function pressShare() {
  await startSession({ sessionToken: 'token', user: aUser() });
  fakeServer({
    'GET /invite': () => ({ invite: { url, code: 'abc', expiresAt: '2030-01-01T00:00:00.000Z' } }),
  });
  renderScreen(AddFriendsPage);
  fireEvent.press(await screen.findByText('Share'));
}

test("an invite goes to the phone's share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await pressShare();
  await waitFor(() =>
    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(url) }),
  );
  expect(setStringAsync).not.toHaveBeenCalled();
});

test('it is copied where the share sheet fails', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('No share sheet'));
  await pressShare();
  await waitFor(() => expect(setStringAsync).toHaveBeenCalledWith(url));
});
