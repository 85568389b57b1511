import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { syncLibrary } from '@/store/library';
import { useLinkStore } from '@/store/links';
import { currentSession, endSession, startSession, useSessionStore } from '@/store/session';
import { fakeServer } from '@/testing/fakeServer';
import { aTitle, aUser } from '@/testing/fixtures';
import '@/testing/renderScreen';
import { App } from './App';

const openLink = url => act(async () => Linking.addEventListener.mock.lastCall[1]({ url }));
const answers = { 'GET /catalog/title/movie:550': () => aTitle() };

beforeEach(async () => {
  await endSession();
  await AsyncStorage.clear();
  useLinkStore.setState({ pendingPath: null, signInToken: null });
  Linking.getInitialURL.mockResolvedValue(null);
});

test('opens on the Hub with no network, and checks the connection against its own server', async () => {
  fakeServer();
  await startSession({ sessionToken: 'kept', user: aUser() });
  useSessionStore.setState({ session: null });
  render(<App />);
  await screen.findByText('Popular films');
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'http://server.test/health',
      useNativeReachability: false,
    }),
  );
});

test('once unmounted, it stops trying to reach the server', async () => {
  const seen = fakeServer();
  await startSession({ sessionToken: 'kept', user: aUser() });
  render(<App />);
  await screen.findByText('Popular films');
  const pulls = () => seen.filter(({ route }) => route === 'GET /library/changes').length;
  const before = pulls();
  expect(before).toBeGreaterThan(0);

  screen.unmount();
  await syncLibrary();
  expect(pulls()).toBe(before);
});

test('a keychain entry that outlived a reinstall signs nobody in', async () => {
  fakeServer();
  await startSession({ sessionToken: 'old', user: aUser() });
  await AsyncStorage.clear();
  render(<App />);
  await screen.findByText('Send the link');
});

test("the link that opened the app waits through a sign-in by the mail's link", async () => {
  const seen = fakeServer({
    ...answers,
    'POST /auth/verify': () => ({ sessionToken: 'new', user: aUser() }),
  });
  Linking.getInitialURL.mockResolvedValue('twinpicks://title/movie%3A550');
  render(<App />);
  await screen.findByText('Send the link');
  await openLink('twinpicks://sign-in?token=abc-_1');
  expect(seen).toEqual([]);

  fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }));
  await screen.findByText(aTitle().synopsis);
  expect(seen[0].body).toEqual({ token: 'abc-_1' });
  expect(currentSession().token).toBe('new');
});

test("a link, or a notification's tap, opens its page in the running app", async () => {
  fakeServer(answers);
  await startSession({ sessionToken: 'kept', user: aUser() });
  render(<App />);
  await screen.findByText('Popular films');
  await openLink('https://twinpicks.example/app/settings');
  await screen.findByText('Delete account');

  const [onTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  await act(async () =>
    onTap({ notification: { request: { content: { data: { path: '/app/title/movie:550' } } } } }),
  );
  await waitFor(() => expect(screen.getByText(aTitle().synopsis)).toBeOnTheScreen());
});
