import { screen } from '@testing-library/react-native';
import { launchInAdminTool } from '../../../../test/adminScenarios';
import { createAdminScenario } from '../../../../test/scenarios';

async function launchInScanner() {
	const { app, room } = await createAdminScenario();
	const member = await room.addMember();
	await launchInAdminTool(app, 'Co-admins');
	await app.press('Scan member code');
	return { app, room, member, memberCode: member.engine.getMemberCode(room.groupId) };
}

describe('adding a co-admin', () => {
	it('shows the fingerprint that the phone of the member has', async () => {
		const { app, room, member, memberCode } = await launchInScanner();

		await app.scanCode(memberCode);

		const { ownFingerprint } = member.views.groups.get(room.groupId);
		expect(screen.getByText(ownFingerprint)).toBeOnTheScreen();
	});

	it('lists the member whose pasted code is confirmed', async () => {
		const { app, memberCode } = await launchInScanner();
		app.device.clipboardText = memberCode;

		await app.press('Paste member code');
		await app.press('Add co-admin');

		expect(screen.getByText('Co-admin 1')).toBeOnTheScreen();
	});

	it('adds nobody when the confirmation is cancelled', async () => {
		const { app, room, memberCode } = await launchInScanner();

		await app.scanCode(memberCode);
		await app.press('Cancel');

		expect(room.admin.views.groups.get(room.groupId).admins).toHaveLength(1);
	});

	it('says that an invite is not a member code', async () => {
		const { app, room } = await launchInScanner();

		await app.scanCode(room.admin.engine.getInviteLink(room.groupId));

		expect(screen.getByText('Not a member code')).toBeOnTheScreen();
	});
});
