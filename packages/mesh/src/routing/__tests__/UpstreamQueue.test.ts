import { VirtualClock } from '../../../test/VirtualClock';
import { MAX_QUEUED_VOTE_COUNT, UpstreamQueue } from '../UpstreamQueue';

let peerIds: Set<string>;
let sends;
let isCongested: boolean;
let queue: UpstreamQueue;

beforeEach(() => {
	peerIds = new Set();
	sends = [];
	isCongested = false;
	const peers = {
		peerIds,
		sendMessage: (_peerId, { body }, { onStatus }) => sends.push({ body, onStatus }),
	};
	const route = { id: 1, isCongested: () => isCongested, listUpstreamPeerIds: () => [...peerIds] };
	queue = new UpstreamQueue({ clock: new VirtualClock(0), peers }, route);
});

function addVotes(voteNumbers: number[]) {
	for (const number of voteNumbers) {
		queue.addVote({ id: String(number), envelope: { body: number } }, 0);
	}
}

/** Makes `peerId` the only neighbour, and returns the numbers of the votes that it is sent. */
function replaceUpstream(peerId: string) {
	peerIds.clear();
	peerIds.add(peerId);
	queue.resumeSending();
	for (const { onStatus } of sends) onStatus('acknowledged');
	return sends.splice(0).map(({ body }) => body);
}

it('sends a vote that was queued twice once, at its first position', () => {
	addVotes([1, 2, 1, 3]);

	expect(replaceUpstream('upstream')).toEqual([1, 2, 3]);
});

it('drops the votes past its bound', () => {
	const voteNumbers = Array.from({ length: MAX_QUEUED_VOTE_COUNT + 1 }, (_, index) => index);

	addVotes(voteNumbers);

	expect(replaceUpstream('upstream')).toEqual(voteNumbers.slice(0, -1));
});

describe('while the admin is congested', () => {
	beforeEach(() => {
		isCongested = true;
		addVotes([1, 2]);
		replaceUpstream('first');
	});

	it('requeues what it sent to a neighbour that left with a backlog', () => {
		queue.applyReceipt([], 'first', 1);

		expect(replaceUpstream('second')).toEqual([1, 2]);
	});

	it('does not requeue what it sent to a neighbour that left with no backlog', () => {
		queue.applyReceipt([], 'first', 1);
		queue.applyReceipt([], 'first', 0);

		expect(replaceUpstream('second')).toEqual([]);
	});

	it('does not requeue what it sent to a neighbour that has a backlog and stays', () => {
		queue.applyReceipt([], 'first', 1);

		expect(replaceUpstream('first')).toEqual([]);
	});
});
