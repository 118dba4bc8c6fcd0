import { verifySynchronously } from '@hallvote/protocol/test/synchronousVerifier';
import { TestGroup } from '@hallvote/protocol/test/TestGroup';
import { CachingEnvelopeCodec } from '../CachingEnvelopeCodec';

const group = new TestGroup();
const vote = group.createVote(group.createPoll().pollId);
let cache;

function verifyOnNewPhone(envelope, verifier = verifySynchronously) {
	const codec = new CachingEnvelopeCodec(group.keys, group.random.getBytes, cache);
	return codec.verifyEnvelope(verifier, envelope);
}

beforeEach(async () => {
	cache = new Map();
	await verifyOnNewPhone(vote.envelope);
});

it('does not verify a copy again on another phone', async () => {
	const verifier = jest.fn();

	const event = await verifyOnNewPhone(
		{ type: 'vote', body: vote.envelope.body.slice() },
		verifier,
	);

	expect(event.id).toBe(vote.id);
	expect(verifier).not.toHaveBeenCalled();
});

it('rejects a copy whose last byte is altered', async () => {
	const body = vote.envelope.body.slice();
	body[body.length - 1] ^= 1;

	expect(await verifyOnNewPhone({ type: 'vote', body })).toBe('malformedEnvelope');
});

it('rejects a copy with another event type', async () => {
	expect(await verifyOnNewPhone({ ...vote.envelope, type: 'chat' })).toBe('malformedEnvelope');
});
