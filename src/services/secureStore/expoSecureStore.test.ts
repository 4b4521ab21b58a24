import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { expoSecureStore } from './expoSecureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('stores an item on this device only', async () => {
  await expoSecureStore.setItem('key', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

test('rejects when the keychain cannot be read', async () => {
  getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));

  await expect(expoSecureStore.getItem('key')).rejects.toThrow('User interaction is not allowed');
});

test('removes an item', async () => {
  await expoSecureStore.removeItem('key');

  expect(deleteItemAsync).toHaveBeenCalledWith('key');
});
