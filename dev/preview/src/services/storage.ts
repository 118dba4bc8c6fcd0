import type { EngineDependencies } from '@hallvote/engine';
import { type AsyncStorage, createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { SettingsStore } from '../settings/SettingsStore';

export type PhoneStorage = Pick<EngineDependencies, 'storage' | 'secureStorage'>;

/** In a browser, each AsyncStorage instance is an IndexedDB database. */
function openDatabases(phoneId: string): Record<'database' | 'keychain', AsyncStorage> {
	return {
		database: createAsyncStorage(`storage/${phoneId}`),
		keychain: createAsyncStorage(`keychain/${phoneId}`),
	};
}

export function openPhoneStorage(phoneId: string, settingsStore: SettingsStore): PhoneStorage {
	const { database, keychain } = openDatabases(phoneId);

	async function writeEntries(
		target: AsyncStorage,
		entries: Record<string, string>,
	): Promise<void> {
		if (settingsStore.getSettings().isStorageFull) {
			throw new Error('write failed: isStorageFull is true');
		}
		await target.setMany(entries);
	}

	return {
		storage: {
			getAllKeys: () => database.getAllKeys(),
			getMany: (keys) => database.getMany(keys),
			setMany: (entries) => writeEntries(database, entries),
			removeMany: (keys) => database.removeMany(keys),
		},
		secureStorage: {
			listKeys: () => keychain.getAllKeys(),
			getSecret: (key) => keychain.getItem(key),
			setSecret: (key, value) => writeEntries(keychain, { [key]: value }),
			removeSecret: (key) => keychain.removeItem(key),
		},
	};
}

export async function clearPhoneStorage(phoneId: string): Promise<void> {
	const { database, keychain } = openDatabases(phoneId);
	await Promise.all([database.clear(), keychain.clear()]);
}
