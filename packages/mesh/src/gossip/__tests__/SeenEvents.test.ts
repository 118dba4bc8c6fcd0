import { TestMesh } from '../../../test/TestMesh';
import { SEEN_EVENT_BOUNDS, SeenEvents } from '../SeenEvents';

function createSeenEvent() {
	const network = new TestMesh();
	const seenEvents = new SeenEvents(network.clock);
	const event = network.createChatEvent();
	seenEvents.addEvent(event);
	return { network, seenEvents, event };
}

it('recognises an exact copy of an envelope', () => {
	const { seenEvents, event } = createSeenEvent();

	expect(seenEvents.hasEnvelope({ type: 'chat', body: event.envelope.body.slice() })).toBe(true);
});

it('does not take a body with the same nonce and tag for a copy', () => {
	const { seenEvents, event } = createSeenEvent();
	const body = event.envelope.body.slice();

	body[body.length - 1] ^= 1;

	expect(seenEvents.hasEnvelope({ type: 'chat', body })).toBe(false);
});

it('recognises a re-encrypted event by its id', () => {
	const { network, seenEvents, event } = createSeenEvent();

	const envelope = network.testGroup.codec.encryptEvent(event);

	expect(seenEvents.addEvent({ ...event, envelope })).toBe(false);
});

it.each([
	[24 * 3_600_000 - 1, false],
	[24 * 3_600_000, true],
])('after %i ms reports an id as new: %s', async (ageMs, isNew) => {
	const { network, seenEvents, event } = createSeenEvent();

	await network.clock.advanceTime(ageMs);

	expect(seenEvents.addEvent(event)).toBe(isNew);
});

it('forgets the oldest id past its bound', () => {
	const { seenEvents, event } = createSeenEvent();

	for (let index = 0; index < SEEN_EVENT_BOUNDS.maxEntryCount; index++) {
		seenEvents.addEvent({ ...event, id: String(index) });
	}

	expect(seenEvents.addEvent(event)).toBe(true);
});
