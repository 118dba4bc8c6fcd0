import type { MeshTransport } from '@hallvote/mesh';
import { FRAME_HEADER_BYTES, MAX_FRAME_BYTES } from '@hallvote/mesh/src/link/frame';
import { MESSAGE_HEADER_BYTES } from '@hallvote/mesh/src/link/message';
import type { Scenario } from '../../harness/Scenario';
import { ATT_HEADER_BYTES } from '../../radio';
import { overrideTransport } from '../support/modifiedApp';
import { overrideOptions } from '../support/phones';
import { createScriptedScenario } from '../support/script';

/** A link has the lower MTU of its two phones, so the links have 517, 23, 23 and 185. */
const MTU_BY_LINE_INDEX = [517, 517, 23, 185, 185];
/** In both radio profiles, only adjacent positions are in range of each other. */
const SPACING_METERS = 8;

/** No MessagePack value starts with this byte, so no mesh message does. */
const TEST_PAYLOAD_MARKER = 0xc1;
const BOUNDARY_OFFSETS_BYTES = [-3, -2, -1, 0, 1, 2, 3];

const PAYLOAD_LENGTHS = Array.from(new Set(MTU_BY_LINE_INDEX))
	.map((mtu) => Math.min(mtu - ATT_HEADER_BYTES, MAX_FRAME_BYTES) - FRAME_HEADER_BYTES)
	.flatMap((frameCapacity) => [frameCapacity, 2 * frameCapacity])
	.flatMap((boundary) =>
		BOUNDARY_OFFSETS_BYTES.map((offset) => boundary - MESSAGE_HEADER_BYTES + offset),
	);

function createTestPayload(length: number): Uint8Array {
	return Uint8Array.from({ length }, (_, index) =>
		index === 0 ? TEST_PAYLOAD_MARKER : length + index,
	);
}

/** Phones stand at five positions on a line. One at each sends test payloads beside the poll. */
export function createFragmentBoundaryScenario(): Scenario {
	const metrics = { sentPayloadCount: 0, intactPayloadCount: 0 };

	function interceptTestPayloads(transport: MeshTransport): MeshTransport {
		return overrideTransport(transport, {
			onEvent: (listener) =>
				transport.onEvent((event) => {
					if (event.type !== 'message' || event.payload[0] !== TEST_PAYLOAD_MARKER) {
						return listener(event);
					}
					const expectedPayload = createTestPayload(event.payload.length);
					if (Buffer.compare(event.payload, expectedPayload) === 0) metrics.intactPayloadCount++;
				}),
		});
	}

	/** Sends one payload at a time, so that each starts a frame unless the mesh is sending too. */
	async function sendTestPayloads(
		transport: MeshTransport,
		peerId: string,
		groupId: string,
	): Promise<void> {
		for (const length of PAYLOAD_LENGTHS) {
			metrics.sentPayloadCount++;
			await new Promise<void>((resolve) =>
				transport.send(peerId, {
					groupId,
					priority: 'control',
					payload: createTestPayload(length),
					onStatus(status) {
						if (status !== 'written') resolve();
					},
				}),
			);
		}
	}

	return createScriptedScenario({
		configurePhones(phones) {
			phones.forEach((phone, phoneIndex) => {
				const lineIndex = phoneIndex % MTU_BY_LINE_INDEX.length;
				overrideOptions([phone], {
					position: { x: lineIndex * SPACING_METERS, y: 0 },
					mtu: MTU_BY_LINE_INDEX[lineIndex],
					wrapTransport: interceptTestPayloads,
				});
			});
		},
		async runDuringPoll({ phones, groupId }) {
			const senders = phones.slice(0, MTU_BY_LINE_INDEX.length);
			const connections = senders.flatMap(({ adapter }) => [...adapter.connections]);
			await Promise.all(
				senders.flatMap(({ transport }) =>
					transport.peers().map(({ peerId }) => sendTestPayloads(transport, peerId, groupId)),
				),
			);
			const frameLengths = new Set(connections.map(({ maxFrameLength }) => maxFrameLength));
			return { ...metrics, distinctMtuCount: frameLengths.size };
		},
	});
}
