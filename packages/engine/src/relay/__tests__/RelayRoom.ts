import { FakeRelay, InProcessRelayNetwork } from '@hallvote/fake-relay';
import { parseInviteLink } from '@hallvote/protocol';
import { TestGroup } from '@hallvote/protocol/test/TestGroup';
import { TestPhone } from '../../../test/TestPhone';
import { TestRoom } from '../../../test/TestRoom';
import { MAX_RETRY_DELAY_MS } from '../RetryingTask';
import { encodeEnvelope } from '../transport/wireFormat';

export * from '../../../test/testContent';

export function createErrorResponse(status, refusedEventIndexes = []) {
	return Response.json({ status, refusedEventIndexes }, { status });
}

/** A relay-on group whose phones reach one fake relay, and have no mesh link until a test adds one. */
export class RelayRoom extends TestRoom {
	relay = new FakeRelay((delayMs, callback) => this.clock.setTimer(delayMs, callback));
	/** Signs events as a member without an engine. */
	eventFactory: TestGroup;
	private memberCount = 0;

	static async create(isRelayEnabled = true) {
		const room = new RelayRoom();
		await room.startPhone(room.admin);
		const { engine } = room.admin;
		room.groupId = await engine.createGroup({ name: 'Board', isRelayEnabled });
		room.eventFactory = new TestGroup(1, parseInviteLink(engine.getInviteLink(room.groupId)));
		await room.waitForDelivery();
		return room;
	}

	async addOnlineMember() {
		const phone = await this.joinGroup(true);
		await this.waitForDelivery();
		return phone;
	}

	/** Returns a member with no network, linked to `neighbour`. */
	async addOfflineMember(neighbour) {
		const phone = await this.joinGroup(false);
		phone.transport.connect(neighbour.transport);
		await this.waitForDelivery();
		return phone;
	}

	/** Returns members that are linked as a binary tree, whose root is the first. */
	async addCluster(phoneCount, onlinePhoneCount) {
		const phones = [];
		for (let index = 0; index < phoneCount; index++) {
			phones.push(await this.joinGroup(index >= phoneCount - onlinePhoneCount));
			if (index > 0) phones[index].transport.connect(phones[Math.floor((index - 1) / 2)].transport);
		}
		await this.waitForDelivery();
		return phones;
	}

	async promoteMember(phone) {
		await this.admin.engine.addAdmin(this.groupId, phone.engine.getMemberCode(this.groupId));
		await this.waitForDelivery();
		return phone;
	}

	createVotes(pollId, length) {
		const ts = this.clock.getUnixTimeMs();
		return Array.from({ length }, () => this.eventFactory.createVote(pollId, { ts }));
	}

	getRelayGroup() {
		return this.relay.getGroup(this.groupId);
	}

	async uploadEvents(events) {
		this.getRelayGroup().appendEvents(events.map(encodeEnvelope));
		await this.waitForDelivery();
	}

	listRelayEvents(type) {
		return this.getRelayGroup().events.filter((event) => event.type === type);
	}

	getReceiptedVoteIds() {
		return new Set(this.listRelayEvents('vote.receipt').flatMap(({ voteIds }) => voteIds));
	}

	getRelayState(phone) {
		return phone.views.connectivity.get(this.groupId).relay;
	}

	async waitForRetry() {
		await this.clock.advanceTime(MAX_RETRY_DELAY_MS);
		await this.waitForDelivery();
	}

	private async startPhone(phone, isOnline = true) {
		phone.relayNetwork = new InProcessRelayNetwork(this.relay, this.clock);
		phone.relayNetwork.setConnected(isOnline);
		await phone.start();
	}

	private async joinGroup(isOnline) {
		const phone = new TestPhone(this.clock, `member ${++this.memberCount}`);
		await this.startPhone(phone, isOnline);
		await phone.engine.joinGroup(this.eventFactory.getInviteLink());
		return phone;
	}
}

export const getDelivery = (phone, pollId) => phone.views.polls.get(pollId).ownVote.delivery;
export const getVoterCount = (phone, pollId) => phone.views.tallies.get(pollId).tally.voterCount;
export const listUploads = (phone, type) =>
	phone.relayNetwork.uploadedEvents.filter((event) => event.type === type);
