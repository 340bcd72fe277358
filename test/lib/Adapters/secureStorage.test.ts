import EncryptedStorage from 'react-native-encrypted-storage';
import {createNativeSecureStorage} from '../../../lib/Adapters/secureStorage';
import {createFakeStorage} from '../../support/fakeAdapters';

// Behaves as the iOS module does.
jest.mock('react-native-encrypted-storage', () => {
  const keychain = new Map();
  return {
    getItem: async (key: string) => keychain.get(key),
    setItem: async (key: string, value: string) => keychain.set(key, value),
    removeItem: async (key: string) =>
      keychain.delete(key) || Promise.reject(new Error('errSecItemNotFound')),
    clear: async () => keychain.clear(),
  };
});

test('a value survives a restart', async () => {
  const deviceStorage = createFakeStorage();
  await createNativeSecureStorage(deviceStorage).setItem('key', 'value');
  expect(await createNativeSecureStorage(deviceStorage).getItem('key')).toBe(
    'value',
  );
});

test('a value does not survive a reinstall', async () => {
  await createNativeSecureStorage(createFakeStorage()).setItem('key', 'value');
  expect(
    await createNativeSecureStorage(createFakeStorage()).getItem('key'),
  ).toBeNull();
});

test('a removed value is gone', async () => {
  const storage = createNativeSecureStorage(createFakeStorage());
  await storage.setItem('key', 'value');
  await storage.removeItem('key');
  expect(await storage.getItem('key')).toBeNull();
});

test('removing an absent key resolves', async () => {
  const storage = createNativeSecureStorage(createFakeStorage());
  await expect(storage.removeItem('absent')).resolves.toBeUndefined();
});

test('a failed write rejects', async () => {
  jest
    .spyOn(EncryptedStorage, 'setItem')
    .mockImplementationOnce(() => Promise.reject(new Error('locked')));
  const storage = createNativeSecureStorage(createFakeStorage());
  await expect(storage.setItem('key', 'value')).rejects.toThrow('locked');
});

test('a failed installation check is repeated by the next call', async () => {
  const deviceStorage = createFakeStorage();
  jest.spyOn(deviceStorage, 'getItem').mockRejectedValueOnce(new Error('busy'));
  const storage = createNativeSecureStorage(deviceStorage);
  await expect(storage.getItem('key')).rejects.toThrow('busy');
  await expect(storage.getItem('key')).resolves.toBeNull();
});
