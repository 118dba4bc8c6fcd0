import { act, screen } from '@testing-library/react-native';
import { launchInAdminTool } from '../../../../test/adminScenarios';
import { createAdminScenario, issueCredentials } from '../../../../test/scenarios';

async function createBatch(countText = '3') {
	const scenario = await createAdminScenario();
	await launchInAdminTool(scenario.app, 'Voter passes');
	await scenario.app.typeText('Number of passes', countText);
	await scenario.app.press('Create passes');
	return scenario;
}

function getCredentials(room) {
	return room.admin.views.groups.get(room.groupId).credentials;
}

describe('a batch of credentials', () => {
	it('is recorded once its PDF is shared', async () => {
		const { app, room } = await createBatch();

		await app.press('Share PDF');

		expect(app.device.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]);
		expect(getCredentials(room).validCount).toBe(3);
	});

	it('is recorded when the app stops while the share sheet is open', async () => {
		const { app, phone, room } = await createBatch();
		app.device.shareResult = new Promise(() => {});
		await app.press('Share PDF');

		await act(() => phone.restart());

		expect(getCredentials(room)).toMatchObject({ validCount: 3 });
	});

	it('is not recorded when it is discarded before sharing', async () => {
		const { app, room } = await createBatch();

		await app.press('Discard');
		await app.press('Discard passes');

		expect(getCredentials(room)).toBeNull();
	});

	it('is shared unchanged after a cancelled share', async () => {
		const { app } = await createBatch();
		app.device.shareResult = 'cancelled';
		await app.press('Share PDF');

		await app.press('Share PDF');

		const [cancelledFile, retriedFile] = app.device.sharedFiles;
		expect(retriedFile.bytes).toBe(cancelledFile.bytes);
	});

	it('counts once when it is shared twice', async () => {
		const { app, room } = await createBatch();
		await app.press('Share PDF');

		await app.press('Share the PDF again');

		expect(getCredentials(room).validCount).toBe(3);
	});

	it('is not shared when it cannot be recorded', async () => {
		const { app, phone } = await createBatch();
		phone.storage.shouldFailWrites = true;

		await app.press('Share PDF');

		expect(app.device.sharedFiles).toEqual([]);
	});

	it('is recorded by a retry after storage failed', async () => {
		const { app, phone, room } = await createBatch();
		phone.storage.shouldFailWrites = true;
		await app.press('Share PDF');
		phone.storage.shouldFailWrites = false;

		await app.press('Share PDF');

		expect(getCredentials(room).validCount).toBe(3);
	});

	it('is not left without a warning after a cancelled share', async () => {
		const { app } = await createBatch();
		app.device.shareResult = 'cancelled';
		await app.press('Share PDF');

		await app.pressHardwareBack();

		expect(screen.getByText('Leave without the PDF?')).toBeOnTheScreen();
	});

	it('stays shared when a second share is cancelled', async () => {
		const { app } = await createBatch();
		await app.press('Share PDF');
		app.device.shareResult = 'cancelled';

		await app.press('Share the PDF again');

		expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
	});

	it('adds to the earlier batches', async () => {
		const { app } = await createBatch();
		await app.press('Share PDF');
		await app.press('Done');
		await app.press('Yes, I have it');

		await app.typeText('Number of passes to add', '2');
		await app.press('Create passes');
		await app.press('Share PDF');

		expect(screen.getByRole('heading', { name: '5 valid passes' })).toBeOnTheScreen();
	});

	it.each(['', '0', '2001', '1.000'])('is refused for the count "%s"', async (countText) => {
		await createBatch(countText);

		expect(screen.getByRole('alert', { name: /from 1 to 2000/ })).toBeOnTheScreen();
	});
});

describe('voiding credentials', () => {
	it('voids one after another without leaving the scanner', async () => {
		const { app, room } = await createAdminScenario();
		const [firstLink, secondLink] = await issueCredentials(room, 3);
		await launchInAdminTool(app, 'Voter passes');
		await app.press('Void leftover passes');

		await app.scanCode(firstLink);
		await app.scanCode(secondLink);

		expect(getCredentials(room)).toEqual({ validCount: 1, voidedCount: 2 });
	});
});
