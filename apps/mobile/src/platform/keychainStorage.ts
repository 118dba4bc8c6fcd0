import type { SecureStorage } from '@hallvote/engine';
import {
	ACCESSIBLE,
	getAllGenericPasswordServices,
	getGenericPassword,
	resetGenericPassword,
	setGenericPassword,
	STORAGE_TYPE,
} from 'react-native-keychain';

const ACCOUNT_NAME = 'hallvote';

/** One keychain service per key. On iOS the entries outlive a reinstall, and stay listed. */
export const keychainStorage: SecureStorage = {
	listKeys: () => getAllGenericPasswordServices(),

	async getSecret(key) {
		const credentials = await getGenericPassword({ service: key });
		return credentials ? credentials.password : null;
	},

	async setSecret(key, value) {
		const result = await setGenericPassword(ACCOUNT_NAME, value, {
			service: key,
			// Readable while the screen is locked, and never restored to another phone.
			accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
			storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
		});
		if (!result) throw new Error('setGenericPassword returned false');
	},

	async removeSecret(key) {
		await resetGenericPassword({ service: key });
	},
};
