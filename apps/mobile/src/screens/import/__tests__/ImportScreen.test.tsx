import { encodeUtf8 } from '@hallvote/protocol';
import { fireEvent, screen } from '@testing-library/react-native';
import { launchInAdminTool, listDrafts } from '../../../../test/adminScenarios';
import { createAdminScenario } from '../../../../test/scenarios';

function createCsvFile(text) {
	return { status: 'picked', fileName: 'agenda.csv', bytes: encodeUtf8(text) };
}

const AGENDA_FILE = createCsvFile('title,options\nBudget,Yes|No\nGate,Yes\nAuditor,Ana|Bo');

async function launchWithFile(pickedFile) {
	const scenario = await createAdminScenario();
	scenario.app.device.pickedFile = pickedFile;
	await launchInAdminTool(scenario.app, 'Import');
	await scenario.app.press('Choose a file');
	return scenario;
}

describe('Import', () => {
	it('reports an invalid row with its number and cause', async () => {
		await launchWithFile(AGENDA_FILE);

		expect(screen.getByLabelText(/^Row 3: Gate, .*Needs at least 2 options/)).toBeOnTheScreen();
	});

	it('creates drafts from the valid rows in file order', async () => {
		const { app, room } = await launchWithFile(AGENDA_FILE);

		await app.press('Create 2 drafts');

		expect(listDrafts(room).map(({ title }) => title)).toEqual(['Budget', 'Auditor']);
	});

	it('creates drafts that require a credential', async () => {
		const { app, room } = await launchWithFile(AGENDA_FILE);

		await app.press('Create 2 drafts');

		expect(listDrafts(room).map((draft) => draft.requiresCredential)).toEqual([true, true]);
	});

	it('stays on the Admin tab when the user goes back while drafts are being saved', async () => {
		const { app } = await launchWithFile(AGENDA_FILE);
		fireEvent.press(screen.getByRole('button', { name: 'Create 2 drafts' }));

		await app.press('Back');

		expect(screen.getByRole('button', { name: 'Edit: Budget' })).toBeOnTheScreen();
	});

	it('keeps the preview and creates nothing when saving fails', async () => {
		const { app, phone, room } = await launchWithFile(AGENDA_FILE);
		phone.storage.shouldFailWrites = true;

		await app.press('Create 2 drafts');

		expect(screen.getByText('2 ready')).toBeOnTheScreen();
		expect(listDrafts(room)).toEqual([]);
	});

	it.each([
		[/row of column names/, createCsvFile('name,flat\nAna,3')],
		[/has no polls/, createCsvFile('title,options')],
		[/more than 500 polls/, createCsvFile(`title,options${'\nItem,Yes|No'.repeat(501)}`)],
		[/larger than 2 MB/, { status: 'tooLarge', fileName: 'agenda.csv' }],
	])('rejects a file with the message %s', async (expectedMessage, pickedFile) => {
		await launchWithFile(pickedFile);

		expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
	});

	it('renders only the first of 500 rows', async () => {
		await launchWithFile(createCsvFile(`title,options${'\nItem,Yes|No'.repeat(500)}`));

		expect(screen.getByLabelText(/^Row 2:/)).toBeOnTheScreen();
		expect(screen.queryByLabelText(/^Row 501:/)).toBeNull();
	});

	it('shares a sample file that it can import', async () => {
		const { app } = await launchWithFile({ status: 'cancelled' });

		await app.press('Share a sample file');
		app.device.pickedFile = { status: 'picked', ...app.device.sharedFiles[0] };
		await app.press('Choose a file');

		expect(screen.getByText('2 ready')).toBeOnTheScreen();
	});
});
