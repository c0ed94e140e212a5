import { NativeModules } from 'react-native';

const keychain = {
  getGenericPasswordForOptions: jest.fn(),
  setGenericPasswordForOptions: jest.fn(),
  resetGenericPasswordForOptions: jest.fn(),
};
// The library reads its native module when it loads.
NativeModules.RNKeychainManager = keychain;
const { secureStore } = require('./secureStore');

it('returns null for the false of a missing item', async () => {
  keychain.getGenericPasswordForOptions.mockResolvedValue(false);
  expect(await secureStore.getItem('session')).toBeNull();
});

it('stores an item that a background sync can read on a locked phone', async () => {
  keychain.setGenericPasswordForOptions.mockResolvedValue({ service: 'app.jornada.session' });
  await secureStore.setItem('session', 'tokens');
  expect(keychain.setGenericPasswordForOptions).toHaveBeenLastCalledWith(
    expect.objectContaining({ accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' }),
    'session',
    'tokens',
  );
});

it('rejects a write for which the keychain resolves false', async () => {
  keychain.setGenericPasswordForOptions.mockResolvedValue(false);
  await expect(secureStore.setItem('session', 'tokens')).rejects.toThrow('did not store');
});

it('rejects a removal for which the keychain resolves false', async () => {
  keychain.resetGenericPasswordForOptions.mockResolvedValue(false);
  await expect(secureStore.removeItem('session')).rejects.toThrow('did not remove');
});
