import type { DraftContent } from '@hallvote/engine';
import type { TestPhone } from '@hallvote/engine/test/TestPhone';
import { TEST_DRAFT, TestRoom } from '@hallvote/engine/test/TestRoom';
import { TestApp } from './TestApp';

interface Scenario {
	room: TestRoom;
	phone: TestPhone;
	app: TestApp;
}

/** The app, not yet launched, on a phone that has not joined the room's group. */
export async function createNewcomerScenario(): Promise<Scenario & { inviteLink: string }> {
	const room = await TestRoom.create();
	const phone = await room.addPhone();
	return {
		room,
		phone,
		app: new TestApp(room, phone),
		inviteLink: room.admin.engine.getInviteLink(room.groupId),
	};
}

/** The app, not yet launched, on a member's phone that is linked to the admin. */
export async function createMemberScenario(): Promise<Scenario> {
	const room = await TestRoom.create();
	const phone = await room.addMember();
	return { room, phone, app: new TestApp(room, phone) };
}

/** The app, not yet launched, on the creator's phone. */
export async function createAdminScenario(isRelayEnabled = false): Promise<Scenario> {
	const room = await TestRoom.create(isRelayEnabled);
	return { room, phone: room.admin, app: new TestApp(room, room.admin) };
}

/** Launches the app, and opens the poll that has the default title. */
export async function launchInPoll(app: TestApp): Promise<void> {
	await app.launchInGroup();
	await app.press(new RegExp(`^${TEST_DRAFT.title},`));
}

/** The app, showing the ballot of an open poll on a member's phone. */
export async function createBallotScenario(
	overrides: Partial<DraftContent> = {},
): Promise<Scenario & { pollId: string }> {
	const scenario = await createMemberScenario();
	const pollId = await scenario.room.openPoll(overrides);
	await launchInPoll(scenario.app);
	return { ...scenario, pollId };
}

/** Returns one link per voter credential. */
export async function issueCredentials(room: TestRoom, credentialCount: number): Promise<string[]> {
	const batch = await room.admin.engine.createCredentialBatch(room.groupId, credentialCount);
	await batch.recordIssuance();
	return batch.links;
}

export async function submitVote(app: TestApp, optionLabel: string): Promise<void> {
	await app.press(optionLabel, 'radio');
	await app.press('Submit vote');
}
