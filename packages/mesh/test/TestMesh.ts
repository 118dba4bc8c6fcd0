import type { KeyPair, VerifiedEvent } from '@hallvote/protocol';
import { TEST_START_TIME_MS, TestGroup } from '@hallvote/protocol/test/TestGroup';
import { createMesh } from '../src/createMesh';
import { decodeMeshMessage, encodeMeshMessage, type MeshMessage } from '../src/group/meshMessage';
import type { Mesh } from '../src/Mesh';
import { MAX_SMALL_GROUP_VOTER_COUNT } from '../src/routing/BeaconSender';
import { FakeMeshGroup } from './FakeMeshGroup';
import { FakeMeshTransport } from './FakeMeshTransport';
import { VirtualClock } from './VirtualClock';

type MessageKind = MeshMessage['kind'];

/** Enough for a flood or a digest exchange, and shorter than every periodic timer. */
const SETTLING_TIME_MS = 200;

export class TestPhone {
	readonly transport: FakeMeshTransport;
	readonly group: FakeMeshGroup;
	readonly mesh: Mesh;

	constructor(
		private readonly network: TestMesh,
		adminKeyPair: KeyPair,
	) {
		const { clock, testGroup } = network;
		const logger = { warn: (message: string) => network.warnings.push(message) };
		this.transport = new FakeMeshTransport(clock);
		this.group = new FakeMeshGroup(testGroup, adminKeyPair);
		this.mesh = createMesh(this.transport, { clock, random: testGroup.random, logger });
		this.mesh.addGroup(this.group);
		this.mesh.start();
	}

	hasEvent({ id }: VerifiedEvent): boolean {
		return this.group.events.has(id);
	}

	publishEvent<Event extends VerifiedEvent>(event: Event): Event {
		this.group.storeEvent(event);
		this.mesh.publishEvent(this.group.groupId, event);
		return event;
	}

	castVote(): VerifiedEvent<'vote'> {
		const vote = this.network.createVote();
		this.group.storeEvent(vote);
		this.group.castVotes.push(vote);
		this.mesh.publishOwnVote(this.group.groupId, vote);
		return vote;
	}

	/** Stores other people's votes without telling the mesh. */
	storeVotes(voteCount: number): VerifiedEvent<'vote'>[] {
		const votes = Array.from({ length: voteCount }, () => this.network.createVote());
		for (const vote of votes) this.group.storeEvent(vote);
		return votes;
	}

	/** Sends to every neighbour past this phone's own mesh, as a modified app could. */
	injectMessage(message: MeshMessage | Uint8Array): void {
		const payload = message instanceof Uint8Array ? message : encodeMeshMessage(message);
		for (const { peerId } of this.transport.peers()) {
			this.transport.send(peerId, { groupId: this.group.groupId, priority: 'control', payload });
		}
	}

	loseMessages(...kinds: MessageKind[]): void {
		this.transport.shouldLoseMessage = ({ payload }) =>
			kinds.some((kind) => kind === decodeMeshMessage(payload)?.kind);
	}

	listSentMessages<Kind extends MessageKind>(kind: Kind, phone?: TestPhone): MeshMessage<Kind>[] {
		return this.transport.sentMessages
			.filter(({ receiver }) => !phone || receiver === phone.transport)
			.map(({ message }) => decodeMeshMessage(message.payload))
			.filter((message) => message?.kind === kind) as unknown as MeshMessage<Kind>[];
	}
}

/** Phones of one group on the fake transport. Each starts with the same open poll. */
export class TestMesh {
	readonly clock = new VirtualClock(TEST_START_TIME_MS);
	readonly testGroup = new TestGroup();
	readonly poll = this.testGroup.createPoll();
	readonly warnings: string[] = [];

	addPhone(adminKeyPair: KeyPair = this.testGroup.createKeyPair()): TestPhone {
		const phone = new TestPhone(this, adminKeyPair);
		phone.group.storeEvent(this.poll.upsertEvent);
		phone.group.storeEvent(this.poll.openEvent);
		return phone;
	}

	addPhones(phoneCount: number): TestPhone[] {
		return Array.from({ length: phoneCount }, () => this.addPhone());
	}

	addAdmin({ isLargeGroup } = { isLargeGroup: false }): TestPhone {
		const admin = this.addPhone(this.testGroup.creator);
		if (isLargeGroup) admin.group.largestVoterCount = MAX_SMALL_GROUP_VOTER_COUNT + 1;
		return admin;
	}

	/** Links each phone to the next one. */
	async connectPhones(...phones: TestPhone[]): Promise<void> {
		phones.forEach((phone, index) => phones[index + 1]?.transport.connect(phone.transport));
		await this.deliverMessages();
	}

	deliverMessages(): Promise<void> {
		return this.clock.advanceTime(SETTLING_TIME_MS);
	}

	createVote(): VerifiedEvent<'vote'> {
		return this.testGroup.createVote(this.poll.pollId);
	}

	createCloseEvent(): VerifiedEvent<'poll.state'> {
		return this.testGroup.createCloseEvent(this.poll.pollId, TEST_START_TIME_MS);
	}

	createChatEvent(text = 'Point of order'): VerifiedEvent<'chat'> {
		const { codec, creator } = this.testGroup;
		return codec.createEvent(creator, 'chat', { text, timestamp: TEST_START_TIME_MS });
	}

	createAdminAddEvent({ group }: TestPhone): VerifiedEvent<'admin.add'> {
		const { codec, creator } = this.testGroup;
		const adminKey = group.adminKeyPair.publicKey;
		return codec.createEvent(creator, 'admin.add', { adminKey, timestamp: TEST_START_TIME_MS });
	}
}
