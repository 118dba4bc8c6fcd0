import { parseInviteLink } from '@hallvote/protocol';
import { act, screen } from '@testing-library/react-native';
import { createMemberScenario } from '../../../../test/scenarios';

async function launchFromMenu(menuItem) {
	const scenario = await createMemberScenario();
	await scenario.app.launchInGroup();
	await scenario.app.press('Group menu');
	await scenario.app.press(menuItem);
	return scenario;
}

describe('InviteScreen', () => {
	it('shares a message that can be pasted to join', async () => {
		const { room, app } = await launchFromMenu('Invite people');

		await app.press('Share link');

		expect(parseInviteLink(app.device.sharedTexts[0])?.groupId).toBe(room.groupId);
	});

	it('shares a PDF for printing', async () => {
		const { app } = await launchFromMenu('Invite people');

		await app.press('Print');

		expect(app.device.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]);
	});

	it('shows the fingerprint of the creator, not of the member who shows it', async () => {
		const { room } = await launchFromMenu('Invite people');

		const { ownFingerprint } = room.admin.views.groups.get(room.groupId);

		expect(screen.getByText(`Creator’s key ${ownFingerprint}`)).toBeOnTheScreen();
	});

	it('keeps the display on', async () => {
		const { app } = await launchFromMenu('Invite people');

		expect(app.device.isKeptAwake).toBe(true);
	});

	it('lets the display turn off once it closes', async () => {
		const { app } = await launchFromMenu('Invite people');

		await app.press('Done');

		expect(app.device.isKeptAwake).toBe(false);
	});
});

describe('MemberCodeScreen', () => {
	it('confirms that an admin has accepted the shared code', async () => {
		const { room, app } = await launchFromMenu('My member code');
		await app.press('Share code');

		await room.admin.engine.addAdmin(room.groupId, app.device.sharedTexts[0]);
		await act(() => room.waitForDelivery());

		expect(screen.getByText('You’re an admin of this group')).toBeOnTheScreen();
	});
});
