import {
	buildExportDocument,
	type ExportedPoll,
	type ExportSource,
} from '@hallvote/formats/export';
import { parseExport } from '../exportReading/parseExport';
import { recountVotes } from './recountVotes';
import { verifyAdminEvents } from './verifyAdminEvents';
import { verifyVotes } from './verifyVotes';

export interface Verification {
	group: ExportSource['group'];
	/** Empty if the export is valid. */
	problems: string[];
	/** The verified results. Empty if there is a problem. */
	polls: ExportedPoll[];
}

/**
 * Verifies the signed events and votes, derives a whole export from them, and compares the file
 * with that. It stops at the first step that fails, since later problems would be its symptoms.
 *
 * @throws InputError if `bytes` is not a well-formed export.
 */
export async function verifyExportFile(bytes: Uint8Array): Promise<Verification> {
	const { input, findMismatches } = await parseExport(bytes);
	const { group, exportedAt, votes } = input;
	const createFailure = (problems: string[]): Verification => ({ group, problems, polls: [] });

	const admin = await verifyAdminEvents(input);
	if (admin.problems.length > 0) return createFailure(admin.problems);

	const voteProblems = await verifyVotes(input, admin.polls);
	if (voteProblems.length > 0) return createFailure(voteProblems);

	const recount = await recountVotes(votes, admin.polls);
	if (recount.problems.length > 0) return createFailure(recount.problems);

	const source = { group, exportedAt, proofEvents: admin.events, polls: recount.polls };
	const expected = buildExportDocument(source, votes);
	const mismatches = findMismatches(expected);
	if (mismatches.length > 0) return createFailure(mismatches);

	return { group, problems: [], polls: expected.polls };
}
