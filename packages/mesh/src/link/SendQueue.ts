import { SEND_PRIORITIES } from '../transport/MeshTransport';
import { type LinkMessage, MESSAGE_HEADER_BYTES } from './message';

type Priority = LinkMessage['priority'];

const PRIORITIES: readonly Priority[] = ['linkControl', ...SEND_PRIORITIES];

export const MAX_QUEUED_BYTES: Readonly<Record<Priority, number>> = {
	linkControl: 1_000_000,
	control: 4_000_000,
	receipt: 1_000_000,
	// One link to the admin can carry all the votes of a hall of 20,000.
	routedVote: 8_000_000,
	chat: 64_000,
	gossipedVote: 4_000_000,
};

interface QueueNode {
	message: LinkMessage;
	next: QueueNode | undefined;
}

/** A linked list, because `Array.prototype.shift` takes linear time on Hermes. */
interface MessageList {
	head: QueueNode;
	tail: QueueNode;
	byteCount: number;
}

function getEncodedLength(message: LinkMessage): number {
	return MESSAGE_HEADER_BYTES + message.payload.length;
}

/** One link's waiting messages: highest priority first, and in order within a priority. */
export class SendQueue {
	private readonly lists = PRIORITIES.map((): MessageList | undefined => undefined);

	/** Returns false, and stores nothing, if the queue of the message's priority is full. */
	enqueue(message: LinkMessage): boolean {
		const priorityIndex = PRIORITIES.indexOf(message.priority);
		const list = this.lists[priorityIndex];
		const byteCount = (list?.byteCount ?? 0) + getEncodedLength(message);
		if (byteCount > MAX_QUEUED_BYTES[message.priority]) return false;

		const node: QueueNode = { message, next: undefined };
		if (list) list.tail.next = node;
		this.lists[priorityIndex] = { head: list?.head ?? node, tail: node, byteCount };
		return true;
	}

	dequeue(): LinkMessage | undefined {
		const list = this.lists.find((candidate) => candidate !== undefined);
		if (!list) return undefined;
		const { message, next } = list.head;
		list.byteCount -= getEncodedLength(message);
		if (next) list.head = next;
		else this.lists[PRIORITIES.indexOf(message.priority)] = undefined;
		return message;
	}
}
