import { createHash } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Apple from 'expo-apple-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { currentSession, endSession } from '@/store/session';
import { fakeServer } from '@/testing/fakeServer';
import { aUser } from '@/testing/fixtures';
import { renderScreen } from '@/testing/renderScreen';
import { SignInPage } from '.';

jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  AppleAuthenticationButtonType: {},
  AppleAuthenticationButtonStyle: {},
  isAvailableAsync: async () => true,
  signInAsync: jest.fn(),
  AppleAuthenticationButton: ({ onPress }) => {
    const { Text } = jest.requireActual('react-native');
    return <Text onPress={onPress}>Sign in with Apple</Text>;
  },
}));

const signedIn = () => ({ sessionToken: 'secret-token', user: aUser() });

beforeEach(async () => {
  await endSession();
  Apple.signInAsync.mockReset();
});

test('a typed code signs in, and the token goes to the keychain only', async () => {
  const seen = fakeServer({
    'POST /auth/magic': () => ({ delivery: 'mail' }),
    'POST /auth/code': signedIn,
  });
  renderScreen(SignInPage);
  fireEvent.changeText(screen.getByLabelText('E-mail'), ' Viewer@Example.com ');
  fireEvent.press(screen.getByRole('button', { name: 'Send the link' }));
  await screen.findByText('Check your mail');
  fireEvent.changeText(screen.getByLabelText('6-digit code'), '123 456');

  await waitFor(() => expect(currentSession()?.token).toBe('secret-token'));
  expect(seen[1].body).toEqual({ email: 'viewer@example.com', code: '123456' });
  expect(await SecureStore.getItemAsync('session')).toContain('secret-token');
  expect(
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
  ).not.toContain('secret-token');
});

if (Platform.OS === 'ios') {
  test("Apple gets the nonce's hash, and the server the nonce", async () => {
    const seen = fakeServer({ 'POST /auth/apple': signedIn });
    Apple.signInAsync.mockResolvedValue({ identityToken: 'jwt', authorizationCode: 'code' });
    renderScreen(SignInPage);
    fireEvent.press(await screen.findByText('Sign in with Apple'));

    await waitFor(() => expect(currentSession()).not.toBeNull());
    const { nonce, ...proof } = seen[0].body;
    expect(proof).toEqual({ identityToken: 'jwt', authorizationCode: 'code' });
    expect(Apple.signInAsync.mock.calls[0][0].nonce).toBe(
      createHash('sha256').update(nonce).digest('hex'),
    );
  });

  test("backing out of Apple's sheet is silent, and its failure is shown", async () => {
    const seen = fakeServer();
    Apple.signInAsync.mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' });
    renderScreen(SignInPage);
    fireEvent.press(await screen.findByText('Sign in with Apple'));
    await waitFor(() => expect(Apple.signInAsync).toHaveBeenCalled());
    expect(screen.queryByText(/didn't finish/)).toBeNull();

    Apple.signInAsync.mockRejectedValueOnce({ code: 'ERR_REQUEST_FAILED' });
    fireEvent.press(screen.getByText('Sign in with Apple'));
    await screen.findByText(/didn't finish/);
    expect(seen).toEqual([]);
  });
} else {
  test("Apple's button is not offered", async () => {
    renderScreen(SignInPage);
    await screen.findByText('Send the link');
    expect(screen.queryByText('Sign in with Apple')).toBeNull();
  });
}
