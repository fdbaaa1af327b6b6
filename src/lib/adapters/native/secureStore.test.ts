import { Directory, Paths } from 'expo-file-system';

import { createNativeSecureStore } from './secureStore';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
  };
});

test('returns a stored value after a restart', async () => {
  await createNativeSecureStore().setItem('session', 'token');

  expect(await createNativeSecureStore().getItem('session')).toBe('token');
});

test('ignores a value that the keychain kept from a previous installation', async () => {
  await createNativeSecureStore().setItem('session', 'token');

  for (const entry of new Directory(Paths.document).list()) entry.delete();

  expect(await createNativeSecureStore().getItem('session')).toBeNull();
});
