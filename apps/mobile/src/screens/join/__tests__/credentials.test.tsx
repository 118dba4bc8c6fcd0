import { act, screen } from '@testing-library/react-native';
import { createMemberScenario, issueCredentials, launchInPoll } from '../../../../test/scenarios';

const VOID_MESSAGE = 'The voter pass you scanned is void. Ask an admin for another.';

/** A guest has opened the scanner from a poll that requires a credential. */
async function launchCredentialScanner() {
	const { room, app } = await createMemberScenario();
	const [validLink, voidedLink] = await issueCredentials(room, 2);
	await room.admin.engine.voidCredential(room.groupId, voidedLink);
	await room.openPoll();
	await launchInPoll(app);
	await app.press('Scan a voter pass');
	return { room, app, validLink, voidedLink };
}

describe('voter credential', () => {
	it('tells a guest why there is no ballot', async () => {
		const { app } = await launchCredentialScanner();

		await app.press('Close');

		expect(screen.getByText('Voter pass needed to vote')).toBeOnTheScreen();
	});

	it('returns to a ballot after a valid credential is scanned', async () => {
		const { app, validLink } = await launchCredentialScanner();

		await app.scanCode(validLink);

		expect(screen.getByRole('radio', { name: 'Yes' })).toBeOnTheScreen();
	});

	it('says that a voided credential is void', async () => {
		const { app, voidedLink } = await launchCredentialScanner();

		await app.scanCode(voidedLink);

		expect(screen.getByText('Your voter pass is void')).toBeOnTheScreen();
	});

	it('does not announce a voided credential as added', async () => {
		const { app, voidedLink } = await launchCredentialScanner();

		await app.scanCode(voidedLink);

		expect(screen.getByText(VOID_MESSAGE)).toBeOnTheScreen();
	});

	it('announces that the held credential is void when its voiding arrives', async () => {
		const { room, app, validLink } = await launchCredentialScanner();
		await app.scanCode(validLink);

		await act(async () => {
			await room.admin.engine.voidCredential(room.groupId, validLink);
			await room.waitForDelivery();
		});

		expect(screen.getByText(VOID_MESSAGE)).toBeOnTheScreen();
	});

	it('says that a credential is too new if its issuer had issued none at opening', async () => {
		const { room, app } = await launchCredentialScanner();
		const batch = await act(async () => {
			const { engine } = await room.addCoAdmin();
			return engine.createCredentialBatch(room.groupId, 1);
		});

		await app.scanCode(batch.links[0]);

		expect(screen.getByText('Your pass is newer than this poll')).toBeOnTheScreen();
	});

	it('rejects a plain invite', async () => {
		const { room, app } = await launchCredentialScanner();

		await app.scanCode(room.admin.engine.getInviteLink(room.groupId));

		expect(screen.getByText('Not a voter pass')).toBeOnTheScreen();
	});

	it('rejects a credential of another group', async () => {
		const { room, app } = await launchCredentialScanner();
		const { engine } = room.admin;
		const otherGroupId = await act(() =>
			engine.createGroup({ name: 'Choir', isRelayEnabled: false }),
		);
		const { links } = await engine.createCredentialBatch(otherGroupId, 1);

		await app.scanCode(links[0]);

		expect(screen.getByText('This pass is for another group')).toBeOnTheScreen();
	});

	it('replaces the held credential after confirmation', async () => {
		const { app, validLink, voidedLink } = await launchCredentialScanner();
		await app.scanCode(voidedLink);
		await app.press('Scan a voter pass');

		await app.scanCode(validLink);
		await app.press('Replace pass');

		expect(screen.getByRole('radio', { name: 'Yes' })).toBeOnTheScreen();
	});

	it('keeps the held credential if the replacement is declined', async () => {
		const { app, validLink, voidedLink } = await launchCredentialScanner();
		await app.scanCode(voidedLink);
		await app.press('Scan a voter pass');

		await app.scanCode(validLink);
		await app.press('Keep my pass');
		await app.press('Close');

		expect(screen.getByText('Your voter pass is void')).toBeOnTheScreen();
	});
});
