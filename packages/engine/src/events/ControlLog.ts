import { CONTROL_LOG_ID } from '@hallvote/mesh';
import { type ControlEventType, getEventPollId, type VerifiedEvent } from '@hallvote/protocol';
import type { GroupContext } from '../group/GroupContext';
import type { EventLog } from '../storage/EventLog';
import { restoreEvent } from '../storage/storedEnvelope';

export type ControlEvent = VerifiedEvent<ControlEventType>;
export type ControlLog = EventLog<ControlEventType>;

function applyNewEvent({ state, notifications }: GroupContext, event: ControlEvent): void {
	state.applyEvent(event);
	if (event.type === 'poll.upsert' || event.type === 'poll.state' || event.type === 'poll.result') {
		const poll = state.getPoll(getEventPollId(event));
		if (poll) notifications.emit('pollChanged', poll);
	} else {
		notifications.emit('groupChanged');
	}
}

/** Replays the stored control events into the group's state, and applies each one appended later. */
export async function loadControlLog(context: GroupContext): Promise<ControlLog> {
	const log = context.openLog<ControlEventType>(CONTROL_LOG_ID, (events) => {
		for (const event of events) applyNewEvent(context, event);
	});
	await log.visitEnvelopes((storedEnvelope) =>
		context.state.applyEvent(restoreEvent(context.codec, storedEnvelope)),
	);
	return log;
}
