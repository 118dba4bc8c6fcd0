import { TestGroup } from '@hallvote/protocol/test/TestGroup';
import { once } from 'node:events';
import WebSocket from 'ws';
import { startFakeRelay } from '../startFakeRelay';

const { groupId, relayToken } = new TestGroup().keys;

let server;

const updateFaults = (faults) =>
	fetch(`${server.baseUrl}/faults`, { method: 'PATCH', body: JSON.stringify(faults) });
const requestEvents = (method) =>
	fetch(`${server.baseUrl}/groups/${groupId}/events`, {
		method,
		headers: { Authorization: `Bearer ${relayToken}` },
	});

beforeEach(async () => {
	server = await startFakeRelay({ port: 0 });
});

afterEach(() => server.stop());

it('fails a request while offline', async () => {
	await updateFaults({ isOffline: true });

	await expect(requestEvents('GET')).rejects.toThrow('fetch failed');
});

it('closes an open socket on going offline', async () => {
	const socket = new WebSocket(`${server.baseUrl}/ws/groups/${groupId}`);
	await once(socket, 'open');

	const [[closeCode]] = await Promise.all([
		once(socket, 'close'),
		updateFaults({ isOffline: true }),
	]);

	expect(closeCode).toBe(1012);
});

it('answers again once it is back online', async () => {
	await updateFaults({ isOffline: true });

	await updateFaults({ isOffline: false });

	expect((await requestEvents('GET')).status).toBe(200);
});

it('refuses an upload with the status of refusalCode', async () => {
	await updateFaults({ refusalCode: 'rate_limited' });

	expect((await requestEvents('POST')).status).toBe(429);
});

it('names an invalid fault', async () => {
	const response = await updateFaults({ delayMs: -1 });

	expect((await response.json()).message).toMatch(/^delayMs:/);
});
