import type { KeyValueStorage, SecureStorage } from '../src';

export class InMemoryStorage implements KeyValueStorage {
	readonly entries = new Map<string, string>();
	/** While true, writes reject as they do on a full disk. */
	shouldFailWrites = false;

	async getAllKeys(): Promise<string[]> {
		return Array.from(this.entries.keys());
	}

	async getMany(keys: string[]): Promise<Record<string, string | null>> {
		return Object.fromEntries(keys.map((key) => [key, this.entries.get(key) ?? null]));
	}

	async setMany(entries: Record<string, string>): Promise<void> {
		if (this.shouldFailWrites) throw new Error('setMany failed: shouldFailWrites is true');
		for (const [key, value] of Object.entries(entries)) this.entries.set(key, value);
	}

	async removeMany(keys: string[]): Promise<void> {
		if (this.shouldFailWrites) throw new Error('removeMany failed: shouldFailWrites is true');
		for (const key of keys) this.entries.delete(key);
	}
}

export class InMemorySecureStorage implements SecureStorage {
	readonly entries = new Map<string, string>();

	async listKeys(): Promise<string[]> {
		return Array.from(this.entries.keys());
	}

	async getSecret(key: string): Promise<string | null> {
		return this.entries.get(key) ?? null;
	}

	async setSecret(key: string, value: string): Promise<void> {
		this.entries.set(key, value);
	}

	async removeSecret(key: string): Promise<void> {
		this.entries.delete(key);
	}
}
