import { compareStrings } from '../encoding/text';
import type { SignedEvent } from '../events/event';
import type { Poll } from '../polls/poll';

export type PollEvent = SignedEvent<'poll.upsert' | 'poll.state' | 'poll.result'>;

type StateEvent = SignedEvent<'poll.state'>;
type ResultEvent = SignedEvent<'poll.result'>;

function selectEarlierEvent(current: StateEvent | undefined, next: StateEvent): StateEvent {
	if (current === undefined) return next;
	const order =
		current.payload.timestamp - next.payload.timestamp ||
		compareStrings(current.signature, next.signature);
	return order <= 0 ? current : next;
}

/** Merges the events of one poll. The outcome does not depend on their order. */
export class PollState {
	private upsertEvent?: SignedEvent<'poll.upsert'>;
	private readonly stateEvents: { open?: StateEvent; closed?: StateEvent } = {};
	private readonly resultEvents: ResultEvent[] = [];
	private poll?: Poll;

	constructor(private readonly pollId: string) {}

	applyEvent(event: PollEvent): void {
		if (event.type === 'poll.upsert') {
			this.upsertEvent ??= event;
		} else if (event.type === 'poll.state') {
			const { status } = event.payload;
			this.stateEvents[status] = selectEarlierEvent(this.stateEvents[status], event);
		} else {
			this.resultEvents.push(event);
		}
		this.resultEvents.sort((left, right) => this.compareResults(left, right));
		this.poll = this.buildPoll();
	}

	/** Returns undefined until both the definition and the opening have been applied. */
	getPoll(): Poll | undefined {
		return this.poll;
	}

	/** The events that determine `getPoll()`, in dependency order. */
	listEffectiveEvents(): PollEvent[] {
		const { open, closed } = this.stateEvents;
		return [this.upsertEvent, open, closed, this.resultEvents[0]].filter(
			(event) => event !== undefined,
		);
	}

	/** The opening admin's result comes first, then the one with more voters. */
	private compareResults(left: ResultEvent, right: ResultEvent): number {
		const openedBy = this.stateEvents.open?.authorKey;
		return (
			Number(right.authorKey === openedBy) - Number(left.authorKey === openedBy) ||
			right.payload.tally.voterCount - left.payload.tally.voterCount ||
			compareStrings(left.signature, right.signature)
		);
	}

	private buildPoll(): Poll | undefined {
		const { open, closed } = this.stateEvents;
		if (!this.upsertEvent || !open) return undefined;
		const [resultEvent] = this.resultEvents;
		return {
			id: this.pollId,
			definition: this.upsertEvent.payload,
			openedBy: open.authorKey,
			openedAt: open.payload.timestamp,
			closedAt: resultEvent?.payload.closedAt ?? closed?.payload.timestamp ?? null,
			result: resultEvent ? { ...resultEvent.payload, publishedBy: resultEvent.authorKey } : null,
		};
	}
}
