import { VirtualClock } from '@hallvote/mesh/test/VirtualClock';
import type { Choice } from '@hallvote/protocol';
import { TEST_START_TIME_MS } from '@hallvote/protocol/test/TestGroup';
import type { DraftContent } from '../src';
import { TEST_DRAFT } from './testContent';
import { TestPhone } from './TestPhone';

/** Long enough for an event to cross a few fake links and for its receipt to return. */
const SETTLE_TIME_MS = 5_000;

export * from './testContent';

/** One group, its creator, and any members that a test adds, on one virtual clock. */
export class TestRoom {
	readonly clock = new VirtualClock(TEST_START_TIME_MS);
	readonly admin = new TestPhone(this.clock, 'admin');
	groupId = '';
	private phoneCount = 0;

	static async create(isRelayEnabled = false): Promise<TestRoom> {
		const room = new TestRoom();
		await room.admin.start();
		room.groupId = await room.admin.engine.createGroup({ name: 'Board', isRelayEnabled });
		return room;
	}

	/** Returns a phone that has joined no group and has no link. */
	async addPhone(): Promise<TestPhone> {
		const phone = new TestPhone(this.clock, ++this.phoneCount);
		await phone.start();
		return phone;
	}

	/** Returns a phone that has joined with `link` and is linked to the admin. */
	async addMember(
		link: string = this.admin.engine.getInviteLink(this.groupId),
	): Promise<TestPhone> {
		const phone = await this.addPhone();
		await phone.engine.joinGroup(link);
		phone.transport.connect(this.admin.transport);
		await this.waitForDelivery();
		return phone;
	}

	async addCoAdmin(): Promise<TestPhone> {
		const phone = await this.addMember();
		await this.admin.engine.addAdmin(this.groupId, phone.engine.getMemberCode(this.groupId));
		await this.waitForDelivery();
		return phone;
	}

	async openPoll(
		overrides: Partial<DraftContent> = {},
		{ engine }: TestPhone = this.admin,
	): Promise<string> {
		const [draftId = ''] = await engine.createDrafts(this.groupId, [
			{ ...TEST_DRAFT, ...overrides },
		]);
		const pollId = await engine.openPoll(this.groupId, draftId);
		await this.waitForDelivery();
		return pollId;
	}

	async castVote(phone: TestPhone, pollId: string, choice: Choice): Promise<void> {
		await phone.engine.castVote(this.groupId, pollId, choice);
		await this.waitForDelivery();
	}

	async closePoll(pollId: string, { engine }: TestPhone = this.admin): Promise<void> {
		await engine.closePoll(this.groupId, pollId);
		await this.waitForDelivery();
	}

	async closeAndPublish(pollId: string, phone: TestPhone = this.admin): Promise<void> {
		await this.closePoll(pollId, phone);
		await phone.engine.publishResult(this.groupId, pollId);
		await this.waitForDelivery();
	}

	waitForDelivery(): Promise<void> {
		return this.clock.advanceTime(SETTLE_TIME_MS);
	}
}
