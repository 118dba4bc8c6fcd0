import { createSeededRandom } from '@hallvote/protocol/test/seededRandom';
import { RADIO_PROFILES, RadioNetwork } from '@hallvote/simulator/src/radio';
import { VirtualClock } from '../../../test/VirtualClock';
import { createBleTransport } from '../BleTransport';
import type { TransportEvent } from '../MeshTransport';

export function createGroup(groupId: string) {
	return { groupId, linkKey: createSeededRandom(groupId).getBytes(32) };
}

export const BOARD = createGroup('board');
export const CHOIR = createGroup('choir');
export const OUT_OF_RANGE = { x: 1_000, y: 0 };

/** Started transports on the simulator's nominal radio. */
export class TestRadio {
	readonly clock = new VirtualClock(0);
	readonly network: RadioNetwork;

	constructor(seed = 1) {
		this.network = new RadioNetwork({ clock: this.clock, profile: RADIO_PROFILES.nominal, seed });
	}

	addPhone({ groups = [BOARD], position = { x: 0, y: 0 }, faults = {} } = {}) {
		const adapter = this.network.createAdapter({ position });
		Object.assign(adapter.faults, faults);
		const environment = {
			clock: this.clock,
			random: this.network.random,
			logger: { warn: jest.fn() },
		};
		const transport = createBleTransport(adapter, environment);
		const events: TransportEvent[] = [];
		transport.onEvent((event) => void events.push(event));
		transport.setGroups(groups);
		transport.start();
		return { adapter, transport, events, logger: environment.logger };
	}

	addPhones(phoneCount: number, options = {}) {
		return Array.from({ length: phoneCount }, () => this.addPhone(options));
	}

	/** The phones have their links, and their `events` are empty. */
	async addSettledPhones(phoneCount: number, options = {}) {
		const phones = this.addPhones(phoneCount, options);
		await this.clock.advanceTime(20_000);
		for (const { events } of phones) events.length = 0;
		return phones;
	}
}
