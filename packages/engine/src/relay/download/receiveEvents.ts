import type { Envelope, VerifiedEvent } from '@hallvote/protocol';
import type { GroupSession } from '../../group/GroupSession';
import { decodeEnvelope, type WireEventType } from '../transport/wireFormat';

interface ReceivedEvents<Type extends WireEventType> {
	/** Each event once, whether it was new or already stored. */
	validEvents: VerifiedEvent<Type>[];
	hasPendingEvents: boolean;
}

/** Validates and stores those of the relay's `events` that have one of `expectedTypes`. */
export async function receiveEvents<Type extends WireEventType>(
	{ context, receiver }: GroupSession,
	events: readonly unknown[],
	expectedTypes: readonly Type[],
): Promise<ReceivedEvents<Type>> {
	const envelopes: Envelope[] = [];
	for (const event of events) {
		const envelope = decodeEnvelope(event, expectedTypes);
		if (envelope) envelopes.push(envelope);
		await context.engine.yieldControl();
	}
	const results = await receiver.receiveEnvelopes(envelopes, 'relay');
	const validEvents = results.flatMap((result) => ('event' in result ? [result.event] : []));
	const eventsById = new Map(validEvents.map((event) => [event.id, event]));
	return {
		validEvents: [...eventsById.values()] as VerifiedEvent<Type>[],
		hasPendingEvents: results.some(({ status }) => status === 'pending'),
	};
}
