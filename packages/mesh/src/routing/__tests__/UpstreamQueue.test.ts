import { VirtualClock } from '../../../test/VirtualClock';
import { MAX_QUEUED_VOTE_COUNT, UpstreamQueue } from '../UpstreamQueue';

/** Queues the votes while there is no upstream, and returns what is sent once there is one. */
function listSentVoteNumbers(voteNumbers: number[]) {
	const sends = [];
	const peers = {
		peerIds: new Set(['upstream']),
		sendMessage: (_peerId, { body }, { onStatus }) => sends.push({ body, onStatus }),
	};
	const route = { id: 1, isCongested: () => false, getUpstreamPeerId: jest.fn() };
	const queue = new UpstreamQueue({ clock: new VirtualClock(0), peers }, route);
	for (const number of voteNumbers) {
		queue.addVote({ id: String(number), envelope: { body: number } }, 0);
	}

	route.getUpstreamPeerId.mockReturnValue('upstream');
	queue.resumeSending();
	for (const { onStatus } of sends) onStatus('acknowledged');
	return sends.map(({ body }) => body);
}

it('sends a vote that was queued twice once, at its first position', () => {
	expect(listSentVoteNumbers([1, 2, 1, 3])).toEqual([1, 2, 3]);
});

it('drops the votes past its bound', () => {
	const voteNumbers = Array.from({ length: MAX_QUEUED_VOTE_COUNT + 1 }, (_, index) => index);

	expect(listSentVoteNumbers(voteNumbers)).toEqual(voteNumbers.slice(0, -1));
});
