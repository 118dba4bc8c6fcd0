import { NO } from '@hallvote/engine/test/TestRoom';
import { fireEvent, screen } from '@testing-library/react-native';
import { deliverVotes, launchInAdminTab, launchInAdminTool } from '../../../../test/adminScenarios';
import { createAdminScenario } from '../../../../test/scenarios';

/** One published poll that "No" won, and a later one that is still open. */
async function createMeeting() {
	const { app, room } = await createAdminScenario();
	const pollId = await room.openPoll({ majorityRule: 'simpleMajority' });
	await deliverVotes(room, pollId, [NO]);
	await room.closeAndPublish(pollId);
	await room.openPoll({ title: 'Buy a van?' });
	return { app, room };
}

async function launchInGroupExport(app) {
	await launchInAdminTab(app);
	const [exportTool] = screen.getAllByRole('button', { name: /^Export/ });
	fireEvent.press(exportTool);
	await app.advanceTime(0);
}

function readSharedText(app) {
	return Buffer.from(app.device.sharedFiles[0].bytes).toString();
}

describe('Export', () => {
	it('holds every poll, oldest first, when started from the tools', async () => {
		const { app } = await createMeeting();
		await launchInGroupExport(app);

		await app.press('JSON', 'radio');
		await app.press('Share file');

		expect(JSON.parse(readSharedText(app)).polls).toMatchObject([
			{ title: 'Approve the accounts' },
			{ title: 'Buy a van?' },
		]);
	});

	it('holds one poll when started from its card', async () => {
		const { app } = await createMeeting();
		await launchInAdminTool(app, 'Export: Approve the accounts');

		await app.press('JSON', 'radio');
		await app.press('Share file');

		expect(JSON.parse(readSharedText(app)).polls).toMatchObject([
			{ title: 'Approve the accounts' },
		]);
	});

	it('writes plain text in the language of the app', async () => {
		const { app } = await createMeeting();
		app.device.languageTags = ['es-ES'];
		await launchInGroupExport(app);

		await app.press('Texto sin formato', 'radio');
		await app.press('Compartir archivo');

		expect(readSharedText(app)).toContain('Resultado: «No» obtuvo más de la mitad');
	});

	it('warns that an unpublished result is provisional', async () => {
		const { app } = await createMeeting();

		await launchInGroupExport(app);

		expect(screen.getByText('1 result is not published yet')).toBeOnTheScreen();
	});

	it('stays open when the share sheet is cancelled', async () => {
		const { app } = await createMeeting();
		app.device.shareResult = 'cancelled';
		await launchInGroupExport(app);

		await app.press('Share file');

		expect(screen.getByRole('button', { name: 'Share file', busy: false })).toBeOnTheScreen();
	});

	it('shares nothing when it is closed while the file is being prepared', async () => {
		const { app } = await createMeeting();
		await launchInGroupExport(app);
		fireEvent.press(screen.getByRole('button', { name: 'Share file' }));

		await app.press('Close');

		expect(app.device.sharedFiles).toEqual([]);
	});

	it('refers an admin whose votes differ from the result to the phone that published', async () => {
		const { app, room } = await createAdminScenario();
		const coAdmin = await room.addCoAdmin();
		const pollId = await room.openPoll();
		coAdmin.transport.disconnect(room.admin.transport);
		await deliverVotes(room, pollId, [NO]);
		await room.closeAndPublish(pollId, coAdmin);
		coAdmin.transport.connect(room.admin.transport);
		await room.waitForDelivery();
		await launchInGroupExport(app);

		await app.press('Share file');
		await app.advanceTime(10_000);

		expect(screen.getByText(/phone that published/)).toBeOnTheScreen();
	});

	it('offers no file before a poll has opened', async () => {
		const { app } = await createAdminScenario();

		await launchInGroupExport(app);

		expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
	});
});
