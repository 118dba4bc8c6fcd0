import type { Environment, Mesh, Unsubscribe } from '@hallvote/mesh';
import type { EnvelopeCodec, GroupKeys, SignatureVerifier } from '@hallvote/protocol';

/** The subset of AsyncStorage that the engine uses. Each call is one transaction. */
export interface KeyValueStorage {
	getAllKeys(): Promise<string[]>;
	getMany(keys: string[]): Promise<Record<string, string | null>>;
	setMany(entries: Record<string, string>): Promise<void>;
	removeMany(keys: string[]): Promise<void>;
}

/** The keychain. Its values never leave this device. */
export interface SecureStorage {
	listKeys(): Promise<string[]>;
	getSecret(key: string): Promise<string | null>;
	setSecret(key: string, value: string): Promise<void>;
	removeSecret(key: string): Promise<void>;
}

/** How the relay is reached. It is used only while a group with the relay enabled is running. */
export interface RelayNetwork {
	/** For example `https://relay.example.org`. */
	baseUrl: string;
	fetch(request: Request): Promise<Response>;
	createWebSocket(url: string): WebSocket;
	/** Reports whether the phone has a network connection, at once and on every change. */
	observeConnectivity(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface EngineDependencies extends Environment {
	storage: KeyValueStorage;
	secureStorage: SecureStorage;
	verifier: SignatureVerifier;
	mesh: Mesh;
	relayNetwork: RelayNetwork;
	/** Replaces the default `EnvelopeCodec` of each group. */
	createCodec?(groupKeys: GroupKeys): EnvelopeCodec;
}
