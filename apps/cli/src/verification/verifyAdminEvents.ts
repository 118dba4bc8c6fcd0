import type { ExportedAdminEvent } from '@hallvote/formats/export';
import {
	type ControlEventType,
	decodePayload,
	formatKeyFingerprint,
	fromHex,
	GroupState,
	type Poll,
	type SignedEvent,
	verifyEventSignature,
} from '@hallvote/protocol';
import type { VerificationInput } from '../exportReading/verificationInput';
import { quoteValue } from '../messages';
import { verifier } from './verifier';

type AdminEvent = SignedEvent<ControlEventType>;

interface AdminEventVerification {
	problems: string[];
	events: AdminEvent[];
	/** As the events define them, in the order in which the file lists them. */
	polls: Poll[];
}

function decodeAdminEvent(exported: ExportedAdminEvent): AdminEvent | undefined {
	const { type, pubKey: authorKey, sig: signature } = exported;
	const payloadBytes = fromHex(exported.payload);
	const payload = decodePayload(type, payloadBytes);
	return payload && ({ type, authorKey, signature, payload, payloadBytes } as AdminEvent);
}

function findPollListProblems(listedPollIds: Set<string>, state: GroupState): string[] {
	const unsignedPollIds = [...listedPollIds].filter((pollId) => !state.getPoll(pollId));
	const unlistedPolls = state.listPolls().filter(({ id }) => !listedPollIds.has(id));
	return [
		...(listedPollIds.size === 0 ? ['the file lists no poll'] : []),
		...unsignedPollIds.map(
			(pollId) => `poll ${pollId}: the admin event that defines or opens it is missing`,
		),
		...unlistedPolls.map(
			({ definition }) => `poll ${quoteValue(definition.title)} was removed from the list of polls`,
		),
	];
}

/** Applies the events in file order, in which an `admin.add` precedes that admin's events. */
export async function verifyAdminEvents(input: VerificationInput): Promise<AdminEventVerification> {
	const state = new GroupState(input.group.creatorKey);
	const events: AdminEvent[] = [];
	const problems: string[] = [];

	for (const [index, exportedEvent] of input.adminEvents.entries()) {
		const location = `admin event ${index + 1} (${exportedEvent.type})`;
		const event = decodeAdminEvent(exportedEvent);
		if (!event) {
			problems.push(`${location}: the payload is malformed`);
		} else if (!(await verifyEventSignature(verifier, input.group.id, event))) {
			problems.push(`${location}: the signature is invalid`);
		} else if (!state.isAdmin(event.authorKey)) {
			const fingerprint = formatKeyFingerprint(event.authorKey);
			problems.push(`${location}: no admin.add event makes its signer ${fingerprint} an admin`);
		} else {
			state.applyEvent(event);
			events.push(event);
		}
	}

	const listedPollIds = new Set(input.polls.map(({ id }) => id));
	return {
		problems: problems.length > 0 ? problems : findPollListProblems(listedPollIds, state),
		events,
		polls: [...listedPollIds].flatMap((pollId) => state.getPoll(pollId) ?? []),
	};
}
