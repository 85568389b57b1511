import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { Linking, Platform } from 'react-native';
import { accountKey } from '@/services/accountStorage';
import { showNotification } from '@/store/notifications';
import { currentSession, startSession } from '@/store/session';
import { fakeServer, refusal } from '@/testing/fakeServer';
import { aUser } from '@/testing/fixtures';
import { renderScreen } from '@/testing/renderScreen';
import { SettingsPage } from '.';

const setPermission = status =>
  Notifications.getPermissionsAsync.mockResolvedValue({ status, granted: status === 'granted' });
const signIn = changes => startSession({ sessionToken: 'token', user: aUser(changes) });
const share = { title: 'A friend sent Heat', body: 'Watch it', path: '/app/inbox' };

async function askToDelete() {
  fireEvent.press(await screen.findByText('Delete account'));
  await screen.findByText('Delete your account?');
  await act(async () => fireEvent.press(screen.getByLabelText('Delete account')));
}

beforeEach(() => {
  jest.clearAllMocks();
  setPermission('undetermined');
});

test("turning notifications on asks for permission and registers the device's token", async () => {
  const seen = fakeServer({ 'PATCH /me': () => aUser() });
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
    setPermission('granted');
    return { status: 'granted', granted: true };
  });
  await signIn({ notificationsEnabled: false });
  renderScreen(SettingsPage);
  fireEvent.press(await screen.findByRole('switch'));

  await waitFor(() =>
    expect(seen.map(({ body }) => body)).toEqual([
      { notificationsEnabled: true },
      { pushToken: 'device-token' },
    ]),
  );
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

test('a denied permission says how to enable it', async () => {
  setPermission('denied');
  await signIn();
  renderScreen(SettingsPage);
  await screen.findByText(/blocked on this device\. Open Settings.*still reach your Inbox/);
  fireEvent.press(screen.getByLabelText('Open system settings'));
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a local notification needs both the permission and the toggle', async () => {
  await signIn();
  expect(await showNotification(share)).toBe(false);
  setPermission('granted');
  expect(await showNotification(share)).toBe(true);
  await signIn({ notificationsEnabled: false });
  expect(await showNotification(share)).toBe(false);
  expect(Notifications.scheduleNotificationAsync.mock.calls).toEqual([
    [
      {
        content: { title: share.title, body: share.body, data: { path: share.path } },
        trigger: null,
      },
    ],
  ]);
});

test("deletion erases the account's keys and token, but only once the server has agreed", async () => {
  const [mine, theirs] = [accountKey('user-1', 'queue'), accountKey('user-10', 'queue')];
  await AsyncStorage.multiSet([
    [mine, '1'],
    [theirs, '1'],
  ]);
  await signIn();
  fakeServer({ 'DELETE /me': () => refusal(503, 'Not now.') });
  renderScreen(SettingsPage);
  await askToDelete();
  await screen.findByText('Not now.');
  expect(currentSession()).not.toBeNull();
  expect(await AsyncStorage.getItem(mine)).toBe('1');

  fakeServer({ 'DELETE /me': () => aUser() });
  await askToDelete();
  await screen.findByText('Your account has been deleted.');
  expect((await AsyncStorage.getAllKeys()).filter(key => key.startsWith('account:'))).toEqual([
    theirs,
  ]);
  expect(await SecureStore.getItemAsync('session')).toBeNull();
});
