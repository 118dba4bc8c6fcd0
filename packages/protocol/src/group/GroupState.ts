import type { Hex } from '../encoding/bytes';
import { compareStrings } from '../encoding/text';
import type { ControlEventType, GroupSettings, SignedEvent } from '../events/event';
import { computePollId } from '../events/payloadEncoding';
import { type CredentialPolicy, getVoidedKeyPrefix } from '../identity/voterCredential';
import type { Poll } from '../polls/poll';
import { type PollEvent, PollState } from './PollState';
import { SettingsState } from './SettingsState';

interface CoAdmin {
	adminKey: Hex;
	addedAt: number;
}

/** An event with a missing dependency becomes valid if that dependency arrives later. */
type MissingDependency = 'unknownAdmin' | 'unknownPoll';

export function getEventPollId(event: PollEvent): string {
	return event.type === 'poll.upsert' ? computePollId(event) : event.payload.pollId;
}

/** The state that a set of control events defines. It does not depend on their order. */
export class GroupState {
	private readonly settingsState = new SettingsState();
	private readonly adminEvents: SignedEvent<'admin.add'>[] = [];
	private readonly coAdmins = new Map<Hex, CoAdmin>();
	private readonly pollStates = new Map<string, PollState>();
	private readonly issuerKeys = new Set<Hex>();
	private readonly voidedKeyPrefixes = new Set<Hex>();
	private readonly appliedSignatures = new Set<Hex>();
	private issuedCredentialCount = 0;

	constructor(readonly creatorKey: Hex) {}

	findMissingDependency(event: SignedEvent): MissingDependency | undefined {
		if (event.type === 'chat') return undefined;
		if (event.type === 'vote')
			return this.getPoll(event.payload.pollId) ? undefined : 'unknownPoll';
		return this.isAdmin(event.authorKey) ? undefined : 'unknownAdmin';
	}

	/** `event` must be correctly signed and have no missing dependency. */
	applyEvent(event: SignedEvent<ControlEventType>): void {
		if (this.appliedSignatures.has(event.signature)) return;
		this.appliedSignatures.add(event.signature);
		switch (event.type) {
			case 'group.update':
				return this.settingsState.applyEvent(event);
			case 'admin.add':
				return this.applyAdminAdd(event);
			case 'credential.update':
				return this.applyCredentialUpdate(event);
			default:
				return this.applyPollEvent(event);
		}
	}

	isAdmin(adminKey: Hex): boolean {
		return adminKey === this.creatorKey || this.coAdmins.has(adminKey);
	}

	/** Every admin but the creator, in the order in which they were added. */
	listCoAdmins(): CoAdmin[] {
		return Array.from(this.coAdmins.values()).sort(
			(left, right) =>
				left.addedAt - right.addedAt || compareStrings(left.adminKey, right.adminKey),
		);
	}

	getSettings(): GroupSettings | undefined {
		return this.settingsState.getSettings();
	}

	/** The version of the `group.update` that set or cleared the geofence, or 0 if none has arrived. */
	getGeofenceVersion(): number {
		return this.settingsState.getGeofenceVersion();
	}

	getPoll(pollId: string): Poll | undefined {
		return this.pollStates.get(pollId)?.getPoll();
	}

	/** In the order in which they were opened. */
	listPolls(): Poll[] {
		return Array.from(this.pollStates.values(), (pollState) => pollState.getPoll())
			.filter((poll) => poll !== undefined)
			.sort((left, right) => left.openedAt - right.openedAt || compareStrings(left.id, right.id));
	}

	/** The policy for a poll that opens now, or null if no credential has been issued. */
	getCredentialPolicy(): CredentialPolicy | null {
		if (this.issuedCredentialCount === 0) return null;
		return {
			credentialCount: Math.max(0, this.issuedCredentialCount - this.voidedKeyPrefixes.size),
			issuerKeys: Array.from(this.issuerKeys).sort(),
			voidedKeyPrefixes: Array.from(this.voidedKeyPrefixes).sort(),
		};
	}

	/** A poll that opened before the voiding still accepts the credential. */
	isCredentialVoided(voterKey: Hex): boolean {
		return this.voidedKeyPrefixes.has(getVoidedKeyPrefix(voterKey));
	}

	/** The events that prove the wording, close and result of `pollIds`, in dependency order. */
	listProofEvents(pollIds: readonly string[]): SignedEvent<ControlEventType>[] {
		return [
			...this.adminEvents,
			...pollIds.flatMap((pollId) => this.pollStates.get(pollId)?.listEffectiveEvents() ?? []),
		];
	}

	private applyAdminAdd(event: SignedEvent<'admin.add'>): void {
		const { adminKey, timestamp } = event.payload;
		if (adminKey === this.creatorKey) return;
		const addedAt = Math.min(timestamp, this.coAdmins.get(adminKey)?.addedAt ?? timestamp);
		this.coAdmins.set(adminKey, { adminKey, addedAt });
		this.adminEvents.push(event);
	}

	private applyCredentialUpdate({ authorKey, payload }: SignedEvent<'credential.update'>): void {
		this.issuedCredentialCount += payload.issuedCount;
		if (payload.issuedCount > 0) this.issuerKeys.add(authorKey);
		for (const prefix of payload.voidedKeyPrefixes) this.voidedKeyPrefixes.add(prefix);
	}

	private applyPollEvent(event: PollEvent): void {
		const pollId = getEventPollId(event);
		const pollState = this.pollStates.get(pollId) ?? new PollState(pollId);
		pollState.applyEvent(event);
		this.pollStates.set(pollId, pollState);
	}
}
