import type { GroupContext } from '../group/GroupContext';
import type { RecordTable } from '../storage/RecordTable';

const RECENT_PERIOD_MS = 24 * 60 * 60 * 1_000;
const ACTIVITY_RESOLUTION_MS = 60 * 60 * 1_000;

/** Tracks the polls that changed or received a vote within the last day, on this phone's clock. */
export class RecentPolls {
	private readonly table: RecordTable<number>;
	private readonly lastActivityAt: Map<string, number>;

	constructor(private readonly context: GroupContext) {
		this.table = context.openTable('pollActivity');
		this.lastActivityAt = new Map(this.table.listEntries());
		context.notifications.on('pollChanged', (poll) => this.recordActivity(poll.id));
		context.notifications.on('eventStored', (event) => {
			if (event.type === 'vote') this.recordActivity(event.payload.pollId);
		});
	}

	isRecent(pollId: string): boolean {
		return this.getAgeMs(pollId) < RECENT_PERIOD_MS;
	}

	listPollIds(): string[] {
		return [...this.lastActivityAt.keys()].filter((pollId) => this.isRecent(pollId));
	}

	private recordActivity(pollId: string): void {
		if (this.getAgeMs(pollId) < ACTIVITY_RESOLUTION_MS) return;
		const now = this.context.engine.clock.getUnixTimeMs();
		this.lastActivityAt.set(pollId, now);
		this.context.runInBackground(this.table.putRecord(pollId, now));
	}

	private getAgeMs(pollId: string): number {
		return (
			this.context.engine.clock.getUnixTimeMs() - (this.lastActivityAt.get(pollId) ?? -Infinity)
		);
	}
}
