import type { PollView } from '@hallvote/engine';
import { VirtualClock } from '@hallvote/mesh/test/VirtualClock';
import {
	type Choice,
	getOptionId,
	prepareSigning,
	type Tally,
	type VerifiedEvent,
} from '@hallvote/protocol';
import { createSeededRandom, type SeededRandom } from '@hallvote/protocol/test/seededRandom';
import { TEST_START_TIME_MS } from '@hallvote/protocol/test/TestGroup';
import { createCachingVerifier } from '@hallvote/protocol/test/cachingVerifier';
import { verifySynchronously } from '@hallvote/protocol/test/synchronousVerifier';
import { POLICIES } from '../baselines/policies';
import { RADIO_PROFILES, RadioNetwork, type RadioProfile } from '../radio';
import { CachingEnvelopeCodec, type EnvelopeCache } from './CachingEnvelopeCodec';
import { createPhoneOptions } from './hall';
import { SimulatedPhone } from './SimulatedPhone';
import type { SimulationOptions } from './SimulationOptions';

const DEFAULT_OPTION_LABELS = ['Yes', 'No'];

/** All phones share one signing table, so a larger one than a phone's pays off. */
const SIGNING_WINDOW_BITS = 8;

/** One hall: its clock, radio and phones, and the poll that is being held. */
export class Simulation {
	readonly clock = new VirtualClock(TEST_START_TIME_MS);
	readonly random: SeededRandom;
	readonly profile: RadioProfile;
	readonly network: RadioNetwork;
	readonly phones: SimulatedPhone[];
	/** The group's creator. */
	readonly admin: SimulatedPhone;
	readonly optionLabels: string[];
	/** The distinct messages that the phones logged. */
	readonly warnings = new Set<string>();
	groupId = '';
	pollId = '';
	/** Each phone's latest vote in the current poll. */
	readonly castVotes = new Map<SimulatedPhone, VerifiedEvent<'vote'>>();
	uncountedVoteCount = 0;
	private readonly taskErrors: unknown[] = [];

	constructor(readonly options: SimulationOptions) {
		const { seed } = options;
		prepareSigning(SIGNING_WINDOW_BITS);
		this.random = createSeededRandom(`hall ${seed}`);
		this.profile = RADIO_PROFILES[options.profile];
		this.network = new RadioNetwork({ clock: this.clock, profile: this.profile, seed });
		this.optionLabels = options.ballots?.optionLabels ?? DEFAULT_OPTION_LABELS;
		this.phones = this.createPhones();
		const [admin] = this.phones;
		if (!admin) throw new RangeError(`deviceCount ${options.deviceCount} is less than 1`);
		this.admin = admin;
	}

	/** Advances the clock. Throws the error of any scheduled task that has failed. */
	async advanceTime(durationMs: number): Promise<void> {
		await this.clock.advanceTime(durationMs);
		if (this.taskErrors.length > 0) throw this.taskErrors[0];
	}

	schedule(delayMs: number, task: () => unknown): void {
		this.clock.setTimer(delayMs, async () => {
			try {
				await task();
			} catch (error) {
				this.taskErrors.push(error);
			}
		});
	}

	/** Awaits an engine call outside a scheduled task. The engine yields through 0 ms timers. */
	async waitFor<Result>(operation: Promise<Result>): Promise<Result> {
		let isSettled = false;
		void Promise.allSettled([operation]).then(() => (isSettled = true));
		while (!isSettled) await this.advanceTime(0);
		return operation;
	}

	getPoll(phone: SimulatedPhone): PollView | undefined {
		return phone.polls.get(this.pollId);
	}

	getTally(admin: SimulatedPhone = this.admin): Tally | undefined {
		return admin.tallies.get(this.pollId)?.tally;
	}

	/** Casts `choice`, or a random option, and adds it to the expected tally. */
	async castVote(phone: SimulatedPhone, choice: Choice = this.selectRandomChoice()): Promise<void> {
		await phone.engine.castVote(this.groupId, this.pollId, choice);
		if (phone.latestVote) this.castVotes.set(phone, phone.latestVote);
	}

	/** Records a vote that was cast and that the tally must not hold. */
	recordUncountedVote(): void {
		this.uncountedVoteCount++;
	}

	private selectRandomChoice(): Choice {
		const optionIndex = Math.floor(this.random.getFraction() * this.optionLabels.length);
		return { kind: 'option', value: getOptionId(optionIndex) };
	}

	private createPhones(): SimulatedPhone[] {
		const { policy, scenario, seed } = this.options;
		const phoneOptions = createPhoneOptions(this.options, this.random);
		scenario?.configurePhones?.(phoneOptions, this.random);
		const verifier = createCachingVerifier(verifySynchronously);
		const envelopeCache: EnvelopeCache = new Map();
		const logger = { warn: (message: string) => this.warnings.add(message) };

		return phoneOptions.map((options, index) => {
			const adapter = this.network.createAdapter(options);
			options.configureAdapter?.(adapter);
			const random = createSeededRandom(`phone ${seed} ${index}`);
			return new SimulatedPhone(options, adapter, {
				clock: options.wrapClock?.(this.clock) ?? this.clock,
				random,
				logger,
				verifier,
				createCodec: (keys) => new CachingEnvelopeCodec(keys, random.getBytes, envelopeCache),
				createMesh: POLICIES[policy].createMesh,
			});
		});
	}
}
