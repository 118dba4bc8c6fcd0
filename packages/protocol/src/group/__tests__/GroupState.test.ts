import { TestGroup } from '../../../test/TestGroup';
import { GroupState } from '../GroupState';

const group = new TestGroup();
const { codec, creator } = group;
const { pollId, upsertEvent, openEvent } = group.createPoll();

function createResult(admin, voterCount, closedAt = 1) {
	const tally = {
		optionCounts: [voterCount, 0],
		writeIns: [],
		writeInCount: 0,
		abstainCount: 0,
		voterCount,
	};
	return codec.createEvent(admin, 'poll.result', {
		pollId,
		closedAt,
		publishedAt: 2,
		tally,
		votesHash: '00'.repeat(32),
	});
}

function createSettings(version, name, change = {}) {
	return codec.createEvent(creator, 'group.update', {
		version,
		name,
		createdAt: 1,
		geofence: null,
		iconHash: null,
		...change,
	});
}

describe.each([
	['in order', (events) => events],
	['in reverse order', (events) => events.toReversed()],
])('events applied %s', (_, orderEvents) => {
	function buildState(...events) {
		const state = new GroupState(creator.publicKey);
		for (const event of orderEvents([upsertEvent, openEvent, ...events])) state.applyEvent(event);
		return state;
	}

	it('keep the earlier of two closes', () => {
		const state = buildState(
			group.createCloseEvent(pollId, 20),
			group.createCloseEvent(pollId, 10),
		);

		expect(state.getPoll(pollId).closedAt).toBe(10);
	});

	it('take the closing time from the result', () => {
		const state = buildState(group.createCloseEvent(pollId, 10), createResult(creator, 1, 20));

		expect(state.getPoll(pollId).closedAt).toBe(20);
	});

	it('prefer the result of the opening admin', () => {
		const state = buildState(createResult(creator, 1), createResult(group.createKeyPair(), 9));

		expect(state.getPoll(pollId).result.publishedBy).toBe(creator.publicKey);
	});

	it('prefer the result with more voters between two co-admins', () => {
		const state = buildState(
			createResult(group.createKeyPair(), 9),
			createResult(group.createKeyPair(), 8),
		);

		expect(state.getPoll(pollId).result.tally.voterCount).toBe(9);
	});

	it('keep the settings with the higher version', () => {
		const state = buildState(createSettings(2, 'New'), createSettings(1, 'Old'));

		expect(state.getSettings().name).toBe('New');
	});

	it('keep the changes of two different settings that have one version', () => {
		const geofence = { type: 'circle', center: { latitude: 0, longitude: 0 }, radiusMeters: 100 };
		const iconHash = 'ab'.repeat(32);

		const state = buildState(
			createSettings(2, 'Board', { changedSetting: 'geofence', geofence }),
			createSettings(2, 'Board', { changedSetting: 'iconHash', iconHash }),
		);

		expect(state.getSettings()).toMatchObject({ geofence, iconHash });
	});

	it('keep the settings with the lower signature when versions are equal', () => {
		const [first, second] = [createSettings(1, 'First'), createSettings(1, 'Second')];

		const state = buildState(first, second);

		expect(state.getSettings()).toEqual(
			(first.signature < second.signature ? first : second).payload,
		);
	});
});
