import { CONTROL_LOG_ID, type MeshTransport } from '@hallvote/mesh';
import { decodeMeshMessage } from '@hallvote/mesh/src/group/meshMessage';
import { type Envelope, MAX_ENVELOPE_BODY_BYTES } from '@hallvote/protocol';
import type { TestGroup } from '@hallvote/protocol/test/TestGroup';
import type { Scenario } from '../../harness/Scenario';
import type { Simulation } from '../../harness/Simulation';
import {
	broadcastEnvelope,
	broadcastPayload,
	createEventForger,
	overrideTransport,
} from '../support/modifiedApp';
import { overrideOptions, waitForPoll } from '../support/phones';
import { createScriptedScenario, waitForDuration } from '../support/script';

/** Long enough for the oversized envelope to reach seven neighbours twice in either profile. */
const DELIVERY_PERIOD_MS = 45_000;
const RANDOM_PAYLOAD_BYTES = 100;
const RESERVED_FRAME_HEADER = 0xfe;

/** Re-encrypts the control events, so that a forwarded replay differs from the original. */
async function createReplays({ admin }: Simulation, { codec }: TestGroup): Promise<Envelope[]> {
	if (!admin.meshGroup) return [];
	const { eventStore } = admin.meshGroup;
	const eventIds = await eventStore.listEventIds(CONTROL_LOG_ID);
	const envelopes = await eventStore.getEnvelopes(CONTROL_LOG_ID, eventIds);
	return envelopes
		.flatMap((envelope) => codec.decryptEnvelope(envelope) ?? [])
		.map((event) => codec.encryptEvent(event));
}

function createInvalidEnvelopes({ pollId, clock }: Simulation, forger: TestGroup): Envelope[] {
	const vote = forger.createVote(pollId, { ts: clock.getUnixTimeMs() });
	const { body } = vote.envelope;
	const oversizedBody = new Uint8Array(MAX_ENVELOPE_BODY_BYTES + 1);
	const truncatedBody = body.slice(0, -1);
	const alteredBody = body.map((byte, index) => (index === body.length - 1 ? byte ^ 1 : byte));
	const voteWithWrongSigner = { ...vote, authorKey: forger.createKeyPair().publicKey };
	const closeByMember = forger.createCloseEvent(pollId, clock.getUnixTimeMs());
	return [
		{ type: 'vote', body: truncatedBody },
		{ type: 'vote', body: alteredBody },
		forger.codec.encryptEvent(voteWithWrongSigner),
		closeByMember.envelope,
		{ type: 'vote', body: oversizedBody },
	];
}

/** One member sends oversized, truncated, altered, forged and replayed events to its neighbours. */
export function createMalformedMessageScenario(): Scenario {
	let injectedEnvelopes: Envelope[] = [];
	const receivedEnvelopes = new Set<Envelope>();
	let forwardedEnvelopeCount = 0;

	function findInjectedEnvelope(payload: Uint8Array): Envelope | undefined {
		const message = decodeMeshMessage(payload);
		if (message?.kind !== 'event' && message?.kind !== 'routedVote') return undefined;
		const { body } = message.kind === 'event' ? message.envelope : message;
		return injectedEnvelopes.find((envelope) => Buffer.compare(envelope.body, body) === 0);
	}

	function observeTransport(transport: MeshTransport): MeshTransport {
		transport.onEvent((event) => {
			const envelope = event.type === 'message' && findInjectedEnvelope(event.payload);
			if (envelope) receivedEnvelopes.add(envelope);
		});
		return overrideTransport(transport, {
			send(peerId, message) {
				if (findInjectedEnvelope(message.payload)) forwardedEnvelopeCount++;
				transport.send(peerId, message);
			},
		});
	}

	return createScriptedScenario({
		configurePhones(phones) {
			for (const phone of phones) phone.wrapTransport = observeTransport;
			overrideOptions(phones.slice(1, 2), { wrapTransport: undefined });
		},
		async runDuringPoll(simulation) {
			const { phones, groupId, random } = simulation;
			await waitForPoll(simulation, phones);
			const forger = createEventForger(simulation);
			const replays = await createReplays(simulation, forger);
			injectedEnvelopes = [...replays, ...createInvalidEnvelopes(simulation, forger)];

			const sender = phones[1];
			if (sender) {
				broadcastPayload(sender.transport, groupId, random.getBytes(RANDOM_PAYLOAD_BYTES));
				for (const envelope of injectedEnvelopes) broadcastEnvelope(sender, forger, envelope);
				await waitForDuration(simulation, DELIVERY_PERIOD_MS);
				const [connection] = sender.adapter.connections;
				await connection?.writeFrame(Uint8Array.of(RESERVED_FRAME_HEADER));
			}
			return {
				injectedEnvelopeCount: injectedEnvelopes.length,
				receivedEnvelopeCount: receivedEnvelopes.size,
				forwardedEnvelopeCount,
			};
		},
	});
}
