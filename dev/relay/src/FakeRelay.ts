import { computeSha256, formatUuidV8, fromHex } from '@hallvote/protocol';
import { FakeGroup } from './FakeGroup';
import { FakeRelayError, type Schemas } from './FakeRelayError';

export interface Faults {
	/** Added before each HTTP request is handled and each socket message is sent. */
	delayMs: number;
	/** Closes every socket, and fails each request as an unreachable host does. */
	isOffline: boolean;
	/** Every upload fails with this error. */
	refusalCode: Schemas['ErrorCode'] | null;
}

const TOKEN_PATTERN = /^[0-9a-f]{64}$/;

/** The state of the in-memory relay. It has no rate limit, quota or operator API. */
export class FakeRelay {
	faults: Readonly<Faults> = { delayMs: 0, isOffline: false, refusalCode: null };
	/** Each closes one open socket. */
	readonly offlineListeners = new Set<() => void>();
	private readonly groupsById = new Map<string, FakeGroup>();

	constructor(private readonly setTimer: (delayMs: number, callback: () => void) => unknown) {}

	updateFaults(changes: Partial<Faults>): void {
		this.faults = { ...this.faults, ...changes };
		if (this.faults.isOffline) for (const listener of this.offlineListeners) listener();
	}

	getGroup(groupId: string): FakeGroup {
		const group = this.groupsById.get(groupId) ?? new FakeGroup();
		this.groupsById.set(groupId, group);
		return group;
	}

	authorizeGroup(groupId: string, token: string): FakeGroup {
		const isAuthorized =
			TOKEN_PATTERN.test(token) && formatUuidV8(fromHex(computeSha256(fromHex(token)))) === groupId;
		if (!isAuthorized)
			throw new FakeRelayError('unauthorized', 'token: does not belong to groupId');
		return this.getGroup(groupId);
	}

	throwIfRefusing(): void {
		const { refusalCode } = this.faults;
		if (refusalCode) throw new FakeRelayError(refusalCode, `refusalCode is ${refusalCode}`);
	}

	waitForDelay(): Promise<void> {
		return new Promise((resolve) => this.setTimer(this.faults.delayMs, resolve));
	}
}
