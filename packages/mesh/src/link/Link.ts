import { encodeMessagePack, type Hex } from '@hallvote/protocol';
import type { Environment } from '../environment';
import type { BleConnection } from '../transport/BleAdapter';
import type { OutboundMessage } from '../transport/MeshTransport';
import { LinkProtocolError, MAX_FRAME_BYTES } from './frame';
import { Handshake, type LocalNode, type SharedGroup } from './Handshake';
import {
	type Admission,
	decodeHandshakeMessage,
	type HandshakeMessage,
	isLinkAdmitted,
	LINK_PROTOCOL_VERSION,
} from './handshakeMessage';
import { CHALLENGE_BYTES, type LinkRole } from './membershipProof';
import { type InboundMessage, LINK_CONTROL_CHANNEL } from './message';
import { MessageStream } from './MessageStream';

export const HANDSHAKE_TIMEOUT_MS = 8_000;

export interface LinkListener {
	/** Called once, when the peer has proved a shared group. */
	decideAdmission(link: Link): Admission;
	onEstablished(link: Link): void;
	onGroupsChanged(link: Link): void;
	onMessage(link: Link, groupId: string, payload: Uint8Array): void | Promise<unknown>;
	onClose(link: Link): void;
}

export interface LinkOptions {
	connection: BleConnection;
	role: LinkRole;
	/** The peripheral's value is replaced by the central's during the handshake. */
	rssi: number;
	localNode: LocalNode;
	environment: Environment;
	listener: LinkListener;
}

/** One neighbour. Each side sends `hello`, `proofs` and `admission`, and then group messages. */
export class Link {
	readonly role: LinkRole;
	readonly bleId: string;
	rssi: number;
	/** Stays true after the link has closed. */
	isEstablished = false;
	admission?: Admission;
	peerAdmission?: Admission;

	private readonly stream: MessageStream;
	private readonly challenge: Uint8Array;
	private readonly handshakeDeadlineMs: number;
	private handshake?: Handshake;
	private sharedGroups: readonly SharedGroup[] = [];

	constructor(private readonly options: LinkOptions) {
		const { clock, random, logger } = options.environment;
		this.role = options.role;
		this.bleId = options.connection.bleId;
		this.rssi = options.rssi;
		this.challenge = random.getBytes(CHALLENGE_BYTES);
		this.handshakeDeadlineMs = clock.getMonotonicTimeMs() + HANDSHAKE_TIMEOUT_MS;
		this.stream = new MessageStream(options.connection, clock, {
			getGroupChannel: (groupId) =>
				this.sharedGroups.find((group) => group.groupId === groupId)?.outboundChannel,
			onMessage: (message) => this.receiveMessage(message),
			onClose: (error) => {
				if (error) logger.warn('Closing a link after an error', error);
				options.listener.onClose(this);
			},
		});
	}

	start(): void {
		const maxFrameLength = Math.min(this.options.connection.maxFrameLength, MAX_FRAME_BYTES);
		this.sendHandshakeMessage(['hello', LINK_PROTOCOL_VERSION, maxFrameLength, this.challenge]);
		this.stream.startReceiving();
	}

	getState(): MessageStream['state'] {
		return this.stream.state;
	}

	getPeerNodeId(): Hex | undefined {
		return this.handshake?.peerNodeId;
	}

	getGroupIds(): string[] {
		return this.sharedGroups.map((group) => group.groupId);
	}

	sendMessage(message: OutboundMessage): void {
		this.stream.sendMessage(message);
	}

	/** Proves the current `localNode.groups` to the peer. */
	announceGroups(): void {
		if (!this.handshake || this.stream.state !== 'open') return;
		this.sendHandshakeMessage(['proofs', this.handshake.createProofs()]);
		try {
			if (this.handshake.peerProofs) this.updateSharedGroups(this.handshake);
		} catch (error) {
			this.stream.close(error);
		}
	}

	checkTimeouts(): void {
		const nowMs = this.options.environment.clock.getMonotonicTimeMs();
		this.stream.checkTimeouts();
		if (!this.isEstablished && nowMs >= this.handshakeDeadlineMs) this.close();
	}

	close(): void {
		this.stream.close();
	}

	destroy(): void {
		this.stream.destroy();
	}

	private receiveMessage({ channel, payload }: InboundMessage): void | Promise<unknown> {
		if (this.stream.state !== 'open') return;
		try {
			if (channel !== LINK_CONTROL_CHANNEL) return this.receiveGroupMessage(channel, payload);
			const message = decodeHandshakeMessage(payload);
			if (message[0] === 'hello') this.receiveHello(message[2], message[3]);
			else if (message[0] === 'proofs') this.receiveProofs(message[1]);
			else this.receiveAdmission(message[1], message[2]);
		} catch (error) {
			this.stream.close(error);
		}
	}

	private receiveGroupMessage(channel: number, payload: Uint8Array): void | Promise<unknown> {
		if (!this.isEstablished) throw new LinkProtocolError('group message precedes admission');
		const group = this.sharedGroups.find(({ inboundChannel }) => inboundChannel === channel);
		// The peer may not know yet that this phone has left the group.
		if (group) return this.options.listener.onMessage(this, group.groupId, payload);
	}

	private receiveHello(peerMaxFrameLength: number, peerChallenge: Uint8Array): void {
		if (this.handshake) throw new LinkProtocolError('hello is repeated');
		const { connection, localNode } = this.options;
		this.stream.maxFrameLength = Math.min(connection.maxFrameLength, peerMaxFrameLength);
		this.handshake = new Handshake(localNode, this.role, this.challenge, peerChallenge);
		this.announceGroups();
	}

	private receiveProofs(proofs: readonly Uint8Array[]): void {
		if (!this.handshake) throw new LinkProtocolError('proofs precede hello');
		this.handshake.peerProofs = proofs;
		this.updateSharedGroups(this.handshake);
	}

	private receiveAdmission(peerAdmission: Admission, peerRssi: number): void {
		if (!this.admission) throw new LinkProtocolError('admission precedes proofs');
		if (this.isEstablished) throw new LinkProtocolError('admission is repeated');
		if (this.role === 'peripheral') this.rssi = peerRssi;
		this.peerAdmission = peerAdmission;
		this.isEstablished = isLinkAdmitted(this.admission, peerAdmission);
		if (this.isEstablished) this.options.listener.onEstablished(this);
		else this.close();
	}

	private updateSharedGroups(handshake: Handshake): void {
		this.sharedGroups = handshake.findSharedGroups();
		if (this.sharedGroups.length === 0) {
			this.close();
		} else if (this.isEstablished) {
			this.options.listener.onGroupsChanged(this);
		} else if (!this.admission) {
			this.admission = this.options.listener.decideAdmission(this);
			this.sendHandshakeMessage(['admission', this.admission, this.rssi]);
		}
	}

	private sendHandshakeMessage(message: HandshakeMessage): void {
		this.stream.sendMessage({ priority: 'linkControl', payload: encodeMessagePack(message) });
	}
}
