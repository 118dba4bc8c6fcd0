import type { Unsubscribe } from '@hallvote/mesh';

export type ConnectionMessage =
	{ type: 'connect' | 'accept' | 'close' } | { type: 'frame'; frame: Uint8Array };

export type ConnectionPacket = ConnectionMessage & {
	sourceId: string;
	destinationId: string;
	connectionId: string;
};

export type Packet = ConnectionPacket | { type: 'advertisement'; sourceId: string };

const channel = new BroadcastChannel('radio');
const localReceivers = new Map<string, (packet: Packet) => void>();

function deliverPacket(packet: Packet): void {
	if (packet.type === 'advertisement') localReceivers.forEach((receiver) => receiver(packet));
	else localReceivers.get(packet.destinationId)?.(packet);
}

channel.onmessage = ({ data }) => deliverPacket(data);

// Delivers within this thread as a macrotask, which unlike a timer is never throttled.
const loopback = new MessageChannel();
loopback.port2.onmessage = ({ data }) => deliverPacket(data);

export function registerReceiver(bleId: string, receiver: (packet: Packet) => void): Unsubscribe {
	localReceivers.set(bleId, receiver);
	return () => localReceivers.delete(bleId);
}

/** Delivers asynchronously and in order, to a receiver in any tab, frame or worker. */
export function sendPacket(packet: Packet): void {
	const isBroadcast = packet.type === 'advertisement';
	const isLocal = !isBroadcast && localReceivers.has(packet.destinationId);
	if (isBroadcast || isLocal) loopback.port1.postMessage(packet);
	if (!isLocal) channel.postMessage(packet);
}
