import { fromBase64, toHex } from '@hallvote/protocol';
import { listExportedValues } from '../../../test/listExportedValues';
import { RelayRoom, YES } from './RelayRoom';

let room, bridge, exportedValues;

const findExportedValues = (text) => exportedValues.filter((value) => text.includes(value));

beforeEach(async () => {
	room = await RelayRoom.create();
	bridge = await room.addOnlineMember();
	const offlineMember = await room.addOfflineMember(bridge);
	const pollId = await room.openPoll();
	await room.castVote(bridge, pollId, YES);
	await room.castVote(offlineMember, pollId, YES);
	await room.waitForRetry();

	exportedValues = await listExportedValues(room, pollId);
	expect(exportedValues).toHaveLength(6);
});

it('uploads no field that matches the vote list of an export', () => {
	const events = room.getRelayGroup().events.map((event) => ({
		...event,
		nonce: toHex(fromBase64(event.nonce)),
		ciphertext: toHex(fromBase64(event.ciphertext)),
	}));

	expect(findExportedValues(JSON.stringify(events))).toEqual([]);
});

it('stores no peer id on a phone that uploads the vote of its neighbour', () => {
	const [{ peerId }] = bridge.transport.peers();

	expect(JSON.stringify([...bridge.storage.entries])).not.toContain(peerId);
});

describe('leaving the group', () => {
	it('leaves no cursor, receipt or carried vote in storage', async () => {
		const phones = [room.admin, bridge];

		for (const { engine } of phones) await engine.leaveGroup(room.groupId);
		await room.waitForRetry();

		const storedKeys = phones.flatMap(({ storage }) => [...storage.entries.keys()]);
		expect(storedKeys).toEqual(['formatVersion', 'formatVersion']);
	});

	it('ends the retries of a failing request', async () => {
		room.relay.updateFaults({ isOffline: true });
		await room.waitForDelivery();

		await bridge.engine.leaveGroup(room.groupId);
		bridge.relayNetwork.requests.length = 0;
		await room.waitForRetry();

		expect(bridge.relayNetwork.requests).toEqual([]);
	});
});
