import { keychainEntries, nativeModules } from './nativeModules';
import { keychainStorage } from '../keychainStorage';

const { setGenericPasswordForOptions } = nativeModules.RNKeychainManager;

it('keeps a separate secret for each key', async () => {
	await keychainStorage.setSecret('first', 'one');
	await keychainStorage.setSecret('second', 'two');

	expect(await keychainStorage.getSecret('first')).toBe('one');
});

it('returns null for a removed secret', async () => {
	await keychainStorage.setSecret('first', 'one');

	await keychainStorage.removeSecret('first');

	expect(await keychainStorage.getSecret('first')).toBeNull();
});

it('lists the keys of an earlier installation', async () => {
	keychainEntries.set('orphan', 'secret');

	expect(await keychainStorage.listKeys()).toEqual(['orphan']);
});

it('stores a secret for this device only, readable while locked and without a prompt', async () => {
	await keychainStorage.setSecret('first', 'one');

	expect(setGenericPasswordForOptions.mock.calls[0][0]).toMatchObject({
		accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
		storage: 'KeystoreAESGCM_NoAuth',
	});
});

it('rejects when the keychain does not store the secret', async () => {
	setGenericPasswordForOptions.mockResolvedValueOnce(false);

	await expect(keychainStorage.setSecret('first', 'one')).rejects.toThrow('returned false');
});
