import type { Engine } from '@hallvote/engine';
import { importPolls } from '@hallvote/formats';
import { UNINTERRUPTED_TASK } from '@hallvote/formats/test/tasks';
import { encodeUtf8 } from '@hallvote/protocol';
import { MeetingRoom } from './MeetingRoom';
import { writeExports, writePdfs } from './writeDocuments';

const PROPAGATION_TIME_MS = 30_000;
const AGENDA_CSV = 'title,options,writein,abstain\n¿Aprobar el presupuesto? 🗳️,Sí|No,y,y\n';
const HALL_CENTER = { latitude: 40.4, longitude: -3.7 };
const HALL_POSITION = { ...HALL_CENTER, accuracyMeters: 10 };

export interface MeetingReport {
	pollTitle?: string;
	voterCount?: number;
	delivery?: string;
	chatTexts: string[];
	voterCountAfterRestart?: number;
	exportedExtensions: string[];
	workbookImportError?: string | null;
	pdfHeaders: string[];
	programmingErrors: string[];
}

async function openImportedPoll(engine: Engine, groupId: string): Promise<string> {
	const file = { fileName: 'agenda.csv', bytes: encodeUtf8(AGENDA_CSV) };
	const { rows } = await importPolls(file, UNINTERRUPTED_TASK);
	const [draftId = ''] = await engine.createDrafts(
		groupId,
		rows.map(({ content }) => ({ ...content, isGeofenced: true, requiresCredential: false })),
	);
	await engine.setGeofence(groupId, { type: 'circle', center: HALL_CENTER, radiusMeters: 100 });
	return engine.openPoll(groupId, draftId);
}

/** Runs on Hermes: a whole meeting between two phones. */
export default async function runMeeting(): Promise<MeetingReport> {
	const room = new MeetingRoom();
	const startAdminApp = room.addPhone();
	const startVoterApp = room.addPhone();
	const admin = await startAdminApp();
	const voter = await startVoterApp();

	const groupId = await admin.engine.createGroup({ name: 'Asamblea', isRelayEnabled: false });
	await voter.engine.joinGroup(admin.engine.getInviteLink(groupId));
	const pollId = await openImportedPoll(admin.engine, groupId);
	await room.clock.advanceTime(PROPAGATION_TIME_MS);

	await admin.engine.castVote(groupId, pollId, { kind: 'abstain', value: '' }, HALL_POSITION);
	await voter.engine.castVote(groupId, pollId, { kind: 'writein', value: 'Mañana' }, HALL_POSITION);
	voter.engine.sendChatMessage(groupId, 'Sí, señoría');
	await room.clock.advanceTime(PROPAGATION_TIME_MS);
	await admin.engine.closePoll(groupId, pollId);
	await room.clock.advanceTime(PROPAGATION_TIME_MS);
	await admin.engine.publishResult(groupId, pollId);
	await room.clock.advanceTime(PROPAGATION_TIME_MS);

	await admin.engine.stop();
	const { engine, views } = await startAdminApp();
	const exportFiles = await writeExports(await engine.getExportSource(groupId, [pollId]));
	const workbook = exportFiles.find(({ fileName }) => fileName.endsWith('.xlsx'));
	const pdfFiles = await writePdfs(engine, groupId);

	const poll = voter.views.polls.get(pollId);
	return {
		pollTitle: poll?.title,
		voterCount: poll?.result?.tally.voterCount,
		delivery: poll?.ownVote?.delivery,
		chatTexts: admin.views.chatMessages.map(({ text }) => text),
		voterCountAfterRestart: views.tallies.get(pollId)?.tally.voterCount,
		exportedExtensions: exportFiles.map(({ fileName }) => fileName.replace(/.*\./, '')),
		workbookImportError: workbook && (await importPolls(workbook, UNINTERRUPTED_TASK)).fileError,
		pdfHeaders: pdfFiles.map(({ bytes }) => String.fromCharCode(...bytes.subarray(0, 5))),
		programmingErrors: room.programmingErrors,
	};
}
