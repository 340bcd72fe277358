import EncryptedStorage from 'react-native-encrypted-storage';
import type {StorageAdapter} from '../../types/Adapters';

const INSTALLATION_KEY = 'isSecureStorageInitialized';

/** `deviceStorage` must be a store that uninstalling the app erases. */
export function createNativeSecureStorage(
  deviceStorage: StorageAdapter,
): StorageAdapter {
  let initialization: Promise<void> | undefined;

  // Keychain items outlive the app, and would sign a new installation in.
  async function clearPreviousInstallation(): Promise<void> {
    if ((await deviceStorage.getItem(INSTALLATION_KEY)) === null) {
      await EncryptedStorage.clear();
      await deviceStorage.setItem(INSTALLATION_KEY, 'true');
    }
  }

  function initializeOnce(): Promise<void> {
    initialization ??= clearPreviousInstallation().catch(error => {
      initialization = undefined;
      throw error;
    });
    return initialization;
  }

  async function getItem(key: string): Promise<string | null> {
    await initializeOnce();
    // iOS resolves `undefined` for an absent key.
    return (await EncryptedStorage.getItem(key)) ?? null;
  }

  return {
    getItem,
    async setItem(key, value) {
      await initializeOnce();
      await EncryptedStorage.setItem(key, value);
    },
    async removeItem(key) {
      // iOS rejects the removal of an absent key.
      if ((await getItem(key)) !== null) {
        await EncryptedStorage.removeItem(key);
      }
    },
  };
}
