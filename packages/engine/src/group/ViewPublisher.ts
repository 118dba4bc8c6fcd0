import { formatKeyFingerprint, type Poll, selectPollContent } from '@hallvote/protocol';
import type { AdminView, GroupView, PollView } from '../api/views';
import { getEligibility } from '../polls/eligibility';
import type { OwnVoteTracker } from '../polls/OwnVoteTracker';
import type { GroupContext } from './GroupContext';
import type { GroupIcon } from './GroupIcon';

/** A phone that is catching up receives an old poll's close just after its opening. */
const POLL_ANNOUNCEMENT_DELAY_MS = 400;

/** Keeps the group view and the poll views current. */
export class ViewPublisher {
	private readonly publishedPollIds: Set<string>;
	private wasOwnCredentialVoided: boolean;

	constructor(
		private readonly context: GroupContext,
		private readonly ownVotes: OwnVoteTracker,
		private readonly icon: GroupIcon,
	) {
		this.publishedPollIds = new Set(this.listVisiblePolls().map((poll) => poll.id));
		this.wasOwnCredentialVoided = this.isOwnCredentialVoided();
	}

	start(): void {
		const { notifications } = this.context;
		notifications.on('pollChanged', (poll) => this.publishPoll(poll));
		notifications.on('ownVoteChanged', (pollId) =>
			this.publishPoll(this.context.requirePoll(pollId)),
		);
		notifications.on('groupChanged', () => this.publishGroup());
	}

	buildGroupView(): GroupView {
		const { groupId, membership, secrets, state } = this.context;
		const policy = state.getCredentialPolicy();
		return {
			id: groupId,
			name: this.context.getName(),
			role: this.context.hasAdminRole() ? 'admin' : 'member',
			isRelayEnabled: membership.isRelayEnabled,
			joinedAt: membership.joinedAt,
			iconUri: this.icon.getDataUri(),
			geofence: state.getSettings()?.geofence ?? null,
			admins: this.buildAdminViews(),
			creatorFingerprint: formatKeyFingerprint(state.creatorKey),
			ownFingerprint: formatKeyFingerprint(this.context.getOwnAdminKey()),
			credentials: policy && {
				validCount: policy.credentialCount,
				voidedCount: policy.voidedKeyPrefixes.length,
			},
			hasOwnCredential: secrets.credential !== null,
		};
	}

	buildPollViews(): PollView[] {
		return this.listVisiblePolls().map((poll) => this.buildPollView(poll));
	}

	/** A geofenced poll is hidden until its geofence arrives, or it could be answered from anywhere. */
	isPollVisible({ definition }: Poll): boolean {
		return (definition.geofenceVersion ?? 0) <= this.context.state.getGeofenceVersion();
	}

	private listVisiblePolls(): Poll[] {
		return this.context.state.listPolls().filter((poll) => this.isPollVisible(poll));
	}

	private publishGroup(): void {
		this.context.emitUpdate({ type: 'groupChanged', group: this.buildGroupView() });
		for (const poll of this.listVisiblePolls()) {
			const dependsOnCredential =
				poll.definition.credentialPolicy !== null && poll.closedAt === null;
			if (dependsOnCredential || !this.publishedPollIds.has(poll.id)) this.publishPoll(poll);
		}
		this.announceVoidedCredential();
	}

	private isOwnCredentialVoided(): boolean {
		const { credential } = this.context.secrets;
		return (
			credential !== null && this.context.state.isCredentialVoided(credential.keyPair.publicKey)
		);
	}

	/** A phone that joins with a voided credential receives the voiding only afterwards. */
	private announceVoidedCredential(): void {
		const isVoided = this.isOwnCredentialVoided();
		if (isVoided && !this.wasOwnCredentialVoided) {
			this.context.emitUpdate({ type: 'ownCredentialVoided' });
		}
		this.wasOwnCredentialVoided = isVoided;
	}

	private publishPoll(poll: Poll): void {
		if (!this.isPollVisible(poll)) return;
		this.context.emitUpdate({ type: 'pollChanged', poll: this.buildPollView(poll) });
		if (this.publishedPollIds.has(poll.id)) return;
		this.publishedPollIds.add(poll.id);
		if (poll.openedBy === this.context.getOwnAdminKey()) return;
		this.context.scheduler.setTimer(POLL_ANNOUNCEMENT_DELAY_MS, () => {
			if (this.context.requirePoll(poll.id).closedAt !== null) return;
			this.context.emitUpdate({
				type: 'pollOpened',
				groupId: this.context.groupId,
				pollId: poll.id,
			});
		});
	}

	private buildAdminViews(): AdminView[] {
		const { membership, state } = this.context;
		const createdAt = state.getSettings()?.createdAt ?? membership.joinedAt;
		const admins = [{ adminKey: state.creatorKey, addedAt: createdAt }, ...state.listCoAdmins()];
		return admins.map(({ adminKey, addedAt }) => ({
			fingerprint: formatKeyFingerprint(adminKey),
			isCreator: adminKey === state.creatorKey,
			isSelf: adminKey === this.context.getOwnAdminKey(),
			addedAt,
		}));
	}

	private buildPollView(poll: Poll): PollView {
		const { definition, result } = poll;
		return {
			...selectPollContent(definition),
			id: poll.id,
			groupId: this.context.groupId,
			status: poll.closedAt === null ? 'open' : 'closed',
			openedAt: poll.openedAt,
			closedAt: poll.closedAt,
			isOpenedBySelf: poll.openedBy === this.context.getOwnAdminKey(),
			isGeofenced: definition.geofenceVersion !== null,
			credentialCount: definition.credentialPolicy?.credentialCount ?? null,
			eligibility: getEligibility(this.context, poll),
			ownVote: this.ownVotes.getView(poll),
			result: result && { tally: result.tally, publishedAt: result.publishedAt },
		};
	}
}
