import { VirtualClock } from '../../../test/VirtualClock';
import { MAX_QUEUED_VOTE_COUNT, UpstreamQueue } from '../UpstreamQueue';
import { UpstreamSelector } from '../UpstreamSelector';

let peerIds: Set<string>;
let sends;
let isCongested: boolean;
let selector: UpstreamSelector;
let queue: UpstreamQueue;

beforeEach(() => {
	peerIds = new Set();
	sends = [];
	isCongested = false;
	const peers = {
		peerIds,
		broadcastMessage: () => {},
		sendMessage: (_peerId, { body }, { onStatus }) => sends.push({ body, onStatus }),
	};
	const route = { id: 1, isCongested: () => isCongested, listUpstreamPeerIds: () => [...peerIds] };
	const clock = new VirtualClock(0);
	selector = new UpstreamSelector(clock);
	queue = new UpstreamQueue({ clock, peers }, route, selector);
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
		selector.recordQueueState('first', true);

		expect(replaceUpstream('second')).toEqual([1, 2]);
	});

	it('does not requeue what it sent to a neighbour that left with no backlog', () => {
		selector.recordQueueState('first', true);
		selector.recordQueueState('first', false);

		expect(replaceUpstream('second')).toEqual([]);
	});

	it('does not requeue what it sent to a neighbour that has a backlog and stays', () => {
		selector.recordQueueState('first', true);

		expect(replaceUpstream('first')).toEqual([]);
	});
});
