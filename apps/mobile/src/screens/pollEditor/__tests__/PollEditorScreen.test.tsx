import { TEST_DRAFT } from '@hallvote/engine/test/TestRoom';
import { fireEvent, screen } from '@testing-library/react-native';
import { launchInAdminTool, listDrafts } from '../../../../test/adminScenarios';
import { createAdminScenario, issueCredentials } from '../../../../test/scenarios';

async function fillNewPoll(app) {
	await launchInAdminTool(app, 'New poll');
	await app.typeText('Question', 'Buy a van?');
	await app.typeText('Option 1', 'Yes');
	await app.typeText('Option 2', 'No');
}

async function launchWithFilledPoll() {
	const scenario = await createAdminScenario();
	await fillNewPoll(scenario.app);
	return scenario;
}

async function launchWithDraft(overrides = {}) {
	const scenario = await createAdminScenario();
	await scenario.phone.engine.createDrafts(scenario.room.groupId, [
		{ ...TEST_DRAFT, ...overrides },
	]);
	await launchInAdminTool(scenario.app, 'Edit: Approve the accounts');
	return scenario;
}

describe('a new poll', () => {
	it('is saved with its majority rule and quorum', async () => {
		const { app, room } = await launchWithFilledPoll();

		await app.press('Two thirds', 'radio');
		await app.typeText('Quorum (optional)', '48');
		await app.press('Save draft');

		expect(listDrafts(room)).toMatchObject([
			{ title: 'Buy a van?', optionLabels: ['Yes', 'No'], majorityRule: 'twoThirds', quorum: 48 },
		]);
	});

	it('requires a credential even if it is written before any is issued', async () => {
		const { app, room } = await launchWithFilledPoll();

		await app.press('Save draft');

		expect(listDrafts(room)).toMatchObject([{ requiresCredential: true }]);
	});

	it('requires no credential once that is switched off', async () => {
		const { app, room } = await createAdminScenario();
		await issueCredentials(room, 1);
		await fillNewPoll(app);

		await app.press('Only with a voter pass', 'switch');
		await app.press('Save draft');

		expect(listDrafts(room)).toMatchObject([{ requiresCredential: false }]);
	});

	it.each([
		['Question', ' ', 'Write the question.'],
		['Option 2', '', 'Write at least 2 options.'],
		['Option 2', 'yes ', 'This option is already on the list.'],
		['Quorum (optional)', '1.000', /^Enter a number/],
	])('is not saved when %s is "%s"', async (label, text, expectedError) => {
		const { app, room } = await launchWithFilledPoll();

		await app.typeText(label, text);
		await app.press('Save draft');

		expect(screen.getByRole('alert', { name: expectedError })).toBeOnTheScreen();
		expect(listDrafts(room)).toEqual([]);
	});

	it('is saved once after a double tap', async () => {
		const { app, room } = await launchWithFilledPoll();

		fireEvent.press(screen.getByRole('button', { name: 'Save draft' }));
		await app.press('Save draft');

		expect(listDrafts(room)).toHaveLength(1);
	});

	it('keeps its text when saving fails', async () => {
		const { app, phone } = await launchWithFilledPoll();
		phone.storage.shouldFailWrites = true;

		await app.press('Save draft');

		expect(screen.getByText(/save to this phone/i)).toBeOnTheScreen();
		expect(screen.getByLabelText('Question')).toHaveDisplayValue('Buy a van?');
	});

	it('is not discarded by the Android back button without a question', async () => {
		const { app } = await launchWithFilledPoll();

		await app.pressHardwareBack();
		await app.press('Keep editing');

		expect(screen.getByLabelText('Question')).toHaveDisplayValue('Buy a van?');
	});
});

describe('an existing draft', () => {
	it('loses only the option that is removed', async () => {
		const { app, room } = await launchWithDraft({ optionLabels: ['Red', 'Green', 'Blue'] });

		await app.press('Remove option 2');
		await app.press('Save draft');

		expect(listDrafts(room)).toMatchObject([{ optionLabels: ['Red', 'Blue'] }]);
	});

	it('offers no 21st option', async () => {
		const { app } = await launchWithDraft({ optionLabels: Array.from('ABCDEFGHIJKLMNOPQRS') });

		await app.press('Add option');

		expect(screen.queryByRole('button', { name: 'Add option' })).toBeNull();
	});

	it('closes without a question when it is unchanged', async () => {
		const { app } = await launchWithDraft();

		await app.press('Close');

		expect(screen.getByRole('button', { name: 'New poll' })).toBeOnTheScreen();
	});

	it('is deleted after confirmation', async () => {
		const { app, room } = await launchWithDraft();

		await app.press('Delete draft');
		await app.press('Delete');

		expect(listDrafts(room)).toEqual([]);
	});
});
