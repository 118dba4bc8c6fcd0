import { TestMeeting } from '../../../test/TestMeeting';

export function createMeetingWithWriteIn(text, definition = {}) {
	const meeting = new TestMeeting();
	meeting.castVote(meeting.openPoll(definition), { kind: 'writein', value: text });
	return meeting;
}

export async function exportText(meeting, format) {
	return Buffer.from((await meeting.exportPolls(format)).bytes).toString();
}
