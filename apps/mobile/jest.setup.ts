/* eslint-disable @typescript-eslint/no-require-imports -- mock factories cannot use imports */
import 'react-native-gesture-handler/jestSetup';

process.env.EXPO_PUBLIC_API_URL = 'http://server.test';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@expo/vector-icons/Ionicons', () =>
  Object.assign(() => null, { loadFont: async () => {} }),
);

jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    randomUUID: () => crypto.randomUUID(),
    getRandomBytes: (count: number) => new Uint8Array(crypto.randomBytes(count)),
    getRandomValues: (array: Uint8Array) => crypto.randomFillSync(array),
    digestStringAsync: async (algorithm: string, text: string) =>
      crypto.createHash(algorithm).update(text).digest('hex'),
  };
});

jest.mock('expo-secure-store', () => {
  const keychain = new Map<string, string>();
  return {
    getItemAsync: jest.fn(async (key: string) => keychain.get(key) ?? null),
    setItemAsync: jest.fn(async (key: string, value: string) => void keychain.set(key, value)),
    deleteItemAsync: jest.fn(async (key: string) => void keychain.delete(key)),
  };
});

jest.mock('expo-notifications', () => {
  const unasked = { status: 'undetermined', granted: false, canAskAgain: true };
  return {
    AndroidImportance: { DEFAULT: 5 },
    getPermissionsAsync: jest.fn(async () => unasked),
    requestPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
    getDevicePushTokenAsync: jest.fn(async () => ({ data: 'device-token' })),
    scheduleNotificationAsync: jest.fn(async () => 'notification-id'),
    dismissAllNotificationsAsync: jest.fn(async () => undefined),
    setNotificationChannelAsync: jest.fn(async () => null),
    setNotificationHandler: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  };
});

jest.mock('expo-file-system', () => {
  const disk = new Map<string, Uint8Array | string>();
  class Entry {
    readonly uri: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map(part => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    get exists() {
      return disk.has(this.uri);
    }
    get size() {
      return disk.get(this.uri)?.length ?? 0;
    }
    bytes = async () => disk.get(this.uri);
    create = () => disk.set(this.uri, '');
    write = (content: Uint8Array | string) => disk.set(this.uri, content);
    delete = () =>
      [...disk.keys()].filter(uri => uri.startsWith(this.uri)).map(uri => disk.delete(uri));
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'file:///cache' } };
});
