import EncryptedStorage from 'react-native-encrypted-storage';

import type { KeyValueStorage, TokenStorage } from '../storage';

const TOKENS_KEY = 'tokens';
const HAS_LAUNCHED_KEY = 'hasLaunched';

export function createTokenStorage(keyValueStorage: KeyValueStorage): TokenStorage {
  async function deleteTokens(): Promise<void> {
    // On iOS, removeItem rejects for a missing key.
    if (await EncryptedStorage.getItem(TOKENS_KEY)) {
      await EncryptedStorage.removeItem(TOKENS_KEY);
    }
  }

  return {
    async readTokens() {
      // Keychain items survive uninstalling, so the first launch deletes those of an earlier installation.
      if ((await keyValueStorage.getItem(HAS_LAUNCHED_KEY)) === null) {
        await deleteTokens();
        await keyValueStorage.setItem(HAS_LAUNCHED_KEY, 'true');
      }
      return (await EncryptedStorage.getItem(TOKENS_KEY)) ?? null;
    },
    writeTokens: serializedTokens => EncryptedStorage.setItem(TOKENS_KEY, serializedTokens),
    deleteTokens,
  };
}
