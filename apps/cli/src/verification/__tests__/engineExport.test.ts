import { NO, YES } from '@hallvote/engine/test/testContent';
import { TestRoom } from '@hallvote/engine/test/TestRoom';
import { createExportFile } from '@hallvote/formats/export';
import { UNINTERRUPTED_TASK } from '@hallvote/formats/test/tasks';
import { verifyExportFile } from '../verifyExportFile';

let source;

beforeAll(async () => {
	const room = await TestRoom.create();
	const coAdmin = await room.addCoAdmin();
	const batch = await room.admin.engine.createCredentialBatch(room.groupId, 2);
	await batch.recordIssuance();
	const voter = await room.addMember(batch.links[0]);
	const pollId = await room.openPoll({}, coAdmin);
	await room.castVote(voter, pollId, YES);
	await room.castVote(voter, pollId, NO);
	await room.closeAndPublish(pollId, coAdmin);
	source = await coAdmin.engine.getExportSource(room.groupId, [pollId]);
});

it.each(['json', 'csv', 'xlsx'])("verifies the %s export of a co-admin's phone", async (format) => {
	const { bytes } = await createExportFile(source, { format }, UNINTERRUPTED_TASK);

	expect(await verifyExportFile(bytes)).toMatchObject({
		problems: [],
		polls: [{ status: 'published', winner: 'No', turnoutPercent: 50 }],
	});
});
