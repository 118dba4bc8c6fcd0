import { SEND_PRIORITIES } from '../../transport/MeshTransport';
import { MESSAGE_HEADER_BYTES } from '../message';
import { MAX_QUEUED_BYTES, SendQueue } from '../SendQueue';

function createMessage(priority, encodedLength = MESSAGE_HEADER_BYTES) {
	return {
		groupId: 'group',
		priority,
		payload: new Uint8Array(encodedLength - MESSAGE_HEADER_BYTES),
	};
}

it('dequeues link control first, and then by priority', () => {
	const queue = new SendQueue();
	const priorities = ['linkControl', ...SEND_PRIORITIES];

	for (const priority of [...priorities].reverse()) queue.enqueue(createMessage(priority));

	expect(priorities.map(() => queue.dequeue()?.priority)).toEqual(priorities);
});

it('keeps the order within a priority', () => {
	const queue = new SendQueue();
	const messages = [10, 11, 12].map((encodedLength) => createMessage('chat', encodedLength));

	for (const message of messages) queue.enqueue(message);

	expect(messages.map(() => queue.dequeue())).toEqual(messages);
});

it.each(SEND_PRIORITIES)('holds %s messages up to their limit and no further', (priority) => {
	const queue = new SendQueue();

	const results = [
		queue.enqueue(createMessage(priority, MAX_QUEUED_BYTES[priority])),
		queue.enqueue(createMessage(priority)),
	];

	expect(results).toEqual([true, false]);
});

it('accepts votes while the chat queue is full', () => {
	const queue = new SendQueue();

	queue.enqueue(createMessage('chat', MAX_QUEUED_BYTES.chat));

	expect(queue.enqueue(createMessage('routedVote'))).toBe(true);
});

it('frees the bytes of a dequeued message', () => {
	const queue = new SendQueue();
	const message = createMessage('chat', MAX_QUEUED_BYTES.chat / 2);
	queue.enqueue(message);
	queue.enqueue(message);

	queue.dequeue();

	expect(queue.enqueue(message)).toBe(true);
});
