import { createEngine } from '@hallvote/engine';
import { InMemorySecureStorage, InMemoryStorage } from '@hallvote/engine/test/InMemoryStorage';
import { offlineRelayNetwork } from '@hallvote/engine/test/offlineRelayNetwork';
import { ViewRecorder } from '@hallvote/engine/test/ViewRecorder';
import { createBleTransport, createMesh } from '@hallvote/mesh';
import { VirtualClock } from '@hallvote/mesh/test/VirtualClock';
import { createSeededRandom } from '@hallvote/protocol/test/seededRandom';
import { verifySynchronously } from '@hallvote/protocol/test/synchronousVerifier';
import { TEST_POLL_CONTENT, TEST_START_TIME_MS } from '@hallvote/protocol/test/TestGroup';
import { createMockPhone } from './createMockPhone';
import { MockRadio, type PlatformName } from './MockRadio';

jest.useRealTimers();

const DELIVERY_TIME_MS = 10_000;
const RECONNECTION_TIME_MS = 60_000;

async function startPhone(radio: MockRadio, platform: PlatformName) {
	const phone = createMockPhone(radio, platform);
	const random = createSeededRandom(phone.bleId);
	const environment = { clock: radio.clock, random, logger: phone.logger };
	const engine = await createEngine({
		...environment,
		storage: new InMemoryStorage(),
		secureStorage: new InMemorySecureStorage(),
		verifier: verifySynchronously,
		mesh: createMesh(createBleTransport(phone.adapter, environment), environment),
		relayNetwork: offlineRelayNetwork,
	});
	return { ...phone, engine, views: new ViewRecorder(engine) };
}

describe.each([
	['android', 'android'],
	['android', 'ios'],
	['ios', 'android'],
	['ios', 'ios'],
] as const)('an %s admin and an %s voter', (adminPlatform, voterPlatform) => {
	let clock: VirtualClock;
	let radio: MockRadio;
	let admin: Awaited<ReturnType<typeof startPhone>>;
	let voter: typeof admin;

	beforeEach(async () => {
		clock = new VirtualClock(TEST_START_TIME_MS);
		radio = new MockRadio(clock);
		admin = await startPhone(radio, adminPlatform);
		voter = await startPhone(radio, voterPlatform);
	});

	async function openPoll() {
		const groupId = await admin.engine.createGroup({ name: 'Board', isRelayEnabled: false });
		await voter.engine.joinGroup(admin.engine.getInviteLink(groupId));
		const [draftId] = await admin.engine.createDrafts(groupId, [
			{ ...TEST_POLL_CONTENT, allowAbstain: true, isGeofenced: false, requiresCredential: false },
		]);
		const pollId = await admin.engine.openPoll(groupId, draftId);
		await clock.advanceTime(DELIVERY_TIME_MS);
		return { groupId, pollId };
	}

	it('carry a vote to the tally and its receipt back', async () => {
		const { groupId, pollId } = await openPoll();

		await voter.engine.castVote(groupId, pollId, { kind: 'abstain', value: '' });
		await clock.advanceTime(DELIVERY_TIME_MS);

		expect(admin.views.tallies.get(pollId)?.tally.voterCount).toBe(1);
		expect(voter.views.polls.get(pollId)?.ownVote?.delivery).toBe('counted');
	});

	it("deliver a poll when the voter's phone cannot advertise", async () => {
		voter.peripheralModule.canAdvertise = false;

		const { pollId } = await openPoll();

		expect(voter.views.polls.get(pollId)?.status).toBe('open');
	});

	it('carry a vote that was cast while Bluetooth was off', async () => {
		const { groupId, pollId } = await openPoll();
		voter.setPowered(false);
		await clock.advanceTime(DELIVERY_TIME_MS);
		await voter.engine.castVote(groupId, pollId, { kind: 'abstain', value: '' });

		voter.setPowered(true);
		await clock.advanceTime(RECONNECTION_TIME_MS);

		expect(admin.views.tallies.get(pollId)?.tally.voterCount).toBe(1);
	});

	it('leave no link, advertisement or scan after stopping', async () => {
		await openPoll();

		await Promise.all([admin.engine.stop(), voter.engine.stop()]);
		await clock.advanceTime(DELIVERY_TIME_MS);

		expect(radio.links.size).toBe(0);
		expect(admin.peripheralModule.isAdvertising).toBe(false);
		expect(clock.getActiveTimerCount()).toBe(0);
	});
});
