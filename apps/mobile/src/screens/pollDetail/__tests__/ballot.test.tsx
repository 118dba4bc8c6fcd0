import { act, fireEvent, screen } from '@testing-library/react-native';
import { createBallotScenario } from '../../../../test/scenarios';

describe('ballot', () => {
	it('offers each option, the write-in and abstention as one radio', async () => {
		await createBallotScenario();

		const names = screen.getAllByRole('radio').map((radio) => radio.props.accessibilityLabel);

		expect(names).toEqual(['Yes', 'No', 'Write in an answer', 'Abstain']);
	});

	it('omits the write-in and abstention if the poll disallows them', async () => {
		await createBallotScenario({ allowWriteIn: false, allowAbstain: false });

		expect(screen.getAllByRole('radio')).toHaveLength(2);
	});

	it('disables submission until something is chosen', async () => {
		await createBallotScenario();

		expect(screen.getByRole('button', { name: 'Submit vote' })).toBeDisabled();
	});

	it('checks only the latest choice', async () => {
		const { app } = await createBallotScenario();

		await app.press('Yes', 'radio');
		await app.press('No', 'radio');

		expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('No');
	});

	it.each([
		['No', { optionCounts: [0, 1], abstainCount: 0 }],
		['Abstain', { optionCounts: [0, 0], abstainCount: 1 }],
	])('delivers %s to the tally', async (label, expectedTally) => {
		const { room, app, pollId } = await createBallotScenario();

		await app.press(label, 'radio');
		await app.press('Submit vote');
		await act(() => room.waitForDelivery());

		expect(room.admin.views.tallies.get(pollId)?.tally).toMatchObject(expectedTally);
	});

	it('casts one vote for a double tap', async () => {
		const { phone, app } = await createBallotScenario();
		const castVote = jest.spyOn(phone.engine, 'castVote');
		await app.press('Yes', 'radio');

		fireEvent.press(screen.getByRole('button', { name: 'Submit vote' }));
		await app.press('Submit vote');

		expect(castVote).toHaveBeenCalledTimes(1);
	});

	it('keeps the choice and shows no delivery state if storage fails', async () => {
		const { phone, app } = await createBallotScenario();
		await app.press('Yes', 'radio');
		phone.storage.shouldFailWrites = true;

		await app.press('Submit vote');

		expect(screen.getByText(/Couldn’t save to this phone/)).toBeOnTheScreen();
		expect(screen.getByRole('radio', { name: 'Yes' })).toBeChecked();
		expect(screen.queryByRole('progressbar', { name: 'Delivery' })).toBeNull();
	});

	it('warns before leaving with a choice that was not submitted', async () => {
		const { app } = await createBallotScenario();
		await app.press('Yes', 'radio');

		await app.press('Back');

		expect(screen.getByText('It doesn’t count until you submit it.')).toBeOnTheScreen();
	});

	it('is replaced by a notice when the poll closes', async () => {
		const { room, pollId } = await createBallotScenario();

		await act(() => room.closePoll(pollId));

		expect(screen.getByText('Voting has closed')).toBeOnTheScreen();
		expect(screen.queryByRole('button', { name: 'Submit vote' })).toBeNull();
	});
});

describe('write-in', () => {
	it('is selected by typing', async () => {
		const { app } = await createBallotScenario();

		await app.typeText('Your answer', 'Ann Lee');

		expect(screen.getByRole('radio', { name: 'Write in an answer' })).toBeChecked();
	});

	it('casts the typed text', async () => {
		const { phone, app, pollId } = await createBallotScenario();

		await app.typeText('Your answer', 'Ann Lee');
		await app.press('Submit vote');

		expect(phone.views.polls.get(pollId)?.ownVote?.choice).toEqual({
			kind: 'writein',
			value: 'Ann Lee',
		});
	});

	it.each([
		['blank', '  ', 'Write your answer, or choose an option.'],
		['201 characters long', 'a'.repeat(201), 'Use 200 characters or fewer.'],
	])('is refused if it is %s', async (_description, text, expectedMessage) => {
		const { phone, app, pollId } = await createBallotScenario();

		await app.typeText('Your answer', text);
		await app.press('Submit vote');

		expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
		expect(phone.views.polls.get(pollId)?.ownVote).toBeNull();
	});

	it('keeps its text while another option is selected', async () => {
		const { app } = await createBallotScenario();
		await app.typeText('Your answer', 'Ann Lee');

		await app.press('Yes', 'radio');

		expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('Ann Lee');
	});

	it('asks before Back discards its text', async () => {
		const { app } = await createBallotScenario();
		await app.typeText('Your answer', 'Ann Lee');

		await app.pressHardwareBack();
		await app.press('Back to the ballot');

		expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('Ann Lee');
	});
});
