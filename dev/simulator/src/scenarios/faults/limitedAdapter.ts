import type { Scenario } from '../../harness/Scenario';
import type { AdapterFaults } from '../../radio';
import {
	countPhonesWithPoll,
	overrideOptions,
	selectMembers,
	waitForPoll,
} from '../support/phones';
import { createScriptedScenario, waitForDuration } from '../support/script';

const AFFECTED_RATIO = 0.2;
const POWER_ON_DELAY_MS = 5_000;

/** The affected phones switch Bluetooth on during the poll, when the others have all their links. */
function createLatePowerOnScenario(faults: AdapterFaults): Scenario {
	return createScriptedScenario({
		configurePhones(phones) {
			overrideOptions(selectMembers(phones, AFFECTED_RATIO), {
				configureAdapter(adapter) {
					Object.assign(adapter.faults, faults);
					adapter.setState('off');
				},
			});
		},
		async runDuringPoll(simulation) {
			const phones = selectMembers(simulation.phones, AFFECTED_RATIO);
			await waitForDuration(simulation, POWER_ON_DELAY_MS);
			const isolatedPhoneCount = phones.length - countPhonesWithPoll(simulation, phones);
			for (const { adapter } of phones) adapter.setState('on');
			const recoverySeconds = await waitForPoll(simulation, phones);
			const peers = phones.flatMap(({ transport }) => transport.peers());
			return {
				isolatedPhoneCount,
				recoverySeconds,
				advertisingPhoneCount: phones.filter(({ adapter }) => adapter.isAdvertising).length,
				outboundLinkCount: peers.filter((peer) => peer.isOutbound).length,
				inboundLinkCount: peers.filter((peer) => !peer.isOutbound).length,
			};
		},
	});
}

export function createAdapterEnabledAfterStartScenario(): Scenario {
	return createLatePowerOnScenario({});
}

export function createEmptyScanResultsScenario(): Scenario {
	return createLatePowerOnScenario({ isScanSuppressed: () => true });
}

export function createAdvertisingUnsupportedScenario(): Scenario {
	return createLatePowerOnScenario({ isAdvertisingUnsupported: true });
}
