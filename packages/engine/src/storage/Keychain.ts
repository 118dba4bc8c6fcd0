import { type GetRandomBytes, type Hex, KEY_BYTES, type KeyPair, toHex } from '@hallvote/protocol';
import type { SecureStorage } from '../api/dependencies';
import { getGroupKeyPrefix, listGroupIds } from './GroupStorage';
import { runStorageOperation } from './storageError';

const DEVICE_SEED_KEY = 'deviceSeed';

export interface OwnCredential {
	keyPair: KeyPair;
	issuerKey: Hex;
	signature: Hex;
}

/** The three key pairs are unrelated, so that neither chat nor an admin's role identifies a vote. */
export interface GroupSecrets {
	inviteKey: Hex;
	voterKeyPair: KeyPair;
	adminKeyPair: KeyPair;
	chatKeyPair: KeyPair;
	credential: OwnCredential | null;
}

function getGroupSecretsKey(groupId: string): string {
	return `${getGroupKeyPrefix(groupId)}secrets`;
}

export class Keychain {
	constructor(private readonly secureStorage: SecureStorage) {}

	/** The seed outlives every group, which is what makes a phone that rejoins the same voter. */
	async getOrCreateDeviceSeed(getRandomBytes: GetRandomBytes): Promise<Hex> {
		const storedSeed = await this.readSecret(DEVICE_SEED_KEY);
		if (storedSeed !== null) return storedSeed;
		const deviceSeed = toHex(getRandomBytes(KEY_BYTES));
		await this.writeSecret(DEVICE_SEED_KEY, deviceSeed);
		return deviceSeed;
	}

	async listGroupIds(): Promise<string[]> {
		return listGroupIds(await runStorageOperation('listKeys', () => this.secureStorage.listKeys()));
	}

	async readGroupSecrets(groupId: string): Promise<GroupSecrets | undefined> {
		const json = await this.readSecret(getGroupSecretsKey(groupId));
		return json === null ? undefined : JSON.parse(json);
	}

	writeGroupSecrets(groupId: string, secrets: GroupSecrets): Promise<void> {
		return this.writeSecret(getGroupSecretsKey(groupId), JSON.stringify(secrets));
	}

	removeGroupSecrets(groupId: string): Promise<void> {
		const key = getGroupSecretsKey(groupId);
		return runStorageOperation('removeSecret', () => this.secureStorage.removeSecret(key));
	}

	private readSecret(key: string): Promise<string | null> {
		return runStorageOperation('getSecret', () => this.secureStorage.getSecret(key));
	}

	private writeSecret(key: string, value: string): Promise<void> {
		return runStorageOperation('setSecret', () => this.secureStorage.setSecret(key, value));
	}
}
