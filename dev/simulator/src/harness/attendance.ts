import { selectRandomItem } from '@hallvote/mesh/src/topology/random';
import type { Simulation } from './Simulation';

const ARRIVAL_PERIOD_MS = 5_000;
const SETTLING_PERIOD_MS = 10_000;

const CHURN_RATIO = 0.01;
const CHURN_PERIOD_MS = 10_000;

/** Creates the group, lets everyone arrive and scan the invite, and waits for the links. */
export async function assembleGroup(simulation: Simulation): Promise<void> {
	const { admin, phones, random } = simulation;
	await simulation.waitFor(admin.startApp());
	const { engine } = admin;
	const groupId = await simulation.waitFor(
		engine.createGroup({ name: 'General assembly', isRelayEnabled: false }),
	);
	simulation.groupId = groupId;
	const inviteLink = engine.getInviteLink(groupId);

	for (const phone of phones.slice(1)) {
		simulation.schedule(Math.floor(ARRIVAL_PERIOD_MS * random.getFraction()), async () => {
			await phone.startApp();
			await phone.engine.joinGroup(inviteLink);
			if (phone.options.isAdmin)
				await engine.addAdmin(groupId, phone.engine.getMemberCode(groupId));
		});
	}
	for (let seconds = 1; seconds <= (ARRIVAL_PERIOD_MS + SETTLING_PERIOD_MS) / 1_000; seconds++) {
		await simulation.advanceTime(1_000);
		const linkCount = Math.floor(simulation.network.getOpenConnectionCount() / 2);
		simulation.options.onProgress?.(`Arrival, ${seconds} s: ${linkCount} links`);
	}
}

/** From now on, random phones leave, or return if they had left, as a Poisson process. */
export function startChurn(simulation: Simulation): void {
	const { random } = simulation;
	const phones = simulation.phones.filter(({ options }) => options.hasChurn);
	const meanIntervalMs = CHURN_PERIOD_MS / (CHURN_RATIO * phones.length);

	function scheduleNextChange(): void {
		const phone = selectRandomItem(phones, random);
		if (!phone) return;
		simulation.schedule(Math.round(-meanIntervalMs * Math.log(1 - random.getFraction())), () => {
			phone.isAway = !phone.isAway;
			phone.adapter.setState(phone.isAway ? 'off' : 'on');
			scheduleNextChange();
		});
	}
	scheduleNextChange();
}
