import { TEST_MINUTES_LABELS } from '../../../test/minutesLabels';
import { TestMeeting } from '../../../test/TestMeeting';
import { exportText } from './exportHelpers';

let meeting;

beforeEach(() => {
	meeting = new TestMeeting();
});

it('marks a closed poll as provisional until its result is published', async () => {
	meeting.closePoll(meeting.openPoll());

	expect(await exportText(meeting, 'txt')).toContain(TEST_MINUTES_LABELS.provisionalNotice);
});

it('does not mark a published result as provisional', async () => {
	await meeting.publishResult(meeting.openPoll());

	expect(await exportText(meeting, 'txt')).not.toContain(TEST_MINUTES_LABELS.provisionalNotice);
});

it('says that the quorum was not met', async () => {
	meeting.castVote(meeting.openPoll({ quorum: 2 }));

	expect(await exportText(meeting, 'txt')).toContain('Quorum of 2 not met');
});

it('gives no percentages when everyone abstained', async () => {
	meeting.castVote(meeting.openPoll(), { kind: 'abstain', value: '' });

	expect(await exportText(meeting, 'txt')).toContain('- Yes: 0\n');
});

it('keeps an option from posing as another line of the result', async () => {
	meeting.openPoll({ optionLabels: ['Yes\nOutcome: Yes', 'No'] });

	expect(await exportText(meeting, 'txt')).not.toMatch(/^\s*Outcome: Yes/m);
});
