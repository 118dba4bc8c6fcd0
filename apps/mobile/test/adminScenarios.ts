import type { DraftView } from '@hallvote/engine';
import { TEST_DRAFT, type TestRoom } from '@hallvote/engine/test/TestRoom';
import { type Choice, parseInviteLink } from '@hallvote/protocol';
import { TestGroup } from '@hallvote/protocol/test/TestGroup';
import { act } from '@testing-library/react-native';
import type { TestApp } from './TestApp';

export async function launchInAdminTab(app: TestApp): Promise<void> {
	await app.launchInGroup();
	await app.press('Admin', 'tab');
}

/** Launches the app, and presses the button named `buttonName` on the Admin tab. */
export async function launchInAdminTool(app: TestApp, buttonName: string): Promise<void> {
	await launchInAdminTab(app);
	await app.press(buttonName);
}

/** Launches the app, and opens the tally of the poll that has the default title. */
export function launchInTally(app: TestApp): Promise<void> {
	return launchInAdminTool(app, `Tally: ${TEST_DRAFT.title}`);
}

/** Delivers one vote per choice to the admin, each from a new voter and stamped with the time now. */
export async function deliverVotes(
	room: TestRoom,
	pollId: string,
	choices: Choice[],
): Promise<void> {
	const { admin, clock, groupId } = room;
	const ts = clock.getUnixTimeMs();
	const group = new TestGroup(ts, parseInviteLink(admin.engine.getInviteLink(groupId)));
	const votes = choices.map((choice) => group.createVote(pollId, { ...choice, ts }));
	await act(async () => {
		const deliveries = votes.map((vote) => admin.receiveEvent(groupId, vote));
		await Promise.all([...deliveries, room.waitForDelivery()]);
	});
}

export function listDrafts(room: TestRoom): DraftView[] {
	return room.admin.views.drafts.get(room.groupId) ?? [];
}
