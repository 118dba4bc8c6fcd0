import type { Unsubscribe } from '@hallvote/mesh';
import { DEFAULT_SETTINGS, type PhoneSettings } from './PhoneSettings';

export class SettingsStore {
	private readonly listeners = new Set<() => void>();

	constructor(private settings: PhoneSettings = DEFAULT_SETTINGS) {}

	readonly getSettings = (): PhoneSettings => this.settings;

	readonly subscribe = (listener: () => void): Unsubscribe => {
		this.listeners.add(listener);
		return () => this.listeners.delete(listener);
	};

	updateSettings(changes: Partial<PhoneSettings>): void {
		this.settings = { ...this.settings, ...changes };
		this.listeners.forEach((listener) => listener());
	}

	/** Reports the selected value at once, and then whenever it changes. */
	observeValue<Value>(
		selectValue: (settings: PhoneSettings) => Value,
		listener: (value: Value) => void,
	): Unsubscribe {
		let value = selectValue(this.settings);
		listener(value);
		return this.subscribe(() => {
			if (selectValue(this.settings) === value) return;
			value = selectValue(this.settings);
			listener(value);
		});
	}
}

function createPersistentStore(phoneId: string): SettingsStore {
	const storageKey = `settings/${phoneId}`;
	let storedJson = localStorage.getItem(storageKey) ?? '{}';
	const store = new SettingsStore({ ...DEFAULT_SETTINGS, ...JSON.parse(storedJson) });

	store.subscribe(() => {
		const json = JSON.stringify(store.getSettings());
		// Writing back a value received from another frame could overwrite a newer one.
		if (json !== storedJson) localStorage.setItem(storageKey, json);
		storedJson = json;
	});
	addEventListener('storage', ({ key, newValue }) => {
		if (key !== storageKey || newValue === null) return;
		storedJson = newValue;
		store.updateSettings(JSON.parse(newValue));
	});
	return store;
}

const persistentStores = new Map<string, SettingsStore>();

/** Returns a store that survives a reload and is shared by every tab and frame. */
export function openSettingsStore(phoneId: string): SettingsStore {
	const store = persistentStores.get(phoneId) ?? createPersistentStore(phoneId);
	persistentStores.set(phoneId, store);
	return store;
}
