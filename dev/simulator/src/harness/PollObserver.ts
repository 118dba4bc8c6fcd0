import type { SimulatedPhone } from './SimulatedPhone';
import type { Simulation } from './Simulation';
import { getQuantile } from './statistics';

/** Times are seconds from the opening of the poll, and Infinity until the thing happens. */
export interface PhoneRecord {
	phone: SimulatedPhone;
	initialBytesSent: number;
	/** Whether the phone has never left through churn during this poll. */
	hasStayed: boolean;
	pollSeconds: number;
	receiptSeconds: number;
}

/** The state at a moment when the admin's tally changed. */
export interface TallySample {
	seconds: number;
	voteCount: number;
	medianBytesSent: number;
	maxBytesSent: number;
}

/** Records what each phone's screen shows during one poll. Create it just before the opening. */
export class PollObserver {
	readonly records: PhoneRecord[];
	readonly tallySamples: TallySample[] = [];
	private readonly openingTimeMs: number;

	constructor(private readonly simulation: Simulation) {
		this.openingTimeMs = simulation.clock.getMonotonicTimeMs();
		this.records = simulation.phones.map((phone) => ({
			phone,
			initialBytesSent: phone.adapter.bytesSent,
			hasStayed: !phone.isAway,
			pollSeconds: Infinity,
			receiptSeconds: Infinity,
		}));
	}

	getElapsedSeconds(): number {
		return Math.round(this.simulation.clock.getMonotonicTimeMs() - this.openingTimeMs) / 1_000;
	}

	getTallyVoteCount(): number {
		return this.simulation.getTally()?.voterCount ?? 0;
	}

	recordState(): void {
		const seconds = this.getElapsedSeconds();
		for (const record of this.records) {
			if (record.phone.isAway) record.hasStayed = false;
			if (record.receiptSeconds < seconds) continue;
			const poll = this.simulation.getPoll(record.phone);
			if (poll) record.pollSeconds = Math.min(record.pollSeconds, seconds);
			if (poll?.ownVote?.delivery === 'counted') record.receiptSeconds = seconds;
		}
		if (this.getTallyVoteCount() !== this.tallySamples.at(-1)?.voteCount) {
			this.tallySamples.push(this.createTallySample());
		}
	}

	createTallySample(): TallySample {
		const bytesSent = this.records.map(
			({ phone, initialBytesSent }) => phone.adapter.bytesSent - initialBytesSent,
		);
		return {
			seconds: this.getElapsedSeconds(),
			voteCount: this.getTallyVoteCount(),
			medianBytesSent: getQuantile(bytesSent, 0.5),
			maxBytesSent: bytesSent.reduce((maximum, count) => Math.max(maximum, count)),
		};
	}

	/** The votes that the admin does not hold although their authors stayed. */
	async countMissingVotes(): Promise<number> {
		const { admin, castVotes, pollId } = this.simulation;
		const storedIds = new Set(await admin.meshGroup?.eventStore.listEventIds(pollId));
		return this.listRemainingPhones().filter(({ phone }) => {
			const vote = castVotes.get(phone);
			return vote && !storedIds.has(vote.id);
		}).length;
	}

	/** The phones that have stayed and are present. Percentiles are taken over these. */
	listRemainingPhones(): PhoneRecord[] {
		return this.records.filter(({ phone, hasStayed }) => hasStayed && phone.isPresent());
	}
}
