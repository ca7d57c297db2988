import EncryptedStorage from 'react-native-encrypted-storage';

import { createTokenStorage } from './tokenStorage';

jest.mock('react-native-encrypted-storage', () => ({
  getItem: jest.fn(),
  setItem: jest.fn(),
  removeItem: jest.fn(),
}));

/** A new installation has empty key-value storage and shares the Keychain with earlier ones. */
function createInstallation() {
  const items = new Map();
  const keyValueStorage = {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
  };
  return {
    async launchApp() {
      const tokenStorage = createTokenStorage(keyValueStorage);
      return { tokenStorage, restoredTokens: await tokenStorage.readTokens() };
    },
  };
}

beforeEach(() => {
  const keychain = new Map();
  EncryptedStorage.getItem.mockImplementation(async key => keychain.get(key));
  EncryptedStorage.setItem.mockImplementation(async (key, value) => keychain.set(key, value));
  EncryptedStorage.removeItem.mockImplementation(async key => {
    if (!keychain.delete(key)) {
      throw new Error('errSecItemNotFound');
    }
  });
});

test('restores null when no tokens were written', async () => {
  expect((await createInstallation().launchApp()).restoredTokens).toBeNull();
});

test('restores written tokens at the next launch', async () => {
  const installation = createInstallation();
  const { tokenStorage } = await installation.launchApp();

  await tokenStorage.writeTokens('serialized');

  expect((await installation.launchApp()).restoredTokens).toBe('serialized');
});

test('discards the tokens of an earlier installation', async () => {
  const { tokenStorage } = await createInstallation().launchApp();

  await tokenStorage.writeTokens('serialized');

  expect((await createInstallation().launchApp()).restoredTokens).toBeNull();
});

test('reads null after the tokens are deleted', async () => {
  const { tokenStorage } = await createInstallation().launchApp();
  await tokenStorage.writeTokens('serialized');

  await tokenStorage.deleteTokens();

  expect(await tokenStorage.readTokens()).toBeNull();
});

test('resolves when deleting tokens that do not exist', async () => {
  const { tokenStorage } = await createInstallation().launchApp();

  await expect(tokenStorage.deleteTokens()).resolves.toBeUndefined();
});

test('rejects when the write fails', async () => {
  const { tokenStorage } = await createInstallation().launchApp();
  EncryptedStorage.setItem.mockRejectedValue(new Error('errSecNotAvailable'));

  await expect(tokenStorage.writeTokens('serialized')).rejects.toThrow('errSecNotAvailable');
});
