import AsyncStorage from '@react-native-async-storage/async-storage';

/** Every AsyncStorage key that holds an account's data is made here, so that erasing finds it. */
export function accountKey(userId: string, name: string): string {
  return `account:${userId}:${name}`;
}

export async function eraseAccountData(userId: string): Promise<void> {
  const prefix = accountKey(userId, '');
  const keys = (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix));
  if (keys.length) await AsyncStorage.multiRemove(keys);
}
